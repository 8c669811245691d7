import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, type SheetProps } from '@/components/ui';

import { useIdSelection } from '../../hooks/useIdSelection';
import type { AnimalFilter } from '../../repositories/animalListRepository';
import type { AnimalSummary } from '../../repositories/animalRepository';
import { AnimalPickerList } from './AnimalPickerList';

interface PickerSheetProps extends SheetProps {
  /** Limits the choice. The default offers every active animal. */
  filter?: AnimalFilter;
}

interface AnimalPickerSheetProps extends PickerSheetProps {
  onSelect: (animal: AnimalSummary) => void;
  footer?: ReactNode;
}

/** Picks one animal and closes. */
export function AnimalPickerSheet({
  filter,
  onSelect,
  ...sheetProps
}: AnimalPickerSheetProps): ReactNode {
  return (
    <BottomSheet isScrollable={false} {...sheetProps}>
      <AnimalPickerList
        fixedFilter={filter}
        onPressAnimal={(animal) => {
          sheetProps.onClose();
          onSelect(animal);
        }}
      />
    </BottomSheet>
  );
}

interface AnimalMultiPickerSheetProps extends PickerSheetProps {
  animalIds: readonly string[];
  /** Called however the sheet closes, so a stray tap never loses a long selection. */
  onChange: (animalIds: string[]) => void;
}

function OpenMultiPickerSheet({
  filter,
  animalIds,
  onChange,
  onClose,
  ...sheetProps
}: AnimalMultiPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const selection = useIdSelection(animalIds);

  function applySelection(): void {
    onClose();
    onChange([...selection.selectedIds]);
  }

  return (
    <BottomSheet
      isScrollable={false}
      onClose={applySelection}
      footer={
        <Button
          label={t('herd.selection.done', { count: selection.selectedIds.size })}
          onPress={applySelection}
        />
      }
      {...sheetProps}
    >
      <AnimalPickerList
        fixedFilter={filter}
        selection={selection}
        onPressAnimal={(animal) => selection.toggleId(animal.id)}
      />
    </BottomSheet>
  );
}

export function AnimalMultiPickerSheet(props: AnimalMultiPickerSheetProps): ReactNode {
  return props.isOpen && <OpenMultiPickerSheet {...props} />;
}
