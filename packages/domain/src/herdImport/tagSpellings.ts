import { uniq } from 'es-toolkit';

const NUMBER_PATTERN = /^[1-9](\d*|\d{0,2}([.,]\d{3})+)$/;
const THOUSANDS_BOUNDARY_PATTERN = /\B(?=(\d{3})+$)/g;

/** A number gives `1234`, `1.234` and `1,234`. Any other tag gives only itself. */
export function listTagSpellings(tag: string): string[] {
  if (!NUMBER_PATTERN.test(tag)) {
    return [tag];
  }
  const digits = tag.replace(/[.,]/g, '');
  return uniq(
    ['', '.', ','].map((separator) => digits.replace(THOUSANDS_BOUNDARY_PATTERN, separator)),
  );
}
