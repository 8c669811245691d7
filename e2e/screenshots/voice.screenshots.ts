import { insertAnimal, insertPaddock } from '@dev/testing/herdFixtures.ts';

import { saveScreenshotsWithText } from '../support/devices.ts';
import { test } from '../support/fixtures.ts';
import { insertGrazingSteer, openAssistant, sayPhrase } from '../support/voice.ts';

const STEPS = [
  ['voice-question', 'pesar brinco 12', 'Qual é o peso?'],
  ['voice-warning', 'quinhentos e oitenta', 'a mais que o último peso'],
  ['voice-weighing', 'o 12 deu trezentos e oitenta', 'Pesar brinco 12, 380'],
  ['voice-saved', 'confirmar', 'Pesagem salva'],
  ['voice-undo', 'desfazer', 'Desfazer pesagem'],
  ['voice-birth-question', 'a vaca 30 pariu uma fêmea ontem', 'Qual é o brinco?'],
  ['voice-birth', 'sem brinco', 'Cadastrar brinco SB'],
  ['voice-choice', 'o sete deu 300', 'Opção 2'],
  ['voice-reading', 'bebedouro vazando no pasto 3', 'Pasto 3 — confirmar?'],
  ['voice-movement', 'passa o brinco BBG 0834/25 pro pasto 5', 'Pasto 5 — confirmar?'],
  [
    'voice-registration',
    'cadastrar novilha nelore brinco 77 com 280 quilos',
    'Cadastrar brinco 77',
  ],
];

test('voice assistant', async ({ nodePhone, openDevice }) => {
  test.slow();
  await insertGrazingSteer(nodePhone);
  await insertPaddock(nodePhone, { name: 'Pasto 5' });
  for (const tag of ['7', '007', 'BBG 0834/25']) {
    await insertAnimal(nodePhone, { tag });
  }
  await insertAnimal(nodePhone, { tag: '30', sex: 'F', category: 'vaca' });
  await nodePhone.sync();
  const device = await openDevice();

  await device.runControl('speechRecognizer.deny');
  await openAssistant(device);
  await saveScreenshotsWithText(device, 'voice-denied', 'Microfone bloqueado');
  await device.runControl('speechRecognizer.removeLanguage');
  await device.tap('Tentar de novo');
  await saveScreenshotsWithText(device, 'voice-no-language', 'Falta o português');
  await device.runControl('speechRecognizer.restore');
  await device.tap('Tentar de novo');
  await saveScreenshotsWithText(device, 'voice-listening', 'Fale do seu jeito');

  for (const [name, phrase, expectedText] of STEPS) {
    await sayPhrase(device, phrase);
    await saveScreenshotsWithText(device, name, expectedText);
  }
  await device.tap('Corrigir valores');
  await saveScreenshotsWithText(device, 'voice-edit', 'Usar estes valores');
  await device.runControl('speechSynthesizer.fail');
  await device.tap('Usar estes valores');
  await device.page.getByRole('dialog').waitFor({ state: 'hidden' });
  await saveScreenshotsWithText(device, 'voice-muted', 'não conseguiu falar');

  await device.goOffline();
  await saveScreenshotsWithText(device, 'voice-offline', 'Sem sinal');
  await device.tap('Cancelar');
  await device.tap('Fechar');
  await device.saveScreenshots('voice-button-offline');
  await device.tap('Cocho');
  await device.tap('Ditar');
  await saveScreenshotsWithText(device, 'voice-dictation', 'Ouvindo');
});
