import {
  type ChangePasswordRequest,
  changePasswordRequestSchema,
  type PasswordConfirmation,
  passwordConfirmationSchema,
  type ResetCodeRequest,
  resetCodeRequestSchema,
  type ResetPasswordRequest,
  resetPasswordRequestSchema,
} from '@aboio/domain/auth';
import { Body, Controller, Post, UseGuards } from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';

import { PublicAccess, UserAccess } from '../access/accessRule.ts';
import { CurrentSessionId, CurrentUserId } from '../access/currentUserId.ts';
import { ClientAddress } from '../attempts/clientAddress.ts';
import { NoContent } from '../http/noContent.ts';
import { PasswordResetService } from './passwordReset.service.ts';
import { PasswordsService } from './passwords.service.ts';

@Controller('auth')
@UseGuards(ThrottlerGuard)
export class PasswordsController {
  constructor(
    private readonly passwords: PasswordsService,
    private readonly passwordReset: PasswordResetService,
  ) {}

  @Post('confirm-password')
  @UserAccess()
  @NoContent()
  confirmPassword(
    @CurrentUserId() userId: string,
    @Body({ schema: passwordConfirmationSchema }) request: PasswordConfirmation,
  ): Promise<void> {
    return this.passwords.confirmPassword(userId, request.password);
  }

  @Post('change-password')
  @UserAccess()
  @NoContent()
  changePassword(
    @CurrentUserId() userId: string,
    @CurrentSessionId() sessionId: string,
    @Body({ schema: changePasswordRequestSchema }) request: ChangePasswordRequest,
  ): Promise<void> {
    return this.passwords.changePassword(userId, sessionId, request);
  }

  @Post('send-reset-code')
  @PublicAccess()
  @NoContent()
  sendResetCode(
    @Body({ schema: resetCodeRequestSchema }) request: ResetCodeRequest,
    @ClientAddress() clientAddress: string,
  ): Promise<void> {
    return this.passwordReset.sendResetCode(request.email, clientAddress);
  }

  @Post('reset-password')
  @PublicAccess()
  @NoContent()
  resetPassword(
    @Body({ schema: resetPasswordRequestSchema }) request: ResetPasswordRequest,
    @ClientAddress() clientAddress: string,
  ): Promise<void> {
    return this.passwordReset.resetPassword(request, clientAddress);
  }
}
