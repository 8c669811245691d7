import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useConfirmDiscard, useToast } from '@/components/ui';
import { logUnexpectedError } from '@/i18n/errors';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import type { ReadingDraft } from '../readingDraft';
import { hasUnsavedEdits } from '../services/drafts';
import { useDiscardReadingDraftMutation, useStoreReadingDraftMutation } from '../store/draftsApi';

const STORE_DEBOUNCE_MS = 400;

interface DraftLifecycleOptions {
  /** True while a use case writes the draft, and after it is submitted. */
  isPaused: boolean;
  /** True when the form shows a failed save, which a toast would cover. */
  hasSaveError: boolean;
}

/** Stores `draft` after each edit, and deletes it when the user confirms leaving the form. */
export function useDraftLifecycle(
  draft: ReadingDraft,
  { isPaused, hasSaveError }: DraftLifecycleOptions,
): void {
  const farmId = useActiveFarmId();
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { showError } = useToast();
  const [storeDraft] = useStoreReadingDraftMutation();
  const [discardDraft] = useDiscardReadingDraftMutation();
  const [isDiscarded, setIsDiscarded] = useState(false);
  const draftJson = JSON.stringify(draft);

  const storeLatestDraft = useEffectEvent(() => {
    storeDraft({ farmId, ...draft })
      .unwrap()
      .catch(hasSaveError ? logUnexpectedError : showError);
  });

  useEffect(() => {
    if (isPaused || isDiscarded) {
      return;
    }
    const timeout = setTimeout(() => storeLatestDraft(), STORE_DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [draftJson, isPaused, isDiscarded]);

  async function discardAndLeave(leaveScreen: () => void): Promise<void> {
    if (await confirmDiscard()) {
      setIsDiscarded(true);
      leaveScreen();
      await discardDraft({ farmId, readingId: draft.readingId }).unwrap();
    }
  }

  usePreventRemove(hasUnsavedEdits(draft) && !isPaused, ({ data }) => {
    discardAndLeave(() => navigation.dispatch(data.action)).catch(showError);
  });
}
