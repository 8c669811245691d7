import { roundToDecimals } from '../numbers/index.ts';
import { ETX, STX } from './controlCharacters.ts';
import type { DeviceProtocol } from './device.ts';
import { parseEidFrame } from './parseEidFrame.ts';

/** `stable` is absent when the protocol has no stability flag. */
export type DecodedFrame = { eid: string } | { kg: number; stable?: boolean };

/** Frames and buffers are strings with one character per byte. */
interface FrameFormat {
  /** Returns the first complete frame and the bytes after it, or null when there is none yet. */
  splitFrame: (buffer: string) => [frame: string, remainder: string] | null;
  parseFrame: (frame: string) => DecodedFrame | null;
}

const KG_PER_POUND = 0.45359237;
const INVALID_WEIGHT_VALUE = 0xffff;
const TOLEDO_KG_PER_UNIT: Partial<Record<number, number>> = { 1: 10, 2: 1, 3: 0.1, 4: 0.01 };

const LINE_PATTERN = /^[^\r\n]*[\r\n]/;
const SCP_PATTERN = /\[U?-?\d{1,5}(\.\d{1,3})?\]/;
const KM3_PATTERN = new RegExp(`${STX}\\d{10}P\\d{11}\\0.${ETX}`, 's');
const TOLEDO_PATTERN = new RegExp(`${STX}.{3}\\d{12}\\r`, 's');
const INDICATOR_PATTERN =
  /^(?:\d{2})?(ST|US),(?:GS|NT),? *([+-]?) *(\d{1,7}(?:\.\d{1,3})?)[ ,]*(KG|LB)$/;

function hasBit(byte: number, bitIndex: number): boolean {
  return (byte & (1 << bitIndex)) !== 0;
}

function convertToKg(weight: number, isPounds: boolean): number {
  return roundToDecimals(isPounds ? weight * KG_PER_POUND : weight, 2);
}

function createPatternSplitter(pattern: RegExp): FrameFormat['splitFrame'] {
  return (buffer) => {
    const match = pattern.exec(buffer);
    return match && [match[0], buffer.slice(match.index + match[0].length)];
  };
}

function parseReaderFrame(frame: string): DecodedFrame | null {
  const eid = parseEidFrame(frame);
  return eid === null ? null : { eid };
}

function parseScpFrame(frame: string): DecodedFrame {
  const stable = !frame.startsWith('[U');
  return { kg: Number(frame.slice(stable ? 1 : 2, -1)), stable };
}

function parseKm3Frame(frame: string): DecodedFrame {
  return { kg: Number(frame.slice(14, 23)), stable: frame.slice(12, 14) === '01' };
}

function parseToledoFrame(frame: string): DecodedFrame | null {
  const kgPerUnit = TOLEDO_KG_PER_UNIT[frame.charCodeAt(1) & 0b111];
  const status = frame.charCodeAt(2);
  const isOverloaded = hasBit(status, 2);
  if (kgPerUnit === undefined || isOverloaded) {
    return null;
  }
  const sign = hasBit(status, 1) ? -1 : 1;
  return {
    kg: roundToDecimals(sign * Number(frame.slice(4, 10)) * kgPerUnit, 2),
    stable: !hasBit(status, 3),
  };
}

function parseIndicatorFrame(frame: string): DecodedFrame | null {
  const match = INDICATOR_PATTERN.exec(frame.trim().toUpperCase());
  if (!match) {
    return null;
  }
  const [, status, sign, digits, unit] = match;
  return { kg: convertToKg(Number(`${sign}${digits}`), unit === 'LB'), stable: status === 'ST' };
}

/** Flags and weight, then the timestamp, user id and body measures that `flags` announces. */
function getMeasurementLength(flags: number): number {
  return 3 + (hasBit(flags, 1) ? 7 : 0) + (hasBit(flags, 2) ? 1 : 0) + (hasBit(flags, 3) ? 4 : 0);
}

/** With a user id, the S3 also sends the timestamp bytes without setting their flag. */
function getS3MeasurementLength(flags: number): number {
  return getMeasurementLength(hasBit(flags, 2) ? flags | 0b10 : flags);
}

function createMeasurementFormat(
  resolutionFactor: number,
  getLength: (flags: number) => number,
): FrameFormat {
  return {
    // A measurement has no delimiter and always starts a notification. Surplus bytes are dropped,
    // because they would be read as a weight.
    splitFrame: (buffer) => (buffer.length < getLength(buffer.charCodeAt(0)) ? null : [buffer, '']),
    parseFrame(frame) {
      const value = frame.charCodeAt(1) + frame.charCodeAt(2) * 256;
      if (value === INVALID_WEIGHT_VALUE) {
        return null;
      }
      const isPounds = hasBit(frame.charCodeAt(0), 0);
      return { kg: convertToKg(value * (isPounds ? 0.01 : 0.005) * resolutionFactor, isPounds) };
    },
  };
}

export const FRAME_FORMATS: Record<DeviceProtocol, FrameFormat> = {
  eid_text: { splitFrame: createPatternSplitter(LINE_PATTERN), parseFrame: parseReaderFrame },
  scp: { splitFrame: createPatternSplitter(SCP_PATTERN), parseFrame: parseScpFrame },
  km3: { splitFrame: createPatternSplitter(KM3_PATTERN), parseFrame: parseKm3Frame },
  toledo_p03: { splitFrame: createPatternSplitter(TOLEDO_PATTERN), parseFrame: parseToledoFrame },
  st_gs: { splitFrame: createPatternSplitter(LINE_PATTERN), parseFrame: parseIndicatorFrame },
  s3_2a9d: createMeasurementFormat(10, getS3MeasurementLength),
  sig_2a9d: createMeasurementFormat(1, getMeasurementLength),
};
