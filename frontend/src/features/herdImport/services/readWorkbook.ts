import { RuleError } from '@aboio/domain/errors';
import type { Sheet } from '@aboio/domain/herdImport';

import type { PickedFile } from '@/platform/files';
import { decodeText } from '@/spreadsheets/decodeText';

import { readCsv } from './readCsv';

export const MAX_FILE_MEGABYTES = 20;

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** XLS, and XLSX with a password. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const MARKUP_PATTERN = /^\s*<[!?a-z]/i;
const TABLE_ELEMENT_PATTERN = /<(\w+:)?table\b/i;

export interface Workbook {
  fileName: string;
  /** Empty sheets are left out. */
  sheets: [Sheet, ...Sheet[]];
}

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

/** The content decides the format, because a CSV is often named `.xlsx` or `.xls`. */
async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  if (hasSignature(bytes, ZIP_SIGNATURE)) {
    return (await import('./readExcel')).readZippedExcel(bytes);
  }
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    return (await import('./readExcel')).readExcel(bytes);
  }
  const text = decodeText(bytes);
  if (text === null) {
    throw new RuleError('import_file_unsupported');
  }
  if (!MARKUP_PATTERN.test(text)) {
    return [readCsv(text)];
  }
  if (!TABLE_ELEMENT_PATTERN.test(text)) {
    throw new RuleError('import_file_unsupported');
  }
  return (await import('./readExcel')).readExcel(text);
}

export async function readWorkbook(file: PickedFile): Promise<Workbook> {
  if (file.sizeBytes > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new RuleError('import_file_too_large', { maxMegabytes: MAX_FILE_MEGABYTES });
  }
  const sheets = await readSheets(await file.readBytes());
  const [firstSheet, ...otherSheets] = sheets.filter((sheet) => sheet.rows.length > 0);
  if (!firstSheet) {
    throw new RuleError('import_file_empty');
  }
  return { fileName: file.name, sheets: [firstSheet, ...otherSheets] };
}
