import { addCalendarDays, type CalendarDate } from '@aboio/domain/calendar';
import { calculateRatio } from '@aboio/domain/reports';

import { joinDetails, t } from '@/i18n';

import {
  buildTable,
  buildTotalsRanking,
  defineColumn,
  FORMATS,
  formatValue,
  getAnimalLink,
  type ReportDefinition,
} from '../../model';
import { type ActiveAnimal, listActiveAnimals } from '../../repositories/inventoryRepository';
import { loadNameLookup } from '../../repositories/nameLookup';
import { CATEGORY_COLUMN, defineLotColumn, TAG_COLUMN } from '../columns';
import { LABELS } from '../labels';

const TEXTS = t('reports.herd.gaps', { returnObjects: true });
const MAX_WEIGHT_AGE_DAYS = 90;
const GAP_KINDS = ['eid', 'birthDate', 'weight'] as const;

function listGaps(
  { eid, birthDate, lastWeighedAt }: ActiveAnimal,
  earliestRecentDate: CalendarDate,
): (typeof GAP_KINDS)[number][] {
  const isMissing = {
    eid: eid === null,
    birthDate: birthDate === null,
    weight: lastWeighedAt === null || lastWeighedAt < earliestRecentDate,
  };
  return GAP_KINDS.filter((kind) => isMissing[kind]);
}

export const identificationGapsReport: ReportDefinition = {
  id: 'identificationGaps',
  group: 'herd',
  icon: 'pricetag-outline',
  texts: TEXTS,
  filterNames: ['lotId', 'paddockId', 'category'],
  tableNames: ['animals', 'lots'],
  async build(scope, filters) {
    const animals = await listActiveAnimals(scope, filters);
    const getLotName = await loadNameLookup(scope, 'lots');
    const earliestRecentDate = addCalendarDays(scope.today, -MAX_WEIGHT_AGE_DAYS);
    const rows = animals.flatMap((animal) => {
      const gaps = listGaps(animal, earliestRecentDate);
      return gaps.length > 0 ? { ...animal, gaps } : [];
    });
    const share = formatValue(calculateRatio(rows.length, animals.length), FORMATS.percent);

    return {
      hero: {
        label: TEXTS.hero,
        value: rows.length,
        format: FORMATS.head,
        caption: t('reports.herd.gaps.share', { share }),
      },
      kpis: GAP_KINDS.map((kind) => ({
        label: TEXTS.kinds[kind],
        value: rows.filter((row) => row.gaps.includes(kind)).length,
        format: FORMATS.count,
      })),
      chart: buildTotalsRanking(rows, {
        title: TEXTS.chart,
        format: FORMATS.head,
        getLabel: (row) => getLotName(row.lotId),
        getValue: () => 1,
      }),
      table: buildTable(rows, {
        title: LABELS.animals,
        getLink: getAnimalLink,
        columns: [
          TAG_COLUMN,
          CATEGORY_COLUMN,
          defineLotColumn('title', getLotName),
          defineColumn('subtitle', TEXTS.gaps, (row) =>
            joinDetails(...row.gaps.map((kind) => TEXTS.kinds[kind])),
          ),
          defineColumn('exportOnly', LABELS.eid, (row) => row.eid),
          defineColumn('exportOnly', LABELS.birthDate, (row) => row.birthDate, FORMATS.date),
          defineColumn('exportOnly', LABELS.lastWeighing, (row) => row.lastWeighedAt, FORMATS.date),
        ],
      }),
    };
  },
};
