import type { PropsWithChildren, ReactNode } from 'react';
import type { Control, FieldError, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { translateErrorCode } from '@/i18n';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';

/** The `type` of a field error whose `message` is user text. Any other message is an error code. */
export const TRANSLATED_ERROR_TYPE = 'translated';

interface FieldLabelProps {
  label: string;
  hint?: string;
  /** Marks the label, and lets a select, choice or date be cleared to null. */
  isOptional?: boolean;
  className?: string;
}

export interface FormFieldProps<
  Values extends FieldValues,
  Output = Values,
> extends FieldLabelProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

function translateFieldError({ type, message = '' }: FieldError): string {
  return type === TRANSLATED_ERROR_TYPE
    ? message
    : translateErrorCode(message, {}, 'value_invalid');
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  isOptional,
  error,
  className,
  children,
}: PropsWithChildren<FieldLabelProps & { error?: FieldError }>): ReactNode {
  const { t } = useTranslation();
  return (
    <View className={className}>
      <View className="mb-1.5 flex-row items-baseline gap-1.5">
        <Text variant="label" color="secondary" className="shrink">
          {label}
        </Text>
        {isOptional && (
          <Text variant="caption" weight="regular" color="secondary">
            {t('common.form.optional')}
          </Text>
        )}
      </View>
      {children}
      {error && (
        <View className="mt-1.5 flex-row gap-1">
          <Icon name="alert-circle" size={18} color="danger" />
          <Text role="alert" aria-live="polite" variant="helper" color="danger" className="flex-1">
            {translateFieldError(error)}
          </Text>
        </View>
      )}
      {!error && Boolean(hint) && (
        <Text variant="helper" color="secondary" className="mt-1.5">
          {hint}
        </Text>
      )}
    </View>
  );
}
