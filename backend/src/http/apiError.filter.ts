import { STATUS_CODES } from 'node:http';

import { ApiError } from '@aboio/domain/errors';
import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException } from '@nestjs/common';
import { snakeCase } from 'es-toolkit';
import type { Request, Response } from 'express';

/** Gives every failure the body of `apiErrorSchema`, and logs those that are the server's fault. */
@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  catch(exception: unknown, host: ArgumentsHost): void {
    const http = host.switchToHttp();
    const error = convertToApiError(exception);
    if (error.status >= 500) {
      http.getRequest<Request>().log.error({ err: error.cause ?? exception }, error.body.code);
    }
    http.getResponse<Response>().status(error.status).json(error.body);
  }
}

function convertToApiError(exception: unknown): ApiError {
  if (exception instanceof ApiError) {
    return exception;
  }
  if (exception instanceof HttpException) {
    const status = exception.getStatus();
    const code = snakeCase(STATUS_CODES[status] ?? 'request failed');
    return new ApiError(status, { code, message: exception.message });
  }
  return new ApiError(500, { code: 'internal_error', message: 'The cause is in the server log' });
}
