import { countDaysBetween } from '@aboio/domain/calendar';
import { getReadingSeverity, type ReadingType } from '@aboio/domain/readings';

import { formatOutcome, formatTarget } from '@/features/readings/labels';
import { listOpenProblems } from '@/features/readings/repositories/problemRepository';
import { READING_SUMMARY_TABLES } from '@/features/readings/repositories/readingRepository';
import { joinDetails, t } from '@/i18n';

import {
  buildRanking,
  buildTable,
  defineColumn,
  FORMATS,
  NOT_APPLICABLE,
  type ReportDefinition,
} from '../../model';
import { LABELS } from '../labels';

const TEXTS = t('reports.field.problems', { returnObjects: true });
const LISTED_TYPES: ReadingType[] = ['water', 'infrastructure'];

export const openProblemsReport: ReportDefinition = {
  id: 'openProblems',
  group: 'field',
  icon: 'construct-outline',
  texts: TEXTS,
  filterNames: ['paddockId'],
  tableNames: READING_SUMMARY_TABLES,
  async build(scope, { paddockId }) {
    const problems = (await listOpenProblems(scope))
      .map(({ latestReading, reportCount, firstDate }) => ({
        ...latestReading,
        reportCount,
        firstDate,
        openDayCount: countDaysBetween(firstDate, scope.today),
        isUrgent: getReadingSeverity(latestReading) === 'urgent',
      }))
      .filter((problem) => LISTED_TYPES.includes(problem.type))
      .filter((problem) => paddockId === null || problem.paddockId === paddockId);

    return {
      hero: { label: TEXTS.hero, value: problems.length, format: FORMATS.count },
      kpis: [
        {
          label: TEXTS.urgentCount,
          value: problems.filter((problem) => problem.isUrgent).length,
          format: FORMATS.count,
        },
        ...LISTED_TYPES.map((type) => ({
          label: t(`readings.types.${type}`),
          value: problems.filter((problem) => problem.type === type).length,
          format: FORMATS.count,
        })),
      ],
      chart: buildRanking(problems, {
        title: TEXTS.chart,
        format: FORMATS.days,
        getLabel: (problem) => joinDetails(formatOutcome(problem), formatTarget(problem)),
        getValue: (problem) => problem.openDayCount,
      }),
      table: buildTable(problems, {
        title: TEXTS.table,
        getLink: ({ id }) => ({ name: 'ReadingDetail', params: { readingId: id } }),
        columns: [
          defineColumn('title', TEXTS.problem, formatOutcome),
          defineColumn('subtitle', TEXTS.target, formatTarget),
          defineColumn('caption', TEXTS.priority, (row) =>
            row.isUrgent ? TEXTS.urgent : NOT_APPLICABLE,
          ),
          defineColumn('exportOnly', TEXTS.firstDate, (row) => row.firstDate, FORMATS.date),
          defineColumn('value', TEXTS.age, (row) => row.openDayCount, FORMATS.days),
          defineColumn('subtitle', TEXTS.reportCount, (row) => row.reportCount, FORMATS.count),
          defineColumn('exportOnly', LABELS.notes, (row) => row.notes),
        ],
      }),
    };
  },
};
