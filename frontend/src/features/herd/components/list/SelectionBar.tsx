import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, ActionSheet, Button, IconButton } from '@/components/ui';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useAppNavigation } from '@/navigation/routes';
import { useContributions } from '@/registry/useContributions';
import { useCanEdit } from '@/store';

import { useAnimalDeletion } from '../../hooks/useAnimalDeletion';
import { useHerdActions } from '../../hooks/useHerdActions';
import { useNextSave } from '../../hooks/useNextSave';
import { type ClassificationField, ReclassificationSheets } from './ReclassificationSheets';
import { TaggingSheet } from './TaggingSheet';

const BULK_EDITS = [
  { field: 'category', icon: 'cow', labelKey: 'herd.reclassification.category' },
  { field: 'breed', icon: 'ribbon-outline', labelKey: 'herd.reclassification.breed' },
  { field: 'tag', icon: 'pricetags-outline', labelKey: 'herd.tagging.action' },
] as const;

interface SelectionBarProps {
  animalIds: string[];
  onClose: () => void;
}

export function SelectionBar({ animalIds, onClose }: SelectionBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [editedField, setEditedField] = useState<ClassificationField | 'tag' | null>(null);
  const editActions = (useCanEdit('herd') ? BULK_EDITS : []).map(({ field, icon, labelKey }) => ({
    icon,
    label: t(labelKey),
    onPress: () => setEditedField(field),
  }));
  const editProps = { animalIds, onClose: () => setEditedField(null), onSaved: onClose };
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

  useBackHandler(() => {
    if (!navigation.isFocused()) {
      return false;
    }
    onClose();
    return true;
  });

  return (
    <ActionBar direction="row">
      <IconButton
        icon="close"
        color="secondary"
        label={t('herd.selection.cancel')}
        onPress={onClose}
      />
      <Button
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
        actions={[...contributedActions, ...editActions, ...deletionActions]}
        onClose={() => setIsMenuOpen(false)}
      />
      {editedField === 'tag' ? (
        <TaggingSheet {...editProps} />
      ) : (
        <ReclassificationSheets field={editedField} {...editProps} />
      )}
    </ActionBar>
  );
}
