import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BrandMark } from '@/components/brand/BrandMark';

/** Looks like the native splash screen, which it follows. */
export function LaunchScreen(): ReactNode {
  return (
    <View className="flex-1 items-center justify-center bg-brand-header">
      <BrandMark size={120} />
    </View>
  );
}
