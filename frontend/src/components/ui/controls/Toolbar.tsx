import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '../buttons/Touchable';
import { type LabeledAction, useGuardedPress } from '../buttons/useGuardedPress';
import { MAX_COMPACT_FONT_SCALE } from '../content/fontScale';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';

/** A line of `ToolbarButton` elements above a list. Their touch area overlaps the gaps around it. */
export function Toolbar({ children }: PropsWithChildren): ReactNode {
  return <View className="-my-2.5 flex-row justify-between gap-3">{children}</View>;
}

export function ToolbarButton({
  label,
  icon,
  onPress,
}: LabeledAction & { icon: IconName }): ReactNode {
  const { handlePress, isLocked } = useGuardedPress(onPress);
  return (
    <Touchable
      disabled={isLocked}
      onPress={handlePress}
      className="min-h-touch shrink flex-row items-center gap-1.5 px-1"
    >
      <Icon name={icon} size={18} color="brand" />
      <Text
        variant="label"
        color="brand"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="shrink"
      >
        {label}
      </Text>
    </Touchable>
  );
}
