import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { AnimalRow } from '@/features/herd/components/AnimalRow';
import { AnimalPickerSheet } from '@/features/herd/components/pickers/AnimalPickerSheets';
import type { AnimalSummary } from '@/features/herd/repositories/animalRepository';

interface AnimalLinkRowProps {
  animal: AnimalSummary | null;
  onSelect: (animal: AnimalSummary) => void;
}

export function AnimalLinkRow({ animal, onSelect }: AnimalLinkRowProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {animal ? (
        <AnimalRow animal={animal} trailing={undefined} onPress={() => setIsOpen(true)} />
      ) : (
        <ListRow
          icon="search-outline"
          title={t('readings.target.pickAnimal')}
          titleColor="brand"
          subtitle={t('readings.target.animalHint')}
          onPress={() => setIsOpen(true)}
        />
      )}
      <AnimalPickerSheet
        isOpen={isOpen}
        title={t('readings.labels.animal')}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
