import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ForegroundColor } from '@/theme';

import { Text } from './Text';

export interface SectionLabelProps {
  title: string;
  color?: ForegroundColor;
  /** Shown at the right, such as the section's total. */
  detail?: string;
}

export function SectionLabel({ title, color = 'secondary', detail }: SectionLabelProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3 pt-1">
      <Text role="heading" variant="overline" color={color} className="flex-1">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" weight="semibold" color={color}>
          {detail}
        </Text>
      )}
    </View>
  );
}
