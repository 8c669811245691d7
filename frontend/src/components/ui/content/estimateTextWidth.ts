import { sumBy } from 'es-toolkit';

function estimateCharacterWidthEm(character: string): number {
  if (character === '/') {
    return 0.42;
  }
  if (/[\s.,:]/.test(character)) {
    return 0.3;
  }
  if (/[MWmw%@—]/.test(character)) {
    return 1;
  }
  return /[A-Z]/.test(character) ? 0.72 : 0.65;
}

/** Returns the approximate width of `text` in Inter Bold, as a multiple of the font size. */
export function estimateTextWidthEm(text: string): number {
  return sumBy([...text], estimateCharacterWidthEm);
}
