import type { Polygon } from '@aboio/domain/herd';
import { expect } from '@playwright/test';

import { insertAnimal, insertLot, insertPaddock } from '@dev/testing/herdFixtures.ts';
import { createSquare } from '@dev/testing/kmlFixtures.ts';
import type { TestPhone } from '@dev/testing/testFarm.ts';

import type { Device } from './Device.ts';

/** Cows 1 to 3 of lot "Cria" are in "Pasto 1". "Pasto 2" is empty and holds 2 head. */
export async function createSmallRanch(phone: TestPhone) {
  const lotId = await insertLot(phone, { name: 'Cria', purpose: 'cria' });
  const paddockId = await insertPaddock(phone, { areaHa: 2, polygon: createSquare(0) });
  await insertPaddock(phone, { name: 'Pasto 2', capacityHead: 2 });
  for (const tag of ['1', '2', '3']) {
    await insertAnimal(phone, {
      tag,
      eid: `07600000000000${tag}`,
      sex: 'F',
      category: 'vaca',
      entryDate: '2024-01-01',
      weightKg: 450,
      lotId,
      paddockId,
    });
  }
  await phone.sync();
}

export async function pickMapFile(device: Device, content: string) {
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.tap('Escolher arquivo');
  await (
    await fileChooser
  ).setFiles({
    name: 'fazenda.kml',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

export async function markFenceCorners(device: Device, polygon: Polygon) {
  for (const [index, vertex] of polygon.entries()) {
    await device.runControl('location.setPosition', [...vertex, 6].join());
    await device.tap('Marcar canto');
    await expect(device.page.getByRole('group', { name: 'Cantos' })).toContainText(
      String(index + 1),
    );
  }
}
