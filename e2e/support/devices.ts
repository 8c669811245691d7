import { expect } from '@playwright/test';

import type { Device } from './Device.ts';

/** Pairs the fake reader and scale. It starts on any tab and ends on Mais. */
export async function pairDevices(device: Device) {
  await device.openTab('Mais');
  await device.tap('Dispositivos');
  await device.tap('Parear bastão');
  await device.tap('AWR300');
  await device.tap('Parear balança');
  await device.tap('BT-Indicador');
  await device.choose('Outra balança');
  await expect(device.getText('Balança conectada')).toBeVisible();
  await device.tap('Voltar');
}

export async function saveScreenshotsWithText(device: Device, name: string, text: string) {
  await expect(device.getText(text).last()).toBeVisible();
  await device.saveScreenshots(name);
}
