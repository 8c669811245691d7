import type { z } from 'zod';

import { isValidEid, sisbovSchema, tagSchema } from '../herd/index.ts';
import { parseDecimal, roundToDecimals } from '../numbers/index.ts';
import { nameSchema, notesSchema } from '../text/index.ts';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from '../weight/index.ts';
import { RowError } from './RowError.ts';
import { type Cell, formatCell, normalizeCell } from './sheet.ts';

const MAX_AGE_MONTHS = 360;

/** A number cell drops the zero of a country code such as Brazil's 076 or Argentina's 032. */
const UNPADDED_EID_PATTERN = /^(32|36|40|56|68|76)\d{12}$/;

/** What `9,82001E+14` becomes when its column is formatted as a number again. */
const ROUNDED_EID_PATTERN = /0{9}$/;

const PLACEHOLDER_PATTERN =
  /^\(?([-–—?._* ]*|a definir|n\/[adi]|s\/[nb]|null|nao (informad[oa]|tem)|desconhecid[oa]|perdeu|caiu|(sem |s\/ ?)(brinco|numero|chip|nome|lote|piquete|pasto|peso|data|informacao|raca( definida)?)|srd)\)?$/;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+\d+$|^\d[.,]\d+e\d+$/i;
const ENGLISH_NUMBER_PATTERN = /^(\d{1,3}(,\d{3})+|\d+)(\.\d+)?$/;
const AGE_PATTERN =
  /^(?:([\d.,]+) ?(?:anos?|a|years?))?(?: e)? ?(?:([\d.,]+) ?(?:mes(?:es)?|m|months?)?)?$/;

export function isPlaceholder(cell: Cell): boolean {
  return typeof cell === 'string' && PLACEHOLDER_PATTERN.test(normalizeCell(cell));
}

function validateText(text: string, schema: z.ZodString): string {
  const { error } = schema.safeParse(text);
  if (error) {
    throw new RowError(error.issues[0]?.code === 'too_big' ? 'text_too_long' : 'text_invalid');
  }
  return text;
}

export function parseName(cell: Cell): string {
  return validateText(formatCell(cell), nameSchema);
}

export function parseNotes(cell: Cell): string {
  return validateText(typeof cell === 'string' ? cell : formatCell(cell), notesSchema);
}

/** `9,82E+14` has lost digits irrecoverably, whereas `12.0` is only a number format. */
function parseIdentifier(cell: Cell): string {
  const text = formatCell(cell);
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    throw new RowError('number_truncated');
  }
  return text.replace(/^(\d+)[.,]00?$/, '$1');
}

function parseDigits(cell: Cell): string {
  return parseIdentifier(cell)
    .normalize('NFKC')
    .replace(/[ ._,-]/g, '');
}

export function parseTag(cell: Cell): string {
  if (typeof cell === 'object') {
    throw new RowError('tag_is_date');
  }
  return validateText(parseIdentifier(cell), tagSchema);
}

export function parseEid(cell: Cell): string {
  const eid = parseDigits(cell).replace(UNPADDED_EID_PATTERN, '0$&');
  if (ROUNDED_EID_PATTERN.test(eid)) {
    throw new RowError('number_truncated');
  }
  if (!isValidEid(eid)) {
    throw new RowError('eid_invalid');
  }
  return eid;
}

export function parseSisbov(cell: Cell): string {
  const digits = parseDigits(cell);
  if (!sisbovSchema.safeParse(digits).success) {
    throw new RowError('sisbov_invalid');
  }
  return digits;
}

/** Returns what `text` means in Brazilian notation and in English notation. */
function listNumberCandidates(text: string): number[] {
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    return [Number(text.replace(',', '.'))];
  }
  const englishValue = ENGLISH_NUMBER_PATTERN.test(text) ? Number(text.replaceAll(',', '')) : null;
  return [parseDecimal(text), englishValue].filter((value) => value !== null);
}

/**
 * The two notations of `1.020` differ by a factor of 1,000, so at most one is a valid weight.
 * Zero is what a formula gives for an animal that was never weighed, and returns undefined.
 */
export function parseWeightKg(cell: Cell): number | undefined {
  const candidates =
    typeof cell === 'number'
      ? [cell]
      : listNumberCandidates(normalizeCell(cell).replace(/ ?(kgs?|quilos)\.?$| (?=\d{3})/g, ''));
  if (candidates.length === 0) {
    throw new RowError('weight_invalid');
  }
  if (candidates[0] === 0) {
    return undefined;
  }
  const weightKg = candidates.find((value) => value >= MIN_WEIGHT_KG && value <= MAX_WEIGHT_KG);
  if (weightKg === undefined) {
    throw new RowError('weight_out_of_range');
  }
  return roundToDecimals(weightKg, 3);
}

/** Reads `18`, `18 meses` and `1 ano e 6 meses`. */
export function parseAgeMonths(cell: Cell): number {
  const match = AGE_PATTERN.exec(normalizeCell(cell));
  const yearCount = parseDecimal(match?.[1] ?? '0');
  const monthCount = parseDecimal(match?.[2] ?? '0');
  if (!match || yearCount === null || monthCount === null) {
    throw new RowError('age_invalid');
  }
  const ageMonths = Math.floor(yearCount * 12 + monthCount);
  if (ageMonths > MAX_AGE_MONTHS) {
    throw new RowError('age_invalid');
  }
  return ageMonths;
}
