import type { BreedingEvent, BreedingEventKind, BreedingState } from '@aboio/domain/breeding';
import type { CalendarDate } from '@aboio/domain/calendar';

import type { IconName } from '@/components/ui';
import { formatDate, formatRelativeDate, joinDetails, t } from '@/i18n';

export const EVENT_ICONS: Record<BreedingEventKind, IconName> = {
  insemination: 'test-tube',
  naturalService: 'heart-outline',
  pregnancyCheck: 'stethoscope',
  calving: 'cow',
  abortion: 'alert-circle-outline',
  weaning: 'baby-bottle-outline',
  dryOff: 'water-off-outline',
};

export function formatCheckResult(isPregnant: boolean): string {
  return t(isPregnant ? 'breeding.statuses.pregnant' : 'breeding.statuses.open');
}

/** `Toque · Prenha` */
export function formatEventTitle({ kind, isPregnant }: BreedingEvent): string {
  return joinDetails(
    t(`breeding.kinds.${kind}`),
    isPregnant !== null && formatCheckResult(isPregnant),
  );
}

export function formatPregnancyDays(dayCount: number | null): string | null {
  return dayCount === null ? null : t('breeding.pregnancyAge', { dayCount });
}

/** The date that matters most for the female's status. */
export function formatKeyDate(state: BreedingState, today: CalendarDate): string | undefined {
  const { breedingStatus, expectedCalvingDate, lastServiceDate, lastCalvingDate } = state;
  if (breedingStatus === 'pregnant') {
    return expectedCalvingDate
      ? t('breeding.keyDates.expected', { date: formatDate(expectedCalvingDate) })
      : t('breeding.keyDates.unknown');
  }
  if (lastServiceDate) {
    return t('breeding.keyDates.served', { date: formatRelativeDate(lastServiceDate, today) });
  }
  return lastCalvingDate
    ? t('breeding.keyDates.calved', { date: formatRelativeDate(lastCalvingDate, today) })
    : undefined;
}
