import { countBy, partition } from 'es-toolkit';

import { t } from '@/i18n';

import {
  buildTable,
  createTimeAxis,
  defineColumn,
  FORMATS,
  getAnimalLink,
  type ReportDefinition,
} from '../../model';
import {
  type AnimalEvent,
  HERD_EVENT_TABLES,
  listAnimalEvents,
} from '../../repositories/herdEventRepository';
import { loadNameLookup } from '../../repositories/nameLookup';
import { defineLotColumn, TAG_COLUMN } from '../columns';
import { LABELS } from '../labels';

const TEXTS = t('reports.herd.births', { returnObjects: true });
const SEX_LABELS = t('herd.sexes', { returnObjects: true });
const STATUS_LABELS = t('herd.statuses', { returnObjects: true });

export const birthsReport: ReportDefinition = {
  id: 'births',
  group: 'herd',
  icon: 'baby-bottle-outline',
  texts: TEXTS,
  filterNames: ['period', 'lotId', 'paddockId'],
  defaultPeriod: 'last12Months',
  tableNames: HERD_EVENT_TABLES,
  async build(scope, filters) {
    const births = await listAnimalEvents(scope, filters, 'birth');
    const getLotName = await loadNameLookup(scope, 'lots');
    const getBreedName = await loadNameLookup(scope, 'breeds');
    const [males, females] = partition(births, (birth) => birth.sex === 'M');
    const deadCount = births.filter((birth) => birth.status === 'dead').length;
    const { buckets, getKey } = createTimeAxis(filters.period);

    function countPerBucket(events: AnimalEvent[]): number[] {
      const counts = countBy(events, (event) => getKey(event.date));
      return buckets.map(({ key }) => counts[key] ?? 0);
    }

    return {
      hero: { label: TEXTS.hero, value: births.length, format: FORMATS.head },
      kpis: [
        { label: LABELS.males, value: males.length, format: FORMATS.count },
        { label: LABELS.females, value: females.length, format: FORMATS.count },
        { label: TEXTS.deadCount, value: deadCount, format: FORMATS.count },
      ],
      chart: {
        kind: 'columns',
        title: TEXTS.chart,
        format: FORMATS.head,
        labels: buckets.map((bucket) => bucket.axisLabel),
        series: [
          { name: LABELS.males, values: countPerBucket(males) },
          { name: LABELS.females, values: countPerBucket(females) },
        ],
      },
      table: buildTable(births, {
        title: TEXTS.table,
        getLink: getAnimalLink,
        columns: [
          TAG_COLUMN,
          defineColumn('value', LABELS.birthDate, (row) => row.date, FORMATS.date),
          defineColumn('title', LABELS.sex, (row) => SEX_LABELS[row.sex]),
          defineColumn('subtitle', LABELS.breed, (row) => row.breedId && getBreedName(row.breedId)),
          defineLotColumn('subtitle', getLotName),
          defineColumn('exportOnly', TEXTS.dam, (row) => row.damTag),
          defineColumn('caption', LABELS.status, (row) => STATUS_LABELS[row.sex][row.status]),
        ],
      }),
    };
  },
};
