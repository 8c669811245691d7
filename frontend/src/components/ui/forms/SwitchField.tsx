import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { SwitchRow } from '../controls/SwitchRow';
import type { FormFieldProps } from './Field';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: Omit<FormFieldProps<Values, Output>, 'isOptional' | 'className'>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow label={label} hint={hint} value={field.value} onChange={field.onChange} />;
}
