import { sumHerdTotals } from '@aboio/domain/stocking';
import { partition } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, ListRow, RowGroup, Text } from '@/components/ui';
import { UNASSIGNED } from '@/features/herd/animalQuery';
import { useGetAnimalTotalsQuery } from '@/features/herd/store/animalsApi';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import { filterPaddocks, PADDOCK_FILTERS, type PaddockFilter } from '../paddockFilter';
import type { PaddockSummary } from '../repositories/paddockRepository';
import { UnweighedNote } from './HerdFigures';
import { NamedList } from './NamedList';
import { PaddockRow } from './PaddockRow';
import { StockingMetrics } from './StockingMetrics';
import { UnassignedRow } from './UnassignedRow';

interface PaddockListProps {
  paddocks: PaddockSummary[];
  onCreate: () => void;
}

export function PaddockList({ paddocks, onCreate }: PaddockListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { currentData: unassigned } = useGetAnimalTotalsQuery({
    farmId: useActiveFarmId(),
    filter: { paddockId: UNASSIGNED },
  });
  const [filter, setFilter] = useState<PaddockFilter>('all');
  const isFilterable = PADDOCK_FILTERS.every((value) => filterPaddocks(paddocks, value).length > 0);
  const [measuredPaddocks, unmeasuredPaddocks] = partition(
    paddocks,
    ({ areaHa }) => areaHa !== null,
  );
  const unmeasuredCount = sumHerdTotals(unmeasuredPaddocks).headCount;

  const summary = (
    <>
      <StockingMetrics paddocks={paddocks} />
      {unmeasuredCount > 0 && (
        <Text variant="helper" color="secondary">
          {t('paddocks.metrics.unmeasured', { count: unmeasuredCount })}
        </Text>
      )}
      <UnweighedNote totals={sumHerdTotals(measuredPaddocks)} />
      <RowGroup>
        <ListRow
          icon="map-outline"
          title={t('paddocks.map.title')}
          subtitle={t('paddocks.map.description')}
          onPress={() => navigation.navigate('PaddockMap')}
        />
        {unassigned && unassigned.headCount > 0 && (
          <UnassignedRow tableName="paddocks" headCount={unassigned.headCount} />
        )}
      </RowGroup>
    </>
  );
  const filterChips = isFilterable && (
    <ChipRow>
      {PADDOCK_FILTERS.map((value) => (
        <Chip
          key={value}
          label={t(`paddocks.filters.${value}`)}
          isSelected={value === filter}
          onPress={() => setFilter(value)}
        />
      ))}
    </ChipRow>
  );
  return (
    <NamedList
      items={paddocks}
      filteredItems={filterPaddocks(paddocks, isFilterable ? filter : 'all')}
      renderItem={(paddock) => <PaddockRow paddock={paddock} />}
      searchPlaceholder={t('paddocks.search')}
      summary={summary}
      filterChips={filterChips}
      createAction={{ label: t('paddocks.new'), onPress: onCreate }}
    />
  );
}
