import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '@/components/ui';
import { useRouteParams } from '@/navigation/routes';

import { AnimalBrowser } from '../components/list/AnimalBrowser';

export function AnimalListScreen(): ReactNode {
  const { t } = useTranslation();
  const { title, ...fixedFilter } = useRouteParams('AnimalList');
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={t('herd.labels.animals')} />
      <AnimalBrowser fixedFilter={fixedFilter} />
    </Screen>
  );
}
