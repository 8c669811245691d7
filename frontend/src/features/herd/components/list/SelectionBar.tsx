import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, ActionSheet, Button, IconButton } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useContributions } from '@/registry/useContributions';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAnimalDeletion } from '../../hooks/useAnimalDeletion';
import { useHerdActions } from '../../hooks/useHerdActions';
import { useNextSave } from '../../hooks/useNextSave';

interface SelectionBarProps {
  animalIds: string[];
  onClose: () => void;
}

export function SelectionBar({ animalIds, onClose }: SelectionBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const deletionActions = useAnimalDeletion(animalIds, onClose);
  const contributedActions = useHerdActions(useContributions('selectionActions'), animalIds).map(
    (action) => ({ ...action, onPress: () => openForm(action.onPress) }),
  );
  const closeOnNextSave = useNextSave(onClose);
  const count = animalIds.length;

  /** The selection outlasts a form that the user leaves without saving. */
  function openForm(navigate: () => unknown): void {
    closeOnNextSave();
    navigate();
  }

  useAndroidBack(onClose);

  return (
    <ActionBar direction="row">
      <IconButton
        icon="close"
        color="secondary"
        label={t('herd.selection.cancel')}
        onPress={onClose}
      />
      <Button
        icon="swap-horizontal"
        label={t('herd.selection.move', { count })}
        isDisabled={count === 0}
        onPress={() => openForm(() => navigation.navigate('MovementForm', { animalIds }))}
        className="flex-1"
      />
      <IconButton
        icon="ellipsis-vertical"
        label={t('common.actions.moreOptions')}
        isDisabled={count === 0}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        title={t('herd.animalCount', { count })}
        actions={[...contributedActions, ...deletionActions]}
        onClose={() => setIsMenuOpen(false)}
      />
    </ActionBar>
  );
}
