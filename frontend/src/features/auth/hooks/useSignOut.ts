import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui';
import { signOut, useAppDispatch, useUnsentCounts } from '@/store';

/** Returns a function that asks for confirmation and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const { pendingCount, failedCount } = useUnsentCounts();
  const unsentCount = pendingCount + failedCount;

  return async () => {
    const isConfirmed = await confirm({
      title: t('auth.signOut.title'),
      message:
        unsentCount > 0
          ? t('auth.signOut.unsentMessage', { count: unsentCount })
          : t('auth.signOut.message'),
      confirmLabel: t('auth.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(signOut());
    }
  };
}
