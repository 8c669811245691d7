import {
  getEid,
  insertWeighedLot,
  openSessionSetup,
  sendAnimal,
  submitSessionSetup,
  typeOnKeypad,
  UNKNOWN_EID,
  waitUntilChuteListens,
} from './support/chute.ts';
import { pairDevices } from './support/devices.ts';
import { expect, test as base } from './support/fixtures.ts';

/** Every test runs as a field worker, who has no herd permission. */
const test = base.extend({
  device: async ({ nodePhone, createMember, openDevice }, use) => {
    await insertWeighedLot(nodePhone, { 11: 320, 12: 400 });
    await use(await openDevice(await createMember('field')));
  },
});

async function startSession(device, switchLabels = []) {
  await openSessionSetup(device, switchLabels);
  await submitSessionSetup(device);
}

async function listSyncedWeighings(device, nodePhone) {
  await device.sync();
  await nodePhone.sync();
  return nodePhone.database.getAll(
    `SELECT tag, weightKg, source FROM weighings JOIN animals ON animals.id = animalId
     WHERE sessionId IS NOT NULL AND weighings.deletedAt IS NULL ORDER BY tag`,
  );
}

test('an EID and a stable weight are saved for that animal with source scale', async ({
  device,
  nodePhone,
}) => {
  await pairDevices(device);
  await startSession(device);

  await device.runControl('devices.sendEid', getEid('11'));
  await device.runControl('devices.sendWeight', '350');
  await expect(device.getText('+30 kg · 1,000 kg/dia')).toBeVisible();
  await device.tap('Salvar peso');

  await expect(device.getText('350 kg salvo')).toBeVisible();
  expect(await listSyncedWeighings(device, nodePhone)).toEqual([
    { tag: '11', weightKg: 350, source: 'scale' },
  ]);
});

test('auto-save speaks each weight and stops for a change of more than 30%', async ({ device }) => {
  await pairDevices(device);
  await startSession(device, ['Salvar sozinho', 'Falar o peso']);

  await sendAnimal(device, getEid('11'), 350);
  await expect.poll(() => device.runControl('speechSynthesizer.getLast')).toBe('350 quilos');
  await sendAnimal(device, getEid('12'), 540);
  await expect(device.getText('O peso mudou mais de 30%')).toBeVisible();
  await device.tap('Salvar peso');
  await device.confirm('Confirmar peso');

  await expect(device.getText('Engorda 1 · 2 de 2')).toBeVisible();
});

test('the weight of an unknown EID survives an app kill until it is registered offline', async ({
  device,
  nodePhone,
}) => {
  await pairDevices(device);
  await device.goOffline();
  await startSession(device, ['Salvar sozinho']);
  await sendAnimal(device, UNKNOWN_EID, 428);
  await sendAnimal(device, getEid('11'), 350);
  await expect(device.getText('350 kg salvo')).toBeVisible();

  await device.launch();
  await device.openTab('Campo');
  await device.tap('Continuar pesagem');
  await waitUntilChuteListens(device);
  await device.tap('Cadastrar');
  await device.fill('Brinco', '13');
  await device.choose('Garrote');
  await device.confirm('Salvar');
  await device.tap('Salvar peso');

  await expect(device.getText('428 kg salvo')).toBeVisible();
  await device.goOnline();
  expect(await listSyncedWeighings(device, nodePhone)).toMatchObject([
    { tag: '11', weightKg: 350 },
    { tag: '13', weightKg: 428 },
  ]);
});

test('a keyboard-mode reader and the keypad save a weighing that can be undone', async ({
  device,
}) => {
  await device.openTab('Mais');
  await device.tap('Dispositivos');
  await device.page.getByRole('switch', { name: 'Bastão em modo teclado' }).click();
  await device.tap('Voltar');
  await startSession(device);

  await expect(device.page.getByTestId('keyboard-reader-input')).toBeFocused();
  await device.page.keyboard.type(`${getEid('12')}\n`);
  await device.tap('Digitar peso');
  await typeOnKeypad(device, '412,5');
  await device.confirm('Salvar peso');
  await expect(device.getText('412,5 kg salvo')).toBeVisible();
  await device.tap('Desfazer');

  await expect(device.getText('Engorda 1 · 0 de 2')).toBeVisible();
});

test('with Bluetooth off, a typed weighing reaches the summary', async ({ device }) => {
  await pairDevices(device);
  await device.runControl('bluetooth.turnOff');
  await startSession(device);
  await expect(device.getText('Ligar o Bluetooth')).toBeVisible();

  await device.tap('Digitar brinco');
  await typeOnKeypad(device, '12');
  await device.confirm('Continuar');
  await device.page.getByRole('dialog', { name: 'Brinco 12' }).waitFor();
  await typeOnKeypad(device, '430');
  await device.confirm('Salvar peso');
  await device.tap('Encerrar');
  await device.confirm('Encerrar');

  await expect(device.page.getByRole('group', { name: 'GMD (kg/dia)' })).toContainText('1,000');
  await expect(device.getText('Não passaram (1)')).toBeVisible();
});

test('devices that stay out of range get a reconnect button', async ({ device }) => {
  await pairDevices(device);
  await startSession(device);

  await device.runControl('devices.leaveRange');
  await expect(device.getText('O bastão e a balança não respondem')).toBeVisible();
  await device.runControl('devices.enterRange');
  await device.tap('Reconectar');

  await expect(device.getText('Balança conectada')).toBeVisible();
});
