import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, ToolbarButton } from '@/components/ui';

import { ANIMAL_SORTS, type AnimalSort } from '../../animalQuery';

interface SortButtonProps {
  sort: AnimalSort;
  onChange: (sort: AnimalSort) => void;
}

export function SortButton({ sort, onChange }: SortButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ToolbarButton
        icon="swap-vertical"
        label={t('herd.list.sortedBy', { sort: t(`herd.list.sorts.${sort}`) })}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('herd.list.sort')}
        options={ANIMAL_SORTS.map((value) => ({ value, label: t(`herd.list.sorts.${value}`) }))}
        value={sort}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
