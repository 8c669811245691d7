import { DEFAULT_PERMISSIONS } from '@aboio/domain/access';
import { createFarmBackup, restoreFarmBackup } from '@dev/server/farmBackup.ts';
import { startTestServer } from '@dev/server/testServer.ts';
import { signInToApi } from '@dev/testing/apiSession.ts';
import { insertLot } from '@dev/testing/herdFixtures.ts';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { z } from 'zod';

import { findFarm } from '@/database/farms';

import { createServerFarm } from '../serverFarm.ts';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

async function createMember() {
  const { farm, session: owner, countServerRows } = await createServerFarm(server);
  const member = await signInToApi(server.url, await server.createAccount());
  const sendRequest = ({ client }, method, url, data) =>
    client.request({ method, url, data }, z.any());

  async function joinFarm() {
    const invite = {
      email: member.user.email,
      role: 'manager',
      permissions: DEFAULT_PERMISSIONS.manager,
    };
    const { code } = await sendRequest(owner, 'POST', `/farms/${farm.id}/invites`, invite);
    return sendRequest(member, 'POST', '/invites/accept', { code });
  }
  const revokeMember = () =>
    sendRequest(owner, 'DELETE', `/farms/${farm.id}/members/${member.user.id}`);
  const phone = await member.openPhone(await joinFarm());
  await phone.sync();
  return { phone, joinFarm, revokeMember, countServerRows };
}

describe('a member who rejoined after the restored backup', () => {
  async function restoreRevocation() {
    const member = await createMember();
    const { phone } = member;
    await member.revokeMember();
    const backup = await createFarmBackup(server.pool, phone.farmId);
    await member.joinFarm();
    await insertLot(phone, { name: 'Sent' });
    await phone.sync();
    await insertLot(phone, { name: 'Unsent' });
    await restoreFarmBackup(server.pool, phone.farmId, backup);
    await expect(phone.sync()).rejects.toThrow('membership_revoked');
    return member;
  }

  it('delivers sent and unsent records after a new invite', async () => {
    const { phone, joinFarm, countServerRows } = await restoreRevocation();
    await joinFarm();

    await phone.sync();

    expect(await countServerRows('lots')).toBe(2);
  });

  it('is wiped by a new revocation', async () => {
    const { phone, joinFarm, revokeMember } = await restoreRevocation();
    await joinFarm();
    await revokeMember();

    await phone.sync();

    expect(await findFarm(phone)).toBeNull();
  });
});

it('wipes a member who is revoked in the restored backup and did not rejoin', async () => {
  const { phone, revokeMember } = await createMember();
  await revokeMember();
  const backup = await createFarmBackup(server.pool, phone.farmId);
  await restoreFarmBackup(server.pool, phone.farmId, backup);

  await phone.sync();

  expect(await findFarm(phone)).toBeNull();
});
