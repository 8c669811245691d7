import { parseDecimal } from '@aboio/domain/numbers';
import { isIntegerToken, type SpeechToken } from '@aboio/domain/voice';

import { KG_PER_UNIT } from '../lexicon/units.ts';
import type { NumberRole } from './segment.ts';

/** Consecutive numbers, with their decimals and weight unit. */
export interface Numeral {
  groups: string[];
  kgPerUnit?: number;
  tokenCount: number;
}

const GRAMS_PER_KG = 1000;

export function readNumeral(tokens: SpeechToken[], role: NumberRole): Numeral | undefined {
  const shortWeight = role === 'likelyWeight' ? readShortWeight(tokens) : undefined;
  const numeral = shortWeight ?? readGroups(tokens);
  if (numeral.groups.length === 0) return undefined;
  return [readDecimals, readUnit, readDecimals, readSubunit].reduce(
    (current, readSuffix) =>
      readSuffix(
        current,
        tokens.slice(current.tokenCount).map(({ text }) => text),
      ),
    numeral,
  );
}

/** Reads "quatro e vinte", which is 420. */
function readShortWeight(tokens: SpeechToken[]): Numeral | undefined {
  const [hundreds = '', conjunction, rest = ''] = tokens.slice(0, 3).map(({ text }) => text);
  const isShortWeight = /^[1-9]$/.test(hundreds) && conjunction === 'e' && /^\d\d$/.test(rest);
  return isShortWeight ? { groups: [hundreds, rest], tokenCount: 3 } : undefined;
}

function readGroups(tokens: SpeechToken[]): Numeral {
  const groups: string[] = [];
  let tokenCount = 0;
  for (const [index, { text }] of tokens.entries()) {
    const next = tokens[index + 1];
    if (/^\d/.test(text)) {
      groups.push(text);
    } else if (index > 0 && ['/', 'barra'].includes(text) && isIntegerToken(next)) {
      groups.push('/');
    } else if (!isDigitList(tokens.slice(0, index + 2))) {
      break;
    }
    tokenCount += 1;
  }
  return { groups, tokenCount };
}

/** Dictation puts commas in a tag that is spoken digit by digit. */
function isDigitList(tokens: SpeechToken[]): boolean {
  return /^\d( , \d)+$/.test(tokens.map(({ text }) => text).join(' '));
}

/** Reads "e meio" or "vírgula cinco". */
function readDecimals(numeral: Numeral, [first = '', second = '', third = '']: string[]): Numeral {
  const isHalf = first === 'e' && ['meio', 'meia'].includes(second);
  const isDecimal = ['virgula', 'ponto'].includes(first) && /^(\d\d?|\d00)$/.test(second);
  if (!isHalf && !isDecimal) return numeral;
  const digits = second === '0' && /^\d$/.test(third) ? [second, third] : [second];
  const lastGroup = `${numeral.groups.at(-1)},${isHalf ? '5' : digits.join('')}`;
  return {
    ...numeral,
    groups: numeral.groups.with(-1, lastGroup),
    tokenCount: numeral.tokenCount + 1 + digits.length,
  };
}

function readUnit(numeral: Numeral, [unit = '']: string[]): Numeral {
  const kgPerUnit = KG_PER_UNIT.get(unit);
  return kgPerUnit ? { ...numeral, kgPerUnit, tokenCount: numeral.tokenCount + 1 } : numeral;
}

/** Reads the end of "15 arrobas e 10 quilos" or "412 quilos e 500 gramas", and converts to kg. */
function readSubunit(numeral: Numeral, [conjunction, amount = '', unit = '']: string[]): Numeral {
  const { groups, kgPerUnit, tokenCount } = numeral;
  const unitCount = parseDecimal(groups.at(-1) ?? '');
  if (!kgPerUnit || !unitCount || conjunction !== 'e' || !/^\d{1,3}$/.test(amount)) return numeral;

  const isGrams = kgPerUnit === 1;
  const hasUnit = isGrams ? ['g', 'gramas'].includes(unit) : KG_PER_UNIT.get(unit) === 1;
  const impliesGrams = isGrams && /^\d00$/.test(amount) && !KG_PER_UNIT.has(unit);
  if (!hasUnit && !impliesGrams) return numeral;

  const weightKg = unitCount * kgPerUnit + Number(amount) / (isGrams ? GRAMS_PER_KG : 1);
  return {
    groups: groups.with(-1, String(weightKg).replace('.', ',')),
    kgPerUnit: 1,
    tokenCount: tokenCount + (hasUnit ? 3 : 2),
  };
}
