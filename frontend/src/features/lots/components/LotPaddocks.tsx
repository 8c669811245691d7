import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionLabel } from '@/components/ui';
import { formatPaddockName } from '@/features/herd/labels';
import { useAppNavigation } from '@/navigation/routes';

import type { LotSummary } from '../repositories/lotRepository';

export function LotPaddocks({ lot }: { lot: LotSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <SectionLabel title={t('lots.detail.paddocks')} />
      <RowGroup>
        {lot.groups.map(({ paddockId, paddockName, headCount }) => (
          <ListRow
            key={String(paddockId)}
            icon="fence"
            iconTone={paddockId ? 'success' : 'neutral'}
            title={formatPaddockName(paddockName) || t('herd.named.paddocks.none')}
            subtitle={t('herd.animalCount', { count: headCount })}
            onPress={
              paddockId ? () => navigation.navigate('PaddockDetail', { paddockId }) : undefined
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
