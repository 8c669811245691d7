import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui';
import { formatLotName, formatPaddockName } from '@/features/herd/labels';
import { useAppNavigation } from '@/navigation/routes';
import { useCanView } from '@/store';

import type { PaddockSummary } from '../repositories/paddockRepository';

export function PaddockLots({ paddock }: { paddock: PaddockSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canViewHerd = useCanView('herd');
  return (
    <RowGroup>
      {paddock.groups.map(({ lotId, lotName, headCount }) => (
        <ListRow
          key={String(lotId)}
          icon="layers-outline"
          title={formatLotName(lotName) || t('herd.named.lots.none')}
          subtitle={t('herd.animalCount', { count: headCount })}
          onPress={lotId ? () => navigation.navigate('LotDetail', { lotId }) : undefined}
        />
      ))}
      {canViewHerd && (
        <ListRow
          icon="cow"
          title={t('paddocks.detail.viewAnimals')}
          onPress={() =>
            navigation.navigate('AnimalList', {
              title: formatPaddockName(paddock.name),
              paddockId: paddock.id,
            })
          }
        />
      )}
    </RowGroup>
  );
}
