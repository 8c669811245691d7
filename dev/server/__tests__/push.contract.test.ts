import { MAX_PUSH_OPERATION_COUNT } from '@aboio/domain/sync';
import { beforeEach, describe, expect, it } from 'vitest';

import { CONTRACT_SERVERS } from './contractServers.ts';
import {
  buildAnimal,
  buildAnimalEdit,
  buildCreate,
  buildGroup,
  buildLot,
  buildTransfer,
  buildWeighing,
} from './operations.ts';

describe.each(CONTRACT_SERVERS)('push on the $name server', ({ setUpServer }) => {
  const server = setUpServer();
  let owner;

  beforeEach(async () => {
    owner = await server.createFarm();
  });

  it('delivers a new row to another member, with its author', async () => {
    const manager = await server.addMember(owner, 'manager');

    await owner.push([buildAnimal({ tag: '007' })]);

    expect(await manager.pullRows('animals')).toMatchObject([
      { tag: '007', createdBy: owner.userId, updatedBy: owner.userId, deletedAt: null },
    ]);
  });

  it('stores text exactly', async () => {
    const notes = `D'água "ção" \\u0000 🐂\n'); DROP TABLE farms; --`;

    const animal = await owner.registerAnimal({ notes });

    expect(animal.notes).toBe(notes);
  });

  it('applies a repeated op once', async () => {
    const weighing = buildWeighing((await owner.registerAnimal()).id);
    await owner.push([weighing]);
    const { cursor } = await owner.pull();

    expect(await owner.pushForOutcomes([weighing])).toEqual(['ok']);
    expect((await owner.pull({ cursor })).rows).toEqual({});
  });

  it('applies an op once when its retries arrive together', async () => {
    const animal = buildAnimal();

    const outcomes = await Promise.all([1, 2, 3].map(() => owner.pushForOutcomes([animal])));

    expect(outcomes.flat()).toEqual(['ok', 'ok', 'ok']);
    expect(await owner.pullRows('conflicts')).toEqual([]);
  });

  it('returns the current row for a repeated op', async () => {
    const animal = await owner.registerAnimal();
    const firstEdit = buildAnimalEdit(animal, { notes: 'first' });
    await owner.push([firstEdit, buildAnimalEdit(animal, { notes: 'second' })]);

    const { rows } = await owner.push([firstEdit]);

    expect(rows.animals).toMatchObject([{ notes: 'second' }]);
  });

  it('applies no op of a group that has an invalid one', async () => {
    const animal = buildAnimal();

    const outcomes = await owner.pushForOutcomes(
      buildGroup([animal, buildWeighing(animal.rowId, 5)]),
    );

    expect(outcomes).toEqual(['payload_invalid', 'payload_invalid']);
    expect(await owner.pullRows('animals')).toEqual([]);
  });

  it('applies the groups around a refused one', async () => {
    await owner.push([
      buildAnimal({ tag: '1' }),
      buildAnimal({ tag: '' }),
      buildAnimal({ tag: '3' }),
    ]);

    expect(await owner.pullRows('animals')).toMatchObject([{ tag: '1' }, { tag: '3' }]);
  });

  it('applies a refused op once its cause is gone', async () => {
    const animal = buildAnimal();
    const weighing = buildWeighing(animal.rowId);
    await owner.push([weighing]);

    expect(await owner.pushForOutcomes([animal, weighing])).toEqual(['ok', 'ok']);
  });

  it.each([
    ['an unknown table', buildCreate('users', {}), 'table_unknown'],
    ['NUL in the table name', buildCreate('animals\0', {}), 'table_unknown'],
    ['a server-written table', buildCreate('authors', { name: 'Gerente' }), 'forbidden'],
    ['an unknown field', buildAnimal({ priceCents: 1 }), 'payload_invalid'],
    ['a metadata field', buildAnimal({ version: 99 }), 'payload_invalid'],
    ['NUL in text', buildAnimal({ notes: 'a\0b' }), 'payload_invalid'],
    ['a lone surrogate in text', buildAnimal({ tag: 'a\ud800' }), 'payload_invalid'],
    ['a reference that is not an id', buildWeighing('12\0'), 'payload_invalid'],
  ])('refuses an op with %s', async (_title, operation, code) => {
    expect(await owner.pushForOutcomes([operation])).toEqual([code]);
  });

  it.each([
    ['weighing', (animal) => buildWeighing(animal.id), 'reference_not_found'],
    ['movement', (animal) => buildTransfer([animal.id]), 'reference_not_found'],
    ['edit', (animal) => buildAnimalEdit(animal, { notes: 'edit' }), 'row_not_found'],
  ])("refuses the %s of another farm's animal", async (_title, buildOperation, code) => {
    const otherOwner = await server.createFarm();
    const otherAnimal = await otherOwner.registerAnimal();

    expect(await owner.pushForOutcomes([buildOperation(otherAnimal)])).toEqual([code]);
  });

  it("leaves another farm's row unchanged when its id is reused", async () => {
    const otherOwner = await server.createFarm();
    const otherAnimal = await otherOwner.registerAnimal({ tag: '1' });

    await owner.push([buildAnimal({ tag: '2' }, { rowId: otherAnimal.id })]);

    expect(await otherOwner.pullRows('animals')).toEqual([otherAnimal]);
  });

  it('keeps both animals when two devices register the same tag', async () => {
    const manager = await server.addMember(owner, 'manager');

    await owner.push([buildAnimal({ tag: '12' })]);
    await manager.push([buildAnimal({ tag: '12' })]);

    expect(await owner.pullRows('animals')).toMatchObject([{ tag: '12' }, { tag: '12' }]);
  });

  it('refuses a request with too many ops', async () => {
    const operations = Array.from({ length: MAX_PUSH_OPERATION_COUNT + 1 }, buildLot);

    await expect(owner.push(operations)).rejects.toMatchObject({
      status: 400,
      body: { code: 'request_invalid' },
    });
  });
});
