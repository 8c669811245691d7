import {
  type DeviceType,
  getDeviceType,
  type PairedDevice,
  pairedDeviceSchema,
} from '@aboio/domain/devices';
import { createId } from '@aboio/domain/ids';
import { z } from 'zod';

import type { Clock } from '@/database/context';
import type {
  BluetoothState,
  ConnectionStatus,
  DeviceGateway,
  StatusChange,
} from '@/platform/deviceGateway';
import { createEventChannel } from '@/platform/eventChannel';
import type { Preferences } from '@/platform/preferences';

import { EidDispatcher } from './EidDispatcher';
import { FrameLog } from './FrameLog';

const SETTINGS_KEY = 'deviceSettings';

const settingsSchema = z.object({
  /** At most one of each type, so that the weights of two scales never interleave. */
  devices: z.array(pairedDeviceSchema),
  hasKeyboardReader: z.boolean(),
});
type DeviceSettings = z.infer<typeof settingsSchema>;

export interface DeviceSnapshot extends DeviceSettings {
  /** Null until a paired device has needed Bluetooth. */
  bluetoothState: BluetoothState | null;
  statuses: Record<DeviceType, ConnectionStatus>;
}

/** This phone's paired reader and scale, and their connections. */
export class DeviceManager {
  readonly eids: EidDispatcher;
  readonly frameLog: FrameLog;
  private readonly changes = createEventChannel();
  private readonly scaleStatuses = createEventChannel<ConnectionStatus>();
  private loading = Promise.resolve();
  private snapshot: DeviceSnapshot = {
    devices: [],
    hasKeyboardReader: false,
    bluetoothState: null,
    statuses: { rfid: 'disconnected', scale: 'disconnected' },
  };

  constructor(
    private readonly gateway: DeviceGateway,
    private readonly preferences: Preferences,
    private readonly clock: Clock,
  ) {
    this.eids = new EidDispatcher(clock);
    this.frameLog = new FrameLog(clock);
  }

  readonly subscribe = this.changes.subscribe;
  readonly onScaleStatus = this.scaleStatuses.subscribe;
  readonly getSnapshot = (): DeviceSnapshot => this.snapshot;

  /** Returns a function that closes the connections. */
  start(): () => void {
    this.loading = this.loadSettings().catch(console.error);
    const unsubscribers = [
      this.gateway.onEid((eid) => this.eids.dispatchEid(eid)),
      this.gateway.onChunk((chunk) => this.frameLog.addChunk(chunk)),
      this.gateway.onStatus((change) => this.handleStatus(change)),
      this.gateway.onBluetoothState((state) => this.applyBluetoothState(state)),
    ];
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      this.snapshot.devices.forEach(({ bleId }) => void this.gateway.disconnect(bleId));
    };
  }

  /** Connects each paired device that is not connected. With none paired, it asks for nothing. */
  async connectDevices(): Promise<void> {
    await this.loading;
    if (this.snapshot.devices.length > 0) {
      this.applyBluetoothState(await this.gateway.requestAccess('connect'));
    }
  }

  /** Replaces the paired device of the same type. */
  async pairDevice(fields: Pick<PairedDevice, 'bleId' | 'name' | 'protocol'>): Promise<void> {
    const type = getDeviceType(fields.protocol);
    for (const device of this.snapshot.devices) {
      if (device.type === type || device.bleId === fields.bleId) {
        await this.forgetDevice(device);
      }
    }
    const device = { ...fields, id: createId(), type, lastSeen: null };
    await this.saveSettings({ devices: [...this.snapshot.devices, device] });
    await this.connectDevices();
  }

  async forgetDevice({ id, bleId }: PairedDevice): Promise<void> {
    await this.gateway.disconnect(bleId);
    await this.saveSettings({
      devices: this.snapshot.devices.filter((device) => device.id !== id),
    });
  }

  setKeyboardReader(hasKeyboardReader: boolean): Promise<void> {
    return this.saveSettings({ hasKeyboardReader });
  }

  private applyBluetoothState(bluetoothState: BluetoothState): void {
    this.updateSnapshot({ bluetoothState });
    for (const device of this.snapshot.devices) {
      if (bluetoothState === 'on') {
        this.gateway.connect(device);
      } else {
        void this.gateway.disconnect(device.bleId);
      }
    }
  }

  private handleStatus(change: StatusChange): void {
    this.frameLog.addStatus(change);
    const { devices, statuses } = this.snapshot;
    const type = devices.find(({ bleId }) => bleId === change.bleId)?.type;
    if (!type) {
      return;
    }
    this.updateSnapshot({ statuses: { ...statuses, [type]: change.status } });
    if (type === 'scale') {
      this.scaleStatuses.emit(change.status);
    }
    if (change.status === 'connected' || statuses[type] === 'connected') {
      const lastSeen = this.clock.now().toISOString();
      this.saveSettings({
        devices: devices.map((device) => (device.type === type ? { ...device, lastSeen } : device)),
      }).catch(console.error);
    }
  }

  private async loadSettings(): Promise<void> {
    const json = await this.preferences.getItem(SETTINGS_KEY);
    if (json !== null) {
      this.updateSnapshot(settingsSchema.parse(JSON.parse(json)));
    }
  }

  private saveSettings(settings: Partial<DeviceSettings>): Promise<void> {
    this.updateSnapshot(settings);
    const { devices, hasKeyboardReader } = this.snapshot;
    return this.preferences.setItem(SETTINGS_KEY, JSON.stringify({ devices, hasKeyboardReader }));
  }

  private updateSnapshot(fields: Partial<DeviceSnapshot>): void {
    this.snapshot = { ...this.snapshot, ...fields };
    this.changes.emit();
  }
}
