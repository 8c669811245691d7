import { pairDevices } from './support/devices.ts';
import { expect, test } from './support/fixtures.ts';
import { ANIMAL_EID, insertGrazingLot, openReadingForm, waitForPhoto } from './support/readings.ts';

test.beforeEach(({ nodePhone }) => insertGrazingLot(nodePhone));

test('flags a reading with GPS denied, and shows its photo on a second device', async ({
  device,
  openDevice,
}) => {
  await device.runControl('location.deny');
  await device.goOffline();
  await openReadingForm(device, 'Cocho');
  await device.select('Piquete', 'Pasto 5');
  await device.choose('0 Vazio');
  await device.tap('Tirar foto');
  await waitForPhoto(device);
  await device.tap('Salvar leitura');
  await expect(device.getText('Leitura salva sem GPS')).toBeVisible();

  await device.goOnline();
  await device.sync();

  const secondDevice = await openDevice();
  await secondDevice.openTab('Campo');
  await secondDevice.tap('Cocho vazio');
  await expect(secondDevice.getText(/^sem GPS$/)).toBeVisible();
  await waitForPhoto(secondDevice);
});

test('saves a reading linked by GPS with the camera denied', async ({ device }) => {
  await device.runControl('camera.deny');
  await openReadingForm(device, 'Cocho');
  await device.choose('0 Vazio');
  await device.tap('Tirar foto');
  await expect(device.getText('sem acesso à câmera')).toBeVisible();

  await device.tap('Salvar leitura');

  await expect(device.getText('Recria 2 · Pasto 5')).toBeVisible();
});

test('restores the form and the photo after the app is killed behind the camera', async ({
  device,
}) => {
  await device.runControl('camera.stayOpen');
  await openReadingForm(device, 'Água');
  await device.fill('Observações', 'Boia travada');
  await device.tap('Tirar foto');
  await device.page.getByText('Leitura não salva').waitFor({ state: 'attached' });

  await device.launch();

  await expect(device.page.getByRole('textbox', { name: 'Observações' })).toHaveValue(
    'Boia travada',
  );
  await waitForPhoto(device);
});

test('links a scanned animal with its paddock', async ({ device }) => {
  await pairDevices(device);
  await openReadingForm(device, 'Animal');
  await device.choose('Mancando');
  await device.runControl('devices.sendEid', ANIMAL_EID);
  await expect(device.getText('Onde o animal está')).toBeVisible();

  await device.tap('Salvar leitura');

  await expect(device.getText('Brinco 1234 · Pasto 5')).toBeVisible();
});
