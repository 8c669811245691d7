import { areIndistinguishable } from '@aboio/domain/herd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  CardList,
  EmptyView,
  ListSkeleton,
  QueryErrorView,
  Screen,
  ScreenHeader,
  Text,
  useConfirm,
  useToast,
} from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import { DuplicatePairCard } from '../components/DuplicatePairCard';
import type { DuplicatePair } from '../repositories/duplicateRepository';
import { useListDuplicatePairsQuery, useMergeAnimalsMutation } from '../store/duplicatesApi';

function DuplicateList({ pairs }: { pairs: DuplicatePair[] }): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const [mergeAnimals] = useMergeAnimalsMutation();
  const equalPairs = pairs.filter((pair) => areIndistinguishable(pair.original, pair.duplicate));

  async function confirmAndMerge(selectedPairs: DuplicatePair[]): Promise<void> {
    const count = selectedPairs.length;
    const isConfirmed = await confirm({
      title: t('herd.duplicates.mergeTitle', { count }),
      message: t('herd.duplicates.mergeMessage', { count }),
      confirmLabel: t('herd.duplicates.confirmMerge'),
    });
    if (isConfirmed) {
      await mergeAnimals({
        farmId,
        idPairs: selectedPairs.map(({ original, duplicate }) => [original.id, duplicate.id]),
      }).unwrap();
      showToast({ message: t('herd.duplicates.merged') });
    }
  }

  return (
    <>
      <CardList
        items={pairs}
        getKey={({ original, duplicate }) => original.id + duplicate.id}
        renderItem={(pair) => (
          <DuplicatePairCard pair={pair} onMerge={() => confirmAndMerge([pair])} />
        )}
        header={
          <Text variant="helper" color="secondary">
            {t('herd.duplicates.explanation')}
          </Text>
        }
      />
      {equalPairs.length > 1 && (
        <ActionBar>
          <Button
            variant="outline"
            label={t('herd.duplicates.mergeAll', { count: equalPairs.length })}
            onPress={() => confirmAndMerge(equalPairs)}
          />
        </ActionBar>
      )}
    </>
  );
}

function DuplicatesBody(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const {
    currentData: pairs,
    error,
    refetch,
  } = useListDuplicatePairsQuery({ farmId: useActiveFarmId() });

  if (error) return <QueryErrorView error={error} onRetry={refetch} />;
  if (!pairs) return <ListSkeleton />;
  if (pairs.length > 0) return <DuplicateList pairs={pairs} />;
  return (
    <>
      <EmptyView
        icon="checkmark"
        title={t('herd.duplicates.emptyTitle')}
        message={t('herd.duplicates.emptyMessage')}
      />
      <ActionBar>
        <Button label={t('herd.duplicates.backToHerd')} onPress={() => navigation.goBack()} />
      </ActionBar>
    </>
  );
}

export function AnimalDuplicatesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('herd.duplicates.title')} />
      <DuplicatesBody />
    </Screen>
  );
}
