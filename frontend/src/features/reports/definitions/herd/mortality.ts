import { calculateRatio } from '@aboio/domain/reports';

import { t } from '@/i18n';

import {
  buildTable,
  buildTotalsRanking,
  defineColumn,
  FORMATS,
  getAnimalLink,
  type ReportDefinition,
} from '../../model';
import {
  type AnimalEvent,
  countExposedAnimals,
  HERD_EVENT_TABLES,
  listAnimalEvents,
} from '../../repositories/herdEventRepository';
import { loadNameLookup } from '../../repositories/nameLookup';
import { defineLotColumn, getCategoryLabel, TAG_COLUMN } from '../columns';
import { LABELS } from '../labels';

const TEXTS = t('reports.herd.mortality', { returnObjects: true });
const CAUSE_LABELS = t('herd.deathCauses', { returnObjects: true });

function getCauseLabel({ deathCause }: AnimalEvent): string {
  return CAUSE_LABELS[deathCause ?? 'unknown'];
}

export const mortalityReport: ReportDefinition = {
  id: 'mortality',
  group: 'herd',
  icon: 'pulse-outline',
  texts: TEXTS,
  filterNames: ['period', 'lotId', 'paddockId', 'category'],
  defaultPeriod: 'last12Months',
  tableNames: HERD_EVENT_TABLES,
  async build(scope, filters) {
    const deaths = await listAnimalEvents(scope, filters, 'death');
    const exposedCount = await countExposedAnimals(scope, filters);
    const getLotName = await loadNameLookup(scope, 'lots');
    const getPaddockName = await loadNameLookup(scope, 'paddocks');

    return {
      hero: { label: TEXTS.hero, value: deaths.length, format: FORMATS.head },
      kpis: [
        {
          label: TEXTS.rate,
          value: calculateRatio(deaths.length, exposedCount),
          format: FORMATS.percent,
        },
        { label: TEXTS.exposedCount, value: exposedCount, format: FORMATS.head },
      ],
      chart: buildTotalsRanking(deaths, {
        title: TEXTS.chart,
        format: FORMATS.head,
        getLabel: getCauseLabel,
        getValue: () => 1,
      }),
      table: buildTable(deaths, {
        title: LABELS.animals,
        getLink: getAnimalLink,
        columns: [
          TAG_COLUMN,
          defineColumn('caption', LABELS.date, (row) => row.date, FORMATS.date),
          defineColumn('title', TEXTS.cause, getCauseLabel),
          defineColumn('subtitle', LABELS.category, getCategoryLabel),
          defineLotColumn('subtitle', getLotName),
          defineColumn('exportOnly', LABELS.paddock, (row) => getPaddockName(row.paddockId)),
          defineColumn('value', LABELS.lastWeight, (row) => row.lastWeightKg, FORMATS.kg),
        ],
      }),
    };
  },
};
