import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, useToast } from '@/components/ui';
import { useActiveFarmId } from '@/store';

import { useCheckSubscriptionMutation } from '../store/subscriptionApi';

export function CheckSubscriptionBar(): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const farmId = useActiveFarmId();
  const [checkSubscription] = useCheckSubscriptionMutation();

  async function showCurrentStatus(): Promise<void> {
    const { level } = await checkSubscription({ farmId }).unwrap();
    showToast(
      level === 'full'
        ? { message: t('subscription.checkedActive') }
        : { message: t('subscription.checkedInactive'), tone: 'info' },
    );
  }

  return (
    <ActionBar>
      <Button icon="refresh" label={t('subscription.check')} onPress={showCurrentStatus} />
    </ActionBar>
  );
}
