import type { Clock } from '@/database/context';
import { createEventChannel } from '@/platform/eventChannel';

/** A reader repeats an EID at shorter intervals than this while the EID is in range. */
const REPEAT_INTERVAL_MS = 2000;

interface Consumer {
  onEid: (eid: string) => void;
  lastRead: { eid: string; timeMs: number } | null;
}

/** Distributes the reads of Bluetooth and keyboard-mode readers. */
export class EidDispatcher {
  private readonly reads = createEventChannel<string>();
  private consumers: Consumer[] = [];

  constructor(private readonly clock: Clock) {}

  /** Reports every read, repeats included, whatever consumers there are. */
  readonly subscribe = this.reads.subscribe;

  /** Only the newest consumer gets a read, without its repeats. Returns its remover. */
  addConsumer(onEid: (eid: string) => void): () => void {
    const consumer: Consumer = { onEid, lastRead: null };
    this.consumers.push(consumer);
    return () => {
      this.consumers = this.consumers.filter((other) => other !== consumer);
    };
  }

  dispatchEid(eid: string): void {
    this.reads.emit(eid);
    const consumer = this.consumers.at(-1);
    if (!consumer) {
      return;
    }
    const { lastRead } = consumer;
    const timeMs = this.clock.now().getTime();
    consumer.lastRead = { eid, timeMs };
    if (lastRead?.eid !== eid || timeMs - lastRead.timeMs > REPEAT_INTERVAL_MS) {
      consumer.onEid(eid);
    }
  }
}
