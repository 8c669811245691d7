import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Text } from '@/components/ui';

import { Avatar } from './Avatar';

export function PersonCard({
  name,
  email,
  children,
}: PropsWithChildren<{ name: string; email: string }>): ReactNode {
  return (
    <Card className="flex-row items-center gap-4">
      <Avatar name={name} isLarge />
      <View className="flex-1">
        <Text variant="heading">{name}</Text>
        <Text variant="helper" color="secondary" numberOfLines={1} className="mb-1.5">
          {email}
        </Text>
        {children}
      </View>
    </Card>
  );
}
