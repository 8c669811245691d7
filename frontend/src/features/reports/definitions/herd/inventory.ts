import { countCompletedMonths } from '@aboio/domain/calendar';
import { calculateRatio } from '@aboio/domain/reports';
import { convertToLiveArrobas } from '@aboio/domain/weight';
import { compact, memoize, sum } from 'es-toolkit';

import { t } from '@/i18n';

import {
  buildTable,
  buildTotalsRanking,
  defineColumn,
  defineNumberFormat,
  FORMATS,
  getAnimalLink,
  NOT_APPLICABLE,
  type ReportDefinition,
} from '../../model';
import { listActiveAnimals } from '../../repositories/inventoryRepository';
import { loadNameLookup } from '../../repositories/nameLookup';
import { CATEGORY_COLUMN, defineLotColumn, getCategoryLabel, TAG_COLUMN } from '../columns';
import { describeUnweighedAnimals, LABELS } from '../labels';

const TEXTS = t('reports.herd.inventory', { returnObjects: true });
const SEX_LABELS = t('herd.sexes', { returnObjects: true });
const MONTHS_FORMAT = defineNumberFormat(0, t('reports.units.months'));

export const inventoryReport: ReportDefinition = {
  id: 'inventory',
  group: 'herd',
  icon: 'cow',
  texts: TEXTS,
  filterNames: ['lotId', 'paddockId', 'category'],
  tableNames: ['animals', 'lots', 'paddocks', 'breeds'],
  async build(scope, filters) {
    const animals = await listActiveAnimals(scope, filters);
    const getLotName = await loadNameLookup(scope, 'lots');
    const getPaddockName = await loadNameLookup(scope, 'paddocks');
    const getBreedName = await loadNameLookup(scope, 'breeds');
    const getAgeMonths = memoize((birthDate: string) =>
      countCompletedMonths(birthDate, scope.today),
    );
    const weightsKg = compact(animals.map((animal) => animal.lastWeightKg));
    const totalKg = weightsKg.length > 0 ? sum(weightsKg) : null;
    const maleCount = animals.filter((animal) => animal.sex === 'M').length;

    return {
      hero: {
        label: TEXTS.hero,
        value: animals.length,
        format: FORMATS.head,
        caption: t('reports.herd.inventory.sexes', {
          maleCount,
          femaleCount: animals.length - maleCount,
        }),
      },
      kpis: [
        {
          label: LABELS.meanWeight,
          value: calculateRatio(totalKg, weightsKg.length),
          format: FORMATS.kg,
        },
        {
          label: TEXTS.arrobas,
          value: totalKg && convertToLiveArrobas(totalKg),
          format: FORMATS.arrobas,
        },
      ],
      notice: describeUnweighedAnimals(animals.length - weightsKg.length),
      chart: buildTotalsRanking(animals, {
        title: filters.lotId ? TEXTS.categoryChart : TEXTS.lotChart,
        format: FORMATS.head,
        getLabel: (animal) => (filters.lotId ? getCategoryLabel(animal) : getLotName(animal.lotId)),
        getValue: () => 1,
      }),
      table: buildTable(animals, {
        title: LABELS.animals,
        getLink: getAnimalLink,
        columns: [
          TAG_COLUMN,
          defineColumn('exportOnly', LABELS.eid, (row) => row.eid),
          defineColumn('title', LABELS.name, (row) => row.name ?? NOT_APPLICABLE),
          CATEGORY_COLUMN,
          defineColumn('exportOnly', LABELS.sex, (row) => SEX_LABELS[row.sex]),
          defineColumn('title', LABELS.breed, (row) => row.breedId && getBreedName(row.breedId)),
          defineLotColumn('subtitle', getLotName),
          defineColumn(
            'subtitle',
            LABELS.paddock,
            (row) => row.paddockId && getPaddockName(row.paddockId),
          ),
          defineColumn('exportOnly', LABELS.birthDate, (row) => row.birthDate, FORMATS.date),
          defineColumn(
            'exportOnly',
            TEXTS.age,
            (row) => row.birthDate && getAgeMonths(row.birthDate),
            MONTHS_FORMAT,
          ),
          defineColumn('value', LABELS.lastWeight, (row) => row.lastWeightKg, FORMATS.kg),
          defineColumn('caption', LABELS.lastWeighing, (row) => row.lastWeighedAt, FORMATS.date),
        ],
      }),
    };
  },
};
