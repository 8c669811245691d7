import { addCalendarDays } from '@aboio/domain/calendar';
import { getMonthKey, listMonthKeys } from '@aboio/domain/reports';
import { countBy } from 'es-toolkit';

import {
  defineLotColumn,
  getCategoryLabel,
  TAG_COLUMN,
} from '@/features/reports/definitions/columns';
import {
  buildTable,
  defineColumn,
  FORMATS,
  getAnimalLink,
  type ReportDefinition,
} from '@/features/reports/model';
import { loadNameLookup } from '@/features/reports/repositories/nameLookup';
import { formatMonthYear, t } from '@/i18n';

import { FEMALE_TABLES } from '../repositories/femaleRepository';
import { listFemalesWithStatus } from '../services/femaleList';

const TEXTS = t('breeding.reports.expectedCalvings', { returnObjects: true });
const UPCOMING_DAY_COUNT = 30;

export const expectedCalvingsReport: ReportDefinition = {
  id: 'expectedCalvings',
  group: 'breeding',
  icon: 'calendar-outline',
  texts: TEXTS,
  filterNames: ['lotId'],
  tableNames: [...FEMALE_TABLES, 'lots'],
  async build(scope, { lotId }) {
    const { today } = scope;
    const females = await listFemalesWithStatus(scope, { date: today, lotId, status: 'pregnant' });
    const getLotName = await loadNameLookup(scope, 'lots');
    const dates = females.flatMap(({ expectedCalvingDate }) => expectedCalvingDate ?? []);
    const undatedCount = females.length - dates.length;
    const lastUpcomingDate = addCalendarDays(today, UPCOMING_DAY_COUNT);
    const upcomingDates = dates.filter((date) => date >= today && date <= lastUpcomingDate);
    const monthKeys = listMonthKeys({
      startDate: dates[0] ?? today,
      endDate: dates.at(-1) ?? today,
    });
    const monthCounts = countBy(dates, getMonthKey);

    return {
      hero: { label: TEXTS.hero, value: females.length, format: FORMATS.head },
      kpis: [
        { label: TEXTS.upcoming, value: upcomingDates.length, format: FORMATS.head },
        {
          label: TEXTS.overdue,
          value: dates.filter((date) => date < today).length,
          format: FORMATS.head,
        },
      ],
      notice: undatedCount > 0 ? t('breeding.reports.undated', { count: undatedCount }) : null,
      chart: {
        kind: 'columns',
        title: TEXTS.chart,
        format: FORMATS.count,
        labels: monthKeys.map(formatMonthYear),
        series: [{ name: TEXTS.title, values: monthKeys.map((key) => monthCounts[key] ?? 0) }],
      },
      table: buildTable(females, {
        title: t('breeding.labels.females'),
        getLink: ({ id }) => getAnimalLink({ animalId: id }),
        columns: [
          TAG_COLUMN,
          defineColumn(
            'title',
            t('herd.labels.animal'),
            ({ name, category }) => name ?? getCategoryLabel({ category, sex: 'F' }),
          ),
          defineLotColumn('subtitle', getLotName),
          defineColumn(
            'value',
            t('breeding.labels.expectedCalving'),
            (row) => row.expectedCalvingDate,
            FORMATS.date,
          ),
          defineColumn(
            'exportOnly',
            t('breeding.labels.lastCalving'),
            (row) => row.lastCalvingDate,
            FORMATS.date,
          ),
        ],
      }),
    };
  },
};
