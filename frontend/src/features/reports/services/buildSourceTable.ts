import type { FarmScope } from '@/database/context';
import { formatEntryTitle } from '@/features/finance/labels';
import { formatLotName } from '@/features/herd/labels';
import { t } from '@/i18n';

import { LABELS } from '../definitions/labels';
import { buildTable, defineColumn, FORMATS, type ReportTable } from '../model';
import {
  listExpectedEntries,
  listSourceItems,
  type SourceFilters,
} from '../repositories/ledgerRepository';
import { createReportScope } from './runReport';

/** Lists the entries and cash transactions behind a finance report's figures. */
export async function buildSourceTable(
  scope: FarmScope,
  filters: SourceFilters,
): Promise<ReportTable> {
  const items = filters.isProjection
    ? await listExpectedEntries(await createReportScope(scope), filters)
    : await listSourceItems(scope, filters);
  return buildTable(items, {
    title: t('reports.finance.sources.table'),
    getLink: ({ id, source }) =>
      source === 'entry'
        ? { name: 'EntryDetail', params: { entryId: id } }
        : { name: 'CashTransactionDetail', params: { transactionId: id } },
    columns: [
      defineColumn('tag', LABELS.tag, (row) => row.animalTag),
      defineColumn('title', LABELS.description, formatEntryTitle),
      defineColumn('subtitle', LABELS.lot, (row) => formatLotName(row.lotName)),
      defineColumn('subtitle', LABELS.costCentre, (row) => row.costCentreName),
      defineColumn('value', LABELS.amount, (row) => row.amountCents, FORMATS.cents),
      defineColumn('caption', LABELS.date, (row) => row.date, FORMATS.date),
    ],
  });
}
