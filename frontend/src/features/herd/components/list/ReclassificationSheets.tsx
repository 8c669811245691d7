import { CATEGORIES, findSexOfCategory } from '@aboio/domain/herd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, useConfirm, useToast } from '@/components/ui';
import { useActiveFarmId } from '@/store';

import { useNameOptions } from '../../hooks/useNameOptions';
import { formatCategory } from '../../labels';
import type { Classification } from '../../services/reclassifyAnimals';
import { useReclassifyAnimalsMutation } from '../../store/animalsApi';

export type ClassificationField = 'category' | 'breed';

interface ReclassificationSheetsProps {
  animalIds: string[];
  /** The field whose sheet is open. */
  field: ClassificationField | null;
  onClose: () => void;
  onSaved: () => void;
}

/** Gives one category or breed to many animals. */
export function ReclassificationSheets({
  animalIds,
  field,
  onClose,
  onSaved,
}: ReclassificationSheetsProps): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const confirm = useConfirm();
  const { showToast, showError } = useToast();
  const [reclassifyAnimals] = useReclassifyAnimalsMutation();
  const breedOptions = useNameOptions('breeds');
  const count = animalIds.length;
  const sheetProps = { subtitle: t('herd.animalCount', { count }), onClose };

  async function confirmAndSave(classification: Classification, label = ''): Promise<void> {
    const sex = 'category' in classification && findSexOfCategory(classification.category);
    const isConfirmed = await confirm({
      title: t('herd.reclassification.question', { label }),
      message: sex
        ? t(`herd.reclassification.onlySex.${sex}`)
        : t('herd.reclassification.scope', { count }),
      confirmLabel: t('herd.reclassification.confirm'),
    });
    if (isConfirmed) {
      const changedCount = await reclassifyAnimals({ farmId, animalIds, classification }).unwrap();
      showToast({ message: t('herd.reclassification.done', { count: changedCount, label }) });
      onSaved();
    }
  }

  return (
    <>
      <OptionSheet
        isOpen={field === 'category'}
        title={t('herd.reclassification.category')}
        options={CATEGORIES.map((value) => ({ value, label: formatCategory(value) }))}
        onSelect={(category) =>
          confirmAndSave({ category }, formatCategory(category)).catch(showError)
        }
        {...sheetProps}
      />
      <OptionSheet
        isOpen={field === 'breed'}
        title={t('herd.reclassification.breed')}
        options={breedOptions}
        onSelect={(breedId) => {
          const label = breedOptions.find(({ value }) => value === breedId)?.label;
          confirmAndSave({ breedId }, label).catch(showError);
        }}
        {...sheetProps}
      />
    </>
  );
}
