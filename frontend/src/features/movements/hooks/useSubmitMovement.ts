import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId, useCanEdit } from '@/store';

import { countNewAnimals, type MovementDraft } from '../movementDraft';
import {
  useReviewMovementDraftMutation,
  useSaveMovementDraftMutation,
  useUndoMovementsMutation,
} from '../store/movementsApi';
import { useConfirmWarnings } from './useConfirmWarnings';

/** Each function first asks the user to confirm the draft's warnings. */
interface MovementSubmission {
  saveDraft: (draft: MovementDraft) => Promise<void>;
  priceDraft: (draft: MovementDraft) => Promise<void>;
}

export function useSubmitMovement(): MovementSubmission {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirmWarnings = useConfirmWarnings();
  const { showToast } = useToast();
  const farmId = useActiveFarmId();
  const canDeleteAnimals = useCanEdit('herd');
  const [reviewMovementDraft] = useReviewMovementDraftMutation();
  const [saveMovementDraft] = useSaveMovementDraftMutation();
  const [undoMovements] = useUndoMovementsMutation();

  async function confirmDraft(draft: MovementDraft): Promise<boolean> {
    return confirmWarnings(await reviewMovementDraft({ farmId, ...draft }).unwrap());
  }

  async function saveDraft(draft: MovementDraft): Promise<void> {
    if (!(await confirmDraft(draft))) {
      return;
    }
    const movementIds = await saveMovementDraft({ farmId, ...draft }).unwrap();
    const deletesAnimals = draft.newAnimals !== undefined;
    const count = draft.animalIds.length + countNewAnimals(draft);
    navigation.goBack();
    showToast({
      message: t(`movements.saved.${draft.reason}`, { count }),
      onUndo:
        deletesAnimals && !canDeleteAnimals
          ? undefined
          : () => undoMovements({ farmId, movementIds, deletesAnimals }).unwrap(),
    });
  }

  async function priceDraft(draft: MovementDraft): Promise<void> {
    if (await confirmDraft(draft)) {
      navigation.navigate('MovementPricing', { draft });
    }
  }

  return { saveDraft, priceDraft };
}
