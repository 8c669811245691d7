import type { CalendarDate } from '@aboio/domain/calendar';
import { lightFormat } from 'date-fns/lightFormat';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { formatDate } from '@/i18n';
import { usePlatformComponents } from '@/platform/PlatformContext';

import { Field, type FormFieldProps } from './Field';
import { PickerBox } from './PickerBox';

interface DateFieldProps<Values extends FieldValues, Output> extends FormFieldProps<
  Values,
  Output
> {
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  isDisabled?: boolean;
}

/** The form value is a `CalendarDate` or null. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  minimumDate,
  maximumDate,
  isDisabled,
  ...fieldProps
}: DateFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = usePlatformComponents();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const [pickerDate, setPickerDate] = useState<CalendarDate | null>(null);

  function openPicker(): void {
    Keyboard.dismiss();
    const date: CalendarDate = field.value || lightFormat(new Date(), 'yyyy-MM-dd');
    if (minimumDate && date < minimumDate) {
      setPickerDate(minimumDate);
    } else {
      setPickerDate(maximumDate && date > maximumDate ? maximumDate : date);
    }
  }

  return (
    <Field ref={ref} error={fieldState.error} {...fieldProps}>
      <PickerBox
        label={fieldProps.label}
        valueText={field.value ? formatDate(field.value) : undefined}
        placeholder={t('common.form.selectDate')}
        icon="calendar-outline"
        isInvalid={fieldState.invalid}
        isDisabled={isDisabled}
        onPress={openPicker}
        onClear={fieldProps.isOptional ? () => field.onChange(null) : undefined}
      />
      {pickerDate !== null && (
        <DatePicker
          title={fieldProps.label}
          value={pickerDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={(date) => {
            setPickerDate(null);
            field.onChange(date);
          }}
          onClose={() => setPickerDate(null)}
        />
      )}
    </Field>
  );
}
