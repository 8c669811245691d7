import { type ReactNode, useState } from 'react';
import { Text as NativeText, View } from 'react-native';

import { UNKNOWN_VALUE } from '@/i18n';
import { fonts, type ForegroundColor, foregroundColors, typography } from '@/theme';

import { estimateTextWidthEm } from './estimateTextWidth';
import { useFontScale } from './fontScale';
import { Text } from './Text';

const UNIT_FONT_RATIO = 0.58;
/** Below this size the unit would be unreadable, so it wraps to a second line instead. */
const MIN_ONE_LINE_FONT_SIZE = 17;

export interface MetricValueProps {
  value: string;
  unit?: string;
  variant?: 'metric' | 'display';
  color?: ForegroundColor;
}

/** A figure that shrinks to its container's width, so no digit is ever cut off. */
export function MetricValue({
  value,
  unit,
  variant = 'metric',
  color,
}: MetricValueProps): ReactNode {
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const fontScale = useFontScale(variant);
  const suffix = unit && value !== UNKNOWN_VALUE ? ` ${unit}` : '';
  const valueWidthEm = estimateTextWidthEm(value);
  const oneLineFontSize =
    availableWidth / (valueWidthEm + estimateTextWidthEm(suffix) * UNIT_FONT_RATIO);
  const fontSize = Math.min(
    typography[variant].fontSize * fontScale,
    Math.max(oneLineFontSize, MIN_ONE_LINE_FONT_SIZE),
    availableWidth / valueWidthEm,
  );

  return (
    <View
      className="self-stretch"
      onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width || Infinity)}
    >
      <Text
        variant={variant}
        color={color}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: typography[variant].lineHeight * fontScale }}
      >
        {value}
        <NativeText
          allowFontScaling={false}
          style={{
            fontFamily: fonts.medium,
            fontSize: Math.max(fontSize, MIN_ONE_LINE_FONT_SIZE) * UNIT_FONT_RATIO,
            letterSpacing: 0,
            color: foregroundColors[color === 'inverse' ? 'inverseMuted' : 'secondary'],
          }}
        >
          {suffix}
        </NativeText>
      </Text>
    </View>
  );
}
