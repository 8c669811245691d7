import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, StatusPill, Text } from '@/components/ui';
import { useAccount, useActiveFarm } from '@/store';

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { role } = useActiveFarm();
  const [initial] = user.name.toUpperCase();

  return (
    <Card className="flex-row items-center gap-4">
      <View aria-hidden className="h-14 w-14 items-center justify-center rounded-full bg-tag-fill">
        <Text variant="title" allowFontScaling={false}>
          {initial}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="heading">{user.name}</Text>
        <Text variant="helper" color="secondary" numberOfLines={1} className="mb-1.5">
          {user.email}
        </Text>
        <StatusPill tone="success" label={t(`common.roles.${role}`)} />
      </View>
    </Card>
  );
}
