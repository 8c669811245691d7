import { addCalendarDays } from '@aboio/domain/calendar';

import { getFarmToday } from '@/database/farms';
import { recordTreatment } from '@/features/health/services/treatments';
import { formatDate } from '@/i18n';
import { insertCow, insertProduct } from '@dev/testing/husbandryFixtures.ts';

import { expect, test } from './support/fixtures.ts';
import { openAnimal } from './support/herdSteps.ts';

test('an offline field worker vaccinates the calves that Campo lists', async ({
  nodePhone,
  openDevice,
  createMember,
}) => {
  const birthDate = addCalendarDays(await getFarmToday(nodePhone), -120);
  await insertCow(nodePhone, { tag: '1', category: 'bezerro', birthDate });
  await insertCow(nodePhone, { tag: '2', category: 'bezerro', birthDate });
  await insertProduct(nodePhone, { name: 'B19', kind: 'brucellosisVaccine' });
  await nodePhone.sync();
  const device = await openDevice(await createMember('field'));
  await device.goOffline();

  await device.tap('Vacina de brucelose 2 bezerras');
  await device.tap('Aplicar');
  await device.tap('Salvar aplicação');

  await expect(device.syncBadge).toContainText('1');
  await expect(device.page.getByText('Vacina de brucelose')).toHaveCount(0);
});

test('selling an animal in withdrawal asks with its tag and release date', async ({
  nodePhone,
  openDevice,
}) => {
  const date = await getFarmToday(nodePhone);
  const animalIds = [await insertCow(nodePhone, { tag: '12' })];
  const productId = await insertProduct(nodePhone, { meatWithdrawalDays: 28 });
  await recordTreatment(nodePhone, { productId, date, target: { animalIds } });
  await nodePhone.sync();
  const device = await openDevice();
  await openAnimal(device, '12');
  await device.getText('Em carência · Ivermectina').waitFor();

  await device.tap('Mais opções');
  await device.tap('Registrar venda');
  await device.tap('Salvar sem preço');

  await expect(device.page.getByRole('dialog')).toContainText(
    `Liberado em ${formatDate(addCalendarDays(date, 29))}: brinco 12.`,
  );
});
