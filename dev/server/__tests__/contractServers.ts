import { DEFAULT_PERMISSIONS } from '@aboio/domain/access';
import { v7 as createId } from 'uuid';

import { runAdminCommand } from '@backend/admin/runAdminCommand.ts';

import { InMemorySyncServer } from '../InMemorySyncServer.ts';
import { revokeMember, setSubscription } from '../testAccounts.ts';
import {
  createHttpTransport,
  setUpTestServer,
  signInFarmOwner,
  signInNewUser,
} from './apiClient.ts';
import { TestDevice } from './TestDevice.ts';

/** Reads animals but not weighings, which the finance role sees through reports by default. */
export const FINANCE_ONLY = { ...DEFAULT_PERMISSIONS.finance, reports: 'none' };

function setUpInMemoryServer() {
  const server = new InMemorySyncServer();
  return {
    async createFarm() {
      const owner = { id: createId(), name: 'Proprietário' };
      return new TestDevice(server.createTransport(owner.id), server.addFarm(owner).id, owner.id);
    },
    async addMember({ farmId }, role, permissions?) {
      const user = { id: createId(), name: role };
      server.setMember(farmId, user, role, permissions);
      return new TestDevice(server.createTransport(user.id), farmId, user.id);
    },
    setRole: async ({ farmId, userId }, role, permissions?) =>
      server.setMember(farmId, { id: userId, name: role }, role, permissions),
    revokeMember: async ({ farmId, userId }) => server.revokeMember(farmId, userId),
    expireSubscription: async ({ farmId }, expiresAt) =>
      server.setCoverage(farmId, { active: false, expiresAt }),
    startEpoch: async () => server.startEpoch(),
  };
}

function setUpPostgresServer() {
  const server = setUpTestServer();
  return {
    async createFarm() {
      const { api, farm, account } = await signInFarmOwner(server);
      return new TestDevice(createHttpTransport(api), farm.id, account.id);
    },
    async addMember({ farmId }, role, permissions?) {
      const { api, account } = await signInNewUser(server, { name: role, expiresAt: null });
      await server.addMember(farmId, account.id, role, permissions);
      return new TestDevice(createHttpTransport(api), farmId, account.id);
    },
    setRole: ({ farmId, userId }, role, permissions?) =>
      server.addMember(farmId, userId, role, permissions),
    revokeMember: ({ farmId, userId }) => revokeMember(server.pool, farmId, userId),
    expireSubscription: ({ userId }, expiresAt) => setSubscription(server.pool, userId, expiresAt),
    startEpoch: () => runAdminCommand({ command: 'start-epoch' }, server.databaseUrl),
  };
}

/** Both servers behind one interface. `createFarm` and `addMember` return the user's device. */
export const CONTRACT_SERVERS = [
  { name: 'in-memory', setUpServer: setUpInMemoryServer },
  { name: 'PostgreSQL', setUpServer: setUpPostgresServer },
];
