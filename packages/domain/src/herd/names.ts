import { normalizeText } from '../text/index.ts';

/** Ignores case, accents, a final period and leading zeros: `Lote 04` is `lote 4`. */
export function createNameKey(name: string): string {
  return normalizeText(name.normalize('NFKC')).replace(/(^| )0+(?=\d)|\.$/g, '$1');
}

/** The app shows the lot `4` as `Lote 4`, so the two are one name. */
export function createLotKey(name: string): string {
  return createNameKey(name).replace(/^lote (?=\d)/, '');
}

/** The app shows the paddock `4` as `Piquete 4`, so the two are one name. */
export function createPaddockKey(name: string): string {
  return createNameKey(name).replace(/^piquete (?=\d)/, '');
}

/** A name such as `4` or `4-TN` means nothing without its noun. */
export function qualifyNumericName(noun: string, name: string | null): string {
  return name !== null && /^\d\S*$/.test(name) ? `${noun} ${name}` : (name ?? '');
}
