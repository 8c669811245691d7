import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import { useCountDuplicatePairsQuery } from '../../store/duplicatesApi';

export function DuplicatesNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { currentData: pairCount } = useCountDuplicatePairsQuery({ farmId: useActiveFarmId() });

  if (!pairCount) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={t('herd.duplicates.notice', { count: pairCount })}
      action={{
        label: t('herd.duplicates.review'),
        onPress: () => navigation.navigate('AnimalDuplicates'),
      }}
    />
  );
}
