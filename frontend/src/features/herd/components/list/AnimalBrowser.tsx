import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, ChipRow, FilterChip, ListSkeleton, QueryErrorView } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useCanRecordFieldWork, useSyncNow } from '@/store';

import type { AnimalSort } from '../../animalQuery';
import { useAnimalList } from '../../hooks/useAnimalList';
import { useIdSelection } from '../../hooks/useIdSelection';
import type { AnimalFilter } from '../../repositories/animalListRepository';
import type { AnimalSummary } from '../../repositories/animalRepository';
import { AnimalFilterChips } from '../AnimalFilterChips';
import { AnimalRow } from '../AnimalRow';
import { AnimalSearchField } from '../AnimalSearchField';
import { SelectionToolbar } from '../SelectionToolbar';
import { AnimalListToolbar } from './AnimalListToolbar';
import { AnimalTotalsBar } from './AnimalTotalsBar';
import { NoAnimalsView } from './NoAnimalsView';
import { SelectionBar } from './SelectionBar';

const STATUS_FILTERS = ['sold', 'dead', 'any'] as const;

interface AnimalBrowserProps {
  fixedFilter?: AnimalFilter;
  notice?: ReactNode;
  /** Hidden while animals are being selected. */
  floatingAction?: ReactNode;
}

/** The animal list with its search, filters, totals, sorting and selection. */
export function AnimalBrowser({
  fixedFilter,
  notice,
  floatingAction,
}: AnimalBrowserProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const syncNow = useSyncNow();
  const canSelect = useCanRecordFieldWork();
  const [filter, setFilter] = useState<AnimalFilter>({});
  const [sort, setSort] = useState<AnimalSort>('tag');
  const [isSelecting, setIsSelecting] = useState(false);
  const selection = useIdSelection();
  const list = useAnimalList({ filter: { ...fixedFilter, ...filter }, sort });

  function openAnimal({ id }: AnimalSummary): void {
    navigation.navigate('AnimalDetail', { animalId: id });
  }

  function toggleAnimal(animalId: string): void {
    setIsSelecting(true);
    selection.toggleId(animalId);
  }

  function stopSelecting(): void {
    setIsSelecting(false);
    selection.clearIds();
  }

  function renderAnimal(animal: AnimalSummary): ReactNode {
    const toggleSelection = (): void => toggleAnimal(animal.id);
    if (isSelecting) {
      return (
        <AnimalRow
          animal={animal}
          isChecked={selection.selectedIds.has(animal.id)}
          onPress={toggleSelection}
        />
      );
    }
    return (
      <AnimalRow
        animal={animal}
        onPress={() => openAnimal(animal)}
        onLongPress={canSelect ? toggleSelection : undefined}
      />
    );
  }

  if (list.error) return <QueryErrorView error={list.error} onRetry={list.refetch} />;
  if (!list.animals) return <ListSkeleton />;

  const hasResults = list.animals.length > 0;
  // It would cover the buttons that widen a search with no results.
  const showsFloatingAction = hasResults || !Object.values(filter).some(Boolean);
  const header = (
    <>
      {notice}
      <AnimalSearchField
        value={filter.searchText ?? ''}
        onChangeText={(searchText) => setFilter({ ...filter, searchText })}
        scanFilter={isSelecting ? fixedFilter : { status: 'any' }}
        onScan={openAnimal}
        selection={isSelecting ? selection : undefined}
      />
      <ChipRow>
        <AnimalFilterChips filter={filter} fixedFilter={fixedFilter} onChange={setFilter} />
        {!fixedFilter?.status && (
          <FilterChip
            label={t('herd.list.status')}
            allLabel={t('herd.list.statuses.active')}
            options={STATUS_FILTERS.map((value) => ({
              value,
              label: t(`herd.list.statuses.${value}`),
            }))}
            value={filter.status ?? null}
            onChange={(status) => setFilter({ ...filter, status })}
          />
        )}
      </ChipRow>
      {hasResults && isSelecting && (
        <>
          <AnimalTotalsBar totals={list.totals} />
          <SelectionToolbar list={list} selection={selection} />
        </>
      )}
      {hasResults && !isSelecting && (
        <AnimalListToolbar
          totals={list.totals}
          sort={sort}
          onChangeSort={setSort}
          onStartSelection={canSelect ? () => setIsSelecting(true) : undefined}
        />
      )}
    </>
  );

  return (
    <>
      <CardList
        items={list.animals}
        getKey={(animal) => animal.id}
        renderItem={renderAnimal}
        header={header}
        empty={<NoAnimalsView filter={filter} onChangeFilter={setFilter} />}
        {...list.pagingProps}
        onRefresh={syncNow}
        hasFloatingAction={Boolean(floatingAction)}
      />
      {isSelecting ? (
        <SelectionBar animalIds={[...selection.selectedIds]} onClose={stopSelecting} />
      ) : (
        showsFloatingAction && floatingAction
      )}
    </>
  );
}
