import { type PasswordConfirmation, passwordConfirmationSchema } from '@aboio/domain/auth';
import { Body, Controller, Post } from '@nestjs/common';

import { UserAccess } from '../access/accessRule.ts';
import { CurrentUserId } from '../access/currentUserId.ts';
import { NoContent } from '../http/noContent.ts';
import { AccountDeletionService } from './accountDeletion.service.ts';

@Controller('auth')
export class AccountDeletionController {
  constructor(private readonly accountDeletion: AccountDeletionService) {}

  @Post('delete-account')
  @UserAccess()
  @NoContent()
  deleteAccount(
    @CurrentUserId() userId: string,
    @Body({ schema: passwordConfirmationSchema }) request: PasswordConfirmation,
  ): Promise<void> {
    return this.accountDeletion.deleteAccount(userId, request.password);
  }
}
