import {
  DOSE_UNITS,
  type HealthProduct,
  healthProductTable,
  PRODUCT_KINDS,
} from '@aboio/domain/health';
import { zodResolver } from '@hookform/resolvers/zod';
import { pick } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';

import {
  Button,
  ChoiceField,
  FormSheet,
  IntegerField,
  MAX_COMPACT_FONT_SCALE,
  pickChangedFields,
  Text,
  TextField,
  useConfirm,
  useFontScale,
} from '@/components/ui';
import { useActiveFarmId, useSeenVersion } from '@/store';

import {
  useCreateHealthProductMutation,
  useDeleteHealthProductMutation,
  useUpdateHealthProductMutation,
} from '../store/healthApi';

const productSchema = healthProductTable.fields;
type ProductFields = z.output<typeof productSchema>;

interface ProductSheetProps {
  /** Absent for a new product. */
  product?: HealthProduct;
  onCreate?: (productId: string) => void;
  onClose: () => void;
}

export function ProductSheet({ product, onCreate, onClose }: ProductSheetProps): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const confirm = useConfirm();
  const [createProduct] = useCreateHealthProductMutation();
  const seenVersion = useSeenVersion();
  const [updateProduct] = useUpdateHealthProductMutation();
  const [deleteProduct] = useDeleteHealthProductMutation();
  const form = useForm<ProductFields>({
    resolver: zodResolver(productSchema),
    defaultValues: product
      ? pick(product, productSchema.keyof().options)
      : {
          name: '',
          kind: undefined,
          doseUnit: 'ml',
          meatWithdrawalDays: undefined,
          milkWithdrawalDays: undefined,
        },
  });
  const { control } = form;
  const hasLargeText = useFontScale() > MAX_COMPACT_FONT_SCALE;
  const withdrawalClassName = hasLargeText ? undefined : 'flex-1';

  async function saveProduct(fields: ProductFields): Promise<void> {
    if (product) {
      const changedFields = pickChangedFields(fields, product);
      await updateProduct({
        farmId,
        seenVersion,
        productId: product.id,
        ...changedFields,
      }).unwrap();
    } else {
      const productId = await createProduct({ farmId, ...fields }).unwrap();
      onCreate?.(productId);
    }
  }

  async function confirmAndDelete({ id, name }: HealthProduct): Promise<void> {
    const isConfirmed = await confirm({
      title: t('health.products.deleteTitle', { name }),
      message: t('health.products.deleteMessage'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteProduct({ farmId, productId: id }).unwrap();
      onClose();
    }
  }

  return (
    <FormSheet
      form={form}
      title={t(product ? 'health.products.edit' : 'health.products.create')}
      onSubmit={saveProduct}
      onClose={onClose}
      errorFields={{ product_name_in_use: 'name' }}
    >
      <TextField control={control} name="name" label={t('herd.labels.name')} />
      <ChoiceField
        control={control}
        name="kind"
        label={t('health.labels.kind')}
        options={PRODUCT_KINDS.map((value) => ({
          value,
          label: t(`health.productKinds.${value}`),
        }))}
      />
      <ChoiceField
        control={control}
        name="doseUnit"
        label={t('health.labels.doseUnit')}
        options={DOSE_UNITS.map((value) => ({
          value,
          label: t(`health.doseUnits.${value}`, { count: 1 }),
        }))}
      />
      <View className={hasLargeText ? 'gap-3' : 'flex-row gap-3'}>
        <IntegerField
          control={control}
          name="meatWithdrawalDays"
          label={t('health.labels.meatWithdrawal')}
          unit={t('health.days')}
          className={withdrawalClassName}
        />
        <IntegerField
          control={control}
          name="milkWithdrawalDays"
          label={t('health.labels.milkWithdrawal')}
          unit={t('health.days')}
          className={withdrawalClassName}
        />
      </View>
      <Text variant="helper" color="secondary">
        {t(product ? 'health.products.editHint' : 'health.products.withdrawalHint')}
      </Text>
      {product && (
        <Button
          variant="dangerOutline"
          label={t('health.products.delete')}
          onPress={() => confirmAndDelete(product)}
        />
      )}
    </FormSheet>
  );
}
