import { DEFAULT_PERMISSIONS, type Permissions } from '@aboio/domain/access';
import type { MemberFarm } from '@aboio/domain/farms';
import { millisecondsInDay } from 'date-fns/constants';
import { isEqual } from 'es-toolkit';
import { z } from 'zod';

import { selectOperations } from '@/database/operationLog';
import { retryFailedGroups } from '@/sync/failedGroups';
import { RECOVERY_TIMEOUT_DAYS } from '@/sync/waitingGroups';

import { createFarmBackup, type FarmBackup, restoreFarmBackup } from '../server/farmBackup.ts';
import type { TestServer } from '../server/testServer.ts';
import type { ApiSession } from '../testing/apiSession.ts';
import { assertInvariants } from './assertInvariants.ts';
import type { History } from './findLostWrites.ts';
import { MAX_CLOCK_OFFSET_MS, type Step } from './scenario.ts';
import { findPermissions, listAppliedOperationIds } from './serverState.ts';
import type { SimulatedPhone } from './SimulatedPhone.ts';
import { runWithStalledPush } from './stalledPush.ts';
import type { ActionName } from './userActions.ts';

const MAX_SYNC_ROUND_COUNT = 40;

const INITIAL_ACTION_NAMES: ActionName[] = [
  'createLot',
  'registerAnimal',
  'registerAnimal',
  'registerAnimal',
  'weighAnimal',
  'sellAnimal',
  'createEntry',
];

export interface SimulationEnvironment {
  server: TestServer;
  owner: ApiSession;
  members: ApiSession[];
  phones: SimulatedPhone[];
}

