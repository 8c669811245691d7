import { chunk, range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { DEVICE_PROTOCOLS, FrameDecoder, MAX_BUFFERED_BYTE_COUNT } from '../index.ts';
import { SAMPLE_FRAMES } from './sampleFrames.ts';

const PROPERTY_OPTIONS = { seed: 11784, numRuns: 200 };

function decodeChunks(protocol, chunks) {
  const decoder = new FrameDecoder(protocol);
  return chunks.flatMap((text) => decoder.decodeChunk(Buffer.from(text, 'latin1')));
}

function splitAt(text, indexes) {
  return [0, ...indexes].map((start, position) => text.slice(start, indexes[position]));
}

describe.each(SAMPLE_FRAMES)('the %s frame %j', (protocol, frame, reading) => {
  const expectedReadings = reading ? [reading] : [];

  it('decodes in chunks of every size', () => {
    for (const size of range(1, frame.length + 1)) {
      const chunks = chunk([...frame], size).map((characters) => characters.join(''));
      expect(decodeChunks(protocol, chunks)).toEqual(expectedReadings);
    }
  });

  it('decodes when split at random indexes', () => {
    const property = fc.property(fc.subarray(range(1, frame.length)), (indexes) => {
      expect(decodeChunks(protocol, splitAt(frame, indexes))).toEqual(expectedReadings);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

it.each(['eid_text', 'scp', 'km3', 'toledo_p03', 'st_gs'])(
  'decodes joined %s frames',
  (protocol) => {
    const samples = SAMPLE_FRAMES.filter((sample) => sample[0] === protocol);
    const stream = samples.map(([, frame]) => frame).join('');

    expect(decodeChunks(protocol, [stream])).toEqual(
      samples.flatMap(([, , reading]) => reading ?? []),
    );
  },
);

it('drops the surplus bytes of a Weight Scale notification', () => {
  expect(decodeChunks('sig_2a9d', ['\0\x88\x13\0\0\0', '\0\x88\x13'])).toEqual([
    { kg: 25 },
    { kg: 25 },
  ]);
});

describe.each(DEVICE_PROTOCOLS)('the %s decoder', (protocol) => {
  it('keeps a bounded buffer and never throws on random bytes', () => {
    const property = fc.property(
      fc.array(fc.uint8Array({ maxLength: 512, size: 'max' })),
      (chunks) => {
        const decoder = new FrameDecoder(protocol);
        chunks.forEach((bytes) => decoder.decodeChunk(bytes));
        expect(decoder.bufferedByteCount).toBeLessThanOrEqual(MAX_BUFFERED_BYTE_COUNT);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps a bounded buffer on a stream with no terminator', () => {
    const decoder = new FrameDecoder(protocol);

    range(1000).forEach(() => decoder.decodeChunk(Buffer.from('1'.repeat(20))));

    expect(decoder.bufferedByteCount).toBeLessThanOrEqual(MAX_BUFFERED_BYTE_COUNT);
  });
});
