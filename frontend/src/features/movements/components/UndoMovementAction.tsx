import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  ActionSheet,
  Button,
  type SheetAction,
  useConfirm,
  useToast,
} from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId, useCanEdit } from '@/store';

import { hasDestination } from '../movementDraft';
import type { MovementDetail } from '../repositories/detailRepository';
import { useUndoMovementsMutation } from '../store/movementsApi';

type UndoEffect = 'reverted' | 'restored' | 'kept' | 'deleted';

export function UndoMovementAction({ detail }: { detail: MovementDetail }): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const canDeleteAnimals = useCanEdit('herd');
  const [undoMovements] = useUndoMovementsMutation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { id, reason, animalIds } = detail.movement;
  const count = detail.dependentCount || animalIds.length;

  async function confirmUndo(effect: UndoEffect): Promise<void> {
    const consequence = t(`movements.undo.effects.${effect}`, { count });
    const isTrade = reason === 'purchase' || reason === 'sale';
    const isConfirmed = await confirm({
      title: t('movements.undo.title'),
      message: isTrade ? t('movements.undo.withTrade', { consequence }) : consequence,
      confirmLabel: t('common.actions.undo'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const deletesAnimals = effect === 'deleted';
      await undoMovements({ farmId, movementIds: [id], deletesAnimals }).unwrap();
      navigation.goBack();
      showToast({ message: t('movements.undo.done') });
    }
  }

  async function startUndo(): Promise<void> {
    if (detail.dependentCount === 0) {
      await confirmUndo(hasDestination(reason) ? 'reverted' : 'restored');
    } else if (canDeleteAnimals) {
      setIsChoosing(true);
    } else {
      await confirmUndo('kept');
    }
  }

  const choices: SheetAction[] = [
    { icon: 'cow', label: t('movements.undo.keep'), onPress: () => confirmUndo('kept') },
    {
      icon: 'trash-outline',
      label: t('movements.undo.delete', { count }),
      isDestructive: true,
      onPress: () => confirmUndo('deleted'),
    },
  ];
  return (
    <ActionBar>
      <Button
        variant="dangerOutline"
        icon="arrow-undo-outline"
        label={t('movements.undo.action')}
        onPress={startUndo}
      />
      <ActionSheet
        isOpen={isChoosing}
        title={t('movements.undo.question', { count })}
        actions={choices}
        onClose={() => setIsChoosing(false)}
      />
    </ActionBar>
  );
}
