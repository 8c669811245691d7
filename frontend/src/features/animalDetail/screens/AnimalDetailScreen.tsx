import { weighingTable } from '@aboio/domain/weight';
import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, Notice, RecordFallbackScreen, Screen } from '@/components/ui';
import { AnimalNotices } from '@/features/herd/components/AnimalNotices';
import { formatDate } from '@/i18n';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useContributions } from '@/registry/useContributions';
import { useActiveFarm, useActiveFarmId, useCanRecordFieldWork } from '@/store';

import { AnimalFacts } from '../components/AnimalFacts';
import { AnimalHeader } from '../components/AnimalHeader';
import { AnimalTimeline } from '../components/AnimalTimeline';
import { WeightSummary } from '../components/WeightSummary';
import type { AnimalProfile } from '../services/findAnimalProfile';
import { useFindAnimalProfileQuery } from '../store/animalDetailApi';

function AnimalOverview({ animal, weights }: AnimalProfile): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useActiveFarm();
  const sections = sortBy(useContributions('animalDetailSections'), ['order']);
  return (
    <>
      {animal.exitDate !== null && (
        <Notice
          tone="neutral"
          icon="exit-outline"
          title={t('animalDetail.exitTitle', {
            status: t(`herd.statuses.${animal.sex}.${animal.status}`),
            date: formatDate(animal.exitDate),
          })}
          message={t('animalDetail.exitMessage')}
        />
      )}
      <AnimalNotices animal={animal} />
      {weighingTable.canRead(permissions) && <WeightSummary weights={weights} />}
      {sections.map(({ component: Section }, index) => (
        <Section key={index} animal={animal} />
      ))}
    </>
  );
}

function AnimalActionBar({ animalId }: { animalId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ActionBar direction="row">
      <Button
        variant="outline"
        icon="swap-horizontal"
        label={t('animalDetail.move')}
        onPress={() => navigation.navigate('MovementForm', { animalIds: [animalId] })}
        className="flex-1"
      />
      <Button
        icon="scale"
        label={t('animalDetail.weigh')}
        onPress={() => navigation.navigate('NewWeighing', { animalId })}
        className="flex-1"
      />
    </ActionBar>
  );
}

export function AnimalDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { animalId } = useRouteParams('AnimalDetail');
  const canRecord = useCanRecordFieldWork();
  const query = useFindAnimalProfileQuery({ farmId: useActiveFarmId(), animalId });
  const profile = query.currentData;

  if (!profile || query.error) {
    return <RecordFallbackScreen title={t('herd.labels.animal')} query={query} />;
  }
  const { animal } = profile;
  return (
    <Screen>
      <AnimalHeader animal={animal} />
      <AnimalTimeline
        animalId={animal.id}
        header={<AnimalOverview {...profile} />}
        footer={<AnimalFacts {...profile} />}
      />
      {canRecord && animal.status === 'active' && <AnimalActionBar animalId={animal.id} />}
    </Screen>
  );
}
