import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';

import type { Session } from '../accounts/sessions.repository.ts';

export interface AuthenticatedRequest extends Request {
  session?: Session;
}

function getSession(context: ExecutionContext): Session {
  const { session } = context.switchToHttp().getRequest<AuthenticatedRequest>();
  if (!session) {
    throw new Error(`Handler ${context.getHandler().name} needs @UserAccess() or @FarmAccess()`);
  }
  return session;
}

export const CurrentUserId = createParamDecorator(
  (_data: unknown, context): string => getSession(context).userId,
);

export const CurrentSessionId = createParamDecorator(
  (_data: unknown, context): string => getSession(context).id,
);
