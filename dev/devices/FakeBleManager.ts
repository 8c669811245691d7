import { type BleProfile, NORDIC_UART_PROFILE } from '@aboio/domain/devices';
import { chunk, compact, uniq } from 'es-toolkit';

import type {
  AdapterState,
  BleAdvertisement,
  BleCharacteristic,
  BleClient,
  BleListener,
  BleSubscription,
} from '@/platform/ble/bleClient';
import { createEventChannel } from '@/platform/eventChannel';

const NOTIFICATION_BYTE_COUNT = 20;

export class FakePeripheral {
  isInRange = true;
  isConnected = false;
  connectionAttemptCount = 0;
  readonly receivedCommands: string[] = [];
  readonly disconnections = createEventChannel();
  private readonly notifications = createEventChannel<string>();

  constructor(
    readonly id: string,
    readonly name: string | null,
    readonly profiles: BleProfile[] = [NORDIC_UART_PROFILE],
  ) {}

  /** `bytes` has one character per byte. */
  sendBytes(bytes: string, chunkSize = NOTIFICATION_BYTE_COUNT): void {
    for (const characters of chunk([...bytes], chunkSize)) {
      this.notifications.emit(btoa(characters.join('')));
    }
  }

  dropConnection(): void {
    if (this.isConnected) {
      this.isConnected = false;
      this.disconnections.emit();
    }
  }

  /** Only the notify characteristic of the last profile carries the frames. */
  createCharacteristic(uuid: string): BleCharacteristic {
    const write = (value: string): Promise<number> =>
      Promise.resolve(this.receivedCommands.push(atob(value)));
    return {
      uuid,
      isWritableWithResponse: true,
      writeWithResponse: write,
      writeWithoutResponse: write,
      monitor: (listener) => {
        const unsubscribe = this.notifications.subscribe((value) => {
          if (this.isConnected && uuid === this.profiles.at(-1)?.notifyUuid) {
            listener(null, { value });
          }
        });
        return {
          remove() {
            unsubscribe();
            listener(new Error('Operation was cancelled'), null);
          },
        };
      },
    };
  }
}

/** A fake of the `BleManager` of react-native-ble-plx, below the real gateway. */
export class FakeBleManager implements BleClient {
  isScanning = false;
  private readonly stateChanges = createEventChannel<AdapterState>();

  constructor(
    private readonly peripherals: readonly FakePeripheral[],
    private state: AdapterState = 'PoweredOn',
  ) {}

  setState(state: AdapterState): void {
    this.state = state;
    this.stateChanges.emit(state);
    if (state !== 'PoweredOn') {
      this.peripherals.forEach((peripheral) => peripheral.dropConnection());
    }
  }

  onStateChange(
    listener: (state: AdapterState) => void,
    emitCurrentState: boolean,
  ): BleSubscription {
    if (emitCurrentState) {
      void Promise.resolve().then(() => listener(this.state));
    }
    return { remove: this.stateChanges.subscribe(listener) };
  }

  startDeviceScan(
    _uuids: null,
    _options: unknown,
    listener: BleListener<BleAdvertisement>,
  ): Promise<void> {
    if (this.state !== 'PoweredOn') {
      listener(new Error(`state must be PoweredOn, received ${this.state}`), null);
      return Promise.resolve();
    }
    this.isScanning = true;
    this.peripherals
      .filter(({ isInRange }) => isInRange)
      .forEach(({ id, name }, index) =>
        listener(null, { id, name, localName: null, rssi: -50 - index * 18 }),
      );
    return Promise.resolve();
  }

  stopDeviceScan(): Promise<void> {
    this.isScanning = false;
    return Promise.resolve();
  }

  connectToDevice(bleId: string): Promise<void> {
    const peripheral = this.getPeripheral(bleId);
    peripheral.connectionAttemptCount += 1;
    peripheral.isConnected = peripheral.isInRange && this.state === 'PoweredOn';
    return peripheral.isConnected
      ? Promise.resolve()
      : Promise.reject(new Error(`Device ${bleId} connection failed`));
  }

  cancelDeviceConnection(bleId: string): Promise<void> {
    const peripheral = this.getPeripheral(bleId);
    if (!peripheral.isConnected) {
      return Promise.reject(new Error(`Device ${bleId} is not connected`));
    }
    peripheral.dropConnection();
    return Promise.resolve();
  }

  onDeviceDisconnected(bleId: string, listener: () => void): BleSubscription {
    return { remove: this.getPeripheral(bleId).disconnections.subscribe(listener) };
  }

  discoverAllServicesAndCharacteristicsForDevice(): Promise<void> {
    return Promise.resolve();
  }

  servicesForDevice(bleId: string): Promise<{ uuid: string }[]> {
    const { profiles } = this.getPeripheral(bleId);
    return Promise.resolve(profiles.map(({ serviceUuid }) => ({ uuid: serviceUuid })));
  }

  characteristicsForDevice(bleId: string, serviceUuid: string): Promise<BleCharacteristic[]> {
    const peripheral = this.getPeripheral(bleId);
    const profile = peripheral.profiles.find((candidate) => candidate.serviceUuid === serviceUuid);
    const uuids = uniq(compact([profile?.notifyUuid, profile?.writeUuid]));
    return Promise.resolve(uuids.map((uuid) => peripheral.createCharacteristic(uuid)));
  }

  private getPeripheral(bleId: string): FakePeripheral {
    const peripheral = this.peripherals.find(({ id }) => id === bleId);
    if (!peripheral) {
      throw new Error(`No fake peripheral has bleId ${bleId}`);
    }
    return peripheral;
  }
}
