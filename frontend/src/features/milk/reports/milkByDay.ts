import { calculateRatio } from '@aboio/domain/reports';
import { keyBy, sumBy, uniq } from 'es-toolkit';

import { buildTable, defineColumn, FORMATS, type ReportDefinition } from '@/features/reports/model';
import { formatDayMonth, t } from '@/i18n';

import {
  listHerdDailyVolumes,
  listTankTotals,
  MILKING_TABLES,
} from '../repositories/milkRepository';
import { calculateDailyMean } from './calculateDailyMean';
import { DAILY_LITRES_FORMAT, LITRES_FORMAT } from './formats';

const TEXTS = t('milk.reports.byDay', { returnObjects: true });
const LABELS = t('milk.labels', { returnObjects: true });

export const milkByDayReport: ReportDefinition = {
  id: 'milkByDay',
  group: 'milk',
  icon: 'storage-tank-outline',
  texts: TEXTS,
  filterNames: ['period'],
  defaultPeriod: 'last30Days',
  tableNames: [...MILKING_TABLES, 'tankTotals'],
  async build(scope, { period }) {
    const tankTotals = keyBy(await listTankTotals(scope, period), ({ date }) => date);
    const measuredTotals = await listHerdDailyVolumes(scope, period);
    const measurements = keyBy(measuredTotals, ({ date }) => date);
    const days = uniq([...Object.keys(tankTotals), ...Object.keys(measurements)])
      .sort()
      .map((date) => {
        const tankLitres = tankTotals[date]?.volumeLitres ?? null;
        const measuredLitres = measurements[date]?.volumeLitres ?? null;
        const cowCount = measurements[date]?.cowCount ?? null;
        return { date, tankLitres, measuredLitres, cowCount, litres: tankLitres ?? measuredLitres };
      });
    const totalLitres = sumBy(days, (day) => day.litres ?? 0);
    // With no tank total, the sum of the cows may be part of the day's milk.
    const completeDays = days.filter(
      ({ date, tankLitres }) =>
        tankLitres !== null || (date < scope.today && measurements[date]?.completeDayCount !== 0),
    );
    const chartDays = completeDays.length > 0 ? completeDays : days;

    return {
      hero: { label: TEXTS.hero, value: totalLitres, format: LITRES_FORMAT },
      kpis: [
        {
          label: LABELS.dailyMean,
          value: calculateRatio(
            sumBy(completeDays, (day) => day.litres ?? 0),
            completeDays.length,
          ),
          format: LITRES_FORMAT,
        },
        {
          label: LABELS.meanPerCow,
          value: calculateDailyMean(measuredTotals),
          format: DAILY_LITRES_FORMAT,
        },
      ],
      chart: {
        kind: 'lines',
        title: TEXTS.chart,
        format: LITRES_FORMAT,
        labels: chartDays.map(({ date }) => formatDayMonth(date)),
        series: [{ name: LABELS.volume, values: chartDays.map(({ litres }) => litres) }],
      },
      table: buildTable([...days].reverse(), {
        title: TEXTS.table,
        getLink: ({ date }) => ({ name: 'Milk', params: { date } }),
        columns: [
          defineColumn('title', t('herd.labels.date'), (day) => day.date, FORMATS.date),
          defineColumn('value', LABELS.volume, (day) => day.litres, LITRES_FORMAT),
          defineColumn('subtitle', TEXTS.source, (day) =>
            day.tankLitres === null ? LABELS.measured : LABELS.tank,
          ),
          defineColumn('exportOnly', LABELS.tank, (day) => day.tankLitres, LITRES_FORMAT),
          defineColumn('exportOnly', LABELS.measured, (day) => day.measuredLitres, LITRES_FORMAT),
          defineColumn('exportOnly', LABELS.measuredCows, (day) => day.cowCount, FORMATS.count),
        ],
      }),
    };
  },
};
