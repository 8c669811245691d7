import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui';

import { ANIMAL_SORTS, type AnimalSort } from '../../animalQuery';
import type { AnimalTotals } from '../../repositories/animalListRepository';
import { AnimalTotalsBar } from './AnimalTotalsBar';

interface AnimalListToolbarProps {
  totals?: AnimalTotals;
  sort: AnimalSort;
  onChangeSort: (sort: AnimalSort) => void;
  /** Absent for a member who may not select animals. */
  onStartSelection?: () => void;
}

export function AnimalListToolbar({
  totals,
  sort,
  onChangeSort,
  onStartSelection,
}: AnimalListToolbarProps): ReactNode {
  const { t } = useTranslation();
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const sortAction = {
    icon: 'swap-vertical' as const,
    label: t('herd.list.sortedBy', { sort: t(`herd.list.sorts.${sort}`) }),
    onPress: () => setIsSortSheetOpen(true),
  };
  const selectAction = onStartSelection && {
    icon: 'checkbox-outline' as const,
    label: t('herd.selection.start'),
    onPress: onStartSelection,
  };
  return (
    <>
      <AnimalTotalsBar totals={totals} actions={compact([sortAction, selectAction])} />
      <OptionSheet
        isOpen={isSortSheetOpen}
        title={t('herd.list.sort')}
        options={ANIMAL_SORTS.map((value) => ({ value, label: t(`herd.list.sorts.${value}`) }))}
        value={sort}
        onSelect={onChangeSort}
        onClose={() => setIsSortSheetOpen(false)}
      />
    </>
  );
}
