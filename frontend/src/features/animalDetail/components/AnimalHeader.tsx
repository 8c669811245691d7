import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EarTag, HeaderAction, HeaderMenu, ScreenHeader, Text } from '@/components/ui';
import type { AnimalProps } from '@/features/herd/contributions';
import { useAnimalDeletion } from '@/features/herd/hooks/useAnimalDeletion';
import { useHerdActions } from '@/features/herd/hooks/useHerdActions';
import {
  formatAge,
  formatAnimalLabel,
  formatCategory,
  formatLotName,
  formatPaddockName,
} from '@/features/herd/labels';
import { useIsTallScreen } from '@/hooks/useIsTallScreen';
import { formatEid, joinDetails } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useContributions } from '@/registry/useContributions';
import { useCanEdit, useToday } from '@/store';

function preventBreakBeforeNumber(name: string): string {
  return name.replace(/ (?=\d+$)/, '\u00a0');
}

function AnimalActions({ animal }: AnimalProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = useCanEdit('herd');
  const menuActions = [
    ...useHerdActions(useContributions('animalActions'), animal),
    ...useAnimalDeletion([animal.id], () => navigation.goBack()),
  ];

  return (
    <>
      {canEdit && (
        <HeaderAction
          icon="create-outline"
          label={t('common.actions.edit')}
          onPress={() => navigation.navigate('AnimalForm', { animalId: animal.id })}
        />
      )}
      {menuActions.length > 0 && (
        <HeaderMenu title={formatAnimalLabel(animal)} actions={menuActions} />
      )}
    </>
  );
}

export function AnimalHeader({ animal }: AnimalProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const isTall = useIsTallScreen();
  const description =
    `${formatCategory(animal.category, animal.sex)} ${animal.breedName ?? ''}`.trim();
  const details = joinDetails(
    animal.name && description,
    formatAge(animal, today),
    preventBreakBeforeNumber(formatLotName(animal.lotName)),
    preventBreakBeforeNumber(formatPaddockName(animal.paddockName)),
  );

  return (
    <ScreenHeader
      title={t('herd.tagTitle', { tag: animal.tag })}
      actions={<AnimalActions animal={animal} />}
    >
      <View className="flex-row items-center gap-4">
        <EarTag tag={animal.tag} size={isTall ? 'large' : 'medium'} />
        <View className="flex-1">
          <Text variant={isTall ? 'title' : 'heading'} color="inverse" numberOfLines={2}>
            {animal.name ?? description}
          </Text>
          {details !== '' && (
            <Text variant="helper" color="inverseMuted" numberOfLines={2}>
              {details}
            </Text>
          )}
          <Text variant="helper" color="inverseMuted" selectable>
            {animal.eid
              ? t('animalDetail.eid', { eid: formatEid(animal.eid) })
              : t('animalDetail.noEid')}
          </Text>
        </View>
      </View>
    </ScreenHeader>
  );
}
