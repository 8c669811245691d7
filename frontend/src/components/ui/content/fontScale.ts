import { useWindowDimensions } from 'react-native';

import type { TextVariant } from '@/theme';

const MAX_FONT_SCALE = 1.6;

/** For labels that share a row, which would otherwise shrink to different sizes. */
export const MAX_COMPACT_FONT_SCALE = 1.1;

/** Large type grows less than body text, as it does in both systems' own apps. */
const MAX_LARGE_TYPE_SCALES: Partial<Record<TextVariant, number>> = {
  liveWeight: 1,
  wordmark: 1,
  display: 1.1,
  title: 1.2,
  metric: 1.3,
};

export function getMaxFontScale(variant: TextVariant): number {
  return MAX_LARGE_TYPE_SCALES[variant] ?? MAX_FONT_SCALE;
}

/** The factor by which the phone's font size setting enlarges a `Text` of `variant`. */
export function useFontScale(variant: TextVariant = 'body'): number {
  return Math.min(useWindowDimensions().fontScale, getMaxFontScale(variant));
}
