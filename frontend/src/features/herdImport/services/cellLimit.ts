import { RuleError } from '@aboio/domain/errors';

/** SheetJS takes about 300 bytes of memory for each cell. */
const MAX_CELL_COUNT = 1_000_000;

/** An XLSX cell, or an ODS row or cell with its attributes. */
const ELEMENT_PATTERN = /<(?:\w+:)?(?:c[ >]|table-(row|cell)\b([^<>]*))/g;
const REPETITION_PATTERN = /number-(?:rows|columns)-repeated=["'](\d+)/;

/** One ODS cell may declare that it repeats over a whole sheet, so the size in bytes is no bound. */
export function assertCellCountWithinLimit(xmlTexts: string[]): void {
  let cellCount = 0;
  let rowRepetitionCount = 1;
  for (const xml of xmlTexts) {
    for (const [, odsElement, attributes = ''] of xml.matchAll(ELEMENT_PATTERN)) {
      const repetitionCount = Number(REPETITION_PATTERN.exec(attributes)?.[1] ?? 1);
      if (odsElement === undefined) {
        cellCount += 1;
      } else if (odsElement === 'row') {
        rowRepetitionCount = repetitionCount;
      } else if (attributes.includes('value-type')) {
        cellCount += rowRepetitionCount * repetitionCount;
      }
      if (cellCount > MAX_CELL_COUNT) {
        throw new RuleError('import_too_many_cells', { maxCellCount: MAX_CELL_COUNT });
      }
    }
  }
}
