import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '../buttons/Touchable';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Shows a link at the right. */
  linkLabel?: string;
  onPressLink: () => void;
}

export function SectionHeader({ title, linkLabel, onPressLink }: SectionHeaderProps): ReactNode {
  // The link's touch target takes the gaps above and below the label.
  return (
    <View className="-my-3.5 min-h-touch flex-row items-center">
      <View className="flex-1">
        <SectionLabel title={title} />
      </View>
      {linkLabel !== undefined && (
        <Touchable onPress={onPressLink} className="min-h-touch justify-center pl-4 pt-1">
          <Text variant="label" color="brand">
            {linkLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
