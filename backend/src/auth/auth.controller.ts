import {
  type LoginRequest,
  loginRequestSchema,
  type RefreshRequest,
  refreshRequestSchema,
  type SessionResponse,
  sessionResponseSchema,
} from '@aboio/domain/auth';
import { Body, Controller, HttpCode, HttpStatus, Post, UseGuards } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { ThrottlerGuard } from '@nestjs/throttler';

import { PublicAccess } from '../access/accessRule.ts';
import { ClientAddress } from '../attempts/clientAddress.ts';
import { NoContent } from '../http/noContent.ts';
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
    @ClientAddress() clientAddress: string,
  ): Promise<SessionResponse> {
    return this.auth.startSession(request, clientAddress);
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
  @NoContent()
  endSession(@Body({ schema: refreshRequestSchema }) request: RefreshRequest): Promise<void> {
    return this.auth.endSession(request.refreshToken);
  }
}
