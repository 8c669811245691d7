import { type Grant, grantSchema, type Team, teamSchema } from '@aboio/domain/members';
import { idSchema } from '@aboio/domain/text';
import { Body, Controller, Delete, Get, Param, Put } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';

import { FarmAccess } from '../access/accessRule.ts';
import { CurrentUserId } from '../access/currentUserId.ts';
import { NoContent } from '../http/noContent.ts';
import { MembersService } from './members.service.ts';
import { GRANT_REQUIREMENTS, REVOKE_REQUIREMENTS } from './teamRules.ts';

/** `memberId` is the member's user id. */
@Controller('farms/:farmId/members')
export class MembersController {
  constructor(private readonly members: MembersService) {}

  @Get()
  @FarmAccess({ view: ['members'] })
  @ApiOkResponse({ standardSchema: teamSchema })
  getTeam(@Param('farmId') farmId: string): Promise<Team> {
    return this.members.getTeam(farmId);
  }

  @Put(':memberId')
  @FarmAccess(GRANT_REQUIREMENTS)
  @NoContent()
  updateMember(
    @Param('farmId') farmId: string,
    @CurrentUserId() userId: string,
    @Param('memberId', { schema: idSchema }) memberId: string,
    @Body({ schema: grantSchema }) grant: Grant,
  ): Promise<void> {
    return this.members.updateMember({ farmId, userId }, memberId, grant);
  }

  @Delete(':memberId')
  @FarmAccess(REVOKE_REQUIREMENTS)
  @NoContent()
  removeMember(
    @Param('farmId') farmId: string,
    @CurrentUserId() userId: string,
    @Param('memberId', { schema: idSchema }) memberId: string,
  ): Promise<void> {
    return this.members.removeMember({ farmId, userId }, memberId);
  }
}
