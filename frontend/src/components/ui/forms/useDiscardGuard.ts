import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../overlays/ConfirmDialog';

/** Returns a function that asks whether unsaved edits may be discarded. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.form.discardTitle'),
      message: t('common.form.discardMessage'),
      confirmLabel: t('common.form.discard'),
      cancelLabel: t('common.form.keepEditing'),
      isDestructive: true,
    });
}

/** Returns the `onClose` of a sheet, which asks first when `hasUnsavedEdits`. */
export function useGuardedClose(
  hasUnsavedEdits: boolean,
  onClose: () => void,
): () => Promise<void> {
  const confirmDiscard = useConfirmDiscard();

  return async () => {
    if (!hasUnsavedEdits || (await confirmDiscard())) {
      onClose();
    }
  };
}

/** Asks before the header's back button, Android back or a swipe leaves the screen. */
export function useDiscardGuard(hasUnsavedEdits: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();

  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) {
        navigation.dispatch(data.action);
      }
    });
  });
}
