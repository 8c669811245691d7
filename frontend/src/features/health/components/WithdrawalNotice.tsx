import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import type { AnimalProps } from '@/features/herd/contributions';
import { joinDetails } from '@/i18n';
import { useActiveFarmId, useToday } from '@/store';

import { formatWithdrawalEnds } from '../labels';
import { useListAnimalWithdrawalsQuery } from '../store/healthApi';

export function WithdrawalNotice({ animal }: AnimalProps): ReactNode {
  const { t } = useTranslation();
  const { currentData, error, refetch } = useListAnimalWithdrawalsQuery({
    farmId: useActiveFarmId(),
    animalIds: [animal.id],
    date: useToday(),
  });
  const withdrawal = currentData?.[0];

  if (error) {
    return (
      <Notice
        tone="error"
        message={t('health.withdrawal.unreadable')}
        action={{ label: t('common.actions.retry'), onPress: refetch }}
      />
    );
  }
  if (!withdrawal || animal.status === 'dead') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="hourglass-outline"
      title={joinDetails(t('health.withdrawal.title'), withdrawal.productNames)}
      message={formatWithdrawalEnds(withdrawal)}
    />
  );
}
