import { calculateRatio } from '@aboio/domain/reports';
import { groupBy } from 'es-toolkit';

import { defineLotColumn, TAG_COLUMN } from '@/features/reports/definitions/columns';
import {
  buildRanking,
  buildTable,
  defineColumn,
  FORMATS,
  getAnimalLink,
  type ReportDefinition,
} from '@/features/reports/model';
import { loadNameLookup } from '@/features/reports/repositories/nameLookup';
import { t } from '@/i18n';

import { type LatestCheck, listLatestChecks } from '../repositories/eventRepository';

const TEXTS = t('breeding.reports.pregnancyRate', { returnObjects: true });
const STATUS_LABELS = t('breeding.statuses', { returnObjects: true });

function countPregnant(checks: LatestCheck[]): number {
  return checks.filter(({ isPregnant }) => isPregnant).length;
}

function calculatePregnancyRate(checks: LatestCheck[]): number | null {
  return calculateRatio(countPregnant(checks), checks.length);
}

export const pregnancyRateReport: ReportDefinition = {
  id: 'pregnancyRate',
  group: 'breeding',
  icon: 'stethoscope',
  texts: TEXTS,
  filterNames: ['period', 'lotId', 'category'],
  defaultPeriod: 'last12Months',
  tableNames: ['breedingEvents', 'animals', 'placements', 'lots'],
  async build(scope, { period, lotId, category }) {
    const checks = (await listLatestChecks(scope, period))
      .filter((check) => lotId === null || check.lotId === lotId)
      .filter((check) => category === null || check.category === category);
    const getLotName = await loadNameLookup(scope, 'lots');
    const pregnantCount = countPregnant(checks);

    return {
      hero: { label: TEXTS.title, value: calculatePregnancyRate(checks), format: FORMATS.percent },
      kpis: [
        { label: t('breeding.check.checked'), value: checks.length, format: FORMATS.head },
        { label: t('breeding.statusGroups.pregnant'), value: pregnantCount, format: FORMATS.head },
        {
          label: t('breeding.statusGroups.open'),
          value: checks.length - pregnantCount,
          format: FORMATS.head,
        },
      ],
      chart: buildRanking(Object.entries(groupBy(checks, (check) => getLotName(check.lotId))), {
        title: TEXTS.chart,
        format: FORMATS.percent,
        getLabel: ([lotName]) => lotName,
        getValue: ([, lotChecks]) => calculatePregnancyRate(lotChecks),
      }),
      table: buildTable(checks, {
        title: t('breeding.labels.females'),
        getLink: getAnimalLink,
        columns: [
          TAG_COLUMN,
          defineColumn('title', t('breeding.labels.result'), (row) =>
            row.isPregnant ? STATUS_LABELS.pregnant : STATUS_LABELS.open,
          ),
          defineLotColumn('subtitle', getLotName),
          defineColumn('subtitle', t('herd.labels.date'), (row) => row.date, FORMATS.date),
        ],
      }),
    };
  },
};
