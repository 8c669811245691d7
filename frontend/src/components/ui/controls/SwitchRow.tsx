import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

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
    <View className="min-h-touch flex-row items-center gap-3 py-3">
      {icon && <IconTile icon={icon} />}
      <View className="flex-1">
        <Text variant="bodyStrong">{label}</Text>
        {hint !== undefined && (
          <Text variant="helper" color="secondary">
            {hint}
          </Text>
        )}
      </View>
      <Switch
        aria-label={label}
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
