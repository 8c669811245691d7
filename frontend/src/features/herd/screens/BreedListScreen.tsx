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
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { joinDetails } from '@/i18n';
import { useActiveFarmId, useCanEdit } from '@/store';

import { BreedSheet } from '../components/BreedSheet';
import type { BreedSummary } from '../repositories/breedRepository';
import { useListBreedsQuery } from '../store/breedsApi';

function BreedList({ onEdit }: { onEdit?: (breed: BreedSummary) => void }): ReactNode {
  const { t } = useTranslation();
  const { currentData: breeds, error, refetch } = useListBreedsQuery({ farmId: useActiveFarmId() });

  if (error) return <QueryErrorView error={error} onRetry={refetch} />;
  if (!breeds) return <ListSkeleton />;
  return (
    <CardList
      items={breeds}
      getKey={(breed) => breed.id}
      getSection={(breed) => ({
        title: t(breed.headCount > 0 ? 'herd.breeds.inUse' : 'herd.breeds.unused'),
      })}
      renderItem={(breed) => (
        <ListRow
          title={breed.name}
          subtitle={joinDetails(
            breed.headCount > 0 && t('herd.animalCount', { count: breed.headCount }),
            t('herd.breeds.gestation', { dayCount: breed.gestationDays }),
          )}
          onPress={onEdit && (() => onEdit(breed))}
        />
      )}
      empty={
        <EmptyView title={t('herd.breeds.emptyTitle')} message={t('herd.breeds.emptyMessage')} />
      }
    />
  );
}

export function BreedListScreen(): ReactNode {
  const { t } = useTranslation();
  const canEdit = useCanEdit('herd');
  const [sheet, setSheet] = useState<{ breed?: BreedSummary } | null>(null);
  return (
    <Screen>
      <ScreenHeader title={t('herd.breeds.title')} />
      <BreedList onEdit={canEdit ? (breed) => setSheet({ breed }) : undefined} />
      {canEdit && (
        <ActionBar>
          <Button icon="add" label={t('herd.named.breeds.create')} onPress={() => setSheet({})} />
        </ActionBar>
      )}
      {sheet && <BreedSheet breed={sheet.breed} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
