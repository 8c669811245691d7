import { addCalendarDays } from '@aboio/domain/calendar';
import { expect } from '@playwright/test';

import { insertAnimal, insertLot, insertPaddock } from '@dev/testing/herdFixtures.ts';
import type { TestPhone } from '@dev/testing/testFarm.ts';

import { getFarmToday } from '@/database/farms';

import type { Device } from './Device.ts';

/** Steer 12 weighed 350 kg 30 days ago, and grazes in Pasto 3 with Engorda 1. Resolves with its id. */
export async function insertGrazingSteer(phone: TestPhone) {
  return insertAnimal(phone, {
    tag: '12',
    lotId: await insertLot(phone, { name: 'Engorda 1' }),
    paddockId: await insertPaddock(phone, { name: 'Pasto 3' }),
    entryDate: addCalendarDays(await getFarmToday(phone), -30),
    weightKg: 350,
  });
}

export async function openAssistant(device: Device) {
  await device.openTab('Campo');
  await device.tap('Falar');
}

export async function sayPhrase(device: Device, phrase: string) {
  await expect.poll(() => device.runControl('speechRecognizer.isListening')).toBe(true);
  await device.runControl('speechRecognizer.say', phrase);
}
