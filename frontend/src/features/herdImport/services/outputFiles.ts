import {
  type Cell,
  extractTable,
  formatCell,
  getColumnName,
  type ImportField,
  type ImportPlan,
} from '@aboio/domain/herdImport';
import { range } from 'es-toolkit';

import { t } from '@/i18n';
import type { SharedFile } from '@/platform/files';
import { type OutputColumn, type OutputSheet, writeXlsx, XLSX_MIME_TYPE } from '@/spreadsheets';

import { formatRejection } from './describeRejection';
import type { ImportSource } from './importSheet';

const TEMPLATE_ROW_COUNT = 1000;

type TemplateColumn = [ImportField, OutputColumn['type']];

const REGISTER_COLUMNS: TemplateColumn[] = [
  ['tag', 'text'],
  ['category', 'text'],
  ['sex', 'text'],
  ['breed', 'text'],
  ['birthDate', 'date'],
  ['lot', 'text'],
  ['paddock', 'text'],
  ['weightKg', 'number'],
  ['weighingDate', 'date'],
  ['eid', 'text'],
  ['name', 'text'],
  ['damTag', 'text'],
  ['origin', 'text'],
  ['sisbov', 'text'],
  ['notes', 'text'],
];

const HISTORY_COLUMNS: TemplateColumn[] = [
  ['tag', 'text'],
  ['weighingDate', 'date'],
  ['weightKg', 'number'],
];

async function buildFile(name: string, sheets: OutputSheet[]): Promise<SharedFile> {
  return { name, mimeType: XLSX_MIME_TYPE, bytes: await writeXlsx(sheets) };
}

function buildTextColumns(headers: string[]): OutputColumn[] {
  return headers.map((header) => ({ header, type: 'text' }));
}

/** Its empty rows carry the cell formats, so Excel keeps a typed `007` or EID as text. */
function buildTemplateSheet(name: string, columns: TemplateColumn[]): OutputSheet {
  return {
    name,
    columns: columns.map(([field, type]) => ({ header: t(`herdImport.fields.${field}`), type })),
    rows: range(TEMPLATE_ROW_COUNT).map(() => []),
  };
}

export function buildTemplateFile(): Promise<SharedFile> {
  const helpTitle = t('herdImport.template.helpTitle');
  const helpLines = t('herdImport.template.helpLines', { returnObjects: true });
  return buildFile(t('herdImport.template.fileName'), [
    buildTemplateSheet(t('herdImport.kinds.animals'), REGISTER_COLUMNS),
    buildTemplateSheet(t('herdImport.kinds.weighings'), HISTORY_COLUMNS),
    {
      name: helpTitle,
      columns: buildTextColumns([helpTitle]),
      rows: helpLines.map((line) => [line]),
    },
  ]);
}

/** The rows keep their columns, so the corrected file can be imported as it is. */
export function buildRejectedRowsFile(
  { sheet, settings }: ImportSource,
  plan: ImportPlan,
): Promise<SharedFile> {
  const table = extractTable(sheet, settings.headerLineNumber);
  const cellsByLineNumber = new Map<number, Cell[]>(
    table.rows.map((row) => [row.lineNumber, row.cells]),
  );
  const columns = buildTextColumns([
    t('herdImport.rejectedFile.lineNumber'),
    t('herdImport.rejectedFile.reason'),
    ...table.headers.map((_header, index) => getColumnName(table, index)),
  ]);
  const rows = plan.rows
    .filter((row) => row.outcome === 'rejected')
    .map((row) => [
      row.lineNumber,
      formatRejection(row),
      ...Array.from(cellsByLineNumber.get(row.lineNumber) ?? [], formatCell),
    ]);
  return buildFile(t('herdImport.rejectedFile.fileName'), [
    { name: t(`herdImport.kinds.${settings.kind}`), columns, rows },
  ]);
}
