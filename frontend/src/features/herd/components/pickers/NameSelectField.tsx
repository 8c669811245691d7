import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type FormFieldProps, SelectField } from '@/components/ui';
import { useCanEdit } from '@/store';

import { useNameOptions } from '../../hooks/useNameOptions';
import type { NamedTableName } from '../../repositories/nameRepository';
import { NewNameSheet } from './NewNameSheet';

interface NameSelectFieldProps<Values extends FieldValues, Output> extends Omit<
  FormFieldProps<Values, Output>,
  'label'
> {
  tableName: NamedTableName;
  /** Defaults to "Lote", "Piquete" or "Raça". */
  label?: string;
  /** With `isOptional`, the label of the option that stores null. */
  noneLabel?: string;
  /** The second line of each option, by row id. */
  descriptions?: ReadonlyMap<string, string>;
  isDisabled?: boolean;
}

/** Selects a lot, paddock or breed by id. A member who may edit the herd can create one here. */
export function NameSelectField<Values extends FieldValues, Output>({
  tableName,
  descriptions,
  ...fieldProps
}: NameSelectFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const options = useNameOptions(tableName, field.value);
  const canCreate = useCanEdit('herd');
  const [isCreating, setIsCreating] = useState(false);
  const createAction = {
    label: t(`herd.named.${tableName}.create`),
    onPress: () => setIsCreating(true),
  };

  return (
    <>
      <SelectField
        label={t(`herd.named.${tableName}.label`)}
        noneLabel={fieldProps.isOptional ? t(`herd.named.${tableName}.none`) : undefined}
        options={options.map((option) => ({
          ...option,
          description: descriptions?.get(option.value),
        }))}
        createAction={canCreate ? createAction : undefined}
        {...fieldProps}
      />
      {isCreating && (
        <NewNameSheet
          tableName={tableName}
          onCreate={field.onChange}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
