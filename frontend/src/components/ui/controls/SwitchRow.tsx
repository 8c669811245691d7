import type { ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { colors } from '@/theme';

import type { IconName } from '../content/Icon';
import { IconTile } from '../content/IconTile';
import { Text } from '../content/Text';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  label,
  hint,
  icon,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      {/* The label widens the touch target. Screen readers get its text from the switch. */}
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        className="min-h-touch flex-1 flex-row items-center gap-3 py-3 active:opacity-60"
      >
        {icon && <IconTile icon={icon} />}
        <View className="flex-1">
          <Text variant="bodyStrong">{label}</Text>
          {hint !== undefined && (
            <Text variant="helper" color="secondary">
              {hint}
            </Text>
          )}
        </View>
      </Pressable>
      <Switch
        // `Switch` does not translate `aria-label` to its native prop.
        accessibilityLabel={label}
        accessibilityHint={hint}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        hitSlop={12}
        thumbColor={colors.surface.card}
        trackColor={{ false: colors.surface.outline, true: colors.brand.primary }}
      />
    </View>
  );
}
