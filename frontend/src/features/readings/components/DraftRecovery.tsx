import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent } from 'react';

import { useToast } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import { useRecoverInterruptedDraftMutation } from '../store/draftsApi';

/** Reopens the reading form when Android ended the app's process while the camera was open. */
export function DraftRecovery({ children }: PropsWithChildren): ReactNode {
  const farmId = useActiveFarmId();
  const navigation = useAppNavigation();
  const { showError } = useToast();
  const [recoverDraft] = useRecoverInterruptedDraftMutation();

  const reopenForm = useEffectEvent(async () => {
    const draft = await recoverDraft({ farmId }).unwrap().catch(showError);
    if (draft) {
      navigation.navigate('ReadingForm', { readingId: draft.readingId });
    }
  });

  useEffect(() => void reopenForm(), [farmId]);
  return children;
}
