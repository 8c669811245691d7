import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailRow, RowGroup, SectionLabel, Text } from '@/components/ui';
import { AnimalRow } from '@/features/herd/components/AnimalRow';
import type { AnimalSummary } from '@/features/herd/repositories/animalRepository';
import { formatDate } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

import type { AnimalProfile } from '../services/findAnimalProfile';
import { AnimalPlacement } from './AnimalPlacement';

function Relatives({ title, animals }: { title: string; animals: AnimalSummary[] }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <>
      <SectionLabel title={title} />
      <RowGroup>
        {animals.map((animal) => (
          <AnimalRow
            key={animal.id}
            animal={animal}
            onPress={() => navigation.push('AnimalDetail', { animalId: animal.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function AnimalFacts({ animal, dam, offspring }: AnimalProfile): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel title={t('animalDetail.facts')} />
      <RowGroup>
        <DetailRow label={t('herd.labels.sex')} value={t(`herd.sexes.${animal.sex}`)} />
        <DetailRow
          label={t(
            animal.isBirthDateEstimated
              ? 'herd.labels.isBirthDateEstimated'
              : 'herd.labels.birthDate',
          )}
          value={formatDate(animal.birthDate)}
        />
        <DetailRow
          label={t('herd.labels.breed')}
          value={animal.breedName ?? t('herd.named.breeds.none')}
        />
        <DetailRow label={t('animalDetail.entryDate')} value={formatDate(animal.entryDate)} />
        {animal.origin !== null && (
          <DetailRow label={t('herd.labels.origin')} value={animal.origin} />
        )}
        {animal.sisbov !== null && (
          <DetailRow label={t('herd.labels.sisbov')} value={animal.sisbov} />
        )}
        {animal.notes !== '' && (
          <View role="group" aria-label={t('herd.labels.notes')} className="gap-1 py-3">
            <Text variant="helper" color="secondary">
              {t('herd.labels.notes')}
            </Text>
            <Text selectable>{animal.notes}</Text>
          </View>
        )}
      </RowGroup>
      <AnimalPlacement animal={animal} />
      {dam && <Relatives title={t('herd.labels.dam')} animals={[dam]} />}
      {offspring.length > 0 && (
        <Relatives
          title={t('animalDetail.offspring', { count: offspring.length })}
          animals={offspring}
        />
      )}
    </>
  );
}
