import { expect, it } from 'vitest';

import { createBleGateway } from '@/platform/ble/createBleGateway';
import { FakeBleManager, FakePeripheral } from '@dev/devices/FakeBleManager.ts';
import { FakeClock } from '@dev/testing/FakeClock.ts';

import { DeviceManager } from '../DeviceManager';

const START_TIME = '2027-03-15T15:00:00.000Z';
const SCALE = { bleId: 'AA:01', name: 'Curral', protocol: 'st_gs' };

function startManager(storage = new Map()) {
  const peripherals = ['AA:01', 'AA:02'].map((bleId) => new FakePeripheral(bleId, null));
  const radio = new FakeBleManager(peripherals);
  const gateway = createBleGateway({
    createManager: () => radio,
    requestPermissions: async () => true,
  });
  const preferences = {
    getItem: async (key) => storage.get(key) ?? null,
    setItem: async (key, value) => storage.set(key, value),
  };
  const manager = new DeviceManager(gateway, preferences, new FakeClock(START_TIME));
  manager.start();
  return { manager, radio, peripherals, storage };
}

async function pairScale() {
  const setup = startManager();
  await setup.manager.pairDevice(SCALE);
  await waitForScaleStatus(setup.manager, 'connected');
  return setup;
}

async function waitForScaleStatus(manager, status) {
  await expect.poll(() => manager.getSnapshot().statuses.scale).toBe(status);
}

it('does not ask for Bluetooth while nothing is paired', async () => {
  const { manager } = startManager();

  await manager.connectDevices();

  expect(manager.getSnapshot().bluetoothState).toBeNull();
});

it('restores a paired device after a restart', async () => {
  const { manager } = startManager((await pairScale()).storage);

  await manager.connectDevices();

  expect(manager.getSnapshot().devices).toMatchObject([{ ...SCALE, lastSeen: START_TIME }]);
});

it('disconnects the old scale when another is paired', async () => {
  const { manager, peripherals } = await pairScale();

  await manager.pairDevice({ ...SCALE, bleId: 'AA:02' });

  expect(peripherals.map(({ isConnected }) => isConnected)).toEqual([false, true]);
});

it('connects again when Bluetooth is turned back on', async () => {
  const { manager, radio, peripherals } = await pairScale();
  radio.setState('PoweredOff');
  await waitForScaleStatus(manager, 'disconnected');

  radio.setState('PoweredOn');

  expect(peripherals[0].isConnected).toBe(true);
});

it('logs bytes that no protocol decodes', async () => {
  const { manager, peripherals } = await pairScale();

  peripherals[0].sendBytes('\x02W=41');

  expect(manager.frameLog.formatReport([])).toContain(`${START_TIME} AA:01 02573d3431 ·W=41`);
});

it('keeps the last 200 log entries of a device', async () => {
  const { manager, peripherals } = await pairScale();

  peripherals[0].sendBytes('x'.repeat(500), 1);

  expect(manager.frameLog.listEntries()).toHaveLength(200);
});
