import { SCHEMA_VERSION } from '@aboio/domain/sync';
import { beforeEach, describe, expect, it } from 'vitest';

import { CONTRACT_SERVERS, FINANCE_ONLY } from './contractServers.ts';
import { buildAnimal, buildAnimalEdit, buildLot, buildWeighing } from './operations.ts';

describe.each(CONTRACT_SERVERS)('pull on the $name server', ({ setUpServer }) => {
  const server = setUpServer();
  let owner;

  beforeEach(async () => {
    owner = await server.createFarm();
  });

  it("returns the owner's name and the common breeds for a new farm", async () => {
    const { rows } = await owner.pull();

    expect(rows.authors).toMatchObject([{ id: owner.userId, name: 'Proprietário' }]);
    expect(rows.breeds).toContainEqual(expect.objectContaining({ name: 'Nelore' }));
  });

  it("reports the member's role and the owner's coverage", async () => {
    const worker = await server.addMember(owner, 'field');

    const { farm } = await worker.pull();

    expect(farm).toMatchObject({
      role: 'field',
      permissions: { field: 'edit', finance: 'none' },
      coverage: { active: true },
    });
  });

  it('returns only the rows that changed after the cursor', async () => {
    const animal = await owner.registerAnimal({ tag: '1' });
    await owner.registerAnimal({ tag: '2' });
    const { cursor } = await owner.pull();
    await owner.push([buildAnimalEdit(animal, { notes: 'Manso' })]);

    expect(await owner.pullRows('animals', cursor)).toMatchObject([{ tag: '1', notes: 'Manso' }]);
  });

  it('answers in under 1 kB when nothing changed', async () => {
    const { cursor } = await owner.pull();

    const response = await owner.pull({ cursor });

    expect(Buffer.byteLength(JSON.stringify(response))).toBeLessThan(1000);
  });

  it('returns each row once across pages', async () => {
    const lots = Array.from({ length: 5000 }, buildLot);
    await owner.push(lots);

    const pages = await owner.pullPages();

    expect(pages.map((page) => page.hasMore)).toEqual([true, false]);
    expect(pages.flatMap((page) => page.rows.lots).map((lot) => lot.id)).toEqual(
      lots.map((lot) => lot.rowId),
    );
  });

  it('moves the cursor past rows that the member may not read', async () => {
    const accountant = await server.addMember(owner, 'finance', FINANCE_ONLY);
    const animal = await owner.registerAnimal();
    const { cursor } = await accountant.pull();
    await owner.push([buildWeighing(animal.id)]);

    const response = await accountant.pull({ cursor });

    expect(response).toMatchObject({ hasMore: false, progress: 1 });
    expect(response.cursor).not.toBe(cursor);
  });

  it('starts again when the permissions change', async () => {
    const member = await server.addMember(owner, 'finance', FINANCE_ONLY);
    await owner.push([buildWeighing((await owner.registerAnimal()).id, 412)]);
    const { cursor } = await member.pull();

    await server.setRole(member, 'manager');

    expect(await member.pullRows('weighings', cursor)).toMatchObject([{ weightKg: 412 }]);
  });

  it('starts again when the schema version changes', async () => {
    await owner.push([buildAnimal()]);
    const { cursor } = await owner.pull();

    const { rows } = await owner.pull({ cursor, schemaVersion: SCHEMA_VERSION + 1 });

    expect(rows.animals).toHaveLength(1);
  });

  it("starts again when the cursor is past the farm's counter", async () => {
    const largerFarmOwner = await server.createFarm();
    await largerFarmOwner.push([buildLot(), buildLot()]);
    const { cursor } = await largerFarmOwner.pull();
    await owner.push([buildAnimal()]);

    expect(await owner.pullRows('animals', cursor)).toHaveLength(1);
  });

  it.each(['abc', '1.11111.-1', '1.11111.1e3', `1.11111.${'9'.repeat(20)}`, '\0'])(
    'refuses the cursor %j',
    async (cursor) => {
      await expect(owner.pull({ cursor })).rejects.toMatchObject({
        status: 400,
        body: { code: 'cursor_invalid' },
      });
    },
  );

  describe('after a new epoch starts', () => {
    const EPOCH_ERROR = { status: 409, body: { code: 'epoch_changed' } };
    let previousEpoch;

    beforeEach(async () => {
      previousEpoch = (await owner.pull()).epoch;
      await server.startEpoch();
    });

    it('refuses a pull with the previous epoch', async () => {
      await expect(owner.pull({ epoch: previousEpoch })).rejects.toMatchObject(EPOCH_ERROR);
    });

    it('refuses a push with the previous epoch', async () => {
      await expect(owner.push([buildLot()], { epoch: previousEpoch })).rejects.toMatchObject(
        EPOCH_ERROR,
      );
      expect(await owner.pullRows('lots')).toEqual([]);
    });

    it('accepts the epoch that it reports', async () => {
      const { epoch } = await owner.push([]);

      expect(await owner.pull({ epoch })).toMatchObject({ epoch });
    });

    it('treats an edit based on a version that a restore lost as concurrent', async () => {
      const manager = await server.addMember(owner, 'manager');
      const lostAnimal = { ...(await owner.registerAnimal()), version: 1_000_000_000 };
      await owner.push([buildAnimalEdit(lostAnimal, { notes: 'first' })]);

      const outcomes = await manager.pushForOutcomes([
        buildAnimalEdit(lostAnimal, { notes: 'second' }),
      ]);

      expect(outcomes).toEqual(['conflict']);
    });
  });
});
