import { type SessionResponse, sessionResponseSchema } from '@aboio/domain/auth';
import { type MemberFarm, memberFarmSchema } from '@aboio/domain/farms';
import {
  type InviteCodeRequest,
  inviteCodeRequestSchema,
  type InvitePreview,
  invitePreviewSchema,
  type InviteSignInRequest,
  inviteSignInRequestSchema,
  type InviteSignUpRequest,
  inviteSignUpRequestSchema,
} from '@aboio/domain/members';
import { Body, Controller, HttpCode, HttpStatus, Post, UseGuards } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { ThrottlerGuard } from '@nestjs/throttler';

import { PublicAccess, UserAccess } from '../access/accessRule.ts';
import { CurrentUserId } from '../access/currentUserId.ts';
import { ClientAddress } from '../attempts/clientAddress.ts';
import { InviteCodesService } from './inviteCodes.service.ts';

/** The calls of a person who holds a code. It travels in the body, which no proxy logs. */
@Controller('invites')
@UseGuards(ThrottlerGuard)
export class InviteCodesController {
  constructor(private readonly inviteCodes: InviteCodesService) {}

  @Post('preview')
  @PublicAccess()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: invitePreviewSchema })
  previewInvite(
    @Body({ schema: inviteCodeRequestSchema }) request: InviteCodeRequest,
    @ClientAddress() clientAddress: string,
  ): Promise<InvitePreview> {
    return this.inviteCodes.previewInvite(request.code, clientAddress);
  }

  @Post('sign-up')
  @PublicAccess()
  @ApiCreatedResponse({ standardSchema: sessionResponseSchema })
  joinWithNewAccount(
    @Body({ schema: inviteSignUpRequestSchema }) request: InviteSignUpRequest,
    @ClientAddress() clientAddress: string,
  ): Promise<SessionResponse> {
    return this.inviteCodes.joinWithNewAccount(request, clientAddress);
  }

  @Post('sign-in')
  @PublicAccess()
  @ApiCreatedResponse({ standardSchema: sessionResponseSchema })
  joinWithCredentials(
    @Body({ schema: inviteSignInRequestSchema }) request: InviteSignInRequest,
    @ClientAddress() clientAddress: string,
  ): Promise<SessionResponse> {
    return this.inviteCodes.joinWithCredentials(request, clientAddress);
  }

  @Post('accept')
  @UserAccess()
  @ApiCreatedResponse({ standardSchema: memberFarmSchema })
  acceptInvite(
    @CurrentUserId() userId: string,
    @Body({ schema: inviteCodeRequestSchema }) request: InviteCodeRequest,
    @ClientAddress() clientAddress: string,
  ): Promise<MemberFarm> {
    return this.inviteCodes.acceptInvite(userId, request.code, clientAddress);
  }
}
