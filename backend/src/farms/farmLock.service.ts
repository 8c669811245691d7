import type { MemberFarm } from '@aboio/domain/farms';
import { Injectable } from '@nestjs/common';

import type { FarmRequirements } from '../access/accessRule.ts';
import { authorizeMembership, type MemberKey } from '../access/membership.ts';
import { MembershipsRepository } from '../access/memberships.repository.ts';
import { DatabaseService, type SqlExecutor } from '../database/database.service.ts';
import { CountersRepository } from '../sync/counters.repository.ts';

@Injectable()
export class FarmLockService {
  constructor(
    private readonly database: DatabaseService,
    private readonly counters: CountersRepository,
    private readonly memberships: MembershipsRepository,
  ) {}

  /**
   * Runs `body` under the lock that a push takes. It authorizes `actor` again, because the
   * membership may have changed during the wait for the lock.
   */
  runAsMember<Result>(
    { farmId, userId }: MemberKey,
    requirements: FarmRequirements,
    body: (transaction: SqlExecutor, farm: MemberFarm) => Promise<Result>,
  ): Promise<Result> {
    return this.database.runInTransaction(async (transaction) => {
      await this.counters.lockCounter(transaction, farmId);
      const membership = await this.memberships.findMembership(transaction, farmId, userId);
      return body(transaction, authorizeMembership(farmId, membership, requirements));
    });
  }
}
