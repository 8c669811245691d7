import { isService } from '@aboio/domain/breeding';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, IntegerField, TextField } from '@/components/ui';
import { AnimalsField } from '@/features/herd/components/pickers/AnimalFields';

import type { BreedingFieldsProps } from '../forms/breedingForm';
import { formatCheckResult } from '../labels';
import { CalvingFields } from './CalvingFields';

/** The fields of the selected kind of event. */
export function EventFields({ control }: BreedingFieldsProps): ReactNode {
  const { t } = useTranslation();
  const kind = useWatch({ control, name: 'kind' });

  if (kind === 'calving') {
    return <CalvingFields control={control} />;
  }
  return (
    <>
      <AnimalsField
        control={control}
        name="animalIds"
        label={t('breeding.labels.females')}
        filter={{ sex: 'F' }}
      />
      {isService(kind) && (
        <TextField
          control={control}
          name="sire"
          label={t('breeding.labels.sire')}
          isOptional
          isNullable
        />
      )}
      {kind === 'pregnancyCheck' && (
        <>
          <ChoiceField
            control={control}
            name="isPregnant"
            label={t('breeding.labels.result')}
            options={[true, false].map((value) => ({ value, label: formatCheckResult(value) }))}
          />
          <IntegerField
            control={control}
            name="pregnancyDays"
            label={t('breeding.labels.pregnancyDays')}
            hint={t('breeding.form.pregnancyDaysHint')}
            unit={t('health.days')}
            isOptional
          />
        </>
      )}
    </>
  );
}
