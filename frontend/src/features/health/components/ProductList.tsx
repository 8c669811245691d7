import type { HealthProduct } from '@aboio/domain/health';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  CardList,
  EmptyView,
  ListRow,
  ListSkeleton,
  QueryErrorView,
} from '@/components/ui';
import { useActiveFarmId, useCanRecordFieldWork } from '@/store';

import { formatWithdrawalDays } from '../labels';
import { useListHealthProductsQuery } from '../store/healthApi';
import { ProductSheet } from './ProductSheet';

export function ProductList(): ReactNode {
  const { t } = useTranslation();
  const canRecord = useCanRecordFieldWork();
  const {
    currentData: products,
    error,
    refetch,
  } = useListHealthProductsQuery({ farmId: useActiveFarmId() });
  const [sheet, setSheet] = useState<{ product?: HealthProduct } | null>(null);

  if (error) return <QueryErrorView error={error} onRetry={refetch} />;
  if (!products) return <ListSkeleton />;
  return (
    <>
      <CardList
        items={products}
        getKey={({ id }) => id}
        renderItem={(product) => (
          <ListRow
            icon="medkit-outline"
            title={product.name}
            subtitle={formatWithdrawalDays(product)}
            onPress={canRecord ? () => setSheet({ product }) : undefined}
          />
        )}
        empty={
          <EmptyView
            icon="medkit-outline"
            title={t('health.products.emptyTitle')}
            message={t('health.products.emptyMessage')}
          />
        }
      />
      {canRecord && (
        <ActionBar>
          <Button icon="add" label={t('health.products.create')} onPress={() => setSheet({})} />
        </ActionBar>
      )}
      {sheet && <ProductSheet product={sheet.product} onClose={() => setSheet(null)} />}
    </>
  );
}
