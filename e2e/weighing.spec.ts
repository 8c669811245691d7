import { addCalendarDays } from '@aboio/domain/calendar';

import { insertAnimal } from '@dev/testing/herdFixtures.ts';

import { getFarmToday } from '@/database/farms';

import { expect, test } from './support/fixtures.ts';
import { getValue, openAnimal, weighAnimal } from './support/herdSteps.ts';

test.describe('an animal that weighed 400 kg 30 days ago', () => {
  let device;

  test.beforeEach(async ({ nodePhone, openDevice }) => {
    const entryDate = addCalendarDays(await getFarmToday(nodePhone), -30);
    await insertAnimal(nodePhone, { tag: '1234', entryDate, weightKg: 400 });
    await nodePhone.sync();
    device = await openDevice();
    await openAnimal(device, '1234');
  });

  test('gains 1,000 kg a day when it weighs 430 kg', async () => {
    await weighAnimal(device, '430');

    await expect(device.getText('Evolução do peso')).toBeVisible();
    await expect(getValue(device, 'GMD')).toHaveText([/1,000/, /1,000/]);
  });

  test('has a change of over 30% saved after a confirmation, until it is undone', async () => {
    await weighAnimal(device, '530');
    await device.confirm('Confirmar peso');
    await expect(getValue(device, 'Peso')).toContainText('530');

    await device.tap('Desfazer');

    await expect(getValue(device, 'Peso')).toContainText('400');
  });

  test('has its weighing deleted with no question about unsaved edits', async () => {
    await device.tap('Pesagem · 400');
    await device.fill('Peso', '410');

    await device.tap('Excluir pesagem');
    await device.confirm('Excluir');

    await expect(device.getText('Ainda sem pesagem')).toBeVisible();
  });
});
