import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { fonts, type ForegroundColor, foregroundColors, typography } from '@/theme';

export type TextVariant = keyof typeof typography;
type FontWeight = keyof typeof fonts;

export const MAX_FONT_SCALE = 1.6;
/** For labels that share a row of four or five, which would otherwise shrink to different sizes. */
export const MAX_COMPACT_FONT_SCALE = 1.1;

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
  style,
  ...textProps
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'liveWeight' ? 1 : MAX_FONT_SCALE}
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
