import { saveScreenshotsWithText } from '../support/devices.ts';
import { test } from '../support/fixtures.ts';
import { insertGrazingLot, openReadingForm, waitForPhoto } from '../support/readings.ts';
import { saveQueryStates, saveSubmitStates } from '../support/screenshots.ts';
import { setSubscriptionState } from '../support/teamScenarios.ts';

test('readings of the demo farm', async ({ openDemoDevice }) => {
  const device = await openDemoDevice();
  await device.goOffline();
  await device.openTab('Campo');
  await saveScreenshotsWithText(device, 'field', 'Bebedouro vazando');
  await device.page.mouse.move(200, 500);
  await device.page.mouse.wheel(0, 2000);
  await device.saveScreenshots('field-end');

  await device.tap('Ver todos');
  await saveScreenshotsWithText(device, 'reading-problems', 'Urgente');
  await saveQueryStates(device, 'reading-detail', () => device.tap('Bebedouro vazando'));
  await saveScreenshotsWithText(device, 'reading-detail-problem', 'A boia travou');
  await device.tap('Voltar');
  await device.tap('Voltar');

  await device.tap('Ronda dos cochos');
  await device.tap('Cria 2');
  await device.choose('2 Pouco');
  await saveSubmitStates(device, 'reading-form', () => device.tap('Salvar leitura'));
  await device.tap('Salvar leitura');
  await saveScreenshotsWithText(device, 'reading-round', 'Lidos hoje');
  await device.tap('Voltar');
  await saveQueryStates(device, 'reading-list', () => device.tap('Ver leituras'));
  await saveScreenshotsWithText(device, 'reading-list', 'Cocho com');
  await device.select('Lote', 'Sem lote');
  await saveScreenshotsWithText(device, 'reading-list-no-results', 'Nada encontrado');

  await device.tap('Nova leitura');
  await device.choose('1 Restos');
  await device.tap('Tirar foto');
  await waitForPhoto(device);
  await device.saveScreenshots('reading-form-trough');
  await device.tap('Ver foto 1');
  await saveScreenshotsWithText(device, 'reading-photo-viewer', '1 de 1');
  await device.confirm('Fechar');
  await device.tap('Remover foto 1');
  await saveScreenshotsWithText(device, 'reading-photo-removal', 'Remover esta foto?');
});

test('empty and denied states', async ({ device }) => {
  await saveQueryStates(device, 'field', () => device.openTab('Campo'));
  await saveScreenshotsWithText(device, 'field-empty', 'Nada pendente');
  await device.tap('Ver leituras');
  await saveScreenshotsWithText(device, 'reading-list-empty', 'Nenhuma leitura ainda');

  await device.runControl('location.deny');
  await device.runControl('camera.deny');
  await device.tap('Nova leitura');
  await device.openTab('Estrutura');
  await device.tap('Tirar foto');
  await saveScreenshotsWithText(device, 'reading-form-denied', 'sem acesso à câmera');
  await device.choose('Cerca quebrada');
  await device.tap('Salvar leitura');
  await saveScreenshotsWithText(device, 'reading-form-invalid', 'Escolha o piquete ou o lote');
  await device.tap('Piquete:');
  await device.confirm('Novo piquete');
  await device.fill('Nome', 'Pasto da Sede');
  await device.confirm('Salvar');
  await device.getText('Pasto da Sede').waitFor();
  await device.page.getByRole('button', { name: 'Abrir ajustes' }).first().click();
  await device.runControl('location.grant');
  await device.runControl('lifecycle.foreground');
  await saveScreenshotsWithText(device, 'reading-form-new-paddock', 'GPS com precisão');
});

test('trough round states', async ({ device }) => {
  await saveQueryStates(device, 'reading-round', () =>
    device.runControl('navigation.reset', '{"name":"TroughRound"}'),
  );
  await device.saveScreenshots('reading-round-empty');
});

test('draft and failed upload', async ({ nodePhone, openDevice }) => {
  await insertGrazingLot(nodePhone);
  const device = await openDevice();
  await openReadingForm(device, 'Animal');
  await device.tap('Escolher animal');
  await device.page.getByRole('dialog').getByRole('button', { name: '1234' }).click();
  await device.choose('Mancando');
  await saveScreenshotsWithText(device, 'reading-form-animal', 'Onde o animal está');
  await device.tap('Galeria');
  await waitForPhoto(device);

  await device.launch();
  await device.openTab('Campo');
  await saveScreenshotsWithText(device, 'field-draft', 'Leitura não salva');
  await device.page.route('**/media?*', (route) => route.abort());
  await device.tap('Leitura não salva');
  await device.tap('Salvar leitura');
  await device.tap('Animal mancando');
  await saveScreenshotsWithText(device, 'reading-detail-upload-failed', 'guardada');
  await device.tap('Voltar');
  await device.page.getByTestId('sync-badge').last().click();
  await saveScreenshotsWithText(device, 'reading-unsent-photos', 'Fotos aguardando envio');

  const secondDevice = await openDevice();
  await secondDevice.openTab('Campo');
  await secondDevice.tap('Animal mancando');
  await saveScreenshotsWithText(secondDevice, 'reading-detail-not-uploaded', 'A caminho');
  await secondDevice.tap('Editar');
  await secondDevice.fill('Observações', 'Pata traseira esquerda');
  await secondDevice.saveScreenshots('reading-form-edit');
  await secondDevice.tap('Salvar leitura');
  await secondDevice.tap('Excluir');
  await saveScreenshotsWithText(secondDevice, 'reading-deletion', 'Pata traseira esquerda');
  await secondDevice.confirm('Excluir');
  await saveScreenshotsWithText(secondDevice, 'reading-deleted', 'Nada pendente');
});

test('lot and paddock sections, stale fix and read-only', async ({ nodePhone, openDevice }) => {
  await insertGrazingLot(nodePhone);
  const device = await openDevice();
  await device.runControl('location.loseSignal');
  await device.openTab('Lotes');
  await device.tap('Recria 2');
  await device.tap('Nova leitura');
  await device.choose('0 Vazio');
  await device.page
    .getByRole('button', { name: 'Buscar GPS de novo' })
    .waitFor({ timeout: 30_000 });
  await device.saveScreenshots('reading-form-stale-fix');
  await device.tap('Salvar leitura');
  await device.getText('Cocho vazio').scrollIntoViewIfNeeded();
  await device.saveScreenshots('reading-lot-section');
  await device.tap('Voltar');
  await device.openTab('Piquetes');
  await device.tap('Pasto 5');
  await device.getText('Cocho vazio').scrollIntoViewIfNeeded();
  await device.saveScreenshots('reading-paddock-section');
  await device.tap('Voltar');

  await device.openTab('Campo');
  await device.tap('Ronda dos cochos');
  await saveScreenshotsWithText(device, 'reading-round-finished', 'Todos os cochos');
  await device.tap('Voltar');

  await setSubscriptionState(device, 'expire');
  await device.page.getByRole('button', { name: 'Iniciar pesagem' }).waitFor({ state: 'hidden' });
  await saveScreenshotsWithText(device, 'field-read-only', 'Cocho vazio');
  await device.tap('Cocho vazio');
  await saveScreenshotsWithText(device, 'reading-detail-read-only', 'sem GPS');
});
