import { beforeEach, describe, expect, it } from 'vitest';

import { CONTRACT_SERVERS } from './contractServers.ts';
import {
  buildAnimal,
  buildAnimalDelete,
  buildAnimalEdit,
  buildGroup,
  buildWeighing,
  getInstantInMinutes,
} from './operations.ts';

const MINUTES_PER_YEAR = 365 * 24 * 60;

describe.each(CONTRACT_SERVERS)('merge on the $name server', ({ setUpServer }) => {
  const server = setUpServer();
  let owner;
  let manager;
  let animal;

  beforeEach(async () => {
    owner = await server.createFarm();
    manager = await server.addMember(owner, 'manager');
    animal = await owner.registerAnimal();
  });

  function buildNotesEdit(notes, offsetMinutes) {
    return buildAnimalEdit(animal, { notes }, { updatedAt: getInstantInMinutes(offsetMinutes) });
  }

  it('keeps concurrent edits of different fields', async () => {
    await owner.push([buildAnimalEdit(animal, { notes: 'Manso' })]);
    await manager.push([buildAnimalEdit(animal, { name: 'Trovão' })]);

    expect(await owner.pullRows('animals')).toMatchObject([{ notes: 'Manso', name: 'Trovão' }]);
    expect(await owner.pullRows('conflicts')).toEqual([]);
  });

  describe.each(['first', 'last'])('when the later of two concurrent edits arrives %s', (order) => {
    let lastResponse;

    beforeEach(async () => {
      const pushLater = () => owner.push([buildNotesEdit('later', -1)]);
      const pushEarlier = () => manager.push([buildNotesEdit('earlier', -2)]);
      for (const pushEdit of order === 'first'
        ? [pushLater, pushEarlier]
        : [pushEarlier, pushLater]) {
        lastResponse = await pushEdit();
      }
    });

    it('keeps the later value', async () => {
      expect(await manager.pullRows('animals')).toMatchObject([{ notes: 'later' }]);
    });

    it('answers with a conflict and the merged row', () => {
      expect(lastResponse).toMatchObject({
        results: [{ status: 'conflict' }],
        rows: { animals: [{ notes: 'later' }] },
      });
    });

    it('lists both values and their authors', async () => {
      expect(await manager.pullRows('conflicts')).toMatchObject([
        {
          kind: 'concurrentEdit',
          rowId: animal.id,
          keptValues: { notes: 'later' },
          keptBy: owner.userId,
          discardedValues: { notes: 'earlier' },
          discardedBy: manager.userId,
        },
      ]);
    });
  });

  it('applies an edit of a value that its author had seen, even with a slow clock', async () => {
    await owner.push([buildNotesEdit('seen', 0)]);
    [animal] = await manager.pullRows('animals');

    expect(await manager.pushForOutcomes([buildNotesEdit('correction', -60)])).toEqual(['ok']);
    expect(await owner.pullRows('animals')).toMatchObject([{ notes: 'correction' }]);
  });

  it('orders the edits of one device by sequence, not by its clock', async () => {
    await owner.push([buildNotesEdit('first', -1)]);
    await owner.push([buildNotesEdit('second', -60)]);

    expect(await owner.pullRows('animals')).toMatchObject([{ notes: 'second' }]);
  });

  it('lets a later edit win over one from a clock that is a year ahead', async () => {
    const deviceTime = getInstantInMinutes(MINUTES_PER_YEAR);

    await manager.push([buildNotesEdit('later', -1)]);
    await owner.push([buildNotesEdit('earlier', MINUTES_PER_YEAR - 2)], { deviceTime });

    expect(await owner.pullRows('animals')).toMatchObject([{ notes: 'later' }]);
  });

  it('clamps a future timestamp that the skew does not explain', async () => {
    await owner.push([buildNotesEdit('future', MINUTES_PER_YEAR)]);

    const { rows, serverTime } = await owner.pull();

    expect(Date.parse(rows.animals[0].updatedAt)).toBeLessThanOrEqual(Date.parse(serverTime));
  });

  it('lists one conflict when a conflicting op is repeated', async () => {
    const edit = buildNotesEdit('earlier', -2);
    await owner.push([buildNotesEdit('later', -1)]);
    await manager.push([edit]);

    expect(await manager.pushForOutcomes([edit])).toEqual(['conflict']);
    expect(await owner.pullRows('conflicts')).toHaveLength(1);
  });

  it.each(['first', 'last'])(
    'lets a delete that arrives %s win over a later edit',
    async (order) => {
      const deletedAt = getInstantInMinutes(-10);
      const pushDelete = () => owner.push([buildAnimalDelete(animal, { updatedAt: deletedAt })]);
      const pushEdit = () => manager.push([buildNotesEdit('edit', -1)]);

      for (const pushChange of order === 'first'
        ? [pushDelete, pushEdit]
        : [pushEdit, pushDelete]) {
        await pushChange();
      }

      expect((await owner.pull()).rows).toMatchObject({
        animals: [{ deletedAt }],
        conflicts: [{ kind: 'deleted', discardedValues: { notes: 'edit' } }],
      });
    },
  );

  describe('when a group creates an existing id', () => {
    beforeEach(async () => {
      const duplicate = buildAnimal({ tag: '99' }, { rowId: animal.id });
      await manager.push(buildGroup([duplicate, buildWeighing(animal.id, 410)]));
    });

    it('skips the whole group', async () => {
      expect(await owner.pullRows('animals')).toEqual([{ ...animal, version: expect.any(Number) }]);
      expect(await owner.pullRows('weighings')).toEqual([]);
    });

    it('lists the skipped values as conflicts', async () => {
      expect(await owner.pullRows('conflicts')).toMatchObject([
        { kind: 'duplicate', discardedValues: { tag: '99' } },
        { kind: 'duplicate', discardedValues: { weightKg: 410 } },
      ]);
    });
  });
});
