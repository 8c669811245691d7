import { DEFAULT_SESSION_SETTINGS, listUnsavedPairs } from '@aboio/domain/weighingSessions';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { attachEid } from '@/features/herd/services/attachEid';
import { recordMovement } from '@/features/herd/services/recordMovement';
import { createBleGateway } from '@/platform/ble/createBleGateway';
import { createChuteScript } from '@dev/devices/chuteScript.ts';
import { FakeBleManager, FakePeripheral } from '@dev/devices/FakeBleManager.ts';
import { insertAnimal, insertWeighing } from '@dev/testing/herdFixtures.ts';
import { createTestFarm, syncPhones } from '@dev/testing/testFarm.ts';

import { ChuteController } from '../ChuteController';
import { findWarning, selectDisplayedVisit } from '../chuteSnapshot';
import { startSession } from '../sessionLifecycle';

function getEid(tag) {
  return `076${String(tag).padStart(12, '0')}`;
}

async function openController(phone, sessionId) {
  const controller = new ChuteController(phone, sessionId);
  await controller.setAutoSave(true);
  return controller;
}

/** Opens a field worker's chute with auto-save on. The animals' tags count from 1. */
async function openChute(animalCount = 2) {
  const farm = await createTestFarm();
  const phone = await farm.addPhone({ role: 'field' });
  const animalIds = [];
  for (const tag of range(1, animalCount + 1)) {
    animalIds.push(await insertAnimal(phone, { tag: String(tag), eid: getEid(tag) }));
  }
  const sessionId = await startSession(phone, DEFAULT_SESSION_SETTINGS);
  return { farm, phone, animalIds, sessionId, controller: await openController(phone, sessionId) };
}

function sendWeight(controller, kg) {
  return controller.dispatchEvent({ type: 'weightRead', reading: { kg, stable: true } });
}

function sendAnimal(controller, tag, kg) {
  return Promise.all([
    sendWeight(controller, 0),
    controller.readEid(getEid(tag)),
    sendWeight(controller, kg),
  ]);
}

function createSaveRequest(controller) {
  const [{ id, animal, weightKg }] = listUnsavedPairs(controller.getSnapshot().pairing);
  return { visitId: id, animal, weightKg, source: 'scale' };
}

function listWarnings(controller) {
  return listUnsavedPairs(controller.getSnapshot().pairing).map(findWarning);
}

async function listSavedPairs({ database }) {
  const rows = await database.getAll(
    `SELECT tag, weightKg FROM weighings JOIN animals ON animals.id = animalId
     WHERE sessionId IS NOT NULL AND weighings.deletedAt IS NULL ORDER BY weighings.id`,
  );
  return rows.map(({ tag, weightKg }) => `${tag}=${weightKg}`);
}

async function connectFakeDevices(controller) {
  const reader = new FakePeripheral('reader', null);
  const scale = new FakePeripheral('scale', null);
  const gateway = createBleGateway({ createManager: () => new FakeBleManager([reader, scale]) });
  const inputs = [];
  gateway.onEid((eid) => inputs.push(controller.readEid(eid)));
  gateway.onWeight((reading) =>
    inputs.push(controller.dispatchEvent({ type: 'weightRead', reading })),
  );
  gateway.connect({ bleId: 'reader', protocol: 'eid_text' });
  gateway.connect({ bleId: 'scale', protocol: 'st_gs' });
  await new Promise(setImmediate);
  return { reader, scale, inputs };
}

it('saves and syncs exactly the 300 right pairs of a scripted session', async () => {
  const { farm, phone, controller } = await openChute(300);
  const animals = range(1, 301).map((tag) => ({
    tag,
    eid: getEid(tag),
    weightKg: 300 + ((tag * 37) % 301) / 2,
  }));
  const { reader, scale, inputs } = await connectFakeDevices(controller);

  for (const step of createChuteScript(animals)) {
    if (step.eid) reader.sendBytes(`${step.eid}\r\n`, 7);
    else scale.sendBytes(`${step.stable ? 'ST' : 'US'},GS,+ ${step.kg}kg\r\n`, 5);
  }
  await Promise.all(inputs);
  await syncPhones(phone, farm.phone);

  expect(await listSavedPairs(farm.phone)).toEqual(
    animals.map(({ tag, weightKg }) => `${tag}=${weightKg}`),
  );
  expect(listWarnings(controller)).toEqual([]);
});

