import type { PropsWithChildren, ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../buttons/Button';
import { BottomSheet } from '../overlays/BottomSheet';
import { createSubmitHandler, type ErrorFields, FormErrorNotice } from './submission';
import { useGuardedClose } from './useDiscardGuard';

interface FormSheetProps<Values extends FieldValues, Output> extends PropsWithChildren {
  form: UseFormReturn<Values, unknown, Output>;
  title: string;
  /** The sheet closes when this resolves. */
  onSubmit: (values: Output) => Promise<unknown>;
  onClose: () => void;
  errorFields?: ErrorFields<NoInfer<Values>>;
  /** Shown below the save button. */
  secondaryAction?: ReactNode;
}

/** A short form in a sheet, open while mounted. It asks before it discards edits. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  title,
  onSubmit,
  onClose,
  errorFields,
  secondaryAction,
  children,
}: FormSheetProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const requestClose = useGuardedClose(isDirty, onClose);

  async function saveAndClose(values: Output): Promise<void> {
    await onSubmit(values);
    onClose();
  }

  const footer = (
    <>
      <FormErrorNotice control={form.control} />
      <Button
        label={t('common.actions.save')}
        onPress={createSubmitHandler(form, saveAndClose, errorFields)}
      />
      {secondaryAction}
    </>
  );

  return (
    <BottomSheet isOpen title={title} onClose={requestClose} footer={footer}>
      {children}
    </BottomSheet>
  );
}
