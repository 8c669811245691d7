import { deburr } from 'es-toolkit';

/** Returns `text` in lowercase, with no accents and with single spaces. */
export function normalizeText(text: string): string {
  return deburr(text).toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Returns a key whose binary order is the natural order of `text`: "2" sorts before "10". */
export function createNaturalSortKey(text: string): string {
  return normalizeText(text).replace(/0*(\d+)/g, (_match, digits: string) => {
    return String(digits.length).padStart(2, '0') + digits;
  });
}

export function compareText(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

export function compareNaturally(left: string, right: string): number {
  return compareText(createNaturalSortKey(left), createNaturalSortKey(right));
}
