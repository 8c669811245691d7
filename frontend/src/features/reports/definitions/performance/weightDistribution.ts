import { calculateRatio, createWeightBands } from '@aboio/domain/reports';
import { inRange } from 'es-toolkit';

import { formatCount, t } from '@/i18n';

import {
  buildTable,
  defineColumn,
  FORMATS,
  getAnimalListLink,
  type ReportDefinition,
} from '../../model';
import { listActiveAnimalGroups } from '../../repositories/inventoryRepository';
import { describeUnweighedAnimals, LABELS } from '../labels';
import { mergeWeighedGroups } from './meanWeight';

const TEXTS = t('reports.performance.distribution', { returnObjects: true });

export const weightDistributionReport: ReportDefinition = {
  id: 'weightDistribution',
  group: 'performance',
  icon: 'stats-chart-outline',
  texts: TEXTS,
  filterNames: ['lotId', 'paddockId', 'category'],
  tableNames: ['animals'],
  async build(scope, filters) {
    const groups = await listActiveAnimalGroups(scope, filters, ['lastWeightKg']);
    const unweighedCount = groups.find((group) => group.lastWeightKg === null)?.headCount ?? 0;
    const weighedGroups = groups.flatMap(({ lastWeightKg, headCount }) =>
      lastWeightKg === null ? [] : { meanWeightKg: lastWeightKg, headCount },
    );
    const total = mergeWeighedGroups(weighedGroups);
    const lightestKg = weighedGroups[0]?.meanWeightKg ?? null;
    const heaviestKg = weighedGroups.at(-1)?.meanWeightKg ?? null;
    const bands = lightestKg && heaviestKg ? createWeightBands(lightestKg, heaviestKg) : [];
    const rows = bands.map(({ minKg, maxKg }) => {
      const bandGroups = weighedGroups.filter((group) => inRange(group.meanWeightKg, minKg, maxKg));
      return {
        title: t('reports.performance.distribution.bandTitle', { minKg, maxKg }),
        minWeightKg: bandGroups[0]?.meanWeightKg,
        maxWeightKg: bandGroups.at(-1)?.meanWeightKg,
        ...mergeWeighedGroups(bandGroups),
      };
    });

    return {
      hero: { label: LABELS.meanWeight, value: total.meanWeightKg, format: FORMATS.kg },
      kpis: [
        { label: TEXTS.lightest, value: lightestKg, format: FORMATS.kg },
        { label: TEXTS.heaviest, value: heaviestKg, format: FORMATS.kg },
        { label: TEXTS.weighedCount, value: total.headCount, format: FORMATS.head },
      ],
      notice: describeUnweighedAnimals(unweighedCount),
      chart: {
        kind: 'columns',
        title: TEXTS.chart,
        format: FORMATS.head,
        labels: bands.map((band) => formatCount(band.minKg)),
        series: [{ name: LABELS.headCount, values: rows.map((row) => row.headCount) }],
      },
      table: buildTable(rows, {
        title: TEXTS.table,
        getLink: ({ title, headCount, minWeightKg, maxWeightKg }) =>
          headCount > 0 ? getAnimalListLink(title, filters, { minWeightKg, maxWeightKg }) : null,
        columns: [
          defineColumn('title', TEXTS.band, (row) => row.title),
          defineColumn('value', LABELS.headCount, (row) => row.headCount, FORMATS.head),
          defineColumn(
            'caption',
            LABELS.share,
            (row) => calculateRatio(row.headCount, total.headCount),
            FORMATS.percent,
          ),
          defineColumn('subtitle', LABELS.meanWeight, (row) => row.meanWeightKg, FORMATS.kg),
        ],
      }),
    };
  },
};
