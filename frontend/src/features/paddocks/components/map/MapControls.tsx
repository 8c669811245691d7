import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

/** A row of icon buttons in a top corner of the map. */
export function MapControls({
  side,
  children,
}: PropsWithChildren<{ side: 'left' | 'right' }>): ReactNode {
  return (
    <View
      className={clsx(
        'absolute top-2 flex-row rounded-control border border-surface-border bg-surface-card',
        side === 'left' ? 'left-4' : 'right-4',
      )}
    >
      {children}
    </View>
  );
}
