import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

export function Avatar({ name, isLarge }: { name: string; isLarge?: boolean }): ReactNode {
  const [initial] = name.toUpperCase();
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center rounded-full bg-tag-fill',
        isLarge ? 'h-14 w-14' : 'h-11 w-11',
      )}
    >
      <Text variant={isLarge ? 'title' : 'heading'} allowFontScaling={false}>
        {initial}
      </Text>
    </View>
  );
}
