import type { CalendarDate } from '@aboio/domain/calendar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui';
import { formatDate } from '@/i18n';
import { usePlatformComponents } from '@/platform/PlatformContext';
import { useToday } from '@/store';

interface DateChipProps {
  date: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

/** Picks today or an earlier date for an entry list. */
export function DateChip({ date, onChange }: DateChipProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = usePlatformComponents();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const label = date === today ? t('breeding.today') : formatDate(date);
  return (
    <>
      <Chip
        icon="calendar-outline"
        label={label}
        accessibilityLabel={`${t('herd.labels.date')}: ${label}`}
        isSelected={date !== today}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={t('herd.labels.date')}
          value={date}
          maximumDate={today}
          onSelect={(selectedDate) => {
            setIsOpen(false);
            onChange(selectedDate);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
