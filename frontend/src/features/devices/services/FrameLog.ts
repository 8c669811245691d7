import type { Instant } from '@aboio/domain/calendar';
import type { PairedDevice } from '@aboio/domain/devices';
import { toHex } from '@exodus/bytes/hex.js';
import { sortBy } from 'es-toolkit';

import type { Clock } from '@/database/context';
import type { ConnectionStatus, ReceivedChunk, StatusChange } from '@/platform/deviceGateway';

/** The limit is per device, so a scale that streams does not evict the reader's frames. */
const MAX_ENTRY_COUNT_PER_DEVICE = 200;

type EntryContent = { hex: string; text: string } | { status: ConnectionStatus };
export type FrameLogEntry = { sequence: number; bleId: string; time: Instant } & EntryContent;

/** The latest raw notifications and status changes, kept in memory for support. */
export class FrameLog {
  private readonly entriesByBleId = new Map<string, FrameLogEntry[]>();
  private lastSequence = 0;

  constructor(private readonly clock: Clock) {}

  addChunk({ bleId, bytes }: ReceivedChunk): void {
    const text = String.fromCharCode(...bytes).replace(/[^ -~]/g, '·');
    this.addEntry(bleId, { hex: toHex(bytes), text });
  }

  addStatus({ bleId, status }: StatusChange): void {
    this.addEntry(bleId, { status });
  }

  /** Oldest first. */
  listEntries(): FrameLogEntry[] {
    return sortBy([...this.entriesByBleId.values()].flat(), ['sequence']);
  }

  formatReport(devices: readonly PairedDevice[]): string {
    const deviceLines = devices.map(({ bleId, name, protocol }) => `${bleId} ${protocol} ${name}`);
    const entryLines = this.listEntries().map((entry) => {
      const content = 'status' in entry ? entry.status : `${entry.hex} ${entry.text}`;
      return `${entry.time} ${entry.bleId} ${content}`;
    });
    return [...deviceLines, '', ...entryLines].join('\n');
  }

  private addEntry(bleId: string, content: EntryContent): void {
    this.lastSequence += 1;
    const time = this.clock.now().toISOString();
    const entry = { sequence: this.lastSequence, bleId, time, ...content };
    const entries = [...(this.entriesByBleId.get(bleId) ?? []), entry];
    this.entriesByBleId.set(bleId, entries.slice(-MAX_ENTRY_COUNT_PER_DEVICE));
  }
}
