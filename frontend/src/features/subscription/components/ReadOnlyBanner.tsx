import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarm } from '@/store';

export function ReadOnlyBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { access } = useActiveFarm();

  if (access.level !== 'readOnly') {
    return null;
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('Subscription')}
      className="min-h-touch flex-row items-center gap-3 border-b border-warning-border bg-warning-tint px-4 py-2"
    >
      <Icon name="time-outline" color="warning" />
      <View className="flex-1">
        <Text variant="label" color="warning">
          {t('subscription.expired')}
        </Text>
        <Text variant="caption" color="warning">
          {t('subscription.remaining', { count: access.remainingDayCount })}
        </Text>
      </View>
      <Icon name="chevron-forward" size={20} color="warning" />
    </Touchable>
  );
}
