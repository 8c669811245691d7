import { RuleError } from '@aboio/domain/errors';
import { delay, sumBy } from 'es-toolkit';

import type { FarmScope } from '@/database/context';
import { getFarm, getFarmToday } from '@/database/farms';
import { t } from '@/i18n';
import type { SharedFile } from '@/platform/files';
import type { TableDescriber } from '@/registry/tableDescriber';

import { countRows } from '../repositories/exportRepository';
import { addDerivedColumns } from './addDerivedColumns';
import { buildTableSheets } from './buildTableSheets';
import { ExportFileBuilder } from './ExportFileBuilder';
import { loadRowLabels } from './loadRowLabels';

const MAX_WORKBOOK_ROW_COUNT = 20_000;

interface ExportTable {
  describer: TableDescriber;
  recordCount: number;
}

export interface ExportOptions {
  /** `progress` goes from 0 to 1. */
  onProgress?: (progress: number) => void;
  /** Aborting it rejects with `export_cancelled` after the current page or workbook. */
  signal?: AbortSignal;
  maxRowCount?: number;
}

/** Lists the tables that the member may read and that have records. */
export async function listExportTables(
  scope: FarmScope,
  describers: readonly TableDescriber[],
): Promise<ExportTable[]> {
  const { permissions } = await getFarm(scope);
  const tables = await Promise.all(
    describers
      .filter(({ table }) => table.canRead(permissions))
      .map(async (describer) => ({
        describer,
        recordCount: await countRows(scope, describer.table.name),
      })),
  );
  return tables.filter(({ recordCount }) => recordCount > 0);
}

function assertNotCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new RuleError('export_cancelled');
  }
}

export async function exportFarm(
  scope: FarmScope,
  describers: readonly TableDescriber[],
  { onProgress, signal, maxRowCount = MAX_WORKBOOK_ROW_COUNT }: ExportOptions = {},
): Promise<SharedFile> {
  const { name: farmName, timeZone } = await getFarm(scope);
  const tables = await listExportTables(scope, describers);
  const rowLabels = await loadRowLabels(scope, describers, timeZone);
  const builder = new ExportFileBuilder(maxRowCount);
  const totalCount = sumBy(tables, (table) => table.recordCount);
  let readCount = 0;

  for (const { describer } of tables) {
    await buildTableSheets(scope, addDerivedColumns(describer), {
      timeZone,
      rowLabels,
      maxRowCount,
      onSheet: (sheet) => builder.addSheet(sheet),
      onRecordsRead(recordCount) {
        assertNotCancelled(signal);
        readCount += recordCount;
        onProgress?.(readCount / totalCount);
      },
    });
  }
  const file = await builder.buildFile(
    t('support.export.fileName', { farmName, date: await getFarmToday(scope) }),
  );
  // Writing a workbook blocks the thread, so a tap made meanwhile is still in the event queue.
  await delay(0);
  assertNotCancelled(signal);
  return file;
}
