import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors, type Tone } from '@/theme';

import { Touchable } from '../buttons/Touchable';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  icon?: IconName;
}

export function StatusPill({
  label,
  icon,
  tone = 'neutral',
}: PillProps & { tone?: Tone }): ReactNode {
  // The outer row keeps the pill as wide as its text inside a stretching column.
  return (
    <View className="flex-row">
      <View
        className="shrink flex-row items-center gap-1 rounded-full px-2.5 py-1"
        style={{ backgroundColor: colors[tone].tint }}
      >
        {icon && <Icon name={icon} size={14} color={tone} />}
        <Text variant="caption" weight="semibold" color={tone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}

interface HeaderPillProps extends PillProps {
  /** Turns the pill yellow, for a state that needs the user's attention. */
  isHighlighted?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
}

/** A status on the green header. */
export function HeaderPill({
  label,
  icon,
  isHighlighted,
  onPress,
  accessibilityLabel,
}: HeaderPillProps): ReactNode {
  const color = isHighlighted ? 'primary' : 'inverse';
  const pill = (
    <View
      className={clsx(
        'min-h-8 flex-row items-center gap-1.5 rounded-full px-3',
        isHighlighted ? 'bg-tag-fill' : 'bg-surface-translucent',
      )}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="caption" weight="semibold" color={color}>
        {label}
      </Text>
    </View>
  );

  if (!onPress) {
    return pill;
  }
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} className="-my-2 py-2">
      {pill}
    </Touchable>
  );
}
