import { animalTable } from '@aboio/domain/herd';

import { insertAnimal, insertWeighing, updateRow } from '@dev/testing/herdFixtures.ts';
import type { TestPhone } from '@dev/testing/testFarm.ts';

import type { FarmContext } from '@/database/context';

import type { Device } from './Device.ts';
import { writeOffline } from './writeOffline.ts';

/** Two user actions, of which the second depends on the first. */
export async function registerAndWeighAnimal(context: FarmContext) {
  const animalId = await insertAnimal(context, { tag: 'BBG 0834/25', entryDate: '2025-01-01' });
  await insertWeighing(context, animalId, '2025-01-01', 412.5);
}

/** `nodePhone` and then `device` edit the notes of one animal, neither seeing the other's edit. */
export async function createNotesConflict(device: Device, nodePhone: TestPhone) {
  const animalId = await insertAnimal(nodePhone, { tag: '1234', entryDate: '2025-01-01' });
  await nodePhone.sync();
  await device.sync();
  await updateRow(nodePhone, animalTable, animalId, { notes: 'Mancando da pata esquerda' });
  await writeOffline(device, nodePhone, (context) =>
    updateRow(context, animalTable, animalId, { notes: 'Casco tratado' }),
  );
  await nodePhone.sync();
  await device.goOnline();
  await device.sync();
}

export async function refuseProtocolVersion(device: Device) {
  await device.page.route('**/sync/**', (route) =>
    route.continue({ headers: { ...route.request().headers(), 'x-protocol-version': '0' } }),
  );
  await device.runControl('lifecycle.foreground');
}
