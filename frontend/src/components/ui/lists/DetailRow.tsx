import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ForegroundColor } from '@/theme';

import { Text } from '../content/Text';

interface DetailRowProps {
  label: string;
  value: string;
  color?: ForegroundColor;
}

/** A label and its value, for a `RowGroup` on a detail screen. */
export function DetailRow({ label, value, color }: DetailRowProps): ReactNode {
  return (
    <View
      role="group"
      aria-label={label}
      className="flex-row flex-wrap justify-between gap-x-4 py-3"
    >
      <Text variant="helper" color="secondary">
        {label}
      </Text>
      <Text variant="label" color={color} selectable className="shrink">
        {value}
      </Text>
    </View>
  );
}
