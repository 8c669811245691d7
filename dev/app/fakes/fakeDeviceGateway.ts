import type { ScaleReading } from '@aboio/domain/devices';
import { delay } from 'es-toolkit';

import type { AdapterState } from '@/platform/ble/bleClient';
import { createBleGateway } from '@/platform/ble/createBleGateway';
import type { DeviceGateway } from '@/platform/deviceGateway';

import { createChuteScript, type ScriptStep } from '../../devices/chuteScript';
import { FakeBleManager, FakePeripheral } from '../../devices/FakeBleManager';
import type { DevControlGroup } from '../controls/devControl';
import { createStoredState } from './storedState';

const SCALE_FRAME_INTERVAL_MS = 500;
const SCRIPT_STEP_INTERVAL_MS = 350;

const adapterState = createStoredState<AdapterState>('bluetooth', 'PoweredOn');
const scaleReading = createStoredState<ScaleReading>('scaleReading', { kg: 0, stable: true });
const reader = new FakePeripheral('C4:7F:51:0A:33:01', 'AWR300');
const scale = new FakePeripheral('C4:7F:51:0A:33:02', 'BT-Indicador');
const unnamedDevice = new FakePeripheral('5E:12:9B:77:C0:4D', null, []);
const manager = new FakeBleManager([reader, scale, unnamedDevice], adapterState.get());

function setAdapterState(state: AdapterState): void {
  adapterState.set(state);
  manager.setState(state);
}

function sendScaleFrame(): void {
  const { kg, stable } = scaleReading.get();
  scale.sendBytes(`${stable ? 'ST' : 'US'},GS,${kg.toFixed(1).padStart(8)}kg\r\n`);
}

function sendStep(step: ScriptStep): void {
  if ('eid' in step) {
    reader.sendBytes(`${step.eid}\r\n`);
  } else {
    scaleReading.set(step);
    sendScaleFrame();
  }
}

/** `input` is a list of `eid:kg` separated by spaces. */
async function runScript(input: string): Promise<void> {
  const animals = [...input.matchAll(/(\d{15}):([\d.]+)/g)].map(([, eid = '', kg]) => ({
    eid,
    weightKg: Number(kg),
  }));
  for (const step of createChuteScript(animals)) {
    sendStep(step);
    await delay(SCRIPT_STEP_INTERVAL_MS);
  }
}

function setInRange(isInRange: boolean): void {
  for (const peripheral of [reader, scale, unnamedDevice]) {
    peripheral.isInRange = isInRange;
    peripheral.dropConnection();
  }
}

setInterval(sendScaleFrame, SCALE_FRAME_INTERVAL_MS);

/** The real gateway on a fake radio, with a reader and a generic (`st_gs`) indicator in range. */
export const fakeDeviceGateway: DeviceGateway = createBleGateway({
  createManager: () => manager,
  requestPermissions: () => Promise.resolve(true),
  openBluetoothSettings: () => Promise.resolve(setAdapterState('PoweredOn')),
});

export const deviceGatewayControls: DevControlGroup[] = [
  {
    title: 'Reader (AWR300) and scale (BT-Indicador, paired as "Outra balança")',
    controls: [
      {
        id: 'devices.sendEid',
        label: 'Send an EID',
        defaultInput: '076000000000001',
        run: (eid) => sendStep({ eid }),
      },
      {
        id: 'devices.sendWeight',
        label: 'Send a stable weight',
        defaultInput: '350',
        run: (kg) => sendStep({ kg: Number(kg), stable: true }),
      },
      {
        id: 'devices.sendUnstableWeight',
        label: 'Send an unstable weight',
        defaultInput: '338',
        run: (kg) => sendStep({ kg: Number(kg), stable: false }),
      },
      {
        id: 'devices.unload',
        label: 'Unload the scale',
        run: () => sendStep({ kg: 0, stable: true }),
      },
      {
        id: 'devices.runScript',
        label: 'Run animals (eid:kg)',
        defaultInput: '076000000000001:452 076000000000002:438 076000000000003:471',
        run: runScript,
      },
      { id: 'devices.dropScale', label: 'Drop the scale once', run: () => scale.dropConnection() },
      { id: 'devices.leaveRange', label: 'Move out of range', run: () => setInRange(false) },
      { id: 'devices.enterRange', label: 'Move into range', run: () => setInRange(true) },
    ],
  },
  {
    title: 'Bluetooth',
    controls: [
      { id: 'bluetooth.turnOn', label: 'Turn on', run: () => setAdapterState('PoweredOn') },
      { id: 'bluetooth.turnOff', label: 'Turn off', run: () => setAdapterState('PoweredOff') },
      { id: 'bluetooth.deny', label: 'Deny', run: () => setAdapterState('Unauthorized') },
    ],
  },
];
