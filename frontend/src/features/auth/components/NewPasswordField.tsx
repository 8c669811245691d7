import { MIN_PASSWORD_LENGTH } from '@aboio/domain/auth';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type FormFieldProps, PasswordField } from '@/components/ui';

export function NewPasswordField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <PasswordField
      hint={t('auth.passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      {...props}
    />
  );
}
