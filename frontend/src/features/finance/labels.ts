import {
  type Entry,
  type Period,
  positiveCentsSchema,
  scheduleSeries,
  seriesLengthSchema,
  type SeriesTerms,
} from '@aboio/domain/finance';

import { formatLotName } from '@/features/herd/labels';
import { formatCents, formatDate, joinDetails, t } from '@/i18n';

import type { CashItem } from './repositories/cashItemRepository';
import type { ClassificationLabels } from './repositories/classificationRepository';

export type EntryTitleFields = Pick<
  Entry,
  'description' | 'seriesKind' | 'seriesNumber' | 'seriesLength'
>;

/** `01/07/2026 a 08/01/2027`, or the one date of a single day. */
export function formatPeriod({ startDate, endDate }: Period): string {
  return startDate === endDate
    ? formatDate(startDate)
    : t('finance.period.range', { startDate: formatDate(startDate), endDate: formatDate(endDate) });
}

/** `Sal mineral · 2/3` */
export function formatEntryTitle({
  description,
  seriesKind,
  seriesNumber,
  seriesLength,
}: EntryTitleFields): string {
  return joinDetails(
    description,
    seriesKind === 'installments' && `${seriesNumber}/${seriesLength}`,
  );
}

/** `Nutrição · Recria 2` */
export function formatClassification({
  costCentreName,
  lotName,
  animalTag,
  activity,
}: ClassificationLabels): string {
  return joinDetails(
    costCentreName,
    formatLotName(lotName),
    animalTag && t('herd.tagTitle', { tag: animalTag }),
    activity,
  );
}

/** The supplier or customer of a settlement, or the other account of a transfer. */
export function formatCounterparty({
  counterparty,
  otherAccountName,
  amountCents,
}: CashItem): string | null {
  if (otherAccountName === null) {
    return counterparty;
  }
  return t(amountCents > 0 ? 'finance.cash.transferFrom' : 'finance.cash.transferTo', {
    accountName: otherAccountName,
  });
}

/** Describes the entries that `terms` would create. Returns undefined while they are incomplete. */
export function formatSchedule(terms: SeriesTerms): string | undefined {
  const isValid =
    positiveCentsSchema.safeParse(terms.amountCents).success &&
    seriesLengthSchema.safeParse(terms.seriesLength).success;
  const [first, ...following] = isValid ? scheduleSeries(terms) : [];
  const last = following.at(-1);
  if (!first || !last) {
    return undefined;
  }
  return t(
    first.amountCents === last.amountCents
      ? 'finance.entryForm.schedule'
      : 'finance.entryForm.unevenSchedule',
    {
      count: terms.seriesLength,
      firstAmount: formatCents(first.amountCents),
      amount: formatCents(last.amountCents),
      lastDate: formatDate(last.dueDate),
    },
  );
}
