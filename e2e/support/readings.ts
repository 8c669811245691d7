import { expect } from '@playwright/test';

import { insertAnimal, insertLot, insertPaddock } from '@dev/testing/herdFixtures.ts';
import type { TestPhone } from '@dev/testing/testFarm.ts';

import type { Device } from './Device.ts';

export const ANIMAL_EID = '076000123456789';

/** Puts animal 1234 of "Recria 2" in "Pasto 5", which contains the fake GPS position. */
export async function insertGrazingLot(phone: TestPhone) {
  const polygon = [
    [-20.42, -53.92],
    [-20.4205, -53.912],
    [-20.427, -53.913],
    [-20.426, -53.921],
  ];
  const paddockId = await insertPaddock(phone, { name: 'Pasto 5', polygon });
  const lotId = await insertLot(phone, { name: 'Recria 2' });
  await insertAnimal(phone, { tag: '1234', eid: ANIMAL_EID, lotId, paddockId });
  await phone.sync();
  return { paddockId, lotId };
}

export async function openReadingForm(device: Device, typeLabel: string) {
  await device.openTab('Campo');
  await device.tap(typeLabel);
}

export async function waitForPhoto(device: Device) {
  const image = device.page.getByRole('button', { name: 'Ver foto 1' }).locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 800);
}
