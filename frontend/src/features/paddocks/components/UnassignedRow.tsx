import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { UNASSIGNED } from '@/features/herd/animalQuery';
import { useAppNavigation } from '@/navigation/routes';

interface UnassignedRowProps {
  tableName: 'lots' | 'paddocks';
  headCount: number;
}

/** Opens the active animals that are in no lot, or in no paddock. */
export function UnassignedRow({ tableName, headCount }: UnassignedRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const title = t(`herd.named.${tableName}.none`);
  const filter = tableName === 'lots' ? { lotId: UNASSIGNED } : { paddockId: UNASSIGNED };
  return (
    <ListRow
      icon="cow"
      iconTone="warning"
      title={title}
      subtitle={t('herd.animalCount', { count: headCount })}
      onPress={() => navigation.navigate('AnimalList', { title, ...filter })}
    />
  );
}
