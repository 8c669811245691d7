import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type FormFieldProps, type TextBoxProps, TextField } from '@/components/ui';

type EmailFieldProps<Values extends FieldValues, Output> = Omit<
  FormFieldProps<Values, Output>,
  'label'
> &
  Pick<
    TextBoxProps,
    'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing' | 'autoComplete' | 'placeholder'
  >;

export function EmailField<Values extends FieldValues, Output>(
  props: EmailFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...props}
    />
  );
}
