import { createParamDecorator } from '@nestjs/common';
import type { Request } from 'express';

export interface AuthenticatedRequest extends Request {
  userId?: string;
}

export const CurrentUserId = createParamDecorator((_data: unknown, context): string => {
  const { userId } = context.switchToHttp().getRequest<AuthenticatedRequest>();
  if (userId === undefined) {
    throw new Error('@CurrentUserId() requires @UserAccess() or @FarmAccess() on the handler');
  }
  return userId;
});
