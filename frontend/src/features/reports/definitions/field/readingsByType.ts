import { getReadingSeverity, READING_TYPES } from '@aboio/domain/readings';
import { countBy, memoize, partition } from 'es-toolkit';

import { formatLotName, formatPaddockName } from '@/features/herd/labels';
import { formatOutcome } from '@/features/readings/labels';
import {
  READING_SUMMARY_TABLES,
  type ReadingSummary,
} from '@/features/readings/repositories/readingRepository';
import { t } from '@/i18n';

import {
  buildTable,
  defineColumn,
  defineNumberFormat,
  FORMATS,
  NOT_APPLICABLE,
  type ReportDefinition,
} from '../../model';
import { listPeriodReadings } from '../../repositories/fieldRepository';
import { LABELS } from '../labels';

const TEXTS = t('reports.field.readings', { returnObjects: true });
const TYPE_LABELS = t('readings.types', { returnObjects: true });
const COORDINATE_FORMAT = defineNumberFormat(5);

const getOutcomeLabel = memoize(formatOutcome, {
  getCacheKey: ({ type, score, status }) => [type, score, status].join(),
});

function countPerType(readings: ReadingSummary[]): number[] {
  const counts = countBy(readings, (reading) => reading.type);
  return READING_TYPES.map((type) => counts[type] ?? 0);
}

export const readingsByTypeReport: ReportDefinition = {
  id: 'readingsByType',
  group: 'field',
  icon: 'clipboard-outline',
  texts: TEXTS,
  filterNames: ['period', 'lotId', 'paddockId'],
  defaultPeriod: 'last30Days',
  tableNames: READING_SUMMARY_TABLES,
  async build(scope, filters) {
    const readings = await listPeriodReadings(scope, filters);
    const [normalReadings, problemReadings] = partition(
      readings,
      (reading) => getReadingSeverity(reading) === 'normal',
    );

    return {
      hero: { label: TEXTS.hero, value: readings.length, format: FORMATS.count },
      kpis: [
        { label: TEXTS.problems, value: problemReadings.length, format: FORMATS.count },
        {
          label: TEXTS.withPhoto,
          value: readings.filter((reading) => reading.photoCount > 0).length,
          format: FORMATS.count,
        },
        {
          label: TEXTS.withoutGps,
          value: readings.filter((reading) => reading.lat === null).length,
          format: FORMATS.count,
        },
      ],
      chart: {
        kind: 'columns',
        title: TEXTS.chart,
        format: FORMATS.count,
        labels: READING_TYPES.map((type) => TYPE_LABELS[type]),
        series: [
          { name: TEXTS.normal, values: countPerType(normalReadings) },
          { name: TEXTS.problems, values: countPerType(problemReadings) },
        ],
      },
      table: buildTable(readings, {
        title: TEXTS.table,
        getLink: ({ id }) => ({ name: 'ReadingDetail', params: { readingId: id } }),
        columns: [
          defineColumn('section', LABELS.date, (row) => row.date, FORMATS.date),
          defineColumn('exportOnly', TEXTS.type, (row) => TYPE_LABELS[row.type]),
          defineColumn('title', TEXTS.outcome, getOutcomeLabel),
          defineColumn('tag', LABELS.tag, (row) => row.animalTag ?? NOT_APPLICABLE),
          defineColumn('subtitle', LABELS.lot, (row) => formatLotName(row.lotName)),
          defineColumn('subtitle', LABELS.paddock, (row) => formatPaddockName(row.paddockName)),
          defineColumn('exportOnly', TEXTS.author, (row) => row.authorName),
          defineColumn('exportOnly', TEXTS.latitude, (row) => row.lat, COORDINATE_FORMAT),
          defineColumn('exportOnly', TEXTS.longitude, (row) => row.lng, COORDINATE_FORMAT),
          defineColumn('exportOnly', LABELS.notes, (row) => row.notes),
        ],
      }),
    };
  },
};
