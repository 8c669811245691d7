import { getWithdrawalEndDate, type HealthProduct } from '@aboio/domain/health';
import { type ReactNode, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DecimalField, Notice, SelectField } from '@/components/ui';
import { useHasDairyLotQuery } from '@/features/lots/store/lotsApi';
import { useActiveFarmId } from '@/store';

import type { TreatmentFormOutput, TreatmentFormValues } from '../forms/treatmentForm';
import { formatWithdrawalEnds } from '../labels';
import { ProductSheet } from './ProductSheet';

interface ProductFieldsProps {
  form: UseFormReturn<TreatmentFormValues, unknown, TreatmentFormOutput>;
  products: HealthProduct[];
}

/** The product, the withdrawal that it starts, and its dose. */
export function ProductFields({ form, products }: ProductFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const { currentData: hasDairyLot } = useHasDairyLotQuery({ farmId: useActiveFarmId() });
  const [isCreating, setIsCreating] = useState(false);
  const [productId, date] = useWatch({ control, name: ['productId', 'date'] });
  const product = products.find(({ id }) => id === productId);
  const withdrawalText = formatWithdrawalEnds({
    meatEndDate: getWithdrawalEndDate(date, product?.meatWithdrawalDays ?? 0),
    milkEndDate: hasDairyLot ? getWithdrawalEndDate(date, product?.milkWithdrawalDays ?? 0) : null,
  });

  return (
    <>
      <SelectField
        control={control}
        name="productId"
        label={t('health.labels.product')}
        options={products.map(({ id, name }) => ({ value: id, label: name }))}
        createAction={{ label: t('health.products.create'), onPress: () => setIsCreating(true) }}
      />
      {withdrawalText !== '' && (
        <Notice tone="warning" icon="hourglass-outline" message={withdrawalText} />
      )}
      <DecimalField
        control={control}
        name="dose"
        label={t('health.labels.dose')}
        unit={product && t(`health.doseUnits.${product.doseUnit}`, { count: 1 })}
        isOptional
      />
      {isCreating && (
        <ProductSheet
          onCreate={(id) =>
            form.setValue('productId', id, { shouldDirty: true, shouldValidate: true })
          }
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
