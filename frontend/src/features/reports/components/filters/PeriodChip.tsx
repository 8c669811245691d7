import type { CalendarDate } from '@aboio/domain/calendar';
import { getMonthPeriod, type Period } from '@aboio/domain/finance';
import {
  getPresetPeriod,
  PERIOD_PRESETS,
  type PeriodPreset,
  reportPeriodSchema,
} from '@aboio/domain/reports';
import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Chip, createSubmitHandler, DateField, OptionSheet } from '@/components/ui';
import { formatPeriod } from '@/features/finance/labels';
import { formatMonthTitle } from '@/i18n';
import { useToday } from '@/store';

import type { FilterSelection } from '../../model';
import { FilterSheet } from './FilterSheet';

interface CustomPeriodSheetProps {
  period: Period;
  maximumDate?: CalendarDate;
  onChange: (period: Period) => void;
  onClose: () => void;
}

function CustomPeriodSheet({
  period,
  maximumDate,
  onChange,
  onClose,
}: CustomPeriodSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(reportPeriodSchema), defaultValues: period });
  return (
    <FilterSheet
      title={t('reports.periods.custom')}
      onApply={createSubmitHandler(form, onChange)}
      onClose={onClose}
    >
      {(['startDate', 'endDate'] as const).map((name) => (
        <DateField
          key={name}
          control={form.control}
          name={name}
          label={t(`reports.periods.${name}`)}
          maximumDate={maximumDate}
        />
      ))}
    </FilterSheet>
  );
}

function formatCustomPeriod(period: Period): string {
  const isWholeMonth = isEqual(period, getMonthPeriod(period.startDate));
  return isWholeMonth ? formatMonthTitle(period.startDate) : formatPeriod(period);
}

interface PeriodChipProps {
  value: FilterSelection['period'];
  /** The dates that `value` stands for today. */
  period: Period;
  includesFuture?: boolean;
  onChange: (value: FilterSelection['period']) => void;
}

export function PeriodChip({
  value,
  period,
  includesFuture,
  onChange,
}: PeriodChipProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'presets' | 'custom' | null>(null);

  function formatPreset(preset: PeriodPreset): string {
    const { startDate, endDate } = getPresetPeriod(preset, today);
    return t(`reports.periods.${preset}`, {
      years: `${startDate.slice(2, 4)}/${endDate.slice(2, 4)}`,
    });
  }

  const presets = PERIOD_PRESETS.filter((preset) => includesFuture || preset !== 'next90Days');
  const label = typeof value === 'string' ? formatPreset(value) : formatCustomPeriod(value);

  return (
    <>
      <Chip
        hasMenu
        isSelected
        label={label}
        accessibilityLabel={`${t('reports.filters.period')}: ${label}`}
        onPress={() => setOpenSheet('presets')}
      />
      <OptionSheet
        isOpen={openSheet === 'presets'}
        title={t('reports.filters.period')}
        options={presets.map((preset) => ({ value: preset, label: formatPreset(preset) }))}
        value={typeof value === 'string' ? value : null}
        onSelect={onChange}
        footer={
          <Button
            variant="outline"
            icon="calendar-outline"
            label={t('reports.periods.custom')}
            onPress={() => setOpenSheet('custom')}
          />
        }
        onClose={() => setOpenSheet(null)}
      />
      {openSheet === 'custom' && (
        <CustomPeriodSheet
          period={period}
          maximumDate={includesFuture ? undefined : today}
          onChange={(customPeriod) => {
            setOpenSheet(null);
            onChange(customPeriod);
          }}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
