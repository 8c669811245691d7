import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { getErrorCode, logUnexpectedError, t, translateError, translateErrorCode } from '@/i18n';

import { Notice } from '../content/Notice';
import { TRANSLATED_ERROR_TYPE } from './Field';

/** For each error code, the field that shows it. */
export type ErrorFields<Values extends FieldValues> = Partial<Record<string, FieldPath<Values>>>;

/**
 * Returns a handler that validates and calls `onSubmit`. An error that `onSubmit` throws is shown
 * beside its field in `errorFields`, or else in the form's `FormErrorNotice`.
 */
export function createSubmitHandler<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: (values: Output) => unknown,
  errorFields: ErrorFields<Values> = {},
): () => Promise<void> {
  return async () => {
    try {
      await form.handleSubmit((values) => onSubmit(values))();
    } catch (error) {
      logUnexpectedError(error);
      const code = getErrorCode(error);
      const message = code === 'unexpected' ? t('common.form.submitFailed') : translateError(error);
      const fieldError = { type: TRANSLATED_ERROR_TYPE, message };
      form.setError(errorFields[code] ?? 'root', fieldError, { shouldFocus: true });
    }
  };
}

interface FormErrorNoticeProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** Also says that a field is invalid, for a form whose fields may be scrolled out of view. */
  includesFieldErrors?: boolean;
}

export function FormErrorNotice<Values extends FieldValues, Output>({
  control,
  includesFieldErrors,
}: FormErrorNoticeProps<Values, Output>): ReactNode {
  const { errors } = useFormState({ control });
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (errors.root?.message) {
    return <Notice tone="error" message={errors.root.message} />;
  }
  // Above a small phone's keyboard, the notice would leave no room for the invalid field.
  if (includesFieldErrors && !isKeyboardVisible && Object.keys(errors).length > 0) {
    return <Notice tone="error" message={translateErrorCode('form_invalid')} />;
  }
  return null;
}
