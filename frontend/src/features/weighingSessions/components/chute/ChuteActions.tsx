import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, MAX_COMPACT_FONT_SCALE, useFontScale } from '@/components/ui';
import { useDevices } from '@/features/devices/hooks/useDevices';
import { useWeightConfirmation } from '@/features/weighing/hooks/useWeightConfirmation';

import { formatChuteAnimal } from '../../labels';
import type { ChuteController } from '../../services/ChuteController';
import type { ChuteVisit } from '../../services/chuteSnapshot';
import type { ChuteSheet } from './ChuteSheets';

interface ChuteActionsProps {
  /** The unsaved visit that the buttons act on. */
  visit: ChuteVisit;
  controller: ChuteController;
  onOpenSheet: (sheet: ChuteSheet) => void;
}

export function ChuteActions({ visit, controller, onOpenSheet }: ChuteActionsProps): ReactNode {
  const { t } = useTranslation();
  const saveWithConfirmation = useWeightConfirmation();
  const hasScale = useDevices().statuses.scale === 'connected';
  const hasLargeText = useFontScale() > MAX_COMPACT_FONT_SCALE;
  const { id: visitId, animal, conflictingAnimal, weightKg } = visit;

  if (animal && conflictingAnimal) {
    return [animal, conflictingAnimal].map((candidate) => (
      <Button
        key={candidate.id}
        size="large"
        variant="outline"
        className="flex-1"
        label={formatChuteAnimal(candidate)}
        onPress={() =>
          controller.dispatchEvent({ type: 'animalSelected', visitId, animal: candidate })
        }
      />
    ));
  }
  if (animal && !animal.record) {
    return (
      <>
        <Button
          size="large"
          variant="outline"
          icon={hasLargeText ? undefined : 'link'}
          label={t('weighingSessions.attach.action')}
          onPress={() => onOpenSheet({ kind: 'attach', eid: animal.id })}
        />
        <Button
          size="large"
          icon="add"
          className="flex-1"
          label={t('weighingSessions.register.action')}
          onPress={() => onOpenSheet({ kind: 'register', visitId, eid: animal.id, tag: '' })}
        />
      </>
    );
  }

  const isTypingOnly = !hasScale && weightKg === null;
  const pair = animal && weightKg !== null ? { visitId, animal, weightKg } : null;
  const typingLabel = t(
    animal ? 'weighingSessions.chute.typeWeight' : 'weighingSessions.chute.typeTag',
  );
  return (
    <>
      <Button
        size="large"
        variant={isTypingOnly ? 'primary' : 'outline'}
        icon={hasLargeText ? undefined : 'keypad-outline'}
        className={isTypingOnly ? 'flex-1' : undefined}
        label={isTypingOnly ? typingLabel : t('weighingSessions.chute.type')}
        onPress={() =>
          onOpenSheet(animal ? { kind: 'weight', visitId, animal } : { kind: 'tag', visitId })
        }
      />
      {!isTypingOnly && (
        <Button
          size="large"
          icon="checkmark"
          className="flex-1"
          label={t('weighingSessions.chute.save')}
          isDisabled={pair === null}
          onPress={() =>
            pair &&
            saveWithConfirmation((isChangeConfirmed) =>
              controller.saveWeighing({ ...pair, source: 'scale', isChangeConfirmed }),
            )
          }
        />
      )}
    </>
  );
}
