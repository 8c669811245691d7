import { BREEDING_STATUSES, type BreedingStatus } from '@aboio/domain/breeding';
import { useIsFocused } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  CardList,
  ChipRow,
  EmptyView,
  FilterChip,
  HeaderMetric,
  MetricRow,
  NoResultsView,
  RecordFallbackScreen,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { AnimalSearchField } from '@/features/herd/components/AnimalSearchField';
import { useNameOptions } from '@/features/herd/hooks/useNameOptions';
import { formatCount } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId, useCanRecordFieldWork, useToday } from '@/store';

import { BreedingStatusPill } from '../components/BreedingStatusPill';
import { FemaleRow } from '../components/FemaleRow';
import { useFemaleSearch } from '../hooks/useFemaleSearch';
import { formatKeyDate } from '../labels';
import type { Female } from '../repositories/femaleRepository';
import { useListFemalesQuery } from '../store/breedingApi';

/** Those closest to calving, or served longest ago, come first. */
function filterByStatus(females: Female[], status: BreedingStatus): Female[] {
  return sortBy(
    females.filter(({ breedingStatus }) => breedingStatus === status),
    [({ expectedCalvingDate }) => expectedCalvingDate === null, 'expectedCalvingDate'],
  );
}

function StatusRow({ female }: { female: Female }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const status = female.breedingStatus;
  return (
    <FemaleRow
      female={female}
      subtitle={status ? formatKeyDate(female, today) : t('breeding.list.noEvents')}
      statusText={status && t(`breeding.statuses.${status}`)}
      trailing={status && <BreedingStatusPill status={status} />}
      onPress={() => navigation.navigate('AnimalDetail', { animalId: female.id })}
    />
  );
}

export function BreedingScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canRecord = useCanRecordFieldWork();
  const [lotId, setLotId] = useState<string | null>(null);
  const [status, setStatus] = useState<BreedingStatus | null>(null);
  const lotOptions = useNameOptions('lots', lotId);
  // This query reads every female, and would otherwise run after each check on the next screen.
  const isFocused = useIsFocused();
  const query = useListFemalesQuery(
    { farmId: useActiveFarmId(), date: useToday(), lotId },
    { skip: !isFocused },
  );
  const females = query.data;
  const { matches, searchProps } = useFemaleSearch(females ?? []);

  if (!females || query.error) {
    return <RecordFallbackScreen title={t('breeding.title')} query={query} />;
  }
  return (
    <Screen>
      <ScreenHeader
        title={t('breeding.title')}
        subtitle={t('breeding.femaleCount', { count: females.length })}
      >
        <MetricRow>
          {BREEDING_STATUSES.map((value) => (
            <HeaderMetric
              key={value}
              label={t(`breeding.statusGroups.${value}`)}
              value={formatCount(
                females.filter((female) => female.breedingStatus === value).length,
              )}
            />
          ))}
        </MetricRow>
      </ScreenHeader>
      <CardList
        items={status ? filterByStatus(matches, status) : matches}
        getKey={({ id }) => id}
        renderItem={(female) => <StatusRow female={female} />}
        header={
          <>
            <AnimalSearchField {...searchProps} />
            <ChipRow>
              <FilterChip
                label={t('herd.labels.lot')}
                options={lotOptions}
                value={lotId}
                onChange={setLotId}
              />
              <FilterChip
                label={t('breeding.labels.status')}
                options={BREEDING_STATUSES.map((value) => ({
                  value,
                  label: t(`breeding.statusGroups.${value}`),
                }))}
                value={status}
                onChange={setStatus}
              />
            </ChipRow>
          </>
        }
        empty={
          lotId || females.length > 0 ? (
            <NoResultsView message={t('breeding.list.noResults')} />
          ) : (
            <EmptyView
              icon="cow"
              title={t('breeding.list.emptyTitle')}
              message={t('breeding.list.emptyMessage')}
            />
          )
        }
      />
      {canRecord && (
        <ActionBar direction="row">
          <Button
            variant="outline"
            icon="stethoscope"
            label={t('breeding.kinds.pregnancyCheck')}
            onPress={() => navigation.navigate('PregnancyCheck', { lotId })}
            className="flex-1"
          />
          <Button
            icon="add"
            label={t('breeding.list.record')}
            onPress={() => navigation.navigate('BreedingEventForm', {})}
            className="flex-1"
          />
        </ActionBar>
      )}
    </Screen>
  );
}
