import { addCalendarDays, addCalendarMonths, type CalendarDate } from '@aboio/domain/calendar';
import { UNBOUNDED_PERIOD } from '@aboio/domain/finance';
import { getMonthKey, listMonthKeys, projectTargetDate } from '@aboio/domain/reports';
import { compareText } from '@aboio/domain/text';
import { convertToCarcassArrobas } from '@aboio/domain/weight';
import { compact, countBy, partition, sum } from 'es-toolkit';

import { formatArrobas, formatKg, formatShortMonth, t } from '@/i18n';

import {
  type AxisChart,
  buildTable,
  defineColumn,
  FORMATS,
  getAnimalLink,
  type ReportDefinition,
} from '../../model';
import { GAIN_TABLES, listLatestGains } from '../../repositories/gainRepository';
import { loadNameLookup } from '../../repositories/nameLookup';
import { calculateAdg, CATEGORY_COLUMN, defineLotColumn, TAG_COLUMN } from '../columns';
import { describeUnweighedAnimals, LABELS } from '../labels';

const TEXTS = t('reports.performance.projection', { returnObjects: true });
const HERO_DAY_COUNT = 90;
const CHART_MONTH_COUNT = 5;

function buildArrivalChart(targetDates: CalendarDate[], today: CalendarDate): AxisChart {
  const [pastDates, futureDates] = partition(targetDates, (date) => date <= today);
  const monthKeys = listMonthKeys({
    startDate: today,
    endDate: addCalendarMonths(today, CHART_MONTH_COUNT - 1),
  });
  const countsByMonth = countBy(futureDates, getMonthKey);
  const monthCounts = monthKeys.map((monthKey) => countsByMonth[monthKey] ?? 0);
  const laterCount = futureDates.length - sum(monthCounts);
  return {
    kind: 'columns',
    title: TEXTS.chart,
    format: FORMATS.head,
    labels: [TEXTS.now, ...monthKeys.map(formatShortMonth), TEXTS.later],
    series: [{ name: LABELS.headCount, values: [pastDates.length, ...monthCounts, laterCount] }],
  };
}

function describeState(
  targetDate: CalendarDate | null,
  isWeighedAtTarget: boolean,
  today: CalendarDate,
): string {
  if (isWeighedAtTarget) return TEXTS.states.weighed;
  if (targetDate === null) return TEXTS.states.unknown;
  return targetDate <= today ? TEXTS.states.estimated : TEXTS.states.gaining;
}

export const targetProjectionReport: ReportDefinition = {
  id: 'targetProjection',
  group: 'performance',
  icon: 'flag-outline',
  texts: TEXTS,
  filterNames: ['targetWeightKg', 'category', 'lotId', 'paddockId'],
  defaultCategory: 'boi',
  tableNames: GAIN_TABLES,
  async build(scope, filters) {
    const { today, farm } = scope;
    const { targetWeightKg } = filters;
    const animals = await listLatestGains(scope, filters);
    const getLotName = await loadNameLookup(scope, 'lots');
    const rows = animals.flatMap((animal) => {
      const { date, weightKg } = animal;
      if (date === null || weightKg === null) {
        return [];
      }
      const adg = calculateAdg(animal);
      const targetDate = projectTargetDate({ date, weightKg }, adg, targetWeightKg);
      return {
        ...animal,
        adg,
        targetDate,
        state: describeState(targetDate, weightKg >= targetWeightKg, today),
      };
    });
    const { endDate: maxDate } = UNBOUNDED_PERIOD;
    rows.sort((left, right) =>
      compareText(left.targetDate ?? maxDate, right.targetDate ?? maxDate),
    );
    const targetDates = compact(rows.map((row) => row.targetDate));

    function countReadyBy(date: CalendarDate): number {
      return targetDates.filter((targetDate) => targetDate <= date).length;
    }

    /** Returns null when too few animals have a projection to make up `share`. */
    function getReadyDate(share: number): CalendarDate | null {
      const date = targetDates[Math.ceil(rows.length * share) - 1] ?? null;
      return date !== null && date < today ? today : date;
    }

    return {
      hero: {
        label: TEXTS.hero,
        value: countReadyBy(addCalendarDays(today, HERO_DAY_COUNT)),
        format: FORMATS.head,
        caption: t('reports.performance.projection.target', {
          weight: formatKg(targetWeightKg),
          arrobas: formatArrobas(convertToCarcassArrobas(targetWeightKg, farm.carcassYieldPercent)),
        }),
      },
      kpis: [
        { label: TEXTS.halfReadyDate, value: getReadyDate(0.5), format: FORMATS.date },
        { label: TEXTS.mostReadyDate, value: getReadyDate(0.9), format: FORMATS.date },
        { label: TEXTS.readyCount, value: countReadyBy(today), format: FORMATS.head },
        {
          label: TEXTS.states.unknown,
          value: rows.length - targetDates.length,
          format: FORMATS.head,
        },
      ],
      notice: describeUnweighedAnimals(animals.length - rows.length),
      chart: buildArrivalChart(targetDates, today),
      table: buildTable(rows, {
        title: LABELS.animals,
        getLink: getAnimalLink,
        columns: [
          TAG_COLUMN,
          CATEGORY_COLUMN,
          defineLotColumn('subtitle', getLotName),
          defineColumn('detail', LABELS.lastWeight, (row) => row.weightKg, FORMATS.kg),
          defineColumn('detail', LABELS.lastWeighing, (row) => row.date, FORMATS.date),
          defineColumn('detail', LABELS.adg, (row) => row.adg, FORMATS.adg),
          defineColumn('value', TEXTS.targetDate, (row) => row.targetDate, FORMATS.date),
          defineColumn('caption', LABELS.status, (row) => row.state),
        ],
      }),
    };
  },
};
