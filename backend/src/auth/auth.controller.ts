import {
  type LoginRequest,
  loginRequestSchema,
  type RefreshRequest,
  refreshRequestSchema,
  type SessionResponse,
  sessionResponseSchema,
} from '@aboio/domain/auth';
import { Body, Controller, HttpCode, HttpStatus, Ip, Post, UseGuards } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { normalizeIp, ThrottlerGuard } from '@nestjs/throttler';

import { PublicAccess } from '../access/accessRule.ts';
import { AuthService } from './auth.service.ts';

@Controller('auth')
@UseGuards(ThrottlerGuard)
export class AuthController {
  constructor(private readonly auth: AuthService) {}

  @Post('login')
  @PublicAccess()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: sessionResponseSchema })
  startSession(
    @Body({ schema: loginRequestSchema }) request: LoginRequest,
    @Ip() clientAddress: string,
  ): Promise<SessionResponse> {
    return this.auth.startSession(request, normalizeIp(clientAddress));
  }

  @Post('refresh')
  @PublicAccess()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: sessionResponseSchema })
  refreshSession(
    @Body({ schema: refreshRequestSchema }) request: RefreshRequest,
  ): Promise<SessionResponse> {
    return this.auth.refreshSession(request.refreshToken);
  }

  @Post('logout')
  @PublicAccess()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  endSession(@Body({ schema: refreshRequestSchema }) request: RefreshRequest): Promise<void> {
    return this.auth.endSession(request.refreshToken);
  }
}
