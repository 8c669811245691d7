import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shadows } from '@/theme';

import { MAX_COMPACT_FONT_SCALE } from '../content/fontScale';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';
import { type LabeledAction, useGuardedPress } from './useGuardedPress';

/** Goes last in a `Screen`. Set `hasFloatingAction` on the list or body behind it. */
export function FloatingAction({
  label,
  onPress,
  icon = 'add',
}: LabeledAction & { icon?: IconName }): ReactNode {
  const insets = useSafeAreaInsets();
  const { handlePress, isLocked } = useGuardedPress(onPress);
  return (
    <Touchable
      disabled={isLocked}
      onPress={handlePress}
      className="absolute right-4 min-h-14 flex-row items-center gap-2 rounded-card bg-brand-primary px-4"
      style={{ bottom: insets.bottom + 16, boxShadow: shadows.floating }}
    >
      <Icon name={icon} size={24} color="inverse" />
      <Text variant="bodyStrong" color="inverse" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}
