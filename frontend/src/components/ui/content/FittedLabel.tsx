import type { ReactNode } from 'react';

import { Text, type TextProps } from './Text';

/** Wraps between words. A single word shrinks to fit, because it could only wrap between letters. */
export function FittedLabel({ label, ...textProps }: TextProps & { label: string }): ReactNode {
  if (label.includes(' ')) {
    return <Text {...textProps}>{label}</Text>;
  }
  // Fitted text has the font's own line height, which clips the accent of a capital.
  return (
    <Text adjustsFontSizeToFit numberOfLines={1} style={{ paddingTop: 1 }} {...textProps}>
      {label}
    </Text>
  );
}
