import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { colors } from '@/theme';

import { Icon, type IconName } from '../content/Icon';

interface PastureIllustrationProps {
  width: number;
  /** Drawn in place of the fence. */
  icon?: IconName;
}

export function PastureIllustration({ width, icon }: PastureIllustrationProps): ReactNode {
  const clipId = useId();
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 180) / 260} viewBox="0 0 260 180">
        <Defs>
          <ClipPath id={clipId}>
            <Rect width={260} height={180} rx={90} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipId})`}>
          <Rect width={260} height={180} fill={colors.brand.light} opacity={0.11} />
          <Circle cx={194} cy={56} r={22} fill={colors.tag.fill} />
          <Path
            d="M0 98C40 72 84 82 124 104s88 28 136-8v84H0Z"
            fill={colors.brand.light}
            opacity={0.28}
          />
          <Path d="M0 140c80-24 170-20 260 4v36H0Z" fill={colors.brand.light} opacity={0.85} />
          {!icon && (
            <Path
              d="M62 100v46M102 96v46M142 96v46M182 100v46M50 112q72-10 144 0M50 128q72-10 144 0"
              fill="none"
              stroke={colors.brand.header}
              strokeWidth={4.5}
              strokeLinecap="round"
            />
          )}
        </G>
      </Svg>
      {icon && (
        <View className="absolute inset-0 items-center justify-center pt-5">
          <View className="rounded-sheet bg-surface-card p-4">
            <Icon name={icon} size={width / 6} color="success" />
          </View>
        </View>
      )}
    </View>
  );
}
