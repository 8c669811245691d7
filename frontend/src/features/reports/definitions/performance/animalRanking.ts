import { calculateGainPerDay } from '@aboio/domain/weight';
import { sumBy } from 'es-toolkit';

import { t } from '@/i18n';

import {
  buildRanking,
  buildTable,
  defineColumn,
  defineNumberFormat,
  FORMATS,
  getAnimalLink,
  type ReportDefinition,
} from '../../model';
import { GAIN_TABLES, listAnimalGains } from '../../repositories/gainRepository';
import { loadNameLookup } from '../../repositories/nameLookup';
import { calculateAdg, CATEGORY_COLUMN, defineLotColumn, TAG_COLUMN } from '../columns';
import { LABELS } from '../labels';

const TEXTS = t('reports.performance.ranking', { returnObjects: true });
const SHORT_ADG_FORMAT = defineNumberFormat(3, t('common.units.kg'));

export const animalRankingReport: ReportDefinition = {
  id: 'animalRanking',
  group: 'performance',
  icon: 'trophy-outline',
  texts: TEXTS,
  filterNames: ['period', 'lotId', 'paddockId', 'category'],
  defaultPeriod: 'last12Months',
  tableNames: GAIN_TABLES,
  async build(scope, filters) {
    const animals = await listAnimalGains(scope, filters);
    const getLotName = await loadNameLookup(scope, 'lots');
    const gainKg = sumBy(animals, (animal) => animal.gainKg);
    const dayCount = sumBy(animals, (animal) => animal.dayCount);
    const losingCount = animals.filter((animal) => animal.gainKg < 0).length;
    const chart = buildRanking(animals, {
      title: TEXTS.chart,
      format: FORMATS.adg,
      getLabel: (animal) => `${LABELS.tag} ${animal.tag}`,
      getValue: calculateAdg,
    });

    return {
      hero: {
        label: TEXTS.hero,
        value: calculateGainPerDay(gainKg, dayCount),
        format: FORMATS.adg,
        caption: t('herd.animalCount', { count: animals.length }),
      },
      kpis: [
        { label: TEXTS.best, value: chart.items[0]?.value ?? null, format: SHORT_ADG_FORMAT },
        { label: TEXTS.worst, value: chart.items.at(-1)?.value ?? null, format: SHORT_ADG_FORMAT },
        { label: TEXTS.losingCount, value: losingCount, format: FORMATS.head },
      ],
      chart,
      table: buildTable(animals, {
        title: TEXTS.table,
        getLink: getAnimalLink,
        columns: [
          TAG_COLUMN,
          CATEGORY_COLUMN,
          defineLotColumn('subtitle', getLotName),
          defineColumn('exportOnly', LABELS.lastWeighing, (row) => row.date, FORMATS.date),
          defineColumn('exportOnly', LABELS.lastWeight, (row) => row.weightKg, FORMATS.kg),
          defineColumn('caption', LABELS.gain, (row) => row.gainKg, FORMATS.kg),
          defineColumn('caption', TEXTS.dayCount, (row) => row.dayCount, FORMATS.days),
          defineColumn('value', LABELS.adg, calculateAdg, FORMATS.adg),
        ],
      }),
    };
  },
};
