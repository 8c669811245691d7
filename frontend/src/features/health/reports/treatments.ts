import { getWithdrawalEndDate } from '@aboio/domain/health';
import { memoize } from 'es-toolkit';

import { defineLotColumn, TAG_COLUMN } from '@/features/reports/definitions/columns';
import {
  buildTable,
  buildTotalsRanking,
  defineColumn,
  FORMATS,
  getAnimalLink,
  type ReportDefinition,
} from '@/features/reports/model';
import { loadNameLookup } from '@/features/reports/repositories/nameLookup';
import { t, UNKNOWN_VALUE } from '@/i18n';

import { formatDose } from '../labels';
import { listAppliedDoses } from '../repositories/doseReportRepository';
import { DOSE_TABLES } from '../repositories/doseSql';

const TEXTS = t('health.reports.treatments', { returnObjects: true });
const LABELS = t('health.labels', { returnObjects: true });

export const treatmentsReport: ReportDefinition = {
  id: 'treatments',
  group: 'health',
  icon: 'needle',
  texts: TEXTS,
  filterNames: ['period', 'lotId', 'category'],
  defaultPeriod: 'last90Days',
  tableNames: [...DOSE_TABLES, 'placements', 'lots'],
  async build(scope, filters) {
    const doses = await listAppliedDoses(scope, filters);
    const getLotName = await loadNameLookup(scope, 'lots');
    const getDoseLabel = memoize(formatDose, { getCacheKey: ({ id }) => id });
    const headCount = new Set(doses.map(({ animalId }) => animalId)).size;
    const productCount = new Set(doses.map(({ productName }) => productName)).size;

    return {
      hero: { label: TEXTS.hero, value: doses.length, format: FORMATS.count },
      kpis: [
        { label: TEXTS.headCount, value: headCount, format: FORMATS.head },
        { label: TEXTS.productCount, value: productCount, format: FORMATS.count },
      ],
      chart: buildTotalsRanking(doses, {
        title: TEXTS.chart,
        format: FORMATS.count,
        getLabel: ({ productName }) => productName ?? UNKNOWN_VALUE,
        getValue: () => 1,
      }),
      table: buildTable(doses, {
        title: TEXTS.table,
        getLink: getAnimalLink,
        columns: [
          defineColumn('section', t('herd.labels.date'), (row) => row.date, FORMATS.date),
          TAG_COLUMN,
          defineColumn('title', LABELS.product, (row) => row.productName),
          defineLotColumn('subtitle', getLotName),
          defineColumn('value', LABELS.dose, getDoseLabel),
          defineColumn(
            'exportOnly',
            LABELS.meatEndDate,
            (row) => getWithdrawalEndDate(row.date, row.meatWithdrawalDays),
            FORMATS.date,
          ),
          defineColumn(
            'exportOnly',
            LABELS.milkEndDate,
            (row) => getWithdrawalEndDate(row.date, row.milkWithdrawalDays),
            FORMATS.date,
          ),
          defineColumn('exportOnly', LABELS.nextDoseDate, (row) => row.nextDoseDate, FORMATS.date),
          defineColumn('exportOnly', t('herd.labels.notes'), (row) => row.notes),
        ],
      }),
    };
  },
};
