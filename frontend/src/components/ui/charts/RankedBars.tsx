import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../content/Text';

interface RankedBarsProps {
  /** Drawn in the given order. A negative value is red. */
  items: readonly { label: string; value: number }[];
  formatValue: (value: number) => string;
}

export function RankedBars({ items, formatValue }: RankedBarsProps): ReactNode {
  const maxMagnitude = Math.max(...items.map((item) => Math.abs(item.value))) || 1;
  return (
    <View className="gap-3.5">
      {items.map(({ label, value }, index) => (
        <View key={index} accessible className="gap-2">
          <View className="flex-row gap-3">
            <Text variant="helper" weight="medium" className="flex-1">
              {label}
            </Text>
            <Text variant="label" color={value < 0 ? 'danger' : 'brand'} isTabular>
              {formatValue(value)}
            </Text>
          </View>
          <View className="h-2 overflow-hidden rounded-full bg-surface-track">
            <View
              className={clsx(
                'h-2 rounded-full',
                value < 0 ? 'bg-error-solid' : 'bg-brand-primary',
              )}
              style={{ width: `${(Math.abs(value) / maxMagnitude) * 100}%` }}
            />
          </View>
        </View>
      ))}
    </View>
  );
}