it('saves nothing without a tap while auto-save is off', async () => {
  const { phone, controller } = await openChute();
  await controller.setAutoSave(false);

  await sendAnimal(controller, 1, 400);

  expect(await listSavedPairs(phone)).toEqual([]);
});

it('holds a change of more than 30% and saves the next animal', async () => {
  const { phone, animalIds, controller } = await openChute();
  await insertWeighing(phone, animalIds[0], '2027-02-13', 300);

  await sendAnimal(controller, 1, 400);
  await sendAnimal(controller, 2, 430);

  expect([listWarnings(controller), await listSavedPairs(phone)]).toEqual([
    ['weightChange'],
    ['2=430'],
  ]);
});

it('holds an animal that was already weighed', async () => {
  const { controller } = await openChute();

  await sendAnimal(controller, 1, 400);
  await sendAnimal(controller, 2, 430);
  await sendAnimal(controller, 1, 402);

  expect(listWarnings(controller)).toEqual(['repeat']);
});

it('holds an animal that has left the herd', async () => {
  const { phone, animalIds, controller } = await openChute(1);
  await recordMovement(phone, { animalIds, reason: 'death', date: '2027-03-01' });

  await sendAnimal(controller, 1, 400);

  expect(listWarnings(controller)).toEqual(['leftHerd']);
});

it('saves the held weight of an unknown EID once the EID is attached', async () => {
  const { phone, animalIds, controller } = await openChute();
  await sendAnimal(controller, 99, 400);
  await sendAnimal(controller, 2, 430);

  await attachEid(phone, { animalId: animalIds[0], eid: getEid(99) });
  await controller.refreshAnimals();

  expect(await listSavedPairs(phone)).toEqual(['2=430', '1=400']);
});

it('saves the pair that the user saw when the tap runs late', async () => {
  const { phone, controller } = await openChute();
  await controller.setAutoSave(false);
  await sendAnimal(controller, 1, 400);
  const request = createSaveRequest(controller);

  await sendAnimal(controller, 2, 430);
  await controller.saveWeighing(request);

  expect(await listSavedPairs(phone)).toEqual(['1=400']);
});

it('saves a pair once when a tap follows its automatic save', async () => {
  const { phone, controller } = await openChute();
  await controller.setAutoSave(false);
  await sendAnimal(controller, 1, 400);

  await Promise.all([
    controller.setAutoSave(true),
    controller.saveWeighing(createSaveRequest(controller)),
  ]);

  expect(await listSavedPairs(phone)).toEqual(['1=400']);
});

it('does not save an undone pair again when the reader repeats its EID', async () => {
  const { phone, controller } = await openChute();
  await sendAnimal(controller, 1, 400);

  await controller.undoWeighing(controller.getSnapshot().lastSaved.weighingId);
  await controller.readEid(getEid(1));
  await controller.readEid(getEid(1));

  expect(await listSavedPairs(phone)).toEqual([]);
});

it('reports a failed automatic save once and keeps its pair', async () => {
  const { phone, controller } = await openChute();
  const failures = [];
  controller.onFailure((error) => failures.push(error.message));
  await phone.database.transact((transaction) =>
    transaction.executeScript(
      `CREATE TRIGGER failInsert BEFORE INSERT ON weighings BEGIN SELECT RAISE(ABORT, 'full'); END`,
    ),
  );

  await sendAnimal(controller, 1, 400);
  await sendWeight(controller, 400);

  expect([failures, createSaveRequest(controller).weightKg]).toEqual([['full'], 400]);
});

it('shows the saved animal until it leaves the scale', async () => {
  const { controller } = await openChute();
  await sendAnimal(controller, 1, 400);

  await controller.readEid(getEid(2));

  expect(selectDisplayedVisit(controller.getSnapshot()).visit.animal.record.tag).toBe('1');
});

it('withholds the last load from the next EID after a restart', async () => {
  const { phone, sessionId, controller } = await openChute();
  await sendAnimal(controller, 1, 400);

  const restartedController = await openController(phone, sessionId);
  await sendWeight(restartedController, 400);
  await restartedController.readEid(getEid(2));

  expect(await listSavedPairs(phone)).toEqual(['1=400']);
});

it('restores an unsaved pair with its date after a restart', async () => {
  const { farm, phone, sessionId, controller } = await openChute();
  await sendAnimal(controller, 99, 400);
  farm.clock.advanceDays(1);

  const restartedController = await openController(phone, sessionId);

  expect(createSaveRequest(restartedController)).toMatchObject({
    animal: { id: getEid(99), date: '2027-03-15' },
    weightKg: 400,
  });
});
