import { Module } from '@nestjs/common';

import { AccessModule } from '../access/access.module.ts';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { AttemptsModule } from '../attempts/attempts.module.ts';
import { AuthModule } from '../auth/auth.module.ts';
import { FarmsModule } from '../farms/farms.module.ts';
import { SyncModule } from '../sync/sync.module.ts';
import { InviteCodesController } from './inviteCodes.controller.ts';
import { InviteCodesService } from './inviteCodes.service.ts';
import { InviteRedemptionService } from './inviteRedemption.service.ts';
import { InvitesController } from './invites.controller.ts';
import { InvitesRepository } from './invites.repository.ts';
import { InvitesService } from './invites.service.ts';
import { MembersController } from './members.controller.ts';
import { MembersRepository } from './members.repository.ts';
import { MembersService } from './members.service.ts';

@Module({
  imports: [AccessModule, AccountsModule, AttemptsModule, AuthModule, FarmsModule, SyncModule],
  controllers: [MembersController, InvitesController, InviteCodesController],
  providers: [
    MembersService,
    MembersRepository,
    InvitesService,
    InvitesRepository,
    InviteCodesService,
    InviteRedemptionService,
  ],
})
export class MembersModule {}
