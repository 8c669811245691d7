import { type BookType, utils, write } from 'xlsx';

import type { PickedFile } from '@/platform/files';

/** A cell is a value, or a SheetJS cell object such as `{ t: 'n', v: 7, z: '000' }`. */
export function buildWorkbook(
  rowsBySheetName: Record<string, unknown[][]>,
  bookType: BookType = 'xlsx',
): Buffer {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheetName)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  }
  return write(workbook, { type: 'buffer', bookType, bookSST: true, compression: true }) as Buffer;
}

export function buildDateCell(serial: number): { t: 'n'; v: number; z: string } {
  return { t: 'n', v: serial, z: 'm/d/yyyy' };
}

export function createPickedFile(content: string | Uint8Array, name = 'rebanho.xlsx'): PickedFile {
  const bytes = new Uint8Array(typeof content === 'string' ? Buffer.from(content) : content);
  return { name, sizeBytes: bytes.length, readBytes: () => Promise.resolve(bytes) };
}
