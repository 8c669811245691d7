import { CATEGORIES } from '@aboio/domain/herd';
import { compact, orderBy, sumBy, uniq } from 'es-toolkit';

import { UNASSIGNED } from '@/features/herd/animalQuery';
import { joinDetails, t } from '@/i18n';

import {
  buildTable,
  buildTotalsRanking,
  defineColumn,
  FORMATS,
  getAnimalListLink,
  type ReportDefinition,
} from '../../model';
import { listActiveAnimalGroups } from '../../repositories/inventoryRepository';
import { loadNameLookup } from '../../repositories/nameLookup';
import { getCategoryLabel } from '../columns';
import { LABELS } from '../labels';

const TEXTS = t('reports.herd.composition', { returnObjects: true });

export const compositionReport: ReportDefinition = {
  id: 'composition',
  group: 'herd',
  icon: 'pie-chart-outline',
  texts: TEXTS,
  filterNames: ['lotId', 'paddockId'],
  tableNames: ['animals', 'breeds'],
  async build(scope, filters) {
    const groups = orderBy(
      await listActiveAnimalGroups(scope, filters, ['category', 'sex', 'breedId']),
      [(group) => CATEGORIES.indexOf(group.category), 'sex', 'headCount'],
      ['asc', 'desc', 'desc'],
    );
    const getBreedName = await loadNameLookup(scope, 'breeds');
    const headCount = sumBy(groups, (group) => group.headCount);
    const breedIds = uniq(compact(groups.map((group) => group.breedId)));
    const chart = buildTotalsRanking(groups, {
      title: TEXTS.chart,
      format: FORMATS.head,
      getLabel: getCategoryLabel,
      getValue: (group) => group.headCount,
    });

    return {
      hero: { label: LABELS.herd, value: headCount, format: FORMATS.head },
      kpis: [
        { label: TEXTS.categoryCount, value: chart.items.length, format: FORMATS.count },
        { label: TEXTS.breedCount, value: breedIds.length, format: FORMATS.count },
      ],
      chart,
      table: buildTable(groups, {
        title: TEXTS.table,
        getLink: ({ category, sex, breedId }) =>
          getAnimalListLink(
            joinDetails(getCategoryLabel({ category, sex }), getBreedName(breedId)),
            filters,
            { category, sex, breedId: breedId ?? UNASSIGNED },
          ),
        columns: [
          defineColumn('section', LABELS.category, getCategoryLabel),
          defineColumn('title', LABELS.breed, (row) => getBreedName(row.breedId)),
          defineColumn('value', LABELS.headCount, (row) => row.headCount, FORMATS.head),
          defineColumn(
            'caption',
            LABELS.share,
            (row) => row.headCount / headCount,
            FORMATS.percent,
          ),
          defineColumn('subtitle', LABELS.meanWeight, (row) => row.meanWeightKg, FORMATS.kg),
        ],
      }),
    };
  },
};
