import { noop } from 'es-toolkit';
import type { PropsWithChildren, ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { Button } from '../buttons/Button';
import type { IconName } from '../content/Icon';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { FormBody } from './FormBody';
import { createSubmitHandler, type ErrorFields, FormErrorNotice } from './submission';
import { useBackLock } from './useBackLock';
import { useDiscardGuard } from './useDiscardGuard';

interface FormScreenProps<Values extends FieldValues, Output> extends PropsWithChildren {
  form: UseFormReturn<Values, unknown, Output>;
  title: string;
  subtitle?: string;
  headerActions?: ReactNode;
  headerContent?: ReactNode;
  submitLabel: string;
  submitIcon?: IconName;
  /** Saves, then navigates or resets the form. The discard guard is off until it returns. */
  onSubmit: (values: Output) => unknown;
  /** A second way to save, such as "Salvar e cadastrar outro". */
  secondarySubmit?: { label: string; onSubmit: (values: Output) => unknown };
  errorFields?: ErrorFields<NoInfer<Values>>;
}

export function FormScreen<Values extends FieldValues, Output>({
  form,
  title,
  subtitle,
  headerActions,
  headerContent,
  submitLabel,
  submitIcon,
  onSubmit,
  secondarySubmit,
  errorFields,
  children,
}: FormScreenProps<Values, Output>): ReactNode {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  useDiscardGuard(isDirty && !isSubmitting);
  // Leaving would hide a failed save, and the `goBack` of a successful one would close a second screen.
  useBackLock(isSubmitting);

  const actions = (
    <>
      <FormErrorNotice control={form.control} includesFieldErrors />
      <Button
        label={submitLabel}
        icon={submitIcon}
        isBusy={isSubmitting}
        onPress={createSubmitHandler(form, onSubmit, errorFields)}
      />
      {secondarySubmit && (
        <Button
          variant="ghost"
          label={secondarySubmit.label}
          isDisabled={isSubmitting}
          onPress={createSubmitHandler(form, secondarySubmit.onSubmit, errorFields)}
        />
      )}
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        actions={headerActions}
        onBack={isSubmitting ? noop : undefined}
      >
        {headerContent}
      </ScreenHeader>
      <FormBody actions={actions}>{children}</FormBody>
    </Screen>
  );
}
