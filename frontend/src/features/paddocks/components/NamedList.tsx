import { normalizeText } from '@aboio/domain/text';
import { type ReactNode, useState } from 'react';

import {
  CardList,
  FloatingAction,
  type LabeledAction,
  NoResultsView,
  SearchField,
  type SectionLabelProps,
} from '@/components/ui';
import { useCanEdit, useSyncNow } from '@/store';

const MIN_SEARCHABLE_ITEM_COUNT = 8;

interface NamedListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  getSection?: (item: Item) => SectionLabelProps;
  searchPlaceholder: string;
  /** Shown above the items, except during a search. */
  summary: ReactNode;
  filterChips?: ReactNode;
  /** Those of `items` that `filterChips` select. */
  filteredItems?: readonly Item[];
  /** Shown to a member who may edit the herd. */
  createAction: LabeledAction;
}

/** A list of lots or paddocks that can be searched by name. */
export function NamedList<Item extends { id: string; name: string }>({
  items,
  searchPlaceholder,
  summary,
  filterChips,
  filteredItems = items,
  createAction,
  ...listProps
}: NamedListProps<Item>): ReactNode {
  const syncNow = useSyncNow();
  const canEdit = useCanEdit('herd');
  const [searchText, setSearchText] = useState('');
  const searchKey = normalizeText(searchText);

  const matches = filteredItems.filter(({ name }) => normalizeText(name).includes(searchKey));
  const header = (
    <>
      {items.length >= MIN_SEARCHABLE_ITEM_COUNT && (
        <SearchField
          placeholder={searchPlaceholder}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {searchKey === '' && summary}
      {filterChips}
    </>
  );
  return (
    <>
      <CardList
        items={matches}
        getKey={(item) => item.id}
        header={header}
        empty={<NoResultsView onClear={() => setSearchText('')} />}
        onRefresh={syncNow}
        hasFloatingAction={canEdit}
        {...listProps}
      />
      {canEdit && matches.length > 0 && <FloatingAction {...createAction} />}
    </>
  );
}
