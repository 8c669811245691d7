import { useIsFocused } from '@react-navigation/native';
import { uniq } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardList,
  HeaderMetric,
  ListRow,
  MetricRow,
  NoResultsView,
  Notice,
  Screen,
  SearchField,
} from '@/components/ui';
import { useHasDairyLotQuery } from '@/features/lots/store/lotsApi';
import { formatCount, formatFixed } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { TabHeader } from '@/navigation/TabHeader';
import { useContributions } from '@/registry/useContributions';
import { useActiveFarm, useSyncNow, useToday } from '@/store';

import { GroupChips } from '../components/GroupChips';
import type { ReportGroup } from '../model';
import { listCatalog } from '../services/catalog';
import { useGetFarmOverviewQuery } from '../store/reportsApi';

export function ReportCatalogScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const syncNow = useSyncNow();
  const { id: farmId, permissions } = useActiveFarm();
  const [searchText, setSearchText] = useState('');
  const [selectedGroup, setSelectedGroup] = useState<ReportGroup | null>(null);
  const { currentData: hasDairyLot } = useHasDairyLotQuery({ farmId });
  const definitions = listCatalog(useContributions('reports'), permissions, searchText).filter(
    ({ group }) => group !== 'milk' || hasDairyLot,
  );
  // A search covers every group.
  const groups = searchText === '' ? uniq(definitions.map(({ group }) => group)) : [];
  const activeGroup = groups.find((group) => group === selectedGroup) ?? null;
  // A tab stays mounted, and this query would otherwise run after each weighing at the chute.
  const isFocused = useIsFocused();
  const {
    data: overview,
    error,
    refetch,
  } = useGetFarmOverviewQuery({ farmId, today: useToday() }, { skip: !isFocused });

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Reports')}>
        <MetricRow>
          <HeaderMetric
            label={t('reports.catalog.headCount')}
            value={formatCount(overview?.headCount)}
            unit={t('common.units.head')}
          />
          <HeaderMetric
            label={t('reports.catalog.gain')}
            value={formatFixed(overview?.gainKgPerDay, 3)}
            unit={t('common.units.kg')}
          />
          <HeaderMetric
            label={t('reports.catalog.stocking')}
            value={formatFixed(overview?.animalUnitsPerHa, 2)}
            unit={t('reports.units.animalUnitsPerHa')}
          />
        </MetricRow>
      </TabHeader>
      <CardList
        items={definitions.filter(({ group }) => activeGroup === null || group === activeGroup)}
        getKey={({ id }) => id}
        getSection={({ group }) => ({ title: t(`reports.groups.${group}`) })}
        renderItem={({ id, icon, texts }) => (
          <ListRow
            icon={icon}
            title={texts.title}
            subtitle={texts.question}
            onPress={() => navigation.navigate('Report', { reportId: id })}
          />
        )}
        header={
          <>
            {error && (
              <Notice
                tone="error"
                message={t('reports.catalog.overviewError')}
                action={{ label: t('common.actions.retry'), onPress: refetch }}
              />
            )}
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('reports.catalog.search')}
            />
            {groups.length > 0 && (
              <GroupChips groups={groups} value={activeGroup} onChange={setSelectedGroup} />
            )}
          </>
        }
        empty={<NoResultsView />}
        onRefresh={syncNow}
      />
    </Screen>
  );
}
