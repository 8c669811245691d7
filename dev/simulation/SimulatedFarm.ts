import { DEFAULT_PERMISSIONS, type Permissions } from '@aboio/domain/access';
import type { MemberFarm } from '@aboio/domain/farms';
import { isEqual } from 'es-toolkit';
import { z } from 'zod';

import { selectOperations } from '@/database/operationLog';
import { retryFailedGroups } from '@/sync/failedGroups';
import { getSyncState } from '@/sync/syncState';

import { createFarmBackup, type FarmBackup, restoreFarmBackup } from '../server/farmBackup.ts';
import type { TestServer } from '../server/testServer.ts';
import type { ApiSession } from '../testing/apiSession.ts';
import { assertInvariants, listStoredRecords, type StoredRecord } from './assertInvariants.ts';
import type { History } from './findLostWrites.ts';
import type { Step } from './scenario.ts';
import type { SimulatedPhone } from './SimulatedPhone.ts';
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
  private readonly recordsBeforeRestore: StoredRecord[] = [];
  private isRestored = false;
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
      this.phones.map((phone) => phone.openFarm(this.farm, () => (this.serial += 1))),
    );
    for (const [choice, name] of INITIAL_ACTION_NAMES.entries()) {
      await getItem(this.phones, 0).runAction({ name, choice });
    }
    await this.syncEveryPhone();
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
      case 'setClockOffset':
        getItem(phones, step.phoneIndex).clockOffsetMs = step.offsetMs;
        return;
      case 'setPermissions':
        return this.setPermissions(getItem(members, step.memberIndex), step.permissions);
      case 'retryFailures':
        return retryFailedGroups(getItem(phones, step.phoneIndex));
      case 'discardFailures':
        // After a restore, other phones may already hold what a failed op wrote.
        return this.isRestored ? undefined : getItem(phones, step.phoneIndex).discardFailures();
      case 'createBackup':
        this.backup = await createFarmBackup(server.pool, farm.id);
        return;
      case 'restoreBackup':
        this.isRestored = true;
        this.recordsBeforeRestore.push(...(await listStoredRecords(server.pool, farm.id)));
        return restoreFarmBackup(server.pool, farm.id, this.backup);
    }
  }

  /** Syncs with no faults until nothing changes, then discards the groups that are listed as failed. */
  async reachQuiescence(): Promise<void> {
    if (this.isRestored) {
      // A lost row returns only through a member who may write it.
      for (const member of this.environment.members) {
        await this.setPermissions(member, DEFAULT_PERMISSIONS.owner);
      }
      await Promise.all(this.phones.map((phone) => retryFailedGroups(phone)));
    }
    await this.syncUntilUnchanged();
    await Promise.all(this.phones.map((phone) => phone.discardFailures()));
  }

  async checkInvariants(): Promise<History> {
    const records = await listStoredRecords(this.environment.server.pool, this.farm.id);
    return assertInvariants(this.phones, records, this.recordsBeforeRestore);
  }

  async stop(): Promise<void> {
    const { pool } = this.environment.server;
    await pool.query('DELETE FROM memberships WHERE farm_id = $1', [this.farm.id]);
    await pool.query('DELETE FROM farms WHERE id = $1', [this.farm.id]);
  }

  private async syncUntilUnchanged(): Promise<void> {
    for (let round = 0; round < MAX_SYNC_ROUND_COUNT; round += 1) {
      const previousPositions = await this.readSyncPositions();
      await this.syncEveryPhone();
      if (isEqual(await this.readSyncPositions(), previousPositions)) {
        return;
      }
    }
    throw new Error(`The phones still change after ${MAX_SYNC_ROUND_COUNT} rounds of sync`);
  }

  private readSyncPositions(): Promise<unknown[]> {
    return Promise.all(
      this.phones.map(async (phone) => [
        (await getSyncState(phone)).cursor,
        await selectOperations(phone, 'WHERE farmId = :farmId AND acknowledgedAt IS NULL'),
      ]),
    );
  }

  private async syncEveryPhone(): Promise<void> {
    for (const phone of this.phones) {
      await phone.sync();
    }
  }

  private async setPermissions({ user }: ApiSession, permissions: Permissions): Promise<void> {
    await this.environment.owner.client.request(
      {
        method: 'PUT',
        url: `/farms/${this.farm.id}/members/${user.id}`,
        data: { role: 'manager', permissions },
      },
      z.unknown(),
    );
  }
}
