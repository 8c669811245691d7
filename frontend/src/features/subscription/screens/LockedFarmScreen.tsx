import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView, Screen, ScrollBody } from '@/components/ui';
import { SignOutButton } from '@/features/auth/components/SignOutButton';
import { useAccountItems } from '@/features/farms/hooks/useAccountItems';
import { MoreItemGroup } from '@/features/more/components/MoreItemGroup';
import { TabHeader } from '@/navigation/TabHeader';
import { useActiveFarm } from '@/store';

import { CheckSubscriptionBar } from '../components/CheckSubscriptionBar';

export function LockedFarmScreen(): ReactNode {
  const { t } = useTranslation();
  const { role } = useActiveFarm();
  const accountItems = useAccountItems();
  const advice = t(role === 'owner' ? 'subscription.ownerAdvice' : 'subscription.memberAdvice');

  return (
    <Screen>
      <TabHeader title={t('subscription.title')} />
      <ScrollBody>
        <EmptyView
          icon="lock-closed-outline"
          title={t('subscription.locked.title')}
          message={t('subscription.locked.message', { advice })}
        />
        <MoreItemGroup items={accountItems} />
        <SignOutButton />
      </ScrollBody>
      <CheckSubscriptionBar />
    </Screen>
  );
}
