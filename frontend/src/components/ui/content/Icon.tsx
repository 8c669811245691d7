import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { type ForegroundColor, foregroundColors } from '@/theme';

type IoniconName = Exclude<keyof typeof Ionicons.glyphMap, 'scale'>;

/** An Ionicons name, or a MaterialCommunityIcons name for what Ionicons lacks, such as `cow`. */
export type IconName = IoniconName | keyof typeof MaterialCommunityIcons.glyphMap;

/** Both sets have a `scale`, and the one in Ionicons is a bathroom scale. */
function isIoniconName(name: IconName): name is IoniconName {
  return name !== 'scale' && name in Ionicons.glyphMap;
}

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Decorative: the control or row that holds an icon carries the accessible name. */
export function Icon({ name, size = 22, color = 'secondary' }: IconProps): ReactNode {
  const glyphProps = { size, color: foregroundColors[color], 'aria-hidden': true };
  if (isIoniconName(name)) {
    return <Ionicons name={name} {...glyphProps} />;
  }
  return <MaterialCommunityIcons name={name} {...glyphProps} />;
}
