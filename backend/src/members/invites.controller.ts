import {
  type CreateInviteRequest,
  createInviteRequestSchema,
  type IssuedInvite,
  issuedInviteSchema,
} from '@aboio/domain/members';
import { idSchema } from '@aboio/domain/text';
import { Body, Controller, Delete, Param, Post } from '@nestjs/common';
import { ApiCreatedResponse } from '@nestjs/swagger';

import { FarmAccess } from '../access/accessRule.ts';
import { CurrentUserId } from '../access/currentUserId.ts';
import { NoContent } from '../http/noContent.ts';
import { InvitesService } from './invites.service.ts';
import { GRANT_REQUIREMENTS, REVOKE_REQUIREMENTS } from './teamRules.ts';

/** The calls of a member who invites. */
@Controller('farms/:farmId/invites')
export class InvitesController {
  constructor(private readonly invites: InvitesService) {}

  @Post()
  @FarmAccess(GRANT_REQUIREMENTS)
  @ApiCreatedResponse({ standardSchema: issuedInviteSchema })
  createInvite(
    @Param('farmId') farmId: string,
    @CurrentUserId() userId: string,
    @Body({ schema: createInviteRequestSchema }) request: CreateInviteRequest,
  ): Promise<IssuedInvite> {
    return this.invites.createInvite({ farmId, userId }, request);
  }

  @Post(':inviteId/resend')
  @FarmAccess(GRANT_REQUIREMENTS)
  @ApiCreatedResponse({ standardSchema: issuedInviteSchema })
  resendInvite(
    @Param('farmId') farmId: string,
    @CurrentUserId() userId: string,
    @Param('inviteId', { schema: idSchema }) inviteId: string,
  ): Promise<IssuedInvite> {
    return this.invites.resendInvite({ farmId, userId }, inviteId);
  }

  @Delete(':inviteId')
  @FarmAccess(REVOKE_REQUIREMENTS)
  @NoContent()
  cancelInvite(
    @Param('farmId') farmId: string,
    @CurrentUserId() userId: string,
    @Param('inviteId', { schema: idSchema }) inviteId: string,
  ): Promise<void> {
    return this.invites.cancelInvite({ farmId, userId }, inviteId);
  }
}
