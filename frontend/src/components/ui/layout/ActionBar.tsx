import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ActionBarProps extends PropsWithChildren {
  /** In a `row`, give `className="flex-1"` to each button that should grow. */
  direction?: 'column' | 'row';
}

export function ActionBar({ direction = 'column', children }: ActionBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={clsx(
        'border-t border-surface-border bg-surface-card px-4 pt-3',
        direction === 'row' ? 'flex-row gap-3' : 'gap-2',
      )}
      style={{ paddingBottom: insets.bottom + 12 }}
    >
      {children}
    </View>
  );
}
