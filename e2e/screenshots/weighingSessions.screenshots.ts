import { insertLot } from '@dev/testing/herdFixtures.ts';

import {
  getEid,
  insertWeighedLot,
  openSessionSetup,
  sendAnimal,
  submitSessionSetup,
  typeOnKeypad,
  UNKNOWN_EID,
} from '../support/chute.ts';
import { pairDevices, saveScreenshotsWithText } from '../support/devices.ts';
import { test } from '../support/fixtures.ts';
import { saveQueryStates, saveSubmitStates } from '../support/screenshots.ts';
import { setSubscriptionState } from '../support/teamScenarios.ts';

const WEIGHTS_KG_BY_TAG = {
  1204: 476,
  1234: 442,
  1241: 431,
  1257: 398,
  1263: 415,
  1270: 420,
  1288: 405,
  'BBG 0834/25': 410,
};

test('weighing session with devices', async ({ nodePhone, openDevice }) => {
  test.slow();
  await insertLot(nodePhone, { name: 'Cabeceira' });
  await insertWeighedLot(nodePhone, WEIGHTS_KG_BY_TAG);
  const device = await openDevice();
  const saveState = (name, text) => saveScreenshotsWithText(device, `session-${name}`, text);
  await pairDevices(device);
  await openSessionSetup(device, ['Apartar por peso']);
  await device.fill('Faixa 2: a partir de', '450');
  await device.select('A faixa 2 vai para', 'Cabeceira');
  await saveState('setup', 'Adicionar faixa');
  await submitSessionSetup(device);
  await saveState('chute-idle', 'Balança vazia');

  await sendAnimal(device, getEid('1204'), 512);
  await device.tap('Salvar peso');
  await saveState('chute-saved', 'Peso salvo');
  await sendAnimal(device, getEid('1234'), 472);
  await saveState('chute-stable', 'Peso estável');
  await device.tap('Salvar peso');

  await sendAnimal(device, getEid('BBG 0834/25'), 1012.5);
  await saveState('chute-weight-change', 'O peso mudou mais de 30%');
  await device.runControl('devices.sendWeight', '441.5');
  await saveState('chute-scale-changed', 'A balança agora marca');
  await device.tap('É o mesmo animal');
  await device.tap('Salvar peso');

  await device.runControl('devices.unload');
  await device.runControl('devices.sendUnstableWeight', '448');
  await device.runControl('devices.sendEid', getEid('1241'));
  await device.runControl('devices.sendEid', getEid('1257'));
  await saveState('chute-two-chips', 'Dois chips lidos');
  await device.tap('Brinco 1241');
  await device.runControl('devices.sendWeight', '455');
  await device.tap('Salvar peso');

  await sendAnimal(device, getEid('1234'), 470);
  await sendAnimal(device, UNKNOWN_EID, 428);
  await saveState('chute-repeat', 'Animal já pesado');
  await device.tap('Salvar peso');
  await saveState('chute-unknown-chip', 'Chip sem cadastro');
  await device.tap('Vincular');
  await saveState('attach-chip', 'De qual animal é este chip?');
  await device.confirm('Fechar');
  await device.tap('Cadastrar');
  await device.fill('Brinco', '1301');
  await saveState('quick-registration', 'Cadastro rápido');
  await device.confirm('Salvar');
  await device.tap('Salvar peso');

  await device.runControl('devices.unload');
  await device.runControl('devices.sendWeight', '433');
  await device.runControl('devices.unload');
  await saveState('chute-missed', 'Um animal saiu sem registro');
  await device.runControl('devices.leaveRange');
  await saveState('chute-out-of-range', 'não respondem');
  await device.runControl('bluetooth.turnOff');
  await saveState('chute-bluetooth-off', 'Bluetooth desligado');
  await device.tap('Voltar');
  await saveState('card-open', 'Pesagem em andamento');
  await device.tap('Continuar pesagem');
  await device.tap('Desfazer');
  await saveState('undo', 'Desfazer a pesagem do brinco 1301?');
  await device.confirm('Cancelar');
  await device.tap('Encerrar');
  await saveState('end', 'Encerrar a pesagem?');
  await device.confirm('Encerrar');
  await saveState('summary', 'Distribuição dos pesos');
  await device.choose('Não passaram (4)');
  await device.getText('1288').scrollIntoViewIfNeeded();
  await saveState('summary-missing', '1288');
  await device.tap('Voltar');
  await device.tap('Todas as pesagens');
  await saveState('list', '5 animais');
  await device.getText('5 animais').click();
  await device.tap('Excluir');
  await saveState('deletion', 'Excluir esta pesagem?');
  await device.confirm('Excluir');
  await saveState('deleted', 'Nenhuma pesagem ainda');
});

test('weighing session by keypad', async ({ nodePhone, openDevice }) => {
  await insertWeighedLot(nodePhone, { 1234: 442 });
  const device = await openDevice();
  const saveState = (name, text) => saveScreenshotsWithText(device, `session-${name}`, text);
  await device.openTab('Campo');
  await saveState('card-start', 'Pesar no curral');
  await saveQueryStates(device, 'session-list', () => device.tap('Todas as pesagens'));
  await saveState('list-empty', 'Nenhuma pesagem ainda');
  await device.tap('Nova pesagem');
  await submitSessionSetup(device);
  await saveState('chute-no-devices', 'Digitar brinco');
  await device.tap('Digitar brinco');
  await saveState('keypad-no-tag', 'Sem brinco');
  await typeOnKeypad(device, '1234');
  await saveState('keypad-tag', 'Boi · Nelore · Engorda 1');
  await device.confirm('Continuar');
  await device.page.getByRole('dialog', { name: 'Brinco 1234' }).waitFor();
  await typeOnKeypad(device, '472,5');
  await saveState('keypad-weight', '472,5');
  await saveSubmitStates(device, 'session-keypad', () => device.confirm('Salvar peso'));
  await device.confirm('Salvar peso');
  await saveState('chute-typed', 'Ver o resumo até aqui');
  await saveQueryStates(device, 'session-summary', () => device.tap('Ver o resumo até aqui'));

  await setSubscriptionState(device, 'expire');
  await device.page.getByRole('button', { name: 'Continuar pesagem' }).waitFor({ state: 'hidden' });
  await saveState('summary-read-only', 'Peso médio');
});
