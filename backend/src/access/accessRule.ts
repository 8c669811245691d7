import type { Module } from '@aboio/domain/access';
import { applyDecorators } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiBearerAuth } from '@nestjs/swagger';

export interface FarmRequirements {
  /** The member may view at least one of these modules. */
  view?: Module[];
  /** The member may edit at least one of these modules. */
  edit?: Module[];
  /** For calls that upload records already made, which a locked subscription must not stop. */
  ignoresSubscription?: boolean;
}

type AccessRule = { kind: 'public' } | { kind: 'user' } | ({ kind: 'farm' } & FarmRequirements);

export const DeclareAccessRule = Reflector.createDecorator<AccessRule>();

export function PublicAccess(): MethodDecorator {
  return DeclareAccessRule({ kind: 'public' });
}

/** Requires an access token. The handler can take `@CurrentUserId()`. */
export function UserAccess(): MethodDecorator {
  return applyDecorators(DeclareAccessRule({ kind: 'user' }), ApiBearerAuth());
}

/**
 * Requires an active membership of the farm that `farmId` names: the path parameter if the route
 * has one, or else the query parameter of a GET, or else the JSON body's property.
 */
export function FarmAccess(requirements: FarmRequirements = {}): MethodDecorator {
  return applyDecorators(DeclareAccessRule({ kind: 'farm', ...requirements }), ApiBearerAuth());
}
