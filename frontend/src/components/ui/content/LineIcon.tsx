import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { typography } from '@/theme';

import { useFontScale } from './fontScale';
import { Icon } from './Icon';

/** An icon centered on the first line of the `helper` text beside it. */
export function LineIcon(iconProps: ComponentProps<typeof Icon>): ReactNode {
  const height = typography.helper.lineHeight * useFontScale('helper');
  return (
    <View className="justify-center" style={{ height }}>
      <Icon {...iconProps} />
    </View>
  );
}
