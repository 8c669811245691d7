import {
  type CreateFarmRequest,
  createFarmRequestSchema,
  type FarmListResponse,
  farmListResponseSchema,
  type MemberFarm,
  memberFarmSchema,
} from '@aboio/domain/farms';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';

import { UserAccess } from '../access/accessRule.ts';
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
}
