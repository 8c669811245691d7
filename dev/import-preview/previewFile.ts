import type { CalendarDate } from '@aboio/domain/calendar';
import {
  type AcceptedRow,
  type CategoryTerm,
  extractTable,
  findAmbiguousDate,
  findSecondTable,
  type ImportKind,
  type ImportSettings,
  normalizeCell,
  type ParsedRow,
  parseSheet,
  planImport,
  type Sheet,
  suggestSettings,
  suggestSheet,
} from '@aboio/domain/herdImport';
import { compact } from 'es-toolkit';

import { formatRejection } from '@/features/herdImport/services/describeRejection';
import { readWorkbook, type Workbook } from '@/features/herdImport/services/readWorkbook';
import { t } from '@/i18n';
import type { PickedFile } from '@/platform/files';

const EMPTY_HERD = { animals: [], weighings: [], breeds: [], lots: [], paddocks: [] };

interface PreviewOptions {
  today: CalendarDate;
  sheetName?: string;
  kind?: ImportKind;
  defaultCategory?: CategoryTerm;
  ignoredColumns?: string[];
}

type AcceptedRecord = Record<string, string | number | null>;

interface FilePreview {
  warnings: string[];
  accepted: AcceptedRecord[];
  rejected: { lineNumber: number; errorCode: string; message: string }[];
}

function selectSheet({ sheets }: Workbook, sheetName: string | undefined): Sheet {
  if (sheetName === undefined) {
    return suggestSheet(sheets);
  }
  const sheet = sheets.find(({ name }) => normalizeCell(name) === normalizeCell(sheetName));
  if (!sheet) {
    const names = JSON.stringify(sheets.map(({ name }) => name));
    throw new RangeError(`--sheet must be one of ${names}, received "${sheetName}"`);
  }
  return sheet;
}

function buildSettings(sheet: Sheet, options: PreviewOptions): ImportSettings {
  const { defaultCategory, ignoredColumns = [] } = options;
  const kind = options.kind ?? (defaultCategory ? 'animals' : undefined);
  const settings = suggestSettings(sheet, { kind });
  const { headers } = extractTable(sheet, settings.headerLineNumber);
  const headerKeys = headers.map(normalizeCell);
  const unknownColumn = ignoredColumns.find((name) => !headerKeys.includes(normalizeCell(name)));
  if (unknownColumn !== undefined) {
    throw new RangeError(
      `--ignore-column must be one of ${JSON.stringify(headers)}, received "${unknownColumn}"`,
    );
  }
  const ignoredKeys = ignoredColumns.map(normalizeCell);
  const columnFields = settings.columnFields.map((field, index) =>
    ignoredKeys.includes(normalizeCell(headers[index])) ? null : field,
  );
  return { ...settings, columnFields, defaultCategory };
}

function describeWeighings({ tag, eid, weights }: ParsedRow): AcceptedRecord[] {
  return weights.map(({ weightKg, date }) => ({
    tag,
    eid: eid ?? null,
    weightKg,
    weighingDate: date ?? null,
  }));
}

function describeAnimal({ animal, source, fields, ...row }: AcceptedRow): AcceptedRecord {
  return {
    tag: animal.tag,
    eid: source.eid ?? null,
    name: source.name ?? null,
    sex: animal.sex,
    category: animal.category,
    breed: row.breedName ?? null,
    birthDate: fields.birthDate ?? null,
    lot: row.lotName ?? null,
    paddock: row.paddockName ?? null,
    weightKg: source.weights[0]?.weightKg ?? null,
    weighingDate: source.weights[0]?.date ?? null,
    entryDate: source.entryDate ?? null,
    origin: source.origin ?? null,
    damTag: source.damTag ?? null,
    sisbov: source.sisbov ?? null,
    notes: source.notes ?? null,
  };
}

function listWarnings(sheet: Sheet, settings: ImportSettings): string[] {
  const table = extractTable(sheet, settings.headerLineNumber);
  const ambiguousDate = findAmbiguousDate(table, settings);
  const secondTable = findSecondTable(table, settings);
  return compact([
    ambiguousDate && t('herdImport.preview.ambiguousDate', { ...ambiguousDate }),
    secondTable && t('herdImport.columns.secondTable', secondTable),
  ]);
}

/** Previews a register against an empty herd, and a history without looking its animals up. */
export async function previewFile(file: PickedFile, options: PreviewOptions): Promise<FilePreview> {
  const sheet = selectSheet(await readWorkbook(file), options.sheetName);
  const settings = buildSettings(sheet, options);
  const parsedRows = parseSheet(sheet, settings, options.today);
  const rows =
    settings.kind === 'animals'
      ? planImport(parsedRows, EMPTY_HERD, settings, options.today).rows
      : parsedRows;

  const preview: FilePreview = {
    warnings: listWarnings(sheet, settings),
    accepted: [],
    rejected: [],
  };
  for (const row of rows) {
    if (row.outcome === 'rejected') {
      const { lineNumber, errorCode } = row;
      preview.rejected.push({ lineNumber, errorCode, message: formatRejection(row) });
    } else if (row.outcome === 'parsed') {
      preview.accepted.push(...describeWeighings(row));
    } else {
      preview.accepted.push(describeAnimal(row));
    }
  }
  return preview;
}
