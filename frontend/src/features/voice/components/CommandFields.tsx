import { CATEGORIES, SEXES } from '@aboio/domain/herd';
import type { ReadingType } from '@aboio/domain/readings';
import { NEWBORN_AGES_DAYS, type VoiceCommand } from '@aboio/domain/voice';
import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, DecimalField, SelectField, TextField } from '@/components/ui';
import { useNameOptions } from '@/features/herd/hooks/useNameOptions';
import { formatCategory } from '@/features/herd/labels';
import type { NamedTableName } from '@/features/herd/repositories/nameRepository';
import { getOutcomeChoices } from '@/features/readings/outcomeChoices';

/** The fields of a `VoiceCommand`, where a cleared one is null. */
export type CommandValues = Record<string, unknown>;

interface FieldsProps {
  control: Control<CommandValues, unknown, VoiceCommand>;
}

interface NameFieldProps extends FieldsProps {
  name: string;
  tableName: NamedTableName;
  label?: string;
}

/** Selects a name, not an id. A spoken name that matches no row is also listed. */
function NameField({ control, name, tableName, label }: NameFieldProps): ReactNode {
  const { t } = useTranslation();
  const currentName = useWatch({ control, name });
  const farmNames = useNameOptions(tableName).map((option) => option.label);
  const names = uniq(typeof currentName === 'string' ? [...farmNames, currentName] : farmNames);
  return (
    <SelectField
      control={control}
      name={name}
      label={label ?? t(`herd.named.${tableName}.label`)}
      options={names.map((value) => ({ value, label: value }))}
      isOptional
    />
  );
}

function TagField({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      control={control}
      name="tag"
      label={t('voice.edit.tag')}
      autoCapitalize="characters"
      autoCorrect={false}
      isNullable
    />
  );
}

function BirthFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <ChoiceField
        control={control}
        name="ageDays"
        label={t('voice.edit.birth')}
        options={NEWBORN_AGES_DAYS.map((value) => ({
          value,
          label: t(`voice.birthDays.${value}`),
        }))}
        isOptional
      />
      <TextField
        control={control}
        name="damTag"
        label={t('voice.edit.damTag')}
        autoCapitalize="characters"
        autoCorrect={false}
        isNullable
        isOptional
      />
    </>
  );
}

function RegistrationFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const isCalf = useWatch({ control, name: 'category' }) === 'bezerro';
  return (
    <>
      <ChoiceField
        control={control}
        name="sex"
        label={t('voice.edit.sex')}
        options={SEXES.map((value) => ({ value, label: t(`herd.sexes.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name="category"
        label={t('voice.edit.category')}
        options={CATEGORIES.map((value) => ({ value, label: formatCategory(value) }))}
      />
      {isCalf && <BirthFields control={control} />}
      <NameField control={control} name="breedName" tableName="breeds" />
      <NameField control={control} name="lotName" tableName="lots" />
    </>
  );
}

function ReadingFields({ control, type }: FieldsProps & { type: ReadingType }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <ChoiceField control={control} {...getOutcomeChoices(type)} />
      <NameField control={control} name="paddockName" tableName="paddocks" />
      <NameField control={control} name="lotName" tableName="lots" />
      <TextField
        control={control}
        name="notes"
        label={t('readings.labels.notes')}
        isNullable
        isOptional
        multiline
      />
    </>
  );
}

export function CommandFields({
  control,
  command,
}: FieldsProps & { command: VoiceCommand }): ReactNode {
  const { t } = useTranslation();
  const hasTag = command.tag !== undefined;

  if (command.action === 'reading') {
    return (
      <>
        {(hasTag || command.type === 'animal') && <TagField control={control} />}
        <ReadingFields control={control} type={command.type} />
      </>
    );
  }
  if (command.action === 'move') {
    return (
      <>
        {(hasTag || command.lotName === undefined) && <TagField control={control} />}
        {!hasTag && (
          <NameField
            control={control}
            name="lotName"
            tableName="lots"
            label={t('voice.edit.wholeLot')}
          />
        )}
        <NameField
          control={control}
          name="toPaddockName"
          tableName="paddocks"
          label={t('voice.edit.toPaddock')}
        />
        <NameField
          control={control}
          name="toLotName"
          tableName="lots"
          label={t('voice.edit.toLot')}
        />
      </>
    );
  }
  const isRegistration = command.action === 'register';
  return (
    <>
      <TagField control={control} />
      {isRegistration && <RegistrationFields control={control} />}
      <DecimalField
        control={control}
        name="weightKg"
        label={t('weighing.labels.weight')}
        unit={t('common.units.kg')}
        isOptional={isRegistration}
      />
    </>
  );
}
