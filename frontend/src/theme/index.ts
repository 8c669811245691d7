import tokens from './tokens.json';

export const { colors, fonts, radii, shadows, sizes, typography } = tokens;

export type TextVariant = keyof typeof typography;

/** A status palette in `colors`. Its `text` has 4.5:1 contrast on its `tint`. */
export type Tone = 'success' | 'warning' | 'error' | 'info' | 'neutral';

/** The colors of text and icons. `muted` has 4.5:1 contrast on white only. */
export const foregroundColors = {
  ...colors.text,
  inverseMuted: colors.brand.tint,
  brand: colors.brand.primary,
  accent: colors.tag.fill,
  danger: colors.error.solid,
  success: colors.success.text,
  warning: colors.warning.text,
  error: colors.error.text,
  info: colors.info.text,
  neutral: colors.neutral.text,
};
export type ForegroundColor = keyof typeof foregroundColors;
