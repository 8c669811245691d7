import { createTagKey } from '@aboio/domain/herd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, StatusPill, Text } from '@/components/ui';
import { formatEid } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';

import type { DuplicatePair } from '../repositories/duplicateRepository';
import { AnimalRow } from './AnimalRow';

interface DuplicatePairCardProps {
  pair: DuplicatePair;
  onMerge: () => Promise<void>;
}

export function DuplicatePairCard({
  pair: { original, duplicate },
  onMerge,
}: DuplicatePairCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sharedField = createTagKey(original.tag) === createTagKey(duplicate.tag) ? 'tag' : 'eid';

  return (
    <View className="py-4">
      <StatusPill
        tone="warning"
        icon="copy-outline"
        label={t(`herd.duplicates.shared.${sharedField}`)}
      />
      {[original, duplicate].map((animal) => (
        <AnimalRow
          key={animal.id}
          animal={animal}
          onPress={() => navigation.navigate('AnimalDetail', { animalId: animal.id })}
        >
          {animal.eid !== null && (
            <Text variant="caption" color="muted">
              {formatEid(animal.eid)}
            </Text>
          )}
          <Text variant="caption" color="muted">
            {t(animal === original ? 'herd.duplicates.original' : 'herd.duplicates.duplicate')}
          </Text>
        </AnimalRow>
      ))}
      <View className="gap-2 pt-1">
        <Button icon="git-merge-outline" label={t('herd.duplicates.merge')} onPress={onMerge} />
        <Button
          variant="outline"
          label={t(`herd.duplicates.rename.${sharedField}`)}
          onPress={() => navigation.navigate('AnimalForm', { animalId: duplicate.id })}
        />
      </View>
    </View>
  );
}
