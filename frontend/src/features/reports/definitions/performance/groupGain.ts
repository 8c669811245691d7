import { convertToLiveArrobas } from '@aboio/domain/weight';

import { t } from '@/i18n';

import { type ColumnDefinition, defineColumn, FORMATS, type Report } from '../../model';
import type { GroupGain } from '../../repositories/gainRepository';
import { calculateAdg } from '../columns';
import { LABELS } from '../labels';

export const GROUP_GAIN_COLUMNS: ColumnDefinition<GroupGain>[] = [
  defineColumn('detail', LABELS.animals, (row) => row.headCount, FORMATS.count),
  defineColumn('detail', LABELS.gain, (row) => row.gainKg, FORMATS.kg),
  defineColumn('detail', LABELS.animalDays, (row) => row.dayCount, FORMATS.count),
  defineColumn('value', LABELS.adg, calculateAdg, FORMATS.adg),
];

export function summarizeGain(total: GroupGain): Pick<Report, 'hero' | 'kpis'> {
  return {
    hero: { label: LABELS.meanAdg, value: calculateAdg(total), format: FORMATS.adg },
    kpis: [
      {
        label: t('reports.performance.lotGain.headCount'),
        value: total.headCount,
        format: FORMATS.head,
      },
      {
        label: t('reports.performance.lotGain.arrobas'),
        value: convertToLiveArrobas(total.gainKg),
        format: FORMATS.arrobas,
      },
    ],
  };
}

/** Sorts the fastest gain first. */
export function compareGains(left: GroupGain, right: GroupGain): number {
  return right.gainKg / right.dayCount - left.gainKg / left.dayCount;
}
