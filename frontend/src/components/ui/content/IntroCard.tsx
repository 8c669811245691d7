import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface IntroCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** Opens a screen by saying what it is for. */
export function IntroCard({ icon, title, message, children }: IntroCardProps): ReactNode {
  return (
    <Card variant="highlight" className="flex-row gap-3">
      <IconTile icon={icon} />
      <View className="flex-1 gap-1">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="helper" color="secondary">
          {message}
        </Text>
        {children}
      </View>
    </Card>
  );
}
