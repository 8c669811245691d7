import { listBleProfiles } from '@aboio/domain/devices';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { FakeBleManager, FakePeripheral } from '@dev/devices/FakeBleManager.ts';

import { createBleGateway } from '../createBleGateway';

const EID = '076000123456789';

function createGateway({ profiles, state, isGranted = true } = {}) {
  const peripheral = new FakePeripheral('AA:01', 'AWR300', profiles);
  const manager = new FakeBleManager([peripheral], state);
  const gateway = createBleGateway({
    createManager: () => manager,
    requestPermissions: async () => isGranted,
  });
  return { gateway, manager, peripheral };
}

async function connectDevice(protocol, profiles) {
  const { gateway, peripheral } = createGateway({ profiles });
  const readings = [];
  const statuses = [];
  gateway.onEid((eid) => readings.push(eid));
  gateway.onWeight((reading) => readings.push(reading));
  gateway.onStatus(({ status }) => statuses.push(status));
  gateway.connect({ bleId: peripheral.id, protocol });
  await vi.advanceTimersByTimeAsync(0);
  return { gateway, peripheral, readings, statuses };
}

async function dropConnection(peripheral, { isInRange }) {
  await vi.advanceTimersByTimeAsync(60_000);
  peripheral.isInRange = isInRange;
  peripheral.connectionAttemptCount = 0;
  peripheral.dropConnection();
  await vi.advanceTimersByTimeAsync(60_000);
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('access', () => {
  it.each([
    [{ isGranted: false }, 'denied'],
    [{ state: 'Unauthorized' }, 'denied'],
    [{ state: 'PoweredOff' }, 'off'],
  ])('with %j is %s', async (options, expectedState) => {
    expect(await createGateway(options).gateway.requestAccess('scan')).toBe(expectedState);
  });

  it('waits until the adapter state is known', async () => {
    const { gateway, manager } = createGateway({ state: 'Unknown' });
    const access = gateway.requestAccess('scan');
    await vi.advanceTimersByTimeAsync(100);

    manager.setState('PoweredOn');

    expect(await access).toBe('on');
  });
});

describe('scan', () => {
  it('reports nearby devices', () => {
    const devices = [];

    createGateway().gateway.scan((device) => devices.push(device), new AbortController().signal);

    expect(devices).toEqual([{ bleId: 'AA:01', name: 'AWR300', rssiDbm: -50 }]);
  });

  it('stops the radio when aborted', async () => {
    const { gateway, manager } = createGateway();
    const abortController = new AbortController();
    const scan = gateway.scan(() => {}, abortController.signal);

    abortController.abort();
    await scan;

    expect(manager.isScanning).toBe(false);
  });

  it('rejects when the manager reports an error', async () => {
    const { gateway } = createGateway({ state: 'PoweredOff' });

    await expect(gateway.scan(() => {}, new AbortController().signal)).rejects.toThrow(
      'PoweredOff',
    );
  });
});

describe('frames', () => {
  it.each(listBleProfiles('eid_text'))(
    'joins fragments from service $serviceUuid',
    async (profile) => {
      const { peripheral, readings } = await connectDevice('eid_text', [profile]);

      peripheral.sendBytes(`\x021000000${EID}260530101701\r\n`, 7);

      expect(readings).toEqual([EID]);
    },
  );

  it('prefers a serial profile to the Battery Service', async () => {
    const profiles = listBleProfiles('eid_text');
    const { peripheral, readings } = await connectDevice('eid_text', [
      profiles.at(-1),
      profiles[0],
    ]);

    peripheral.sendBytes(`${EID}\r\n`);

    expect(readings).toEqual([EID]);
  });

  it('polls an SCP scale twice a second until it disconnects', async () => {
    const { gateway, peripheral } = await connectDevice('scp');

    await vi.advanceTimersByTimeAsync(1000);
    await gateway.disconnect(peripheral.id);
    await vi.advanceTimersByTimeAsync(1000);

    expect(peripheral.receivedCommands).toEqual(['{RW}', '{RW}']);
  });

  it('marks a weight with no flag stable after 1.5 s', async () => {
    const { peripheral, readings } = await connectDevice('s3_2a9d', listBleProfiles('s3_2a9d'));

    peripheral.sendBytes('\0\x88\x13');
    await vi.advanceTimersByTimeAsync(1500);
    peripheral.sendBytes('\0\x88\x13');

    expect(readings).toEqual([
      { kg: 250, stable: false },
      { kg: 250, stable: true },
    ]);
  });
});

describe('connection', () => {
  it('reports a device with no known profile as incompatible', async () => {
    const { statuses } = await connectDevice('st_gs', []);

    expect(statuses).toEqual(['connecting', 'incompatible']);
  });

  it('reconnects after a drop', async () => {
    const { peripheral, statuses } = await connectDevice('eid_text');

    await dropConnection(peripheral, { isInRange: true });

    expect(statuses).toEqual(['connecting', 'connected', 'reconnecting', 'connected']);
  });

  it('stops after 3 failed reconnections', async () => {
    const { peripheral, statuses } = await connectDevice('eid_text');

    await dropConnection(peripheral, { isInRange: false });

    expect([peripheral.connectionAttemptCount, statuses.at(-1)]).toEqual([3, 'disconnected']);
  });

  it('stops after 3 links that the device closes at once', async () => {
    const { peripheral, statuses } = await connectDevice('eid_text');

    setInterval(() => peripheral.dropConnection(), 500);
    await vi.advanceTimersByTimeAsync(60_000);

    expect([peripheral.connectionAttemptCount, statuses.at(-1)]).toEqual([3, 'disconnected']);
  });

  it('discards a frame that a drop cut', async () => {
    const { peripheral, readings } = await connectDevice('st_gs');
    peripheral.sendBytes('ST,GS,+  4');

    await dropConnection(peripheral, { isInRange: true });
    peripheral.sendBytes('80.0kg\r\nST,GS,+  380.0kg\r\n');

    expect(readings).toEqual([{ kg: 380, stable: true }]);
  });

  it('does not reconnect after a requested disconnection', async () => {
    const { gateway, peripheral, statuses } = await connectDevice('eid_text');

    await gateway.disconnect(peripheral.id);
    await vi.advanceTimersByTimeAsync(60_000);

    expect(statuses).toEqual(['connecting', 'connected', 'disconnected']);
  });
});
