import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'success', size = 44 }: IconTileProps): ReactNode {
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.28,
        backgroundColor: colors[tone].tint,
      }}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}
