import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader, SegmentedControl } from '@/components/ui';

import { ProductList } from '../components/ProductList';
import { TreatmentHistory } from '../components/TreatmentHistory';
import { WithdrawalList } from '../components/WithdrawalList';

const SEGMENTS = ['treatments', 'withdrawals', 'products'] as const;

export function HealthScreen(): ReactNode {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('treatments');
  return (
    <Screen>
      <ScreenHeader title={t('health.title')}>
        <SegmentedControl
          options={SEGMENTS.map((value) => ({ value, label: t(`health.segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      </ScreenHeader>
      {segment === 'treatments' && <TreatmentHistory />}
      {segment === 'withdrawals' && <WithdrawalList />}
      {segment === 'products' && <ProductList />}
    </Screen>
  );
}
