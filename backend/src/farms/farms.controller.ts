import {
  type CreateFarmRequest,
  createFarmRequestSchema,
  type FarmListResponse,
  farmListResponseSchema,
  type MemberFarm,
  memberFarmSchema,
  type UpdateFarmRequest,
  updateFarmRequestSchema,
} from '@aboio/domain/farms';
import { Body, Controller, Get, Param, Patch, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';

import { FarmAccess, UserAccess } from '../access/accessRule.ts';
import { CurrentUserId } from '../access/currentUserId.ts';
import { FarmsService } from './farms.service.ts';

@Controller('farms')
export class FarmsController {
  constructor(private readonly farms: FarmsService) {}

  @Get()
  @UserAccess()
  @ApiOkResponse({ standardSchema: farmListResponseSchema })
  listFarms(@CurrentUserId() userId: string): Promise<FarmListResponse> {
    return this.farms.listFarms(userId);
  }

  @Post()
  @UserAccess()
  @ApiCreatedResponse({ standardSchema: memberFarmSchema })
  createFarm(
    @CurrentUserId() userId: string,
    @Body({ schema: createFarmRequestSchema }) request: CreateFarmRequest,
  ): Promise<MemberFarm> {
    return this.farms.createFarm(userId, request);
  }

  @Patch(':farmId')
  @FarmAccess()
  @ApiOkResponse({ standardSchema: memberFarmSchema })
  updateFarm(
    @Param('farmId') farmId: string,
    @CurrentUserId() userId: string,
    @Body({ schema: updateFarmRequestSchema }) request: UpdateFarmRequest,
  ): Promise<MemberFarm> {
    return this.farms.updateFarm({ farmId, userId }, request);
  }
}
