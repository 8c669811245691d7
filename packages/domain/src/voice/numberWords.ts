import { isIntegerToken, type SpeechToken } from './token.ts';

function enumerateWords(words: string, firstValue: number, step: number): [string, number][] {
  return words.split(' ').map((word, index) => [word, firstValue + index * step]);
}

const VALUES_BY_WORD = new Map([
  ...enumerateWords('zero um dois tres quatro cinco seis sete oito nove', 0, 1),
  ...enumerateWords(
    'dez onze doze treze catorze quinze dezesseis dezessete dezoito dezenove',
    10,
    1,
  ),
  ...enumerateWords('vinte trinta quarenta cinquenta sessenta setenta oitenta noventa', 20, 10),
  ...enumerateWords('cento duzentos trezentos quatrocentos quinhentos', 100, 100),
  ...enumerateWords('seiscentos setecentos oitocentos novecentos mil', 600, 100),
  ...enumerateWords('cem duzentas trezentas quatrocentas quinhentas', 100, 100),
  ...enumerateWords('duzento trezento quatrocento quinhento seiscento setecento', 200, 100),
  ['duas', 2],
  ['quatorze', 14],
  ['cincoenta', 50],
  ['meia duzia', 6],
  ['uma duzia', 12],
  ['meia tonelada', 500],
  ['uma tonelada', 1000],
]);

/** Before these words "meia" means half. */
const HALVED_NOUNS = new Set(['altura', 'arroba', 'boca', 'carga', 'hora', 'noite']);

interface Cardinal {
  value: number;
  endIndex: number;
}

/** Replaces the words of each cardinal number with one token in digits. */
export function convertNumberWords(tokens: SpeechToken[]): SpeechToken[] {
  const converted: SpeechToken[] = [];
  let nextIndex = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < nextIndex) continue;
    const cardinal = readCardinal(tokens, index);
    nextIndex = cardinal?.endIndex ?? index + 1;
    // A number already in digits keeps its leading zeros.
    if (cardinal && (nextIndex > index + 1 || !isIntegerToken(token))) {
      const words = tokens.slice(index, nextIndex).map(({ spoken }) => spoken);
      converted.push({ text: String(cardinal.value), spoken: words.join(' ') });
    } else {
      converted.push(isSpokenSix(tokens, index) ? { ...token, text: '6' } : token);
    }
  }
  return converted;
}

function getTokenValue(token: SpeechToken | undefined): number | undefined {
  if (!token) return undefined;
  return /^[1-9]\d*$/.test(token.text) ? Number(token.text) : VALUES_BY_WORD.get(token.text);
}

function readCardinal(tokens: SpeechToken[], startIndex: number): Cardinal | undefined {
  let value = getTokenValue(tokens[startIndex]);
  if (value === undefined) return undefined;
  let endIndex = startIndex + 1;
  while (endIndex < tokens.length) {
    const previous = tokens[endIndex - 1];
    const hasConjunction = tokens[endIndex]?.spoken.toLowerCase() === 'e';
    const termIndex = hasConjunction ? endIndex + 1 : endIndex;
    const term = isOneArroba(tokens, termIndex) ? 1 : getTokenValue(tokens[termIndex]);
    if (!term) break;
    const isInWords = !isIntegerToken(previous) && !isIntegerToken(tokens[termIndex]);
    const isJoined = hasConjunction || (isInWords && previous?.text !== 'cem');
    if (term === 1000 && !hasConjunction && value < (isInWords ? 1000 : 10)) {
      value *= term;
    } else if (isJoined && term < getAddendLimit(value)) {
      value += term;
    } else {
      break;
    }
    endIndex = termIndex + 1;
  }
  return { value, endIndex };
}

/** "Uma" is a number in "vinte e uma arrobas", and an article in "brinco vinte e uma vaca". */
function isOneArroba(tokens: SpeechToken[], index: number): boolean {
  return tokens[index]?.text === 'uma' && /^(@|arr?obas?)$/.test(tokens[index + 1]?.text ?? '');
}

/** 400 can continue with a term under 100, 420 with one under 10, and 410 or 412 with none. */
function getAddendLimit(value: number): number {
  if (value === 0 || value % 100 === 10) return 0;
  return [1000, 100, 10].find((magnitude) => value % magnitude === 0) ?? 0;
}

/** "Meia" is the digit six after "brinco" or next to another digit. */
function isSpokenSix(tokens: SpeechToken[], index: number): boolean {
  const next = tokens[index + 1];
  if (tokens[index]?.text !== 'meia' || HALVED_NOUNS.has(next?.text ?? '')) return false;
  if (tokens[index - 1]?.text === 'brinco') return true;
  return [tokens[index - 1], next].some(
    (token) =>
      token?.text === 'meia' || isIntegerToken(token) || getTokenValue(token) !== undefined,
  );
}
