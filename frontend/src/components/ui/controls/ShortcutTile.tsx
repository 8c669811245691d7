import type { ReactNode } from 'react';

import type { Tone } from '@/theme';

import { Touchable } from '../buttons/Touchable';
import { MAX_COMPACT_FONT_SCALE } from '../content/fontScale';
import type { IconName } from '../content/Icon';
import { IconTile } from '../content/IconTile';
import { Text } from '../content/Text';

interface ShortcutTileProps {
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

/** Shares the width of a row with its siblings. */
export function ShortcutTile({ label, icon, tone, onPress }: ShortcutTileProps): ReactNode {
  return (
    <Touchable
      onPress={onPress}
      className="flex-1 items-center gap-1.5 rounded-card border border-surface-border bg-surface-card px-1 py-3"
    >
      <IconTile icon={icon} tone={tone} />
      <Text
        variant="caption"
        weight="semibold"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}
