import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui';
import { formatAnimalLabel } from '@/features/herd/labels';
import { joinDetails } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId, useCanEdit } from '@/store';

import { countNewAnimals, type MovementDraft } from '../movementDraft';
import {
  useLazyFindMovementDetailQuery,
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
  const [findMovementDetail] = useLazyFindMovementDetailQuery();

  async function confirmDraft(draft: MovementDraft): Promise<boolean> {
    return confirmWarnings(await reviewMovementDraft({ farmId, ...draft }).unwrap());
  }

  /** A birth names its calf, whose tag may be a provisional one that the user has not seen. */
  async function describeSave(draft: MovementDraft, [movementId]: string[]): Promise<string> {
    const count = draft.animalIds.length + countNewAnimals(draft);
    const message = t(`movements.saved.${draft.reason}`, { count });
    if (draft.reason !== 'birth' || movementId === undefined) {
      return message;
    }
    // Not unwrapped: the birth is saved, so a failed read must not fail the form.
    const { data } = await findMovementDetail({ farmId, movementId });
    const calf = data?.animals[0];
    return joinDetails(message, calf && formatAnimalLabel(calf));
  }

  async function saveDraft(draft: MovementDraft): Promise<void> {
    if (!(await confirmDraft(draft))) {
      return;
    }
    const movementIds = await saveMovementDraft({ farmId, ...draft }).unwrap();
    const deletesAnimals = draft.newAnimals !== undefined;
    const message = await describeSave(draft, movementIds);
    navigation.goBack();
    showToast({
      message,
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
