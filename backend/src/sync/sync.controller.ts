import {
  type PullRequest,
  pullRequestSchema,
  type PullResponse,
  pullResponseSchema,
  type PushRequest,
  pushRequestSchema,
  type PushResponse,
  pushResponseSchema,
} from '@aboio/domain/sync';
import { Body, Controller, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';

import { FarmAccess } from '../access/accessRule.ts';
import { CurrentUserId } from '../access/currentUserId.ts';
import { SyncService } from './sync.service.ts';

/** Any member may call these. Each table's policy decides which rows they read and write. */
@Controller('sync')
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Post('push')
  @FarmAccess({ ignoresSubscription: true })
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: pushResponseSchema })
  pushOperations(
    @CurrentUserId() userId: string,
    @Body({ schema: pushRequestSchema }) request: PushRequest,
  ): Promise<PushResponse> {
    return this.sync.pushOperations(userId, request);
  }

  @Get('pull')
  @FarmAccess()
  @ApiOkResponse({ standardSchema: pullResponseSchema })
  pullChanges(
    @CurrentUserId() userId: string,
    @Query({ schema: pullRequestSchema }) request: PullRequest,
  ): Promise<PullResponse> {
    return this.sync.pullChanges(userId, request);
  }
}
