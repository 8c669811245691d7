import { readingTable } from '@aboio/domain/readings';

import { listRows } from '@/database/rowReader';
import { findAnimalByTag } from '@/features/herd/repositories/animalRepository';
import { listAnimalWeighings } from '@/features/weighing/repositories/weighingRepository';

import { expect, test } from './support/fixtures.ts';
import { insertGrazingSteer, openAssistant, sayPhrase } from './support/voice.ts';

let device, animalId;

test.beforeEach(async ({ nodePhone, openDevice }) => {
  animalId = await insertGrazingSteer(nodePhone);
  await nodePhone.sync();
  device = await openDevice();
  await openAssistant(device);
});

async function syncSavedRecord(nodePhone) {
  await expect(device.getText(/^1 registro$/)).toBeVisible();
  await device.sync();
  await nodePhone.sync();
}

test('a spoken weighing is read back, and saved with source voice once confirmed', async ({
  nodePhone,
}) => {
  await sayPhrase(device, 'pesar brinco 12 com 380 quilos');
  await expect
    .poll(() => device.runControl('speechSynthesizer.getLast'))
    .toEqual(expect.stringMatching(/^Pesar brinco 12, 380\skg — confirmar\?$/));

  await sayPhrase(device, 'confirmar');

  await syncSavedRecord(nodePhone);
  const [weighing] = await listAnimalWeighings(nodePhone, animalId);
  expect(weighing).toMatchObject({ weightKg: 380, source: 'voice' });
});

test('a spoken correction replaces the weight', async ({ nodePhone }) => {
  await sayPhrase(device, 'o doze deu quatrocentos e doze');
  await sayPhrase(device, 'não, 421');
  await expect(device.getText('Pesar brinco 12, 421 kg')).toBeVisible();

  await device.tap('Confirmar');

  await syncSavedRecord(nodePhone);
  expect(await listAnimalWeighings(nodePhone, animalId)).toMatchObject([
    { weightKg: 421 },
    { weightKg: 350 },
  ]);
});

test('a spoken registration is saved with the weight added by touch', async ({ nodePhone }) => {
  await sayPhrase(device, 'cadastrar novilha nelore brinco sete sete no lote engorda um');
  await device.tap('Corrigir valores');
  await device.fill('Peso', '280,5');
  await device.tap('Usar estes valores');

  await sayPhrase(device, 'pode salvar');

  await syncSavedRecord(nodePhone);
  expect(await findAnimalByTag(nodePhone, '77')).toMatchObject({
    category: 'novilha',
    breedName: 'Nelore',
    lotName: 'Engorda 1',
    lastWeightKg: 280.5,
  });
});

test('a spoken reading is linked to the lot in its paddock', async ({ nodePhone }) => {
  await sayPhrase(device, 'o coxo do pasto três tá vazio');
  await sayPhrase(device, 'sim');

  await syncSavedRecord(nodePhone);
  const { lotId, paddockId } = await findAnimalByTag(nodePhone, '12');
  expect(await listRows(nodePhone, readingTable)).toMatchObject([{ score: 0, lotId, paddockId }]);
});

test('offline, the button asks for internet and notes still take dictation', async () => {
  await device.tap('Fechar');
  await device.goOffline();
  await expect(
    device.page.getByRole('button', { name: 'Comando de voz requer internet' }),
  ).toBeVisible();

  await device.tap('Cocho');
  await device.fill('Observações', 'Sal molhado');
  await device.tap('Ditar');
  await sayPhrase(device, 'depois da chuva');

  await expect(device.page.getByRole('textbox', { name: 'Observações' })).toHaveValue(
    'Sal molhado depois da chuva',
  );
});
