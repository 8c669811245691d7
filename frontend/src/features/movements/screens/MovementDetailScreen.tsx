import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, RecordFallbackScreen, Screen, ScreenHeader } from '@/components/ui';
import { AnimalRow } from '@/features/herd/components/AnimalRow';
import { formatDate } from '@/i18n';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useFarmScreens } from '@/navigation/useFarmScreens';
import { useContributions } from '@/registry/useContributions';
import { useActiveFarm } from '@/store';

import { CorrectDateAction } from '../components/CorrectDateAction';
import { MovementFacts } from '../components/MovementFacts';
import { UndoMovementAction } from '../components/UndoMovementAction';
import { canCorrectMovementDate, canUndoMovement } from '../movementPolicy';
import { useFindMovementDetailQuery } from '../store/movementsApi';

export function MovementDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: farmId, permissions, access } = useActiveFarm();
  const canOpenAnimal = useFarmScreens().some(({ name }) => name === 'AnimalDetail');
  const sections = useContributions('movementDetailSections');
  const query = useFindMovementDetailQuery({ farmId, ...useRouteParams('MovementDetail') });
  const detail = query.currentData;

  if (query.error || !detail) {
    return <RecordFallbackScreen title={t('herd.labels.movement')} query={query} />;
  }
  const { movement } = detail;
  const isWritable = access.level === 'full';
  const header = (
    <>
      <MovementFacts detail={detail} />
      {sections.map((Section, index) => (
        <Section key={index} movement={movement} />
      ))}
    </>
  );
  return (
    <Screen>
      <ScreenHeader
        title={t(`herd.movementReasons.${movement.reason}`)}
        subtitle={formatDate(movement.date)}
        actions={
          isWritable &&
          canCorrectMovementDate(permissions, movement.reason) && (
            <CorrectDateAction movement={movement} />
          )
        }
      />
      <CardList
        items={detail.animals}
        getKey={(animal) => animal.id}
        getSection={() => ({ title: t('movements.detail.animals') })}
        renderItem={(animal) => (
          <AnimalRow
            animal={animal}
            onPress={
              canOpenAnimal
                ? () => navigation.push('AnimalDetail', { animalId: animal.id })
                : undefined
            }
          />
        )}
        header={header}
      />
      {isWritable && canUndoMovement(permissions, movement.reason) && (
        <UndoMovementAction detail={detail} />
      )}
    </Screen>
  );
}
