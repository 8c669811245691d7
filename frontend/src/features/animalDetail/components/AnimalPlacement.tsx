import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionLabel } from '@/components/ui';
import type { AnimalProps } from '@/features/herd/contributions';
import { useAppNavigation } from '@/navigation/routes';

export function AnimalPlacement({ animal }: AnimalProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { lotId, lotName, paddockId, paddockName, exitDate } = animal;
  return (
    <>
      <SectionLabel title={t(exitDate ? 'animalDetail.lastPlacement' : 'animalDetail.placement')} />
      <RowGroup>
        <ListRow
          icon="layers-outline"
          iconTone={lotId ? 'success' : 'neutral'}
          title={lotName ?? t('herd.named.lots.none')}
          subtitle={lotId ? t('herd.labels.lot') : undefined}
          onPress={lotId ? () => navigation.push('LotDetail', { lotId }) : undefined}
        />
        <ListRow
          icon="fence"
          iconTone={paddockId ? 'success' : 'neutral'}
          title={paddockName ?? t('herd.named.paddocks.none')}
          subtitle={paddockId ? t('herd.labels.paddock') : undefined}
          onPress={paddockId ? () => navigation.push('PaddockDetail', { paddockId }) : undefined}
        />
      </RowGroup>
    </>
  );
}
