import { BREEDING_STATUSES, type BreedingStatus } from '@aboio/domain/breeding';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  CardList,
  FilterChip,
  HeaderMetric,
  MetricRow,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { usePagedItems } from '@/hooks/usePagedItems';
import { formatCount } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId, useCanRecordFieldWork, useToday } from '@/store';

import { BreedingStatusPill } from '../components/BreedingStatusPill';
import { EmptyFemaleList } from '../components/EmptyFemaleList';
import { CLEARED_SEARCH, FemaleListControls } from '../components/FemaleListControls';
import { FemaleRow } from '../components/FemaleRow';
import { formatKeyDate } from '../labels';
import type { Female } from '../repositories/femaleRepository';
import type { StatusCounts } from '../services/femaleList';
import { useCountFemalesByStatusQuery, useListFemalesInfiniteQuery } from '../store/breedingApi';

function StatusHeader({ counts }: { counts: StatusCounts | undefined }): ReactNode {
  const { t } = useTranslation();

  return (
    <ScreenHeader
      title={t('breeding.title')}
      subtitle={counts && t('breeding.femaleCount', { count: counts.femaleCount })}
    >
      <MetricRow>
        {BREEDING_STATUSES.map((status) => (
          <HeaderMetric
            key={status}
            label={t(`breeding.statusGroups.${status}`)}
            value={formatCount(counts && (counts.countsByStatus[status] ?? 0))}
          />
        ))}
      </MetricRow>
    </ScreenHeader>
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
      trailing={status && <BreedingStatusPill status={status} />}
      onPress={() => navigation.navigate('AnimalDetail', { animalId: female.id })}
    />
  );
}

function RecordActions({ lotId }: { lotId: string | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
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
  );
}

export function BreedingScreen(): ReactNode {
  const { t } = useTranslation();
  const canRecord = useCanRecordFieldWork();
  const [search, setSearch] = useState(CLEARED_SEARCH);
  const [status, setStatus] = useState<BreedingStatus | null>(null);
  const appliedSearch = useDeferredValue(search);
  const args = { farmId: useActiveFarmId(), date: useToday(), lotId: appliedSearch.lotId };
  // A covered screen stays mounted, and would otherwise reload after each check on the next one.
  const query = useListFemalesInfiniteQuery(
    { ...args, ...appliedSearch, status },
    { skip: !useIsFocused() },
  );
  // The counts read every female, so they wait for the first page.
  const { data: counts } = useCountFemalesByStatusQuery(args, { skip: !query.currentData });
  const { items: females, pagingProps } = usePagedItems(
    query,
    query.error ? undefined : query.data,
  );
  const hasFilter = Boolean(appliedSearch.searchText || appliedSearch.lotId || status);
  // Until `currentData` arrives, `females` is the result of the previous filter.
  const hasNoFemales = !hasFilter && query.currentData !== undefined && females?.length === 0;

  function clearFilter(): void {
    setSearch(CLEARED_SEARCH);
    setStatus(null);
  }

  const controls = (
    <FemaleListControls search={search} onChange={setSearch}>
      <FilterChip
        label={t('breeding.labels.status')}
        options={BREEDING_STATUSES.map((value) => ({
          value,
          label: t(`breeding.statusGroups.${value}`),
        }))}
        value={status}
        onChange={setStatus}
      />
    </FemaleListControls>
  );

  return (
    <Screen>
      <StatusHeader counts={counts} />
      <CardList
        items={females ?? []}
        getKey={({ id }) => id}
        renderItem={(female) => <StatusRow female={female} />}
        header={females && !hasNoFemales && controls}
        empty={<EmptyFemaleList query={query} hasFilter={hasFilter} onClearFilter={clearFilter} />}
        {...pagingProps}
      />
      {canRecord && !hasNoFemales && <RecordActions lotId={search.lotId} />}
    </Screen>
  );
}
