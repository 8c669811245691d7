import { ApiError } from '@aboio/domain/errors';
import { idSchema } from '@aboio/domain/text';
import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request } from 'express';
import { z } from 'zod';

import { createAccountDeletedError } from '../accounts/accountErrors.ts';
import { type Session, SessionsRepository } from '../accounts/sessions.repository.ts';
import { DatabaseService } from '../database/database.service.ts';
import { parseRequest } from '../http/requestValidation.ts';
import { DeclareAccessRule } from './accessRule.ts';
import { AccessTokensService } from './accessTokens.service.ts';
import type { AuthenticatedRequest } from './currentUserId.ts';
import { authorizeMembership } from './membership.ts';
import { MembershipsRepository } from './memberships.repository.ts';

const farmReferenceSchema = z.object({ farmId: idSchema });

/** Enforces each route's declared access rule. A route that declares none cannot be called. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly database: DatabaseService,
    private readonly accessTokens: AccessTokensService,
    private readonly memberships: MembershipsRepository,
    private readonly sessions: SessionsRepository,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const rule = this.reflector.get(DeclareAccessRule, context.getHandler());
    if (!rule) {
      throw new Error(`Handler ${context.getHandler().name} declares no access rule`);
    }
    if (rule.kind === 'public') {
      return true;
    }
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    request.session = await this.getSession(getBearerToken(request));
    if (rule.kind === 'farm') {
      const farmId = getFarmId(request);
      const { userId } = request.session;
      const membership = await this.memberships.findMembership(this.database, farmId, userId);
      if (!membership) {
        // After a restore, this gives the operator the id of a farm that only phones still have.
        request.log.warn({ farmId, userId }, 'farm not found');
      }
      authorizeMembership(farmId, membership, rule);
    }
    return true;
  }

  private async getSession(accessToken: string): Promise<Session> {
    const sessionId = this.accessTokens.verifyToken(accessToken);
    const session = await this.sessions.findSession(this.database, sessionId);
    if (!session) {
      throw new ApiError(401, {
        code: 'access_token_invalid',
        message: "The access token's session has ended",
      });
    }
    if (session.isAccountDeleted) {
      throw createAccountDeletedError();
    }
    return session;
  }
}

function getBearerToken(request: Request): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (token === undefined) {
    throw new ApiError(401, {
      code: 'access_token_missing',
      message: 'The Authorization header must be "Bearer <accessToken>"',
    });
  }
  return token;
}

/** Reads one source only, so a request cannot name one farm here and another to the handler. */
function getFarmId(request: Request): string {
  if ('farmId' in request.params) {
    return parseRequest(farmReferenceSchema, request.params).farmId;
  }
  // Express routes HEAD to the GET handler.
  const isRead = request.method === 'GET' || request.method === 'HEAD';
  return parseRequest(farmReferenceSchema, isRead ? request.query : request.body).farmId;
}
