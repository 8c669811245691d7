import { trimStart } from 'es-toolkit';

import { isValidEid } from '../herd/index.ts';
import { STX } from './controlCharacters.ts';

const NATIONAL_ID_RANGE = 2 ** 38;
const FUNCTION_CARD_PREFIX = '99909';

/** The groups of each pattern join into the 15 digits of the EID. */
const DECIMAL_PATTERNS = [
  /^(?:LA )?(\d{3})[ ._-]?(\d{12})$/,
  /^(\d{3})\.(\d{3})\.(\d{3})\.(\d{3})\.(\d{3})$/,
  /^0(\d{15})$/,
  // A 7-digit header, the EID and an optional timestamp.
  /^A?\d{7}(\d{15})(?:\d{12})?$/,
];
const DOTTED_HEX_PATTERN = /^[\dA-F]{3}\.[\dA-F]{10}$/;
const RAW_HEX_PATTERN = /^8[\dA-F]{15}$/;

function joinEid(countryCode: number, nationalId: number): string {
  return String(countryCode).padStart(3, '0') + String(nationalId).padStart(12, '0');
}

function extractDigits(frame: string): string | null {
  if (DOTTED_HEX_PATTERN.test(frame)) {
    return joinEid(parseInt(frame.slice(0, 3), 16), parseInt(frame.slice(4), 16));
  }
  if (RAW_HEX_PATTERN.test(frame)) {
    const low48Bits = parseInt(frame.slice(4), 16);
    return joinEid(Math.floor(low48Bits / NATIONAL_ID_RANGE), low48Bits % NATIONAL_ID_RANGE);
  }
  const match = DECIMAL_PATTERNS.map((pattern) => pattern.exec(frame)).find(Boolean);
  return match ? match.slice(1).join('') : null;
}

/** Returns the 15-digit ISO 11784 EID of one whole frame, or null when `text` holds no animal's. */
export function parseEidFrame(text: string): string | null {
  const digits = extractDigits(trimStart(text.trim(), STX).toUpperCase());
  if (digits === null || !isValidEid(digits) || digits.startsWith(FUNCTION_CARD_PREFIX)) {
    return null;
  }
  return digits;
}
