import { sumBy, uniq } from 'es-toolkit';

import { UNASSIGNED } from '@/features/herd/animalQuery';
import type { AnimalFilter } from '@/features/herd/repositories/animalListRepository';
import { t } from '@/i18n';

import {
  buildRanking,
  buildTable,
  defineColumn,
  FORMATS,
  getAnimalListLink,
  type ReportDefinition,
} from '../../model';
import {
  GAIN_TABLES,
  type GroupGain,
  listBreedOriginGains,
} from '../../repositories/gainRepository';
import { loadNameLookup } from '../../repositories/nameLookup';
import { calculateAdg } from '../columns';
import { groupByName } from '../groupByName';
import { LABELS } from '../labels';
import { compareGains, GROUP_GAIN_COLUMNS, summarizeGain } from './groupGain';

const TEXTS = t('reports.performance.breedOriginGain', { returnObjects: true });

function sumGains(gains: GroupGain[]): GroupGain {
  return {
    gainKg: sumBy(gains, (gain) => gain.gainKg),
    dayCount: sumBy(gains, (gain) => gain.dayCount),
    headCount: sumBy(gains, (gain) => gain.headCount),
  };
}

function listSectionRows<Gain extends GroupGain>(
  section: string,
  gains: Gain[],
  getName: (gain: Gain) => string,
  getFilter: (gains: Gain[]) => AnimalFilter,
): (GroupGain & { section: string; name: string; filter: AnimalFilter })[] {
  return groupByName(gains, getName)
    .map(({ name, items }) => ({ section, name, filter: getFilter(items), ...sumGains(items) }))
    .sort(compareGains);
}

export const breedOriginGainReport: ReportDefinition = {
  id: 'breedOriginGain',
  group: 'performance',
  icon: 'git-branch-outline',
  texts: TEXTS,
  filterNames: ['period', 'lotId', 'category'],
  defaultPeriod: 'last12Months',
  tableNames: GAIN_TABLES,
  async build(scope, filters) {
    const gains = await listBreedOriginGains(scope, filters);
    const getBreedName = await loadNameLookup(scope, 'breeds');
    const breeds = listSectionRows(
      TEXTS.byBreed,
      gains,
      (gain) => getBreedName(gain.breedId),
      ([gain]) => ({ breedId: gain?.breedId ?? UNASSIGNED }),
    );
    const origins = listSectionRows(
      TEXTS.byOrigin,
      gains,
      (gain) => gain.origin ?? TEXTS.noOrigin,
      (items) => ({ origins: uniq(items.map((gain) => gain.origin)) }),
    );

    return {
      ...summarizeGain(sumGains(gains)),
      chart: buildRanking(breeds, {
        title: TEXTS.chart,
        format: FORMATS.adg,
        getLabel: (breed) => breed.name,
        getValue: calculateAdg,
      }),
      table: buildTable([...origins, ...breeds], {
        title: TEXTS.table,
        // Animals that gained in the lot may have moved on or left the herd since.
        getLink: ({ name, filter }) =>
          getAnimalListLink(name, filters, { ...filter, lotId: null, status: 'any' }),
        columns: [
          defineColumn('section', TEXTS.grouping, (row) => row.section),
          defineColumn('title', LABELS.name, (row) => row.name),
          ...GROUP_GAIN_COLUMNS,
        ],
      }),
    };
  },
};
