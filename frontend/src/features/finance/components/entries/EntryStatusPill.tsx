import { countDaysBetween } from '@aboio/domain/calendar';
import { getEntryStatus } from '@aboio/domain/finance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPill, Text } from '@/components/ui';
import { formatDate, formatDayMonth, formatRelativeDate } from '@/i18n';
import { useToday } from '@/store';

import type { EntryItem } from '../../repositories/entryRepository';

interface EntryStatusPillProps {
  entry: EntryItem;
  /** Shows only the date of an open entry that is due after tomorrow. */
  isCompact?: boolean;
}

export function EntryStatusPill({ entry, isCompact }: EntryStatusPillProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { kind, dueDate, paidAt, settledCents, amountCents } = entry;
  const status = getEntryStatus(entry, today);
  const when = formatRelativeDate(dueDate, today);

  if (settledCents > amountCents) {
    return (
      <StatusPill
        tone="warning"
        icon="warning-outline"
        label={t(`finance.status.overpaid.${kind}`)}
      />
    );
  }
  if (paidAt !== null) {
    return (
      <StatusPill
        tone="success"

        label={t(`finance.status.paid.${kind}`, { date: formatDayMonth(paidAt) })}
      />
    );
  }
  if (status === 'cancelled') {
    return <StatusPill label={t('finance.status.cancelled')} />;
  }
  if (status === 'overdue') {
    return <StatusPill tone="error" label={t('finance.status.overdue', { when })} />;
  }
  if (countDaysBetween(today, dueDate) <= 1) {
    return <StatusPill tone="warning" label={t('finance.status.due', { when })} />;
  }
  if (!isCompact) {
    return <StatusPill tone="success" label={t('finance.status.due', { when })} />;
  }
  const isThisYear = dueDate.slice(0, 4) === today.slice(0, 4);
  return (
    <Text variant="caption" color="muted">
      {isThisYear ? formatDayMonth(dueDate) : formatDate(dueDate)}
    </Text>
  );
}
