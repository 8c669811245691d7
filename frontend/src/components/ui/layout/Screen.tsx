import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

/** Holds a header, then a body or a list, then an `ActionBar` or a `FloatingAction`. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  return <View className="flex-1 bg-surface-page">{children}</View>;
}
