import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui';
import { signOut, useAppDispatch, useAppSelector } from '@/store';

import { describeSignOut } from '../describeSignOut';

/** Returns a function that asks for confirmation and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const snapshot = useAppSelector(({ session }) =>
    session.phase === 'signedIn' ? session.snapshot : null,
  );

  return async () => {
    if (!snapshot) {
      return;
    }
    const isConfirmed = await confirm({
      title: t('auth.signOut.title'),
      message: describeSignOut(snapshot),
      confirmLabel: t('auth.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(signOut());
    }
  };
}
