import { isUtf8 } from 'node:buffer';
import type { IncomingMessage, ServerResponse } from 'node:http';

import { ApiError } from '@aboio/domain/errors';
import { MAX_PUSH_BODY_BYTES } from '@aboio/domain/sync';
import type { NestExpressApplication } from '@nestjs/platform-express';
import express, { type NextFunction, type Request, type Response } from 'express';

const PUSH_PATH = '/sync/push';
const MEDIA_PATH = '/media';
const MAX_BODY_BYTES = 100 * 1024;

/** Validation recurses into a body and reports each invalid element, so both need a bound. */
const MAX_JSON_DEPTH = 16;
const MAX_JSON_ELEMENT_COUNT = 10_000;
/** Checked before parsing, since a value takes many times the memory of its text. */
const MAX_JSON_VALUE_COUNT = 500_000;

/** By the `type` of body-parser's error. */
const PARSER_ERRORS: Record<string, { status: number; code: string } | undefined> = {
  'entity.parse.failed': { status: 400, code: 'json_malformed' },
  'entity.too.large': { status: 413, code: 'body_too_large' },
  'utf8.invalid': { status: 400, code: 'utf8_invalid' },
  'values.too.many': { status: 400, code: 'json_too_many_elements' },
  'charset.unsupported': { status: 415, code: 'charset_unsupported' },
  'encoding.unsupported': { status: 415, code: 'content_encoding_unsupported' },
};
/** A body that was cut short or that fails to decompress. */
const UNREADABLE_BODY_ERROR = { status: 400, code: 'body_unreadable' };

/** The byte limits apply after decompression. */
export function registerJsonParser(app: NestExpressApplication): void {
  app.use(checkContentType);
  app.use(express.json({ type: isPushRequest, limit: MAX_PUSH_BODY_BYTES, verify: checkRawBody }));
  app.use(express.json({ limit: MAX_BODY_BYTES, verify: checkRawBody }));
  app.use(convertParserError, checkParsedBody);
}

function isPushRequest(request: IncomingMessage): boolean {
  return request.url?.split('?')[0] === PUSH_PATH;
}

function checkContentType(request: Request, _response: Response, next: NextFunction): void {
  const expectedType = request.path === MEDIA_PATH ? 'multipart/form-data' : 'application/json';
  // `is` returns null for a request with no body.
  if (request.is(expectedType) === false && request.get('Content-Length') !== '0') {
    throw new ApiError(415, {
      code: 'content_type_unsupported',
      message: `Content-Type must be ${expectedType}, received ${request.get('Content-Type') ?? 'none'}`,
    });
  }
  next();
}

/** body-parser overwrites the `body` of an error from `verify`, so it cannot be an `ApiError`. */
function createParserError(type: string, message: string): Error {
  return Object.assign(new Error(message), { type });
}

function checkRawBody(_request: IncomingMessage, _response: ServerResponse, body: Buffer): void {
  // The parser replaces each invalid byte with U+FFFD, which would corrupt the user's text.
  if (!isUtf8(body)) {
    throw createParserError('utf8.invalid', 'The body must be valid UTF-8');
  }
  const segments = body.toString('latin1').split(/[[{,]/, MAX_JSON_VALUE_COUNT + 1);
  if (segments.length > MAX_JSON_VALUE_COUNT) {
    throw createParserError(
      'values.too.many',
      `The body must have fewer than ${MAX_JSON_VALUE_COUNT} commas and opening brackets`,
    );
  }
}

function checkParsedBody(request: Request, _response: Response, next: NextFunction): void {
  assertWithinJsonLimits(request.body, 1);
  next();
}

function convertParserError(
  error: Error & { type?: string },
  _request: Request,
  _response: Response,
  next: NextFunction,
): void {
  if (error instanceof ApiError) {
    next(error);
    return;
  }
  const { status, code } = PARSER_ERRORS[error.type ?? ''] ?? UNREADABLE_BODY_ERROR;
  next(new ApiError(status, { code, message: error.message }));
}

function assertWithinJsonLimits(value: unknown, depth: number): void {
  if (typeof value !== 'object' || value === null) {
    return;
  }
  if (depth > MAX_JSON_DEPTH) {
    throw new ApiError(400, {
      code: 'json_too_deep',
      message: `The body must nest at most ${MAX_JSON_DEPTH} levels`,
    });
  }
  const elements = Object.values(value);
  if (elements.length > MAX_JSON_ELEMENT_COUNT) {
    throw new ApiError(400, {
      code: 'json_too_many_elements',
      message: `An array or object must have at most ${MAX_JSON_ELEMENT_COUNT} elements, received ${elements.length}`,
    });
  }
  for (const element of elements) {
    assertWithinJsonLimits(element, depth + 1);
  }
}
