import { countDaysInMilk } from '@aboio/domain/breeding';
import { sumBy } from 'es-toolkit';

import { FEMALE_TABLES, listFemales } from '@/features/breeding/repositories/femaleRepository';
import { TAG_COLUMN } from '@/features/reports/definitions/columns';
import {
  buildRanking,
  buildTable,
  defineColumn,
  FORMATS,
  getAnimalLink,
  type ReportDefinition,
} from '@/features/reports/model';
import { joinDetails, t } from '@/i18n';

import { listCowTotals, MILKING_TABLES } from '../repositories/milkRepository';
import { calculateDailyMean } from './calculateDailyMean';
import { DAILY_LITRES_FORMAT, LITRES_FORMAT } from './formats';

const TEXTS = t('milk.reports.byCow', { returnObjects: true });
const LABELS = t('milk.labels', { returnObjects: true });
const UNNAMED_COW_LABEL = t('herd.categories.vaca');

export const milkByCowReport: ReportDefinition = {
  id: 'milkByCow',
  group: 'milk',
  icon: 'pail-outline',
  texts: TEXTS,
  filterNames: ['period'],
  defaultPeriod: 'last30Days',
  tableNames: [...MILKING_TABLES, ...FEMALE_TABLES],
  async build(scope, { period }) {
    const cows = await listCowTotals(scope, period);
    const females = await listFemales(scope, {
      date: scope.today,
      lotId: null,
      animalIds: cows.map(({ animalId }) => animalId),
    });
    const daysInMilk = new Map(
      females.map((female) => [female.id, countDaysInMilk(female, scope.today)]),
    );
    const totalLitres = sumBy(cows, (cow) => cow.volumeLitres);

    return {
      hero: {
        label: LABELS.meanPerCow,
        value: calculateDailyMean(cows),
        format: DAILY_LITRES_FORMAT,
      },
      kpis: [
        { label: LABELS.measuredCows, value: cows.length, format: FORMATS.count },
        { label: TEXTS.total, value: totalLitres, format: LITRES_FORMAT },
      ],
      chart: buildRanking(cows, {
        title: LABELS.dailyMean,
        format: LITRES_FORMAT,
        getLabel: ({ tag, name }) => joinDetails(tag, name),
        getValue: (cow) => calculateDailyMean([cow]),
      }),
      table: buildTable(cows, {
        title: TEXTS.table,
        getLink: getAnimalLink,
        columns: [
          TAG_COLUMN,
          defineColumn('title', t('herd.labels.animal'), (cow) => cow.name ?? UNNAMED_COW_LABEL),
          defineColumn(
            'value',
            LABELS.dailyMean,
            (cow) => calculateDailyMean([cow]),
            DAILY_LITRES_FORMAT,
          ),
          defineColumn('detail', TEXTS.total, (cow) => cow.volumeLitres, LITRES_FORMAT),
          defineColumn(
            'detail',
            LABELS.inMilk,
            (cow) => daysInMilk.get(cow.animalId) ?? null,
            FORMATS.days,
          ),
          defineColumn('exportOnly', TEXTS.dayCount, (cow) => cow.completeDayCount, FORMATS.count),
        ],
      }),
    };
  },
};
