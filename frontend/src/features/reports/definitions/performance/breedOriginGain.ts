import { sumBy } from 'es-toolkit';

import { t } from '@/i18n';

import {
  buildRanking,
  buildTable,
  defineColumn,
  FORMATS,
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
): (GroupGain & { section: string; name: string })[] {
  return groupByName(gains, getName)
    .map(({ name, items }) => ({ section, name, ...sumGains(items) }))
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
    const breeds = listSectionRows(TEXTS.byBreed, gains, (gain) => getBreedName(gain.breedId));
    const origins = listSectionRows(TEXTS.byOrigin, gains, (gain) => gain.origin ?? TEXTS.noOrigin);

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
        columns: [
          defineColumn('section', TEXTS.grouping, (row) => row.section),
          defineColumn('title', LABELS.name, (row) => row.name),
          ...GROUP_GAIN_COLUMNS,
        ],
      }),
    };
  },
};
