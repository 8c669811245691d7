import { useTranslation } from 'react-i18next';

import { type SheetAction, useConfirm, useToast } from '@/components/ui';
import { useActiveFarmId, useCanEdit } from '@/store';

import { useDeleteAnimalsMutation } from '../store/animalsApi';

/** Returns the menu action that confirms and deletes, or none for a member who may not delete. */
export function useAnimalDeletion(animalIds: string[], onDeleted: () => void): SheetAction[] {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const canDelete = useCanEdit('herd');
  const confirm = useConfirm();
  const { showToast } = useToast();
  const [deleteAnimals] = useDeleteAnimalsMutation();
  const count = animalIds.length;

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('herd.deletion.title', { count }),
      message: t('herd.deletion.message', { count }),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAnimals({ farmId, animalIds }).unwrap();
      showToast({ message: t('herd.deletion.done', { count }) });
      onDeleted();
    }
  }

  const action: SheetAction = {
    label: t('herd.deletion.action', { count }),
    description: t('herd.deletion.description'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: confirmAndDelete,
  };
  return canDelete ? [action] : [];
}
