import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordFallbackScreen } from '@/components/ui';
import { useRouteParams } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import { TreatmentForm } from '../components/TreatmentForm';
import { useListHealthProductsQuery } from '../store/healthApi';

export function TreatmentFormScreen(): ReactNode {
  const { t } = useTranslation();
  const { productKind, ...prefill } = useRouteParams('TreatmentForm');
  const query = useListHealthProductsQuery({ farmId: useActiveFarmId() });
  const products = query.currentData;

  if (!products) {
    return <RecordFallbackScreen title={t('health.treat')} query={query} />;
  }
  const productId = prefill.productId ?? products.find(({ kind }) => kind === productKind)?.id;
  return <TreatmentForm prefill={{ ...prefill, productId }} products={products} />;
}
