import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { ChoiceField, DecimalField, TextField } from '@/components/ui';
import { AnimalField } from '@/features/herd/components/pickers/AnimalFields';
import { NameSelectField } from '@/features/herd/components/pickers/NameSelectField';
import { SEX_OPTIONS } from '@/features/herd/labels';
import type { AnimalSummary } from '@/features/herd/repositories/animalRepository';
import { useToday } from '@/store';

import { birthSchema, convertToBirthDraft } from '../../forms/birthForm';
import {
  createMovementDefaults,
  MOVEMENT_ERROR_FIELDS,
  type MovementPrefill,
} from '../../forms/movementFields';
import { DestinationFields } from './DestinationFields';
import { DraftFormScreen } from './DraftFormScreen';
import { RecordFields } from './RecordFields';

export function BirthForm({ prefill }: { prefill: MovementPrefill }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const form = useForm<z.input<typeof birthSchema>, unknown, z.output<typeof birthSchema>>({
    resolver: zodResolver(birthSchema),
    defaultValues: {
      ...createMovementDefaults(prefill, today),
      damId: prefill.damId ?? null,
      breedId: prefill.breedId ?? null,
      sex: undefined,
      tag: null,
      weightKg: null,
    },
  });
  const { control, setValue } = form;

  function inheritFromDam(dam: AnimalSummary): void {
    setValue('breedId', dam.breedId);
    setValue('toLotId', dam.lotId);
    setValue('toPaddockId', dam.paddockId);
  }

  return (
    <DraftFormScreen
      form={form}
      reason="birth"
      createDraft={convertToBirthDraft}
      errorFields={{ ...MOVEMENT_ERROR_FIELDS, tag_in_use: 'tag' }}
    >
      <AnimalField
        control={control}
        name="damId"
        label={t('herd.labels.dam')}
        hint={t('movements.form.damHint')}
        filter={{ sex: 'F', breedingAgeDate: today }}
        onSelect={inheritFromDam}
        isOptional
      />
      <ChoiceField
        control={control}
        name="sex"
        label={t('movements.form.calfSex')}
        options={SEX_OPTIONS}
      />
      <TextField
        control={control}
        name="tag"
        label={t('movements.form.calfTag')}
        hint={t('movements.form.calfTagHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
        isNullable
      />
      <DecimalField
        control={control}
        name="weightKg"
        label={t('movements.form.birthWeight')}
        unit={t('common.units.kg')}
        isOptional
      />
      <NameSelectField control={control} name="breedId" tableName="breeds" isOptional />
      <DestinationFields newHeadCount={1} />
      <RecordFields />
    </DraftFormScreen>
  );
}
