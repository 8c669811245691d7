import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, SectionLabel, TextField } from '@/components/ui';
import { useToday } from '@/store';

import type { MovementFieldValues } from '../../forms/movementFields';

/** The date and notes that end every movement form. */
export function RecordFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<MovementFieldValues>();
  const today = useToday();
  return (
    <>
      <SectionLabel title={t('movements.form.record')} />
      <DateField control={control} name="date" label={t('herd.labels.date')} maximumDate={today} />
      <TextField
        control={control}
        name="notes"
        label={t('herd.labels.notes')}
        multiline
        isOptional
      />
    </>
  );
}
