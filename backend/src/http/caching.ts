import type { NextFunction, Request, Response } from 'express';

/** A phone's HTTP cache is not encrypted, so it must hold neither tokens nor farm data. */
export function forbidCaching(_request: Request, response: Response, next: NextFunction): void {
  response.set('Cache-Control', 'no-store');
  next();
}
