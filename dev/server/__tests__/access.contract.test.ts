import { v7 as createId } from 'uuid';
import { beforeEach, describe, expect, it } from 'vitest';

import { CONTRACT_SERVERS, FINANCE_ONLY } from './contractServers.ts';
import {
  buildAnimal,
  buildCreate,
  buildLot,
  buildWeighing,
  getInstantInMinutes,
} from './operations.ts';

const MINUTES_PER_DAY = 24 * 60;

const SYNC_CALLS = [
  { callName: 'push', sendRequest: (device, overrides) => device.push([buildAnimal()], overrides) },
  { callName: 'pull', sendRequest: (device, overrides) => device.pull(overrides) },
];

describe.each(CONTRACT_SERVERS)('access on the $name server', ({ setUpServer }) => {
  const server = setUpServer();
  let owner;

  beforeEach(async () => {
    owner = await server.createFarm();
  });

  describe.each(SYNC_CALLS)('$callName', ({ sendRequest }) => {
    const NOT_FOUND_ERROR = { status: 404, body: { code: 'farm_not_found' } };

    it('answers 403 with the farm id for a revoked member', async () => {
      const worker = await server.addMember(owner, 'field');
      await server.revokeMember(worker);

      await expect(sendRequest(worker)).rejects.toMatchObject({
        status: 403,
        body: { code: 'membership_revoked', farmId: owner.farmId },
      });
      expect(await owner.pullRows('animals')).toEqual([]);
    });

    it("answers 404 for another user's farm", async () => {
      const otherOwner = await server.createFarm();

      await expect(sendRequest(otherOwner, { farmId: owner.farmId })).rejects.toMatchObject(
        NOT_FOUND_ERROR,
      );
      expect(await owner.pullRows('animals')).toEqual([]);
    });

    it('answers 404 for an unknown farm', async () => {
      await expect(sendRequest(owner, { farmId: createId() })).rejects.toMatchObject(
        NOT_FOUND_ERROR,
      );
    });
  });

  it('refuses only the op that needs a missing permission', async () => {
    const worker = await server.addMember(owner, 'field');

    expect(await worker.pushForOutcomes([buildLot(), buildAnimal()])).toEqual(['forbidden', 'ok']);
    expect(await owner.pullRows('lots')).toEqual([]);
  });

  it('applies a change of permissions to the next push', async () => {
    const member = await server.addMember(owner, 'manager');

    await server.setRole(member, 'finance', FINANCE_ONLY);

    expect(await member.pushForOutcomes([buildLot()])).toEqual(['forbidden']);
  });

  it('withholds the rows of a table that the member may not read', async () => {
    const accountant = await server.addMember(owner, 'finance', FINANCE_ONLY);

    await owner.push([buildWeighing((await owner.registerAnimal()).id)]);

    expect(await owner.pullRows('weighings')).toHaveLength(1);
    expect(await accountant.pullRows('weighings')).toEqual([]);
  });

  it('withholds the conflicts of a table that the member may not read', async () => {
    const accountant = await server.addMember(owner, 'finance', FINANCE_ONLY);
    const weighing = buildWeighing((await owner.registerAnimal()).id);

    await owner.push([
      weighing,
      buildCreate('weighings', weighing.payload, { rowId: weighing.rowId }),
    ]);

    expect(await owner.pullRows('conflicts')).toHaveLength(1);
    expect(await accountant.pullRows('conflicts')).toEqual([]);
  });

  it('withholds the row of a repeated op once the member may not read it', async () => {
    const member = await server.addMember(owner, 'field');
    const weighing = buildWeighing((await owner.registerAnimal()).id);
    await member.push([weighing]);
    await server.setRole(member, 'finance', FINANCE_ONLY);

    const { rows } = await member.push([weighing]);

    expect(rows).toEqual({});
  });

  it('allows a pull six days after the subscription expired', async () => {
    await server.expireSubscription(owner, getInstantInMinutes(-6 * MINUTES_PER_DAY));

    expect((await owner.pull()).farm.coverage.active).toBe(false);
  });

  it('refuses a pull eight days after the subscription expired', async () => {
    await server.expireSubscription(owner, getInstantInMinutes(-8 * MINUTES_PER_DAY));

    await expect(owner.pull()).rejects.toMatchObject({
      status: 402,
      body: { code: 'subscription_locked' },
    });
  });

  it('accepts a push eight days after the subscription expired', async () => {
    await server.expireSubscription(owner, getInstantInMinutes(-8 * MINUTES_PER_DAY));

    expect(await owner.pushForOutcomes([buildAnimal()])).toEqual(['ok']);
  });
});
