import type { DeviceProtocol } from './device.ts';
import { type DecodedFrame, FRAME_FORMATS } from './frameFormats.ts';

/** Several times the longest frame of any protocol. */
export const MAX_BUFFERED_BYTE_COUNT = 256;

/** Reassembles the frames of one characteristic from chunks that split or join them. */
export class FrameDecoder {
  private buffer = '';

  constructor(private readonly protocol: DeviceProtocol) {}

  get bufferedByteCount(): number {
    return this.buffer.length;
  }

  /** Returns the readings of the frames that `chunk` completes. */
  decodeChunk(chunk: Uint8Array): DecodedFrame[] {
    const { splitFrame, parseFrame } = FRAME_FORMATS[this.protocol];
    const frames: string[] = [];
    let buffer = this.buffer + Array.from(chunk, (byte) => String.fromCharCode(byte)).join('');
    for (let parts = splitFrame(buffer); parts; parts = splitFrame(buffer)) {
      frames.push(parts[0]);
      buffer = parts[1];
    }
    this.buffer = buffer.slice(-MAX_BUFFERED_BYTE_COUNT);
    return frames.flatMap((frame) => parseFrame(frame) ?? []);
  }
}
