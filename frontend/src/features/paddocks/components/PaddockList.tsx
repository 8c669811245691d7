import { sumHerdTotals } from '@aboio/domain/stocking';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, ListRow, RowGroup } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';

import { filterPaddocks, PADDOCK_FILTERS, type PaddockFilter } from '../paddockFilter';
import type { PaddockSummary } from '../repositories/paddockRepository';
import { UnweighedNote } from './HerdFigures';
import { NamedList } from './NamedList';
import { PaddockRow } from './PaddockRow';
import { StockingMetrics } from './StockingMetrics';

interface PaddockListProps {
  paddocks: PaddockSummary[];
  onCreate: () => void;
}

export function PaddockList({ paddocks, onCreate }: PaddockListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<PaddockFilter>('all');
  const isFilterable = PADDOCK_FILTERS.every((value) => filterPaddocks(paddocks, value).length > 0);

  const summary = (
    <>
      <StockingMetrics paddocks={paddocks} />
      <UnweighedNote totals={sumHerdTotals(paddocks.filter(({ areaHa }) => areaHa !== null))} />
      <RowGroup>
        <ListRow
          icon="map-outline"
          title={t('paddocks.map.title')}
          subtitle={t('paddocks.map.description')}
          onPress={() => navigation.navigate('PaddockMap')}
        />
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
      items={filterPaddocks(paddocks, isFilterable ? filter : 'all')}
      renderItem={(paddock) => <PaddockRow paddock={paddock} />}
      searchPlaceholder={t('paddocks.search')}
      summary={summary}
      filterChips={filterChips}
      createAction={{ label: t('paddocks.new'), onPress: onCreate }}
    />
  );
}