function getItem<Item>(items: Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index must be less than ${items.length}, received ${index}`);
  }
  return item;
}

/** One farm on the real server, and the phones of its owner and members. */
export class SimulatedFarm {
  private readonly phones: SimulatedPhone[];
  private backup: FarmBackup = {};
  private readonly idsAppliedBeforeRestore: string[] = [];
  /** The members that the restored backup shows as revoked, until they join again. */
  private readonly membersToReinvite = new Set<ApiSession>();
  private serial = 0;

  constructor(
    private readonly environment: SimulationEnvironment,
    private readonly farm: MemberFarm,
  ) {
    this.phones = environment.phones;
  }

  /** Gives every phone the same few rows, and every member all permissions. */
  async start(): Promise<void> {
    const { server, members } = this.environment;
    for (const { user } of members) {
      await server.addMember(this.farm.id, user.id, 'manager', DEFAULT_PERMISSIONS.owner);
    }
    this.backup = await createFarmBackup(server.pool, this.farm.id);
    await Promise.all(
      this.phones.map((phone) => phone.openFarm(this.farm.id, () => (this.serial += 1))),
    );
    await getItem(this.phones, 0).sync();
    for (const [choice, name] of INITIAL_ACTION_NAMES.entries()) {
      await getItem(this.phones, 0).runAction({ name, choice });
    }
    for (const phone of this.phones) {
      await phone.sync();
    }
  }

  async runStep(step: Step): Promise<void> {
    const { phones, farm } = this;
    const { server, members } = this.environment;
    switch (step.kind) {
      case 'act':
        for (const action of step.actions) {
          await getItem(phones, step.phoneIndex).runAction(action);
        }
        return;
      case 'actOnEveryPhone':
        for (const phone of phones) {
          await phone.runAction(step.action);
        }
        return;
      case 'syncConcurrently':
        await Promise.all(
          step.runs.map((run) => getItem(phones, run.phoneIndex).syncWithFault(run)),
        );
        return;
      case 'syncDuringStalledPush':
        return runWithStalledPush(
          server.pool,
          step.phoneIndexes.map((index) => () => getItem(phones, index).sync()),
        );
      case 'setClockOffset':
        getItem(phones, step.phoneIndex).clockOffsetMs = step.offsetMs;
        return;
      case 'setPermissions':
        return this.setPermissions(getItem(members, step.memberIndex), step.permissions);
      case 'retryFailures':
        return retryFailedGroups(getItem(phones, step.phoneIndex));
      case 'discardFailures':
        return getItem(phones, step.phoneIndex).discardFailures();
      case 'revokeMember':
        return this.revokeMember(getItem(members, step.memberIndex));
      case 'reinstallApp':
        return getItem(phones, step.phoneIndex).reinstallApp();
      case 'createBackup':
        this.backup = await createFarmBackup(server.pool, farm.id);
        return;
      case 'restoreBackup':
        for (const index of step.lostPhoneIndexes) {
          await getItem(phones, index).reinstallApp();
        }
        return this.restoreBackup();
    }
  }

  /** Syncs with no faults, lets the recovery timeout pass, and discards what is listed as failed. */
  async reachQuiescence(): Promise<void> {
    await this.repeatUntilUnchanged((phone) => phone.sync());
    for (const member of this.membersToReinvite) {
      await this.setPermissions(member, DEFAULT_PERMISSIONS.owner);
      await this.repeatUntilUnchanged((phone) => phone.sync());
    }
    await this.repeatUntilUnchanged(async (phone) => {
      phone.clockOffsetMs = MAX_CLOCK_OFFSET_MS + (RECOVERY_TIMEOUT_DAYS + 1) * millisecondsInDay;
      await phone.sync();
      await phone.discardFailures();
    });
  }

  checkInvariants(): Promise<History> {
    const { phones, idsAppliedBeforeRestore } = this;
    const { pool } = this.environment.server;
    return assertInvariants({ pool, farmId: this.farm.id, phones, idsAppliedBeforeRestore });
  }

  async stop(): Promise<void> {
    const { pool } = this.environment.server;
    await pool.query('DELETE FROM memberships WHERE farm_id = $1', [this.farm.id]);
    await pool.query('DELETE FROM farms WHERE id = $1', [this.farm.id]);
  }

  /** Only the owner's phones must return what they show: a member may not be allowed to write it. */
  private async restoreBackup(): Promise<void> {
    const { pool } = this.environment.server;
    const appliedIds = await listAppliedOperationIds(pool, this.farm.id);
    const appliedOperations = this.phones
      .flatMap(({ saveLog }) => [...saveLog.operations, ...saveLog.abandonedOperations])
      .filter(({ id }) => appliedIds.includes(id));
    for (const phone of this.phones.filter(({ userId }) => userId === this.farm.ownerId)) {
      phone.saveLog.recordHeldWrites(appliedOperations, await phone.readRowsById());
    }
    this.idsAppliedBeforeRestore.push(...appliedIds);
    await restoreFarmBackup(pool, this.farm.id, this.backup);
    for (const member of this.environment.members) {
      if (!(await findPermissions(pool, this.farm.id, member.user.id))) {
        this.membersToReinvite.add(member);
      }
    }
  }

  private async repeatUntilUnchanged(
    work: (phone: SimulatedPhone) => Promise<void>,
  ): Promise<void> {
    for (let round = 0; round < MAX_SYNC_ROUND_COUNT; round += 1) {
      const previousPositions = await this.readSyncPositions();
      for (const phone of this.phones) {
        await work(phone);
      }
      if (isEqual(await this.readSyncPositions(), previousPositions)) {
        return;
      }
    }
    throw new Error(`The phones still change after ${MAX_SYNC_ROUND_COUNT} rounds of sync`);
  }

  private readSyncPositions(): Promise<unknown[]> {
    return Promise.all(
      this.phones.map(async (phone) => [
        await phone.database.getAll('SELECT cursor FROM syncStates'),
        await selectOperations(phone, 'WHERE farmId = :farmId AND acknowledgedAt IS NULL'),
      ]),
    );
  }

  private async revokeMember({ user }: ApiSession): Promise<void> {
    const { server, owner } = this.environment;
    if (await findPermissions(server.pool, this.farm.id, user.id)) {
      const url = `/farms/${this.farm.id}/members/${user.id}`;
      await owner.client.request({ method: 'DELETE', url }, z.unknown());
      for (const phone of this.phones.filter(({ userId }) => userId === user.id)) {
        phone.isWipeExpected = true;
      }
    }
  }

  /** A revoked member joins again. */
  private async setPermissions(member: ApiSession, permissions: Permissions): Promise<void> {
    const { server, owner } = this.environment;
    const { user } = member;
    this.membersToReinvite.delete(member);
    if (!(await findPermissions(server.pool, this.farm.id, user.id))) {
      return server.addMember(this.farm.id, user.id, 'manager', permissions);
    }
    await owner.client.request(
      {
        method: 'PUT',
        url: `/farms/${this.farm.id}/members/${user.id}`,
        data: { role: 'manager', permissions },
      },
      z.unknown(),
    );
  }
}
