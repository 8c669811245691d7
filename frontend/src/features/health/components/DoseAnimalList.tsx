import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/ui';
import { AnimalRow } from '@/features/herd/components/AnimalRow';
import type { AnimalSummary } from '@/features/herd/repositories/animalRepository';
import { useAppNavigation } from '@/navigation/routes';

interface DoseAnimalListProps {
  animals: AnimalSummary[];
  header: ReactNode;
}

export function DoseAnimalList({ animals, header }: DoseAnimalListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const section = { title: t('herd.animalCount', { count: animals.length }) };
  return (
    <CardList
      items={animals}
      getKey={({ id }) => id}
      getSection={() => section}
      renderItem={(animal) => (
        <AnimalRow
          animal={animal}
          onPress={() => navigation.push('AnimalDetail', { animalId: animal.id })}
        />
      )}
      header={header}
    />
  );
}
