import type { Permissions, Role } from '@aboio/domain/access';
import type { MemberFarm } from '@aboio/domain/farms';
import type { SyncTransport } from '@aboio/domain/sync';
import { v7 as createId } from 'uuid';

import type { Clock, FarmContext } from '@/database/context';
import { openDatabase } from '@/database/openDatabase';
import { storeFarms } from '@/sync/farmAccess';
import { syncFarm } from '@/sync/syncFarm';

import { InMemorySyncServer } from '../server/InMemorySyncServer.ts';
import { FakeClock } from './FakeClock.ts';
import { openNodeSqlConnection } from './nodeSqlConnection.ts';

/** Noon of 15 March 2027 in São Paulo. */
export const TEST_START_TIME = '2027-03-15T15:00:00.000Z';

/** The app's real database and sync engine. Pass it wherever a context or a scope is expected. */
export interface TestPhone extends FarmContext {
  transport: SyncTransport;
  sync: () => Promise<void>;
}

export interface TestFarm {
  server: InMemorySyncServer;
  /** Shared by the server and by every phone that is not given its own. */
  clock: FakeClock;
  /** The owner's phone. */
  phone: TestPhone;
  /** Opens and syncs a phone of a new member, or a second phone of the owner when `role` is absent. */
  addPhone: (options?: {
    role?: Role;
    permissions?: Permissions;
    clock?: Clock;
  }) => Promise<TestPhone>;
}

interface PhoneOptions {
  farm: MemberFarm;
  userId: string;
  transport: SyncTransport;
  clock: Clock;
  filePath?: string;
}

export async function openPhone({
  farm,
  userId,
  transport,
  clock,
  filePath,
}: PhoneOptions): Promise<TestPhone> {
  const database = await openDatabase(openNodeSqlConnection(filePath));
  const context = { database, farmId: farm.id, userId, clock };
  await storeFarms(context, [farm]);
  return { ...context, transport, sync: () => syncFarm(context, transport) };
}

/** Creates a farm on the in-memory server, with its initial rows pulled to the owner's phone. */
export async function createTestFarm({ filePath }: { filePath?: string } = {}): Promise<TestFarm> {
  const clock = new FakeClock(TEST_START_TIME);
  const server = new InMemorySyncServer();
  server.getNow = () => clock.now();
  const owner = { id: createId(), name: 'owner' };
  const farm = server.addFarm(owner, {
    name: 'Fazenda Teste',
    state: 'SP',
    timeZone: 'America/Sao_Paulo',
  });

  async function openSyncedPhone(options: Omit<PhoneOptions, 'transport'>): Promise<TestPhone> {
    const phone = await openPhone({
      ...options,
      transport: server.createTransport(options.userId),
    });
    await phone.sync();
    return phone;
  }

  return {
    server,
    clock,
    phone: await openSyncedPhone({ farm, userId: owner.id, clock, filePath }),
    addPhone: ({ role, permissions, clock: phoneClock = clock } = {}) => {
      const user = role ? { id: createId(), name: role } : owner;
      const memberFarm = role ? server.setMember(farm.id, user, role, permissions) : farm;
      return openSyncedPhone({ farm: memberFarm, userId: user.id, clock: phoneClock });
    },
  };
}

/** Syncs `phones` in order, twice, so that each has every other's changes. */
export async function syncPhones(...phones: TestPhone[]): Promise<void> {
  for (const phone of [...phones, ...phones]) {
    await phone.sync();
  }
}
