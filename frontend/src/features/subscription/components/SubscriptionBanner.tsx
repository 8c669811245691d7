import { isExpiryNear } from '@aboio/domain/access';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { formatRelativeDate } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarm, useToday } from '@/store';

import { getExpiryDate } from '../getExpiryDate';

function WarningBanner({ title, message }: { title: string; message: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Subscription')}
      className="min-h-touch flex-row items-center gap-3 border-b border-warning-border bg-warning-tint px-4 py-2"
    >
      <Icon name="time-outline" color="warning" />
      <View className="flex-1">
        <Text variant="label" color="warning">
          {title}
        </Text>
        <Text variant="caption" color="warning">
          {message}
        </Text>
      </View>
      <Icon name="chevron-forward" size={20} color="warning" />
    </Touchable>
  );
}

/** Before the expiry only the owner is warned, since nobody else can renew. */
export function SubscriptionBanner(): ReactNode {
  const { t } = useTranslation();
  const farm = useActiveFarm();
  const today = useToday();
  const isNear = isExpiryNear(farm.coverage, useNow());
  const expiryDate = getExpiryDate(farm);
  const { access, role } = farm;

  if (access.level === 'readOnly') {
    return (
      <WarningBanner
        title={t('subscription.expired')}
        message={t('subscription.remaining', { count: access.remainingDayCount })}
      />
    );
  }
  if (access.level === 'full' && role === 'owner' && isNear && expiryDate) {
    return (
      <WarningBanner
        title={t('subscription.expiring', { when: formatRelativeDate(expiryDate, today) })}
        message={t('subscription.expiringAdvice')}
      />
    );
  }
  return null;
}
