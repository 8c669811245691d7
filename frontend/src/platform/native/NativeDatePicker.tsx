import type { CalendarDate } from '@aboio/domain/calendar';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { BottomSheet, Button } from '@/components/ui';
import { colors } from '@/theme';

import type { DatePickerProps } from '../datePicker';

/** The pickers work in the phone's time zone, and so do `parseISO` and `lightFormat`. */
function convertToCalendarDate(date: Date): CalendarDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

function getLimits({ minimumDate, maximumDate }: DatePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
  };
}

function AndroidDatePicker(props: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(props.value),
      ...getLimits(props),
      onValueChange: (_event, date) => props.onSelect(convertToCalendarDate(date)),
      onDismiss: props.onClose,
      onError: props.onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    // This rejects when the activity has been destroyed, and the dialog with it.
    return () => void DateTimePickerAndroid.dismiss('date').catch(console.warn);
  }, []);

  return null;
}

function IosDatePicker(props: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const [date, setDate] = useState(() => parseISO(props.value));
  return (
    <BottomSheet
      isOpen
      title={props.title}
      onClose={props.onClose}
      footer={
        <Button
          label={t('common.actions.confirm')}
          onPress={() => props.onSelect(convertToCalendarDate(date))}
        />
      }
    >
      <DateTimePicker
        mode="date"
        display="inline"
        locale="pt-BR"
        themeVariant="light"
        accentColor={colors.brand.primary}
        value={date}
        {...getLimits(props)}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={{ alignSelf: 'center' }}
      />
    </BottomSheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
