import type { User } from '@aboio/domain/auth';
import { Injectable } from '@nestjs/common';
import { partition } from 'es-toolkit';

import { AccountsRepository } from '../accounts/accounts.repository.ts';
import { AccountsService } from '../accounts/accounts.service.ts';
import { CredentialsService } from '../auth/credentials.service.ts';
import { DatabaseService, type SqlExecutor } from '../database/database.service.ts';
import { createAuthorWrite } from '../sync/rowWrite.ts';
import { ServerRowsService } from '../sync/serverRows.service.ts';
import { AccountDeletionRepository } from './accountDeletion.repository.ts';
import { FarmFilesService } from './farmFiles.service.ts';

/** Shown as the author of the records that the user made on other people's farms. */
const DELETED_AUTHOR_NAME = 'Conta excluída';

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly database: DatabaseService,
    private readonly accountsService: AccountsService,
    private readonly accounts: AccountsRepository,
    private readonly credentials: CredentialsService,
    private readonly deletion: AccountDeletionRepository,
    private readonly farmFiles: FarmFilesService,
    private readonly serverRows: ServerRowsService,
  ) {}

  async deleteAccount(userId: string, password: string): Promise<void> {
    const account = await this.accountsService.getAuthenticatedAccount(userId);
    await this.credentials.confirmPassword(account, password);
    const deletedFarmIds = await this.database.runInTransaction((transaction) =>
      this.deleteRows(transaction, account),
    );
    for (const farmId of deletedFarmIds) {
      await this.farmFiles.deleteFarmFiles(farmId);
    }
  }

  /** Returns the ids of the deleted farms. */
  private async deleteRows(transaction: SqlExecutor, user: User): Promise<string[]> {
    const farms = await this.deletion.lockFarmsOfUser(transaction, user.id);
    const [ownedFarms, joinedFarms] = partition(farms, (farm) => farm.ownerId === user.id);
    for (const farm of joinedFarms) {
      await this.serverRows.writeRows(transaction, { farmId: farm.id, userId: user.id }, [
        createAuthorWrite({ id: user.id, name: DELETED_AUTHOR_NAME }),
      ]);
    }
    await this.deletion.revokeMemberships(transaction, user.id);
    await this.deletion.deleteOwnedFarms(transaction, user.id);
    await this.deletion.deleteCodes(transaction, user);
    await this.deletion.deleteAttempts(transaction, user.email);
    await this.accounts.anonymizeAccount(transaction, user.id);
    return ownedFarms.map((farm) => farm.id);
  }
}
