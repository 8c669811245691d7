import { ApiError } from '@aboio/domain/errors';
import { PROTOCOL_VERSION, PROTOCOL_VERSION_HEADER } from '@aboio/domain/sync';
import type { NextFunction, Request, Response } from 'express';

/** A request with no version header uses the current protocol. */
export function checkProtocolVersion(
  request: Request,
  _response: Response,
  next: NextFunction,
): void {
  const version = request.get(PROTOCOL_VERSION_HEADER);
  if (version !== undefined && version !== String(PROTOCOL_VERSION)) {
    throw new ApiError(426, {
      code: 'protocol_unsupported',
      message: `${PROTOCOL_VERSION_HEADER} must be ${PROTOCOL_VERSION}, received ${version}`,
    });
  }
  next();
}
