import { normalizeText } from '../text/index.ts';
import { convertNumberWords } from './numberWords.ts';
import type { SpeechToken } from './token.ts';

/** A two-word numeral, digits with separators, a word, or a symbol that carries meaning. */
const TOKEN_PATTERN =
  /(?:meia|uma) (?:d[uú]zia|tonelada)|\d+(?:\.\d{3}(?!\d))*(?:[.,](?:\d00|\d\d?)(?!\d))?|\p{L}+|[,.;!?/@]/giu;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}(\.\d{3})+$/;

/** Splits a transcript into words, numbers and pauses. "Doze trinta e quatro" gives 12 and 34. */
export function tokenizeSpeech(transcript: string): SpeechToken[] {
  const source = transcript.normalize('NFC');
  const tokens = [...source.matchAll(TOKEN_PATTERN)].map((match) => {
    const [spoken] = match;
    const touchesDigit = /\d/.test(source.charAt(match.index + spoken.length));
    return { spoken, text: normalizeToken(spoken), touchesDigit };
  });
  return convertNumberWords(tokens);
}

function normalizeToken(spoken: string): string {
  // Most tokens have no accent, and removing accents is the slowest step.
  if (/^\w+$/.test(spoken)) {
    return spoken.toLowerCase();
  }
  if (THOUSANDS_PATTERN.test(spoken)) {
    return spoken.replaceAll('.', '');
  }
  return /^[.;!]$/.test(spoken) ? ',' : normalizeText(spoken);
}
