import { type ImportField, type ImportSettings, setCategoryAlias } from '@aboio/domain/herdImport';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, SectionLabel } from '@/components/ui';
import { NewNameSheet } from '@/features/herd/components/pickers/NewNameSheet';
import { useNameOptions } from '@/features/herd/hooks/useNameOptions';
import { formatDate } from '@/i18n';
import { usePlatformComponents } from '@/platform/PlatformContext';
import { useToday } from '@/store';

import {
  CATEGORY_OPTIONS,
  describeCategoryAlias,
  describeDefaultCategory,
  formatSamples,
} from '../labels';
import { OptionRow, ValueRow } from './OptionRow';

const NAME_DEFAULTS = [
  { field: 'breed', tableName: 'breeds', setting: 'defaultBreedName' },
  { field: 'lot', tableName: 'lots', setting: 'defaultLotName' },
  { field: 'paddock', tableName: 'paddocks', setting: 'defaultPaddockName' },
] as const;

interface SettingsProps {
  settings: ImportSettings;
  onChange: (settings: ImportSettings) => void;
}

function DefaultCategoryRow({ settings, onChange }: SettingsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionRow
      label={t('herdImport.defaults.category')}
      hint={describeDefaultCategory(settings)}
      options={[{ value: null, label: t('herdImport.defaults.none') }, ...CATEGORY_OPTIONS]}
      value={settings.defaultCategory ?? null}
      onSelect={(term) => onChange({ ...settings, defaultCategory: term ?? undefined })}
    />
  );
}

function DefaultNameRow({
  field,
  tableName,
  setting,
  settings,
  onChange,
}: SettingsProps & (typeof NAME_DEFAULTS)[number]): ReactNode {
  const { t } = useTranslation();
  const options = useNameOptions(tableName).map(({ label }) => ({ value: label, label }));
  const [isCreating, setIsCreating] = useState(false);

  function selectName(name: string | null): void {
    onChange({ ...settings, [setting]: name ?? undefined });
  }

  return (
    <>
      <OptionRow
        label={t(`herdImport.defaults.${field}`)}
        options={[{ value: null, label: t('herdImport.defaults.none') }, ...options]}
        value={settings[setting] ?? null}
        onSelect={selectName}
        createAction={{
          label: t(`herd.named.${tableName}.create`),
          onPress: () => setIsCreating(true),
        }}
      />
      {isCreating && (
        <NewNameSheet
          tableName={tableName}
          onCreate={(_rowId, name) => selectName(name)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}

function DefaultDateRow({ settings, onChange }: SettingsProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = usePlatformComponents();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const date = settings.defaultWeighingDate;
  return (
    <>
      <ValueRow
        label={t('herdImport.defaults.weighingDate')}
        valueText={date ? formatDate(date) : t('herdImport.defaults.none')}
        isSet={date !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={t('herdImport.defaults.weighingDate')}
          value={date ?? today}
          maximumDate={today}
          onSelect={(defaultWeighingDate) => {
            setIsOpen(false);
            onChange({ ...settings, defaultWeighingDate });
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function DefaultValues(props: SettingsProps): ReactNode {
  const { t } = useTranslation();
  const { settings, onChange } = props;
  const isRegister = settings.kind === 'animals';
  const categoryAliases = isRegister ? (settings.categoryAliases ?? []) : [];

  function isMapped(field: ImportField): boolean {
    return settings.columnFields.includes(field);
  }

  const nameDefaults = NAME_DEFAULTS.filter(
    ({ field, setting }) => isRegister && (!isMapped(field) || settings[setting] !== undefined),
  );
  return (
    <>
      <SectionLabel title={t('herdImport.defaults.title')} />
      <RowGroup>
        {isRegister && <DefaultCategoryRow {...props} />}
        {categoryAliases.map(({ text, term }) => (
          <OptionRow
            key={text}
            label={t('herdImport.categoryAlias.title', { value: formatSamples([text]) })}
            hint={describeCategoryAlias(settings)}
            options={CATEGORY_OPTIONS}
            value={term}
            onSelect={(selectedTerm) => onChange(setCategoryAlias(settings, text, selectedTerm))}
          />
        ))}
        {nameDefaults.map((nameDefault) => (
          <DefaultNameRow key={nameDefault.field} {...nameDefault} {...props} />
        ))}
        {(!isRegister || isMapped('weightKg') || isMapped('entryWeightKg')) && (
          <DefaultDateRow {...props} />
        )}
      </RowGroup>
    </>
  );
}
