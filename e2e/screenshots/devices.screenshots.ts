import { pairDevices, saveScreenshotsWithText } from '../support/devices.ts';
import { test } from '../support/fixtures.ts';

test('devices', async ({ device }) => {
  const saveState = (name, text) => saveScreenshotsWithText(device, `devices-${name}`, text);
  await device.openTab('Mais');
  await device.tap('Dispositivos');
  await saveState('empty', 'Parear balança');
  await device.tap('Parear balança');
  await saveState('scan', 'BT-Indicador');
  await device.tap('BT-Indicador');
  await saveState('scale-model', 'Coimma KM3-N');
  await device.confirm('Fechar');
  await device.runControl('bluetooth.deny');
  await saveState('scan-denied', 'Bluetooth sem permissão');
  await device.runControl('bluetooth.turnOff');
  await saveState('scan-off', 'Bluetooth desligado');
  await device.tap('Ligar o Bluetooth');

  await device.launch();
  await pairDevices(device);
  await device.tap('Dispositivos');
  await device.getText('Leia um chip para conferir').waitFor();
  await device.runControl('devices.sendEid', '076000123456789');
  await device.runControl('devices.sendWeight', '412.5');
  await saveState('connected', '412,5');
  await device.tap('Dados recebidos');
  await saveState('log', 'Enviar ao suporte');
  await device.tap('Voltar');
  await device.runControl('devices.leaveRange');
  await saveState('unreachable', 'Balança sem sinal');
});
