import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui';
import { useDevices } from '@/features/devices/hooks/useDevices';
import { AnimalPickerSheet } from '@/features/herd/components/pickers/AnimalPickerSheets';

import type { ChuteAnimal } from '../../repositories/chuteRepository';
import type { ChuteController } from '../../services/ChuteController';
import type { ChuteSnapshot } from '../../services/chuteSnapshot';
import { AttachEidSheet } from './AttachEidSheet';
import { QuickRegistrationSheet } from './QuickRegistrationSheet';
import { TagKeypadSheet } from './TagKeypadSheet';
import { WeightKeypadSheet } from './WeightKeypadSheet';

/** A sheet keeps the visit that it was opened for, because the chute goes on behind it. */
export type ChuteSheet =
  | { kind: 'tag' | 'search'; visitId: number }
  | { kind: 'weight'; visitId: number; animal: ChuteAnimal }
  | { kind: 'register'; visitId: number; eid: string | null; tag: string }
  | { kind: 'attach'; eid: string };

interface ChuteSheetsProps {
  sheet: ChuteSheet;
  onChangeSheet: Dispatch<SetStateAction<ChuteSheet | null>>;
  controller: ChuteController;
  snapshot: ChuteSnapshot;
  sessionLotId: string | null;
}

export function ChuteSheets({
  sheet,
  onChangeSheet,
  controller,
  snapshot,
  sessionLotId,
}: ChuteSheetsProps): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const hasScale = useDevices().statuses.scale === 'connected';

  function closeSheet(): void {
    onChangeSheet((openSheet) => (openSheet === sheet ? null : openSheet));
  }

  async function selectAnimal(visitId: number, animalId: string): Promise<void> {
    const animal = await controller.selectAnimal(visitId, animalId);
    onChangeSheet(hasScale ? null : { kind: 'weight', visitId, animal });
  }

  switch (sheet.kind) {
    case 'tag':
      return (
        <TagKeypadSheet
          onSelect={(animalId) => selectAnimal(sheet.visitId, animalId)}
          onSearch={() => onChangeSheet({ ...sheet, kind: 'search' })}
          onRegister={(tag) => onChangeSheet({ ...sheet, kind: 'register', eid: null, tag })}
          onClose={closeSheet}
        />
      );
    case 'search':
      return (
        <AnimalPickerSheet
          isOpen
          title={t('herd.selection.pickAnimal')}
          onSelect={(animal) => selectAnimal(sheet.visitId, animal.id).catch(showError)}
          onClose={closeSheet}
        />
      );
    case 'weight':
      return (
        <WeightKeypadSheet
          visitId={sheet.visitId}
          animal={sheet.animal}
          controller={controller}
          onClose={closeSheet}
        />
      );
    case 'register':
      return (
        <QuickRegistrationSheet
          eid={sheet.eid}
          tag={sheet.tag}
          lotId={sessionLotId}
          similarAnimal={snapshot.lastSaved?.animal.record ?? null}
          onRegister={(animalId) =>
            sheet.eid ? controller.refreshAnimals() : selectAnimal(sheet.visitId, animalId)
          }
          onClose={closeSheet}
        />
      );
    case 'attach':
      return (
        <AttachEidSheet
          eid={sheet.eid}
          onAttach={() => controller.refreshAnimals()}
          onClose={closeSheet}
        />
      );
  }
}
