import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, FilterChip } from '@/components/ui';
import { AnimalSearchField } from '@/features/herd/components/AnimalSearchField';
import { useNameOptions } from '@/features/herd/hooks/useNameOptions';

export interface FemaleSearch {
  searchText: string;
  lotId: string | null;
}

export const CLEARED_SEARCH: FemaleSearch = { searchText: '', lotId: null };

interface FemaleListControlsProps extends PropsWithChildren {
  search: FemaleSearch;
  onChange: (search: FemaleSearch) => void;
}

/** The search field and the lot filter. `children` are more chips. */
export function FemaleListControls({
  search,
  onChange,
  children,
}: FemaleListControlsProps): ReactNode {
  const { t } = useTranslation();
  const lotOptions = useNameOptions('lots', search.lotId);

  return (
    <>
      <AnimalSearchField
        value={search.searchText}
        onChangeText={(searchText) => onChange({ ...search, searchText })}
        // An EID matches one animal, while a tag may be part of other tags.
        onScan={({ eid, tag }) => onChange({ ...search, searchText: eid ?? tag })}
      />
      <ChipRow>
        <FilterChip
          label={t('herd.labels.lot')}
          options={lotOptions}
          value={search.lotId}
          onChange={(lotId) => onChange({ ...search, lotId })}
        />
        {children}
      </ChipRow>
    </>
  );
}
