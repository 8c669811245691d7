import { getReleaseDate } from '@aboio/domain/health';
import { compact } from 'es-toolkit';

import {
  defineLotColumn,
  getCategoryLabel,
  TAG_COLUMN,
} from '@/features/reports/definitions/columns';
import {
  buildTable,
  buildTotalsRanking,
  defineColumn,
  FORMATS,
  getAnimalLink,
  type ReportDefinition,
} from '@/features/reports/model';
import { loadNameLookup } from '@/features/reports/repositories/nameLookup';
import { t } from '@/i18n';

import { DOSE_TABLES } from '../repositories/doseSql';
import { listWithdrawals } from '../repositories/withdrawalRepository';

const TEXTS = t('health.reports.withdrawals', { returnObjects: true });
const LABELS = t('health.labels', { returnObjects: true });

export const withdrawalsReport: ReportDefinition = {
  id: 'withdrawals',
  group: 'health',
  icon: 'hourglass-outline',
  texts: TEXTS,
  filterNames: ['lotId', 'category'],
  tableNames: [...DOSE_TABLES, 'lots'],
  async build(scope, { lotId, category }) {
    const withdrawals = (await listWithdrawals(scope, { date: scope.today }))
      .filter((row) => lotId === null || row.lotId === lotId)
      .filter((row) => category === null || row.category === category);
    const getLotName = await loadNameLookup(scope, 'lots');
    const releaseDates = compact(withdrawals.flatMap((row) => [row.meatEndDate, row.milkEndDate]))
      .map(getReleaseDate)
      .sort();
    const milkRole = withdrawals.some((row) => row.milkEndDate !== null) ? 'detail' : 'exportOnly';

    return {
      hero: { label: TEXTS.hero, value: withdrawals.length, format: FORMATS.head },
      kpis: [
        { label: TEXTS.firstRelease, value: releaseDates[0] ?? null, format: FORMATS.date },
        { label: TEXTS.lastRelease, value: releaseDates.at(-1) ?? null, format: FORMATS.date },
      ],
      chart: buildTotalsRanking(withdrawals, {
        title: TEXTS.chart,
        format: FORMATS.head,
        getLabel: (row) => getLotName(row.lotId),
        getValue: () => 1,
      }),
      table: buildTable(withdrawals, {
        title: t('herd.labels.animals'),
        getLink: getAnimalLink,
        columns: [
          TAG_COLUMN,
          defineColumn('title', LABELS.product, (row) => row.productNames),
          defineColumn('subtitle', t('herd.labels.category'), getCategoryLabel),
          defineLotColumn('subtitle', getLotName),
          defineColumn('detail', LABELS.meatEndDate, (row) => row.meatEndDate, FORMATS.date),
          defineColumn(milkRole, LABELS.milkEndDate, (row) => row.milkEndDate, FORMATS.date),
        ],
      }),
    };
  },
};
