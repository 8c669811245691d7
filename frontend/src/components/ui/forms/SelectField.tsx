import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LabeledAction } from '../buttons/useGuardedPress';
import { type Option, OptionSheet, type OptionValue } from '../overlays/OptionSheet';
import { Field, type FormFieldProps } from './Field';
import { PickerBox } from './PickerBox';

interface SelectFieldProps<Values extends FieldValues, Output> extends FormFieldProps<
  Values,
  Output
> {
  options: readonly Option<OptionValue>[];
  placeholder?: string;
  /** With `isOptional`, the label of the option that stores null. */
  noneLabel?: string;
  /** A button below the options, such as "Novo lote". */
  createAction?: LabeledAction;
  isDisabled?: boolean;
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  placeholder,
  noneLabel,
  createAction,
  isDisabled,
  ...fieldProps
}: SelectFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const noneOption = { value: null, label: noneLabel ?? t('common.form.none') };

  return (
    <Field ref={ref} error={fieldState.error} {...fieldProps}>
      <PickerBox
        label={fieldProps.label}
        valueText={options.find((option) => option.value === field.value)?.label}
        placeholder={placeholder ?? noneLabel ?? t('common.form.select')}
        isInvalid={fieldState.invalid}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<OptionValue>
        isOpen={isOpen}
        title={fieldProps.label}
        options={fieldProps.isOptional ? [noneOption, ...options] : options}
        value={field.value}
        onSelect={field.onChange}
        onClose={() => setIsOpen(false)}
        createAction={createAction}
      />
    </Field>
  );
}
