import type { ReactNode } from 'react';

import { ListSkeleton, QueryErrorView } from '@/components/ui';
import { useActiveFarmId, useCanEdit } from '@/store';

import { useHasAnimalsQuery } from '../store/animalsApi';
import { EmptyHerd } from './EmptyHerd';
import { AnimalBrowser } from './list/AnimalBrowser';
import { DuplicatesNotice } from './list/DuplicatesNotice';
import { RegisterAction } from './list/RegisterAction';

export function AnimalsSection(): ReactNode {
  const canEdit = useCanEdit('herd');
  const {
    currentData: hasAnimals,
    error,
    refetch,
  } = useHasAnimalsQuery({ farmId: useActiveFarmId() });

  if (error) return <QueryErrorView error={error} onRetry={refetch} />;
  if (hasAnimals === undefined) return <ListSkeleton />;
  if (!hasAnimals) return <EmptyHerd />;
  return (
    <AnimalBrowser
      notice={canEdit && <DuplicatesNotice />}
      floatingAction={canEdit && <RegisterAction />}
    />
  );
}
