import {
  type PropsWithChildren,
  type ReactNode,
  type Ref,
  use,
  useImperativeHandle,
  useRef,
} from 'react';
import type { Control, FieldError, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { translateErrorCode } from '@/i18n';

import { useAnnouncement } from '../accessibility/useAnnouncement';
import { LineIcon } from '../content/LineIcon';
import { Text } from '../content/Text';
import { ScrollToFieldContext } from './FormBody';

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

interface FieldProps extends FieldLabelProps, PropsWithChildren {
  error?: FieldError;
  /** Takes `field.ref` for a control with no text input, so a failed submit scrolls to it. */
  ref?: Ref<{ focus: () => void }>;
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  isOptional,
  error,
  className,
  ref,
  children,
}: FieldProps): ReactNode {
  const { t } = useTranslation();
  const viewRef = useRef<View>(null);
  const scrollToField = use(ScrollToFieldContext);
  const errorMessage = error && translateFieldError(error);

  useAnnouncement(errorMessage && `${label}: ${errorMessage}`);
  useImperativeHandle(ref, () => ({
    focus() {
      if (viewRef.current) {
        scrollToField?.(viewRef.current);
      }
    },
  }));

  return (
    <View ref={viewRef} className={className}>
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
          <LineIcon name="alert-circle" size={18} color="danger" />
          <Text role="alert" variant="helper" color="danger" className="flex-1">
            {errorMessage}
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
