import { formatNumber, t, UNKNOWN_VALUE } from '@/i18n';

/** `12,5 L` */
export function formatLitres(volumeLitres: number | null): string {
  return volumeLitres === null
    ? UNKNOWN_VALUE
    : `${formatNumber(volumeLitres)}\u00a0${t('milk.units.litres')}`;
}

export function formatDaysInMilk(dayCount: number | null): string | undefined {
  return dayCount === null ? undefined : t('milk.daysInMilk', { count: dayCount });
}
