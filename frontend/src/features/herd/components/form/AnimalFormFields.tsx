import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DecimalField, SectionLabel, TextField } from '@/components/ui';
import { EidScanButton } from '@/features/devices/components/EidScanButton';
import { useEidScan } from '@/features/devices/hooks/useEidScan';
import { useToday } from '@/store';

import type { AnimalForm } from '../../forms/animalForm';
import type { AnimalSummary } from '../../repositories/animalRepository';
import { AnimalField } from '../pickers/AnimalFields';
import { PlacementFields } from './PlacementFields';
import { TagReuseNotice } from './TagReuseNotice';
import { TraitFields } from './TraitFields';

interface AnimalFormFieldsProps {
  form: AnimalForm;
  /** The animal being edited. */
  animal?: AnimalSummary;
}

function IdentificationFields({ form, animal }: AnimalFormFieldsProps): ReactNode {
  const { t } = useTranslation();
  const hasEid = Boolean(useWatch({ control: form.control, name: 'eid' }));

  function setEid(eid: string): void {
    form.setValue('eid', eid, { shouldDirty: true, shouldValidate: true });
  }

  // Another animal's EID must not overwrite a filled field, so that takes the scan button.
  useEidScan(setEid, !hasEid);

  return (
    <>
      <TextField
        control={form.control}
        name="tag"
        label={t('herd.labels.tag')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TagReuseNotice form={form} ownTag={animal?.tag} />
      <TextField
        control={form.control}
        name="eid"
        label={t('herd.labels.eid')}
        placeholder={t('herd.form.fifteenDigits')}
        keyboardType="number-pad"
        trailing={<EidScanButton onEid={setEid} />}
        isOptional
        isNullable
      />
    </>
  );
}

function OtherFields({ form: { control } }: AnimalFormFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <SectionLabel title={t('herd.form.other')} />
      <TextField
        control={control}
        name="name"
        label={t('herd.labels.name')}
        autoCapitalize="words"
        isOptional
        isNullable
      />
      <AnimalField
        control={control}
        name="damId"
        label={t('herd.labels.dam')}
        filter={{ sex: 'F', status: 'any', breedingAgeDate: today }}
        isOptional
      />
      <TextField
        control={control}
        name="origin"
        label={t('herd.labels.origin')}
        placeholder={t('herd.form.originPlaceholder')}
        isOptional
        isNullable
      />
      <TextField
        control={control}
        name="sisbov"
        label={t('herd.labels.sisbov')}
        placeholder={t('herd.form.fifteenDigits')}
        keyboardType="number-pad"
        isOptional
        isNullable
      />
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

export function AnimalFormFields({ form, animal }: AnimalFormFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormProvider {...form}>
      <IdentificationFields form={form} animal={animal} />
      <TraitFields />
      {!animal && (
        <DecimalField
          control={form.control}
          name="weightKg"
          label={t('herd.form.weight')}
          unit={t('common.units.kg')}
          isOptional
        />
      )}
      {!animal?.exitDate && <PlacementFields animal={animal} newHeadCount={animal ? 0 : 1} />}
      <OtherFields form={form} />
    </FormProvider>
  );
}
