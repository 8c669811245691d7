import { addCalendarDays } from '@aboio/domain/calendar';
import { expect } from '@playwright/test';

import { getFarmToday } from '@/database/farms';
import { insertAnimal, insertLot, insertWeighing } from '@dev/testing/herdFixtures.ts';

import type { Device } from './Device.ts';

export const UNKNOWN_EID = '076000000009999';

export function getEid(tag: string) {
  return `076${tag.replace(/\D/g, '').padStart(12, '0')}`;
}

/** Syncs the lot "Engorda 1", whose animals were weighed 30 days ago. Returns their ids by tag. */
export async function insertWeighedLot(phone, weightsKgByTag: Record<string, number>) {
  const date = addCalendarDays(await getFarmToday(phone), -30);
  const lotId = await insertLot(phone);
  const { id: breedId } = await phone.database.getOne(
    `SELECT id FROM breeds WHERE name = 'Nelore'`,
  );
  const animalIds: Record<string, string> = {};
  for (const [tag, weightKg] of Object.entries(weightsKgByTag)) {
    animalIds[tag] = await insertAnimal(phone, {
      tag,
      eid: getEid(tag),
      lotId,
      breedId,
      entryDate: date,
    });
    await insertWeighing(phone, animalIds[tag], date, weightKg);
  }
  await phone.sync();
  return animalIds;
}

export async function openSessionSetup(device: Device, switchLabels: string[] = []) {
  await device.openTab('Campo');
  await device.tap('Iniciar pesagem');
  await device.select('Lote', 'Engorda 1');
  for (const name of switchLabels) {
    await device.page.getByRole('switch', { name }).click();
  }
}

export async function submitSessionSetup(device: Device) {
  await device.tap('Começar a pesar');
  await waitUntilChuteListens(device);
}

/** The chute subscribes to the devices when it takes its keep-awake lock. */
export async function waitUntilChuteListens(device: Device) {
  await expect(device.page.locator('body')).toHaveAttribute('data-keep-awake');
}

/** Unloads the scale, then sends the next animal's EID and stable weight. */
export async function sendAnimal(device: Device, eid: string, weightKg: number) {
  await device.runControl('devices.unload');
  await device.runControl('devices.sendEid', eid);
  await device.runControl('devices.sendWeight', String(weightKg));
}

export async function typeOnKeypad(device: Device, text: string) {
  for (const key of text) {
    await device.confirm(key);
  }
}
