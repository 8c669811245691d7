import { ENTRY_KINDS } from '@aboio/domain/finance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MetricRow, MetricTile } from '@/components/ui';
import { formatCents, formatMonth } from '@/i18n';

import type { EntryFilter, EntryOverview } from '../../repositories/entryListRepository';

interface EntryOverviewHeaderProps {
  overview: EntryOverview;
  filter: EntryFilter;
  onChange: (changes: Partial<EntryFilter>) => void;
}

/** The month's totals, which also switch the list between payables and receivables. */
export function EntryOverviewHeader({
  overview,
  filter,
  onChange,
}: EntryOverviewHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <MetricRow>
      {ENTRY_KINDS.map((kind) => (
        <MetricTile
          key={kind}
          label={t(`finance.list.due.${kind}`, { month: formatMonth(filter.today) })}
          value={formatCents(overview.dueCents[kind])}
          isSelected={kind === filter.kind}
          onPress={() => onChange({ kind })}
        />
      ))}
    </MetricRow>
  );
}
