import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import { useRecoverInterruptedDraftMutation } from '../store/draftsApi';

/** Reopens the reading form when Android ended the app's process while the camera was open. */
export function DraftRecovery({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const navigation = useAppNavigation();
  const { showError, showToast } = useToast();
  const [recoverDraft] = useRecoverInterruptedDraftMutation();

  const reopenForm = useEffectEvent(async () => {
    const capture = await recoverDraft({ farmId }).unwrap().catch(showError);
    if (capture?.draft) {
      navigation.navigate('ReadingForm', { readingId: capture.draft.readingId });
    }
    if (capture && !capture.isRecovered) {
      showToast({ tone: 'error', message: t('photos.lostCapture') });
    }
  });

  useEffect(() => void reopenForm(), [farmId]);
  return children;
}
