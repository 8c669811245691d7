const DOT_GROUPED_PATTERN = /^-?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
const UNGROUPED_PATTERN = /^-?(\d+([.,]\d*)?|[.,]\d+)$/;

function parseFiniteNumber(text: string): number | null {
  const value = Number(text);
  return Number.isFinite(value) ? value : null;
}

/**
 * Parses a number as typed in Brazil, or returns null. A comma is the decimal separator. A dot
 * groups thousands when exactly three digits follow it, and is a decimal separator otherwise.
 */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (DOT_GROUPED_PATTERN.test(trimmedText)) {
    return parseFiniteNumber(trimmedText.replaceAll('.', '').replace(',', '.'));
  }
  if (UNGROUPED_PATTERN.test(trimmedText)) {
    return parseFiniteNumber(trimmedText.replace(',', '.'));
  }
  return null;
}
