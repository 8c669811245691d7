import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  fonts,
  type ForegroundColor,
  foregroundColors,
  type TextVariant,
  typography,
} from '@/theme';

import { getMaxFontScale } from './fontScale';

type FontWeight = keyof typeof fonts;

const DEFAULT_WEIGHTS: Record<TextVariant, FontWeight> = {
  liveWeight: 'extrabold',
  wordmark: 'extrabold',
  display: 'bold',
  title: 'bold',
  metric: 'bold',
  heading: 'semibold',
  bodyStrong: 'semibold',
  body: 'regular',
  label: 'semibold',
  helper: 'regular',
  caption: 'medium',
  overline: 'semibold',
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  weight?: FontWeight;
  /** Gives every digit the same width, for figures in a column. */
  isTabular?: boolean;
}

/** Size, weight and color come from props. `className` is for layout and alignment only. */
export function Text({
  variant = 'body',
  color = 'primary',
  weight = DEFAULT_WEIGHTS[variant],
  isTabular = false,
  maxFontSizeMultiplier = getMaxFontScale(variant),
  style,
  ...textProps
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        { ...typography[variant], fontFamily: fonts[weight], color: foregroundColors[color] },
        variant === 'overline' && { textTransform: 'uppercase' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
        // With a fixed line height, a rounding error makes iOS shrink the text to 4 points.
        textProps.adjustsFontSizeToFit && { lineHeight: undefined },
      ]}
      {...textProps}
    />
  );
}
