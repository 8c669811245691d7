import { countDaysInMilk } from '@aboio/domain/breeding';
import type { CalendarDate } from '@aboio/domain/calendar';
import { lotTable } from '@aboio/domain/herd';
import { getMonthKey } from '@aboio/domain/reports';
import { groupBy, meanBy } from 'es-toolkit';

import type { FarmScope } from '@/database/context';
import { findRow } from '@/database/rowReader';
import { findFemale } from '@/features/breeding/repositories/femaleRepository';
import type { TimelineEntry } from '@/features/herd/contributions';
import { formatMonth, t } from '@/i18n';

import { formatLitres } from '../labels';
import { type DailyVolume, listCowDailyVolumes } from '../repositories/milkRepository';

interface Lactation {
  daysInMilk: number | null;
  dryOffDate: CalendarDate | null;
  /** Since her last calving, oldest first. */
  dailyVolumes: DailyVolume[];
}

/** Returns null for an animal that is no cow of a dairy lot and was never measured. */
export async function findLactation(
  scope: FarmScope,
  { animalId, date }: { animalId: string; date: CalendarDate },
): Promise<Lactation | null> {
  const female = await findFemale(scope, { animalId, date });
  if (!female) {
    return null;
  }
  const { lotId, category, lastCalvingDate, dryOffDate } = female;
  const lot = lotId === null ? null : await findRow(scope, lotTable, lotId);
  const isDairyCow = lot?.purpose === 'leite' && (category === 'vaca' || lastCalvingDate !== null);
  const volumes = await listCowDailyVolumes(scope, animalId);
  if (!isDairyCow && volumes.length === 0) {
    return null;
  }
  return {
    daysInMilk: countDaysInMilk(female, date),
    dryOffDate,
    dailyVolumes: volumes.filter(
      (volume) => lastCalvingDate === null || volume.date >= lastCalvingDate,
    ),
  };
}

/** One entry per month, on its last measured date, so that milkings do not fill the timeline. */
export async function listMilkEntries(
  scope: FarmScope,
  { animalId }: { animalId: string },
): Promise<TimelineEntry[]> {
  const months = groupBy(await listCowDailyVolumes(scope, animalId), ({ date }) =>
    getMonthKey(date),
  );
  return Object.values(months).flatMap((volumes) =>
    volumes.slice(-1).map(({ date }): TimelineEntry => ({
      id: date,
      date,
      recordedAt: new Date(date).toISOString(),
      title: t('milk.timeline.title', {
        volume: formatLitres(meanBy(volumes, ({ volumeLitres }) => volumeLitres)),
      }),
      detail: t('milk.timeline.detail', { month: formatMonth(date) }),
      icon: 'pail-outline',
      link: { name: 'Milk', params: { date } },
    })),
  );
}
