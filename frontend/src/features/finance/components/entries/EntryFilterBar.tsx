import { addCalendarMonths } from '@aboio/domain/calendar';
import { getMonthPeriod } from '@aboio/domain/finance';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, FilterChip, SearchField } from '@/components/ui';
import { useNameOptions } from '@/features/herd/hooks/useNameOptions';
import { formatLotName } from '@/features/herd/labels';
import { formatMonthTitle } from '@/i18n';

import type { EntryFilter } from '../../repositories/entryListRepository';
import { AccountChip, CostCentreChip } from '../FinanceChips';

const OTHER_STATUSES = ['overdue', 'paid', 'openOrPaid', 'overpaid', 'cancelled'] as const;

/** From three months ahead back to two years ago. */
const MONTH_OFFSETS = range(3, -25, -1);

interface EntryFilterBarProps {
  filter: EntryFilter;
  onChange: (changes: Partial<EntryFilter>) => void;
}

export function EntryFilterBar({ filter, onChange }: EntryFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const {
    status,
    today,
    search,
    dueMonth = null,
    costCentreId = null,
    lotId = null,
    accountId = null,
  } = filter;
  const isSearching = search !== undefined;
  const lotOptions = useNameOptions('lots', lotId);
  const months = MONTH_OFFSETS.map((offset) =>
    addCalendarMonths(getMonthPeriod(today).startDate, offset),
  );

  /** A search also covers paid entries, since the bill that someone looks for is often an old one. */
  function toggleSearch(): void {
    if (isSearching) {
      onChange({ search: undefined, status: status === 'openOrPaid' ? 'open' : status });
    } else {
      onChange({ search: '', status: status === 'open' ? 'openOrPaid' : status });
    }
  }

  return (
    <>
      <ChipRow>
        <Chip
          role="checkbox"
          icon="search-outline"
          label={t('common.actions.search')}
          isSelected={isSearching}
          onPress={toggleSearch}
        />
        <FilterChip
          label={t('finance.labels.status')}
          allLabel={t('finance.list.statuses.open')}
          options={OTHER_STATUSES.map((value) => ({
            value,
            label: t(`finance.list.statuses.${value}`),
          }))}
          value={status === 'open' ? null : status}
          onChange={(value) => onChange({ status: value ?? 'open' })}
        />
        <FilterChip
          label={t('finance.period.units.month')}
          options={months.map((value) => ({ value, label: formatMonthTitle(value) }))}
          value={dueMonth}
          onChange={(value) => onChange({ dueMonth: value })}
        />
        <CostCentreChip
          value={costCentreId}
          onChange={(value) => onChange({ costCentreId: value })}
        />
        <FilterChip
          label={t('finance.linkTypes.lot')}
          options={lotOptions.map(({ value, label }) => ({ value, label: formatLotName(label) }))}
          value={lotId}
          onChange={(value) => onChange({ lotId: value })}
        />
        <AccountChip value={accountId} onChange={(value) => onChange({ accountId: value })} />
      </ChipRow>
      {isSearching && (
        <SearchField
          autoFocus
          placeholder={t('finance.list.search')}
          value={search}
          onChangeText={(text) => onChange({ search: text })}
        />
      )}
    </>
  );
}
