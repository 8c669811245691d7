import { animalTable, CATEGORIES_BY_SEX, isCategoryOfSex, SEXES } from '@aboio/domain/herd';
import { idSchema } from '@aboio/domain/text';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { ChoiceField, FormSheet, Notice, TextField } from '@/components/ui';
import { DEVICE_ICONS } from '@/features/devices/components/deviceIcons';
import { NameSelectField } from '@/features/herd/components/pickers/NameSelectField';
import { formatCategory } from '@/features/herd/labels';
import type { AnimalSummary } from '@/features/herd/repositories/animalRepository';
import { formatEid } from '@/i18n';
import { useActiveFarmId } from '@/store';

import { useRegisterChuteAnimalMutation } from '../../store/weighingSessionsApi';

const registrationSchema = animalTable.fields
  .pick({ sex: true, category: true, breedId: true })
  .extend({ tag: animalTable.fields.shape.tag.nullable(), lotId: idSchema.nullable() })
  .refine(({ category, sex }) => isCategoryOfSex(category, sex), {
    path: ['category'],
    message: 'required',
  });

interface QuickRegistrationSheetProps {
  eid: string | null;
  tag: string;
  lotId: string | null;
  /** The last animal weighed, whose sex, category and breed the next one usually shares. */
  similarAnimal: AnimalSummary | null;
  onRegister: (animalId: string) => Promise<unknown>;
  onClose: () => void;
}

export function QuickRegistrationSheet({
  eid,
  tag,
  lotId,
  similarAnimal,
  onRegister,
  onClose,
}: QuickRegistrationSheetProps): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const [registerAnimal] = useRegisterChuteAnimalMutation();
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: {
      tag: tag || null,
      lotId,
      sex: similarAnimal?.sex ?? 'M',
      category: similarAnimal?.category,
      breedId: similarAnimal?.breedId ?? null,
    },
  });
  const { control } = form;
  const sex = useWatch({ control, name: 'sex' });

  async function saveAnimal(values: z.output<typeof registrationSchema>): Promise<void> {
    await onRegister(await registerAnimal({ ...values, farmId, eid }).unwrap());
  }

  return (
    <FormSheet
      form={form}
      title={t('weighingSessions.register.title')}
      onSubmit={saveAnimal}
      onClose={onClose}
      errorFields={{ tag_in_use: 'tag' }}
    >
      {eid !== null && (
        <Notice
          icon={DEVICE_ICONS.rfid}
          message={t('weighingSessions.eid', { eid: formatEid(eid) })}
        />
      )}
      <TextField
        control={control}
        name="tag"
        label={t('herd.labels.tag')}
        hint={t('weighingSessions.register.tagHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        isNullable
      />
      <ChoiceField
        control={control}
        name="sex"
        label={t('herd.labels.sex')}
        options={SEXES.map((value) => ({ value, label: t(`herd.sexes.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name="category"
        label={t('herd.labels.category')}
        options={CATEGORIES_BY_SEX[sex].map((value) => ({
          value,
          label: formatCategory(value, sex),
        }))}
      />
      <NameSelectField control={control} name="breedId" tableName="breeds" isOptional />
      <NameSelectField control={control} name="lotId" tableName="lots" isOptional />
    </FormSheet>
  );
}
