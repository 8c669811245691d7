import { canEdit, canView, type Module, type PermissionLevel } from '@aboio/domain/access';
import { ApiError } from '@aboio/domain/errors';
import { idSchema } from '@aboio/domain/text';
import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request } from 'express';
import { z } from 'zod';

import { DatabaseService } from '../database/database.service.ts';
import { parseRequest } from '../http/requestValidation.ts';
import { DeclareAccessRule, type FarmRequirements } from './accessRule.ts';
import { AccessTokensService } from './accessTokens.service.ts';
import type { AuthenticatedRequest } from './currentUserId.ts';
import { assertFarmUnlocked, requireActiveMembership } from './membership.ts';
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
    request.userId = this.accessTokens.verifyToken(getBearerToken(request));
    if (rule.kind === 'farm') {
      await this.authorizeMember(getFarmId(request), request.userId, rule);
    }
    return true;
  }

  private async authorizeMember(
    farmId: string,
    userId: string,
    { view, edit, ignoresSubscription }: FarmRequirements,
  ): Promise<void> {
    const membership = await this.memberships.findMembership(this.database, farmId, userId);
    const farm = requireActiveMembership(farmId, membership);
    if (!ignoresSubscription) {
      assertFarmUnlocked(farm, new Date());
    }
    if (view && !canView(farm.permissions, ...view)) {
      throw createForbiddenError('view', view);
    }
    if (edit && !canEdit(farm.permissions, ...edit)) {
      throw createForbiddenError('edit', edit);
    }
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

function createForbiddenError(level: PermissionLevel, modules: Module[]): ApiError {
  return new ApiError(403, {
    code: 'forbidden',
    message: `The call requires ${level} permission on ${modules.join(' or ')}`,
  });
}
