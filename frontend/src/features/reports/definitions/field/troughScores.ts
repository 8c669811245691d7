import { calculateRatio } from '@aboio/domain/reports';
import { sumBy } from 'es-toolkit';

import { t } from '@/i18n';

import {
  buildRanking,
  buildTable,
  defineColumn,
  FORMATS,
  getLotLink,
  type ReportDefinition,
} from '../../model';
import { listLotTroughScores } from '../../repositories/fieldRepository';
import { loadNameLookup } from '../../repositories/nameLookup';
import { defineLotColumn } from '../columns';
import { LABELS } from '../labels';

const TEXTS = t('reports.field.troughs', { returnObjects: true });

export const troughScoresReport: ReportDefinition = {
  id: 'troughScores',
  group: 'field',
  icon: 'barley',
  texts: TEXTS,
  filterNames: ['period', 'lotId', 'paddockId'],
  defaultPeriod: 'last30Days',
  tableNames: ['readings', 'lots'],
  async build(scope, filters) {
    const lots = await listLotTroughScores(scope, filters);
    const getLotName = await loadNameLookup(scope, 'lots');
    const readingCount = sumBy(lots, (lot) => lot.readingCount);
    const scoreSum = sumBy(lots, (lot) => lot.meanScore * lot.readingCount);

    return {
      hero: {
        label: TEXTS.meanScore,
        value: calculateRatio(scoreSum, readingCount),
        format: FORMATS.decimal,
        caption: TEXTS.scale,
      },
      kpis: [
        { label: TEXTS.readingCount, value: readingCount, format: FORMATS.count },
        {
          label: TEXTS.emptyCount,
          value: sumBy(lots, (lot) => lot.emptyCount),
          format: FORMATS.count,
        },
        {
          label: TEXTS.fullCount,
          value: sumBy(lots, (lot) => lot.fullCount),
          format: FORMATS.count,
        },
      ],
      chart: buildRanking(lots, {
        title: TEXTS.chart,
        format: FORMATS.decimal,
        getLabel: (lot) => getLotName(lot.lotId),
        getValue: (lot) => lot.meanScore,
      }),
      table: buildTable(lots, {
        title: LABELS.lots,
        getLink: getLotLink,
        columns: [
          defineLotColumn('title', getLotName),
          defineColumn('subtitle', TEXTS.lastScore, (row) =>
            t(`readings.scoreTitles.${row.lastScore}`),
          ),
          defineColumn('subtitle', LABELS.date, (row) => row.lastDate, FORMATS.date),
          defineColumn('detail', TEXTS.readingCount, (row) => row.readingCount, FORMATS.count),
          defineColumn('detail', TEXTS.emptyCount, (row) => row.emptyCount, FORMATS.count),
          defineColumn('detail', TEXTS.fullCount, (row) => row.fullCount, FORMATS.count),
          defineColumn('namedValue', TEXTS.meanScore, (row) => row.meanScore, FORMATS.decimal),
        ],
      }),
    };
  },
};
