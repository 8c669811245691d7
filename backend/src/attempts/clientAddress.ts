import { createParamDecorator } from '@nestjs/common';
import { normalizeIp } from '@nestjs/throttler';
import type { Request } from 'express';

/** The caller's IPv4 address, or its IPv6 subnet. */
export const ClientAddress = createParamDecorator((_data: unknown, context): string =>
  normalizeIp(context.switchToHttp().getRequest<Request>().ip ?? ''),
);
