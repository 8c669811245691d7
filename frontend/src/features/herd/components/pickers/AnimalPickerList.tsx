import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ChipRow, Divider, ListSkeleton, NoResultsView, QueryErrorView } from '@/components/ui';

import { useAnimalList } from '../../hooks/useAnimalList';
import type { IdSelection } from '../../hooks/useIdSelection';
import type { AnimalFilter } from '../../repositories/animalListRepository';
import type { AnimalSummary } from '../../repositories/animalRepository';
import { AnimalFilterChips } from '../AnimalFilterChips';
import { AnimalRow } from '../AnimalRow';
import { AnimalSearchField } from '../AnimalSearchField';
import { SelectionToolbar } from '../SelectionToolbar';

interface AnimalPickerListProps {
  fixedFilter?: AnimalFilter;
  onPressAnimal: (animal: AnimalSummary) => void;
  /** Turns the rows into checkboxes. */
  selection?: IdSelection;
}

/** The searchable list inside a picker sheet. */
export function AnimalPickerList({
  fixedFilter,
  onPressAnimal,
  selection,
}: AnimalPickerListProps): ReactNode {
  const [userFilter, setUserFilter] = useState<AnimalFilter>({});
  const list = useAnimalList({ filter: { ...fixedFilter, ...userFilter } });
  const hasUserFilter = Object.values(userFilter).some(Boolean);

  function renderBody(): ReactNode {
    if (list.error) return <QueryErrorView error={list.error} onRetry={list.refetch} />;
    if (!list.animals) return <ListSkeleton />;
    return (
      <FlashList
        data={list.animals}
        keyExtractor={(animal) => animal.id}
        renderItem={({ item: animal }) => (
          <AnimalRow
            animal={animal}
            isChecked={selection?.selectedIds.has(animal.id)}
            onPress={() => onPressAnimal(animal)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <NoResultsView onClear={hasUserFilter ? () => setUserFilter({}) : undefined} />
        }
        contentContainerStyle={{ paddingHorizontal: 20 }}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={list.pagingProps.onEndReached}
      />
    );
  }

  return (
    <View className="h-[620px] shrink">
      <View className="gap-3 px-5 pb-1 pt-1">
        <AnimalSearchField
          value={userFilter.searchText ?? ''}
          onChangeText={(searchText) => setUserFilter({ ...userFilter, searchText })}
          scanFilter={fixedFilter}
          onScan={onPressAnimal}
          selection={selection}
        />
        <ChipRow>
          <AnimalFilterChips
            filter={userFilter}
            fixedFilter={fixedFilter}
            onChange={setUserFilter}
          />
        </ChipRow>
        {selection && <SelectionToolbar list={list} selection={selection} />}
      </View>
      {renderBody()}
    </View>
  );
}
