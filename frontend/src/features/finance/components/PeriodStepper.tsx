import { addCalendarMonths, type CalendarDate } from '@aboio/domain/calendar';
import { getCropYearPeriod } from '@aboio/domain/finance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable, useAnnouncement } from '@/components/ui';
import { formatMonthTitle } from '@/i18n';

const MONTH_COUNTS = { month: 1, cropYear: 12 };
type PeriodUnit = keyof typeof MONTH_COUNTS;

interface PeriodStepperProps {
  /** Any date of the period. */
  date: CalendarDate;
  unit?: PeriodUnit;
  onChange: (date: CalendarDate) => void;
}

/** Its arrows have no double-tap guard, so quick taps move several periods. */
export function PeriodStepper({ date, unit = 'month', onChange }: PeriodStepperProps): ReactNode {
  const { t } = useTranslation();
  const { startDate, endDate } = getCropYearPeriod(date);
  const years = { startYear: startDate.slice(2, 4), endYear: endDate.slice(2, 4) };
  const title = unit === 'month' ? formatMonthTitle(date) : t('finance.period.cropYear', years);
  useAnnouncement(title);

  return (
    <View className="grow flex-row items-center rounded-control border border-surface-border bg-surface-card">
      <Touchable
        aria-label={t('finance.period.previous')}
        onPress={() => onChange(addCalendarMonths(date, -MONTH_COUNTS[unit]))}
        className="h-touch w-touch items-center justify-center"
      >
        <Icon name="chevron-back" size={22} color="brand" />
      </Touchable>
      <Text variant="label" className="grow text-center">
        {title}
      </Text>
      <Touchable
        aria-label={t('finance.period.next')}
        onPress={() => onChange(addCalendarMonths(date, MONTH_COUNTS[unit]))}
        className="h-touch w-touch items-center justify-center"
      >
        <Icon name="chevron-forward" size={22} color="brand" />
      </Touchable>
    </View>
  );
}
