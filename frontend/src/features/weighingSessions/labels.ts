import { calculateGainPerDay } from '@aboio/domain/weight';
import { countDaysBetween } from '@aboio/domain/calendar';
import type { SessionWeight } from '@aboio/domain/weighingSessions';

import { formatAnimalLabel } from '@/features/herd/labels';
import {
  formatAdg,
  formatCount,
  formatEid,
  formatKg,
  formatNumber,
  formatSigned,
  joinDetails,
  t,
} from '@/i18n';

import type { ChuteAnimal } from './repositories/chuteRepository';
import type { NamedDraftRange } from './repositories/sessionRepository';
import type { SessionProgress } from './repositories/sessionSummaryRepository';

/** `84 de 186`, or `84 pesados` with no lot. */
export function formatProgress({ weighedCount, expectedCount }: SessionProgress): string {
  return expectedCount === null
    ? t('weighingSessions.weighedCount', { count: weighedCount })
    : `${formatCount(weighedCount)} ${t('weighingSessions.ofTotal', { total: expectedCount })}`;
}

/** `+30 kg · 1,000 kg/dia`, or "Primeira pesagem" when there is no earlier weight. */
export function formatGain({ gainKg, dayCount }: Omit<SessionWeight, 'weightKg'>): string {
  return gainKg === null
    ? t('weighingSessions.firstWeighing')
    : joinDetails(formatSigned(gainKg, formatKg), formatAdg(calculateGainPerDay(gainKg, dayCount)));
}

export function formatChuteGain({ previousWeight, date }: ChuteAnimal, weightKg: number): string {
  return formatGain({
    gainKg: previousWeight && weightKg - previousWeight.weightKg,
    dayCount: previousWeight && countDaysBetween(previousWeight.date, date),
  });
}

/** `Brinco 1234`, or the EID of an animal that is not registered. */
export function formatChuteAnimal({ id, record }: ChuteAnimal): string {
  return record ? formatAnimalLabel(record) : t('weighingSessions.eid', { eid: formatEid(id) });
}

export function formatDraftRange({ minKg, maxKg }: NamedDraftRange): string {
  if (maxKg === null) {
    return t('weighingSessions.draft.from', { weight: formatKg(minKg) });
  }
  return minKg === 0
    ? t('weighingSessions.draft.below', { weight: formatKg(maxKg) })
    : t('weighingSessions.draft.between', { min: formatNumber(minKg), max: formatKg(maxKg) });
}
