import { compareNaturally } from '@aboio/domain/text';
import { keyBy, orderBy, uniq } from 'es-toolkit';

import { t } from '@/i18n';

import {
  buildTable,
  createTimeAxis,
  defineColumn,
  FORMATS,
  getLotLink,
  type ReportDefinition,
} from '../../model';
import { GAIN_TABLES, listMeanWeights } from '../../repositories/gainRepository';
import { loadNameLookup } from '../../repositories/nameLookup';
import { defineLotColumn } from '../columns';
import { LABELS } from '../labels';
import { mergeWeighedGroups } from './meanWeight';

const TEXTS = t('reports.performance.weightTrend', { returnObjects: true });
const MAX_LINE_COUNT = 7;

export const weightTrendReport: ReportDefinition = {
  id: 'weightTrend',
  group: 'performance',
  icon: 'analytics-outline',
  texts: TEXTS,
  filterNames: ['period', 'lotId', 'paddockId', 'category'],
  defaultPeriod: 'last12Months',
  tableNames: GAIN_TABLES,
  async build(scope, filters) {
    const { buckets, keyLength } = createTimeAxis(filters.period);
    const points = await listMeanWeights(scope, filters, keyLength);
    const getLotName = await loadNameLookup(scope, 'lots');
    const bucketsByKey = keyBy(buckets, (bucket) => bucket.key);
    const lots = uniq(points.map((point) => point.lotId))
      .map((lotId) => ({
        name: getLotName(lotId),
        points: points.filter((point) => point.lotId === lotId),
      }))
      .sort((left, right) => compareNaturally(left.name, right.name));
    const largestLots = orderBy(lots, [(lot) => lot.points[0]?.headCount], ['desc']).slice(
      0,
      MAX_LINE_COUNT,
    );
    const latestKey = points[0]?.bucketKey ?? '';
    const latestPoints = points.filter((point) => point.bucketKey === latestKey);
    const latest = mergeWeighedGroups(latestPoints);

    return {
      hero: {
        label: TEXTS.hero,
        value: latest.meanWeightKg,
        format: FORMATS.kg,
        caption: bucketsByKey[latestKey]?.title,
      },
      kpis: [
        { label: TEXTS.weighedCount, value: latest.headCount, format: FORMATS.head },
        { label: TEXTS.lotCount, value: latestPoints.length, format: FORMATS.count },
      ],
      chart: {
        kind: 'lines',
        title: lots.length > MAX_LINE_COUNT ? TEXTS.partialChart : TEXTS.chart,
        format: FORMATS.kg,
        labels: buckets.map((bucket) => bucket.axisLabel),
        series: lots
          .filter((lot) => largestLots.includes(lot))
          .map((lot) => ({
            name: lot.name,
            values: buckets.map(
              ({ key }) =>
                lot.points.find((point) => point.bucketKey === key)?.meanWeightKg ?? null,
            ),
          })),
      },
      table: buildTable(
        lots.flatMap((lot) => lot.points),
        {
          title: TEXTS.table,
          getLink: getLotLink,
          columns: [
            defineLotColumn('section', getLotName),
            defineColumn(
              'title',
              LABELS.period,
              (row) => bucketsByKey[row.bucketKey]?.title ?? null,
            ),
            defineColumn('caption', TEXTS.weighedCount, (row) => row.headCount, FORMATS.head),
            defineColumn('value', LABELS.meanWeight, (row) => row.meanWeightKg, FORMATS.kg),
          ],
        },
      ),
    };
  },
};
