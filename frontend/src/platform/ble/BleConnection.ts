import {
  FrameDecoder,
  listBleProfiles,
  type ScaleReading,
  SCP_POLL_COMMAND,
  SCP_POLL_INTERVAL_MS,
  StabilityDetector,
} from '@aboio/domain/devices';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { delay, noop, withTimeout } from 'es-toolkit';

import type { ConnectionStatus, DeviceAddress } from '../deviceGateway';
import type { BleCharacteristic, BleClient, BleSubscription } from './bleClient';

const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 2000;
const CONNECT_TIMEOUT_MS = 10_000;
/** A link that ends sooner with no data is a failed attempt, as when the device refuses to bond. */
const MIN_LINK_DURATION_MS = 5000;

interface ConnectionListener {
  onStatus: (status: ConnectionStatus) => void;
  onChunk: (bytes: Uint8Array) => void;
  onEid: (eid: string) => void;
  onWeight: (reading: ScaleReading) => void;
}

interface Channel {
  notify: BleCharacteristic;
  write: BleCharacteristic | undefined;
}

type AttemptOutcome = 'failed' | 'dropped' | 'incompatible';

/** The link to one device, from its first attempt until it is closed or out of attempts. */
export class BleConnection {
  private readonly abortController = new AbortController();
  private interruptAttempt: () => void = noop;

  constructor(
    private readonly client: BleClient,
    private readonly address: DeviceAddress,
    private readonly listener: ConnectionListener,
  ) {}

  /** Resolves with the final status. Each drop gets `MAX_ATTEMPT_COUNT` new attempts. */
  async run(): Promise<ConnectionStatus> {
    const { signal } = this.abortController;
    this.listener.onStatus('connecting');
    let failureCount = 0;
    while (!signal.aborted) {
      const outcome = await this.runAttempt();
      // This rejects when the link is already closed, which is the state that it asks for.
      await this.client.cancelDeviceConnection(this.address.bleId).catch(noop);
      if (outcome === 'incompatible') {
        return outcome;
      }
      failureCount = outcome === 'dropped' ? 0 : failureCount + 1;
      if (failureCount === MAX_ATTEMPT_COUNT) {
        break;
      }
      // This rejects only when `signal` aborts, which ends the loop.
      await delay(RETRY_DELAY_MS * failureCount, { signal }).catch(noop);
    }
    return 'disconnected';
  }

  close(): void {
    this.abortController.abort();
    this.interruptAttempt();
  }

  private async runAttempt(): Promise<AttemptOutcome> {
    const interruption = new Promise<'failed'>((resolve) => {
      this.interruptAttempt = () => resolve('failed');
    });
    // A device that is off or out of range rejects, and the user sees that as its status.
    const opening = this.openChannel().catch(() => 'failed' as const);
    const channel = await Promise.race([opening, interruption]);
    return typeof channel === 'string' ? channel : this.receiveFrames(channel, interruption);
  }

  private async openChannel(): Promise<Channel | 'incompatible'> {
    const { bleId, protocol } = this.address;
    await this.client.connectToDevice(bleId, { timeout: CONNECT_TIMEOUT_MS });
    await withTimeout(
      () => this.client.discoverAllServicesAndCharacteristicsForDevice(bleId),
      CONNECT_TIMEOUT_MS,
    );
    // The discovered device's `serviceUUIDs` is null on iOS, which fills it only in scan results.
    const services = await this.client.servicesForDevice(bleId);
    const profiles = listBleProfiles(protocol).filter(({ serviceUuid }) =>
      services.some(({ uuid }) => uuid === serviceUuid),
    );
    for (const { serviceUuid, notifyUuid, writeUuid } of profiles) {
      const characteristics = await this.client.characteristicsForDevice(bleId, serviceUuid);
      const notify = characteristics.find(({ uuid }) => uuid === notifyUuid);
      if (notify) {
        return { notify, write: characteristics.find(({ uuid }) => uuid === writeUuid) };
      }
    }
    return 'incompatible';
  }

  private async receiveFrames(
    { notify, write }: Channel,
    interruption: Promise<AttemptOutcome>,
  ): Promise<AttemptOutcome> {
    const subscriptions: BleSubscription[] = [];
    const handleChunk = this.createChunkHandler();
    let hasReceivedChunk = false;
    const startTimeMs = Date.now();
    const linkEnd = new Promise<AttemptOutcome>((resolve) => {
      function handleLinkEnd(): void {
        const hasWorked = hasReceivedChunk || Date.now() - startTimeMs >= MIN_LINK_DURATION_MS;
        resolve(hasWorked ? 'dropped' : 'failed');
      }
      subscriptions.push(
        this.client.onDeviceDisconnected(this.address.bleId, handleLinkEnd),
        // Removing a monitor also reports an error (code 2), after this promise has settled.
        notify.monitor((error, characteristic) => {
          if (error) {
            resolve(hasReceivedChunk ? 'dropped' : 'failed');
          } else if (characteristic?.value) {
            hasReceivedChunk = true;
            handleChunk(fromBase64(characteristic.value));
          }
        }),
      );
    });
    if (write && this.address.protocol === 'scp') {
      subscriptions.push(this.startPolling(write));
    }

    this.listener.onStatus('connected');
    const outcome = await Promise.race([linkEnd, interruption]);
    subscriptions.forEach((subscription) => subscription.remove());
    if (!this.abortController.signal.aborted) {
      this.listener.onStatus('reconnecting');
    }
    return outcome;
  }

  /** Each link gets its own buffer, so a frame cut by a drop never joins a later one. */
  private createChunkHandler(): (bytes: Uint8Array) => void {
    const decoder = new FrameDecoder(this.address.protocol);
    const stabilityDetector = new StabilityDetector();
    return (bytes) => {
      this.listener.onChunk(bytes);
      for (const frame of decoder.decodeChunk(bytes)) {
        if ('eid' in frame) {
          this.listener.onEid(frame.eid);
        } else {
          const stable = frame.stable ?? stabilityDetector.addSample(frame.kg, Date.now());
          this.listener.onWeight({ kg: frame.kg, stable });
        }
      }
    };
  }

  private startPolling(characteristic: BleCharacteristic): BleSubscription {
    const command = btoa(SCP_POLL_COMMAND);
    const timer = setInterval(() => {
      const write = characteristic.isWritableWithResponse
        ? characteristic.writeWithResponse(command)
        : characteristic.writeWithoutResponse(command);
      write.catch(console.warn);
    }, SCP_POLL_INTERVAL_MS);
    return { remove: () => clearInterval(timer) };
  }
}
