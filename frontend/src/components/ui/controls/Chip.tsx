import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Touchable } from '../buttons/Touchable';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** Adds a chevron, for a chip that opens a sheet. */
  hasMenu?: boolean;
  /** Defaults to `button` with `hasMenu` or without `isSelected`, and to `radio` otherwise. */
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  hasMenu = false,
  role = hasMenu || isSelected === undefined ? 'button' : 'radio',
  accessibilityLabel,
}: ChipProps): ReactNode {
  const color = isSelected ? 'success' : 'secondary';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      className="max-w-full py-1"
    >
      <View
        className={clsx(
          'min-h-10 min-w-touch flex-row items-center justify-center gap-1 rounded-full border px-3',
          isSelected
            ? 'border-brand-primary bg-brand-subtle'
            : 'border-surface-outline bg-surface-card',
        )}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {hasMenu && <Icon name="chevron-down" size={15} color={color} />}
      </View>
    </Touchable>
  );
}

/** A line of chips that scrolls to the screen's edges from inside a padded body or list header. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="-mx-4 -my-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
