import { v7 as createId } from 'uuid';
import { beforeEach, expect, it } from 'vitest';

import { InMemorySyncServer } from '../InMemorySyncServer.ts';
import { TestDevice } from './TestDevice.ts';

let server;
let device;

beforeEach(() => {
  const owner = { id: createId(), name: 'Proprietário' };
  server = new InMemorySyncServer();
  device = new TestDevice(server.createTransport(owner.id), server.addFarm(owner).id, owner.id);
});

it('loses the rows written after a restored backup', async () => {
  await device.registerAnimal({ tag: '1' });
  const backup = server.createBackup();
  await device.registerAnimal({ tag: '2' });

  server.restoreBackup(backup);

  expect(server.listRows(device.farmId, 'animals')).toMatchObject([{ tag: '1' }]);
});

it('limits a page to pageRowCount', async () => {
  server.pageRowCount = 3;

  const { rows } = await device.pull();

  expect(Object.values(rows).flat()).toHaveLength(3);
});

it('reads the time from getNow', async () => {
  server.getNow = () => new Date('2030-01-01T00:00:00.000Z');

  expect((await device.push([])).serverTime).toBe('2030-01-01T00:00:00.000Z');
});

it('shares no object with its client', async () => {
  const animal = await device.registerAnimal({ tag: '1' });

  animal.tag = '2';

  expect(await device.pullRows('animals')).toMatchObject([{ tag: '1' }]);
});
