import { CATEGORIES, type Sex } from '../herd/index.ts';
import { RowError, type RowErrorCode } from './RowError.ts';
import { type Cell, createKeyword } from './sheet.ts';

/** A category as a ranch says it, which also tells the sex. */
export const CATEGORY_TERMS = ['bezerra', ...CATEGORIES] as const;
export type CategoryTerm = (typeof CATEGORY_TERMS)[number];

export type ImportedStatus = 'active' | 'sold' | 'dead';

type KeywordPatterns<Value> = [Value, RegExp][];

/** The first word decides, so `Vaca com bezerro` is a cow. */
const CATEGORY_PATTERNS: KeywordPatterns<CategoryTerm> = [
  [
    'bezerra',
    /^((be[zc]err|ternei?r)as?|(bez|(be[zc]err|ternei?r)os?) (.* )?(f|fem|femeas?)|heifer calf)\b/,
  ],
  ['bezerro', /^(bez|(be[zc]err|ternei?r)os?|(bull )?calf|calves)\b/],
  ['novilha', /^(novi(lh|ll)(ot)?a|garrota|vaquill(on)?a|heifer)s?\b/],
  ['garrote', /^(garrote|novilho|novillito|torete)s?\b/],
  ['vaca', /^(vacas?|matriz(es)?|(primi|multi)paras?|cows?)\b/],
  ['boi', /^(bois?|buey(es)?|novillos?|steers?)\b/],
  ['touro', /^(tou?ros?|tourinhos?|reprodutor(es)?|bulls?)\b/],
];

const SEX_PATTERNS: KeywordPatterns<Sex> = [
  ['M', /^(m|(machos?|masc(ulino)?|male|bull|steer|castrado|inteiro)\b.*)$/],
  ['F', /^(f|h|(femeas?|fem(inino)?|hembras?|female|cow|heifer)\b.*)$/],
];

const STATUS_PATTERNS: KeywordPatterns<ImportedStatus> = [
  ['active', /^(ac?tiv[oae]|viv[oa]|alive|no rebanho|na fazenda)$/],
  ['sold', /^(vendid[oa]|ven[dt]a|abatid[oa]|abate|sold)$/],
  ['dead', /^(mort[oae]|muert[oae]|morreu|obito|dead)$/],
];

function parseKeyword<Value>(
  cell: Cell,
  patterns: KeywordPatterns<Value>,
  errorCode: RowErrorCode,
): Value {
  const keyword = createKeyword(cell);
  const match = patterns.find(([, pattern]) => pattern.test(keyword));
  if (!match) {
    throw new RowError(errorCode);
  }
  return match[0];
}

export function parseCategoryTerm(cell: Cell): CategoryTerm {
  return parseKeyword(cell, CATEGORY_PATTERNS, 'category_unknown');
}

export function parseSex(cell: Cell): Sex {
  return parseKeyword(cell, SEX_PATTERNS, 'sex_unknown');
}

export function parseStatus(cell: Cell): ImportedStatus {
  return parseKeyword(cell, STATUS_PATTERNS, 'status_unknown');
}
