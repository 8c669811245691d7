import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui';

import type { MovementWarning } from '../contributions';

/** The returned function asks about one warning at a time, and resolves with false on a refusal. */
export function useConfirmWarnings(): (warnings: MovementWarning[]) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async (warnings) => {
    for (const warning of warnings) {
      if (!(await confirm({ ...warning, confirmLabel: t('movements.form.ignoreWarning') }))) {
        return false;
      }
    }
    return true;
  };
}
