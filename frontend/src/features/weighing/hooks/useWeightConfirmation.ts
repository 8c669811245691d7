import { calculateWeightChangePercent } from '@aboio/domain/weight';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui';
import { convertToAppError, formatKg, formatPercent } from '@/i18n';

type SaveWeight<Result> = (isChangeConfirmed: boolean) => Promise<Result>;

/**
 * Returns a function that calls `saveWeight(false)`. When that is refused for a change of more than
 * 30%, it asks the user, then calls `saveWeight(true)` or resolves with null.
 */
export function useWeightConfirmation(): <Result>(
  saveWeight: SaveWeight<Result>,
) => Promise<Result | null> {
  const { t } = useTranslation();
  const confirm = useConfirm();

  function confirmChange(lastWeightKg: number, weightKg: number): Promise<boolean> {
    const changePercent = calculateWeightChangePercent(lastWeightKg, weightKg);
    return confirm({
      title: t('weighing.confirmation.title', { weight: formatKg(weightKg) }),
      message: t(`weighing.confirmation.${changePercent > 0 ? 'increase' : 'decrease'}`, {
        percent: formatPercent(Math.abs(changePercent)),
        lastWeight: formatKg(lastWeightKg),
      }),
      confirmLabel: t('weighing.confirmation.confirm'),
      cancelLabel: t('weighing.confirmation.cancel'),
    });
  }

  return async (saveWeight) => {
    try {
      return await saveWeight(false);
    } catch (error) {
      const { code, parameters } = convertToAppError(error);
      if (code !== 'weight_change_unconfirmed') {
        throw error;
      }
      const { lastWeightKg, weightKg } = parameters;
      const isConfirmed = await confirmChange(Number(lastWeightKg), Number(weightKg));
      return isConfirmed ? saveWeight(true) : null;
    }
  };
}
