import { type CreateFarmRequest, STATE_CODES, STATES } from '@aboio/domain/farms';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DecimalField, SelectField, TextField } from '@/components/ui';

const STATE_OPTIONS = STATE_CODES.map((code) => ({
  value: code,
  label: `${STATES[code].name} (${code})`,
}));

/** Needs a `FormProvider` above it. */
export function FarmFields(): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<CreateFarmRequest>();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('farms.form.name')}
        placeholder={t('farms.form.namePlaceholder')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('city')}
      />
      <TextField
        control={control}
        name="city"
        label={t('farms.form.city')}
        autoCapitalize="words"
      />
      <SelectField
        control={control}
        name="state"
        label={t('farms.form.state')}
        options={STATE_OPTIONS}
      />
      <DecimalField
        control={control}
        name="areaHa"
        label={t('farms.form.area')}
        unit={t('common.units.hectare')}
      />
    </>
  );
}
