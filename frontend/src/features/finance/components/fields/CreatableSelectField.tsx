import { createId } from '@aboio/domain/ids';
import { type ReactNode, useEffect, useRef } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { type FormFieldProps, type Option, SelectField } from '@/components/ui';

interface CreatableSelectFieldProps<Values extends FieldValues, Output> extends FormFieldProps<
  Values,
  Output
> {
  options: Option[];
  createLabel: string;
  /** Opens a form that creates a row with `newId`. */
  onCreate: (newId: string) => void;
}

/** Selects the row that the user creates from its sheet. */
export function CreatableSelectField<Values extends FieldValues, Output>({
  createLabel,
  onCreate,
  ...selectProps
}: CreatableSelectFieldProps<Values, Output>): ReactNode {
  const { control, name, options } = selectProps;
  const { onChange } = useController({ control, name }).field;
  const pendingId = useRef<string>(null);

  useEffect(() => {
    if (options.some(({ value }) => value === pendingId.current)) {
      onChange(pendingId.current);
      pendingId.current = null;
    }
  }, [options, onChange]);

  function startCreation(): void {
    pendingId.current = createId();
    onCreate(pendingId.current);
  }

  return (
    <SelectField createAction={{ label: createLabel, onPress: startCreation }} {...selectProps} />
  );
}
