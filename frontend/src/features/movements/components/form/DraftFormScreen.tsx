import type { PropsWithChildren, ReactNode } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type ErrorFields, FormScreen } from '@/components/ui';
import { useFarmScreens } from '@/navigation/useFarmScreens';

import { useSubmitMovement } from '../../hooks/useSubmitMovement';
import type { DraftReason, MovementDraft } from '../../movementDraft';

interface DraftFormScreenProps<Values extends FieldValues, Output> extends PropsWithChildren {
  form: UseFormReturn<Values, unknown, Output>;
  reason: DraftReason;
  headerContent?: ReactNode;
  createDraft: (values: Output) => MovementDraft | Promise<MovementDraft>;
  errorFields: ErrorFields<NoInfer<Values>>;
}

/** Saves a form's draft. A member who may price a purchase or sale is led to do so first. */
export function DraftFormScreen<Values extends FieldValues, Output>({
  form,
  reason,
  headerContent,
  createDraft,
  errorFields,
  children,
}: DraftFormScreenProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { saveDraft, priceDraft } = useSubmitMovement();
  const canOpenPricing = useFarmScreens().some(({ name }) => name === 'MovementPricing');
  const isPriced = canOpenPricing && (reason === 'purchase' || reason === 'sale');

  async function saveValues(values: Output): Promise<void> {
    await saveDraft(await createDraft(values));
  }

  async function priceValues(values: Output): Promise<void> {
    await priceDraft(await createDraft(values));
  }

  return (
    <FormScreen
      form={form}
      title={t(`movements.actions.${reason}`)}
      headerContent={headerContent}
      submitLabel={t(isPriced ? 'movements.form.enterPrice' : `movements.form.submit.${reason}`)}
      onSubmit={isPriced ? priceValues : saveValues}
      secondarySubmit={
        isPriced ? { label: t('movements.form.saveUnpriced'), onSubmit: saveValues } : undefined
      }
      errorFields={errorFields}
    >
      <FormProvider {...form}>{children}</FormProvider>
    </FormScreen>
  );
}
