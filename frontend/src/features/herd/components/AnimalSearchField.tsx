import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField, useToast } from '@/components/ui';
import { EidScanButton } from '@/features/devices/components/EidScanButton';
import { useEidScan } from '@/features/devices/hooks/useEidScan';
import { formatEid } from '@/i18n';
import { useActiveFarmId } from '@/store';

import type { IdSelection } from '../hooks/useIdSelection';
import type { AnimalFilter } from '../repositories/animalListRepository';
import type { AnimalSummary } from '../repositories/animalRepository';
import { useLazyFindScannedAnimalQuery } from '../store/animalsApi';

interface AnimalSearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** A scanned animal counts only if it matches this. */
  scanFilter?: AnimalFilter;
  onScan: (animal: AnimalSummary) => void;
  /** When given, each scanned animal joins it and `onScan` is not called. */
  selection?: IdSelection;
}

/** Searches as the user types, and takes EIDs from the reader. */
export function AnimalSearchField({
  scanFilter = {},
  onScan,
  selection,
  ...searchProps
}: AnimalSearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const { showToast } = useToast();
  const [findScannedAnimal] = useLazyFindScannedAnimalQuery();

  async function handleEid(eid: string): Promise<void> {
    const animal = await findScannedAnimal({ farmId, eid, filter: scanFilter }).unwrap();
    if (animal && selection) {
      selection.addIds([animal.id]);
    } else if (animal) {
      onScan(animal);
    } else if (selection) {
      showToast({
        tone: 'error',
        message: t('herd.selection.eidNotListed', { eid: formatEid(eid) }),
      });
    } else {
      searchProps.onChangeText(eid);
    }
  }

  useEidScan(handleEid);

  return (
    <SearchField
      placeholder={t('herd.list.searchPlaceholder')}
      trailing={
        <EidScanButton
          onEid={handleEid}
          isContinuous={selection !== undefined}
          statusText={selection && t('herd.animalCount', { count: selection.selectedIds.size })}
        />
      }
      {...searchProps}
    />
  );
}
