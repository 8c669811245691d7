import type { IncomingMessage, ServerResponse } from 'node:http';

import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';
import { type HttpLogger, pinoHttp } from 'pino-http';

/**
 * Each serializer lists what may be logged. Headers and query strings hold tokens, and the other
 * properties of a pg or body-parser error hold row values or the request body.
 */
const SERIALIZERS = {
  req: (request: IncomingMessage) => ({ method: request.method, path: request.url?.split('?')[0] }),
  res: (response: ServerResponse) => ({ status: response.statusCode }),
  err: (error: Error & { code?: string }) => ({ code: error.code, stack: error.stack }),
};

/** Writes JSON lines to `destination`, or to standard output. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: SERIALIZERS }, destination);
}

export function createRequestLogger(logger: Logger): HttpLogger {
  return pinoHttp({ logger, serializers: SERIALIZERS, wrapSerializers: false });
}
