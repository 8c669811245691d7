import { addCalendarDays } from '@aboio/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, FilterChip } from '@/components/ui';
import { NameFilterChip } from '@/features/herd/components/NameFilterChip';
import { useToday } from '@/store';

import { READING_TYPE_OPTIONS } from '../labels';
import type { ReadingFilter } from '../repositories/readingRepository';

const PERIOD_DAY_COUNTS = [1, 7, 30, 90];
const PROBLEM_STATES = ['open', 'resolved'] as const;

interface ReadingFilterChipsProps {
  filter: ReadingFilter;
  onChange: (filter: ReadingFilter) => void;
}

export function ReadingFilterChips({ filter, onChange }: ReadingFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <ChipRow>
      <FilterChip
        label={t('readings.labels.type')}
        allLabel={t('readings.list.allTypes')}
        options={READING_TYPE_OPTIONS}
        value={filter.type ?? null}
        onChange={(type) => onChange({ ...filter, type })}
      />
      <NameFilterChip
        tableName="lots"
        value={filter.lotId}
        onChange={(lotId) => onChange({ ...filter, lotId })}
      />
      <NameFilterChip
        tableName="paddocks"
        value={filter.paddockId}
        onChange={(paddockId) => onChange({ ...filter, paddockId })}
      />
      <FilterChip
        label={t('readings.labels.status')}
        allLabel={t('readings.list.allStates')}
        options={PROBLEM_STATES.map((value) => ({ value, label: t(`readings.${value}`) }))}
        value={filter.problemState ?? null}
        onChange={(problemState) => onChange({ ...filter, problemState })}
      />
      <FilterChip
        label={t('readings.list.period')}
        allLabel={t('readings.list.allPeriods')}
        options={PERIOD_DAY_COUNTS.map((count) => ({
          value: addCalendarDays(today, 1 - count),
          label: t('readings.list.lastDays', { count }),
        }))}
        value={filter.startDate ?? null}
        onChange={(startDate) => onChange({ ...filter, startDate })}
      />
    </ChipRow>
  );
}
