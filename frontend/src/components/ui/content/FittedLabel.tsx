import type { ReactNode } from 'react';

import { Text, type TextProps } from './Text';

/** Wraps between words. A single word shrinks to fit, because it could only wrap between letters. */
export function FittedLabel({ label, ...textProps }: TextProps & { label: string }): ReactNode {
  const isOneWord = !label.includes(' ');
  return (
    <Text adjustsFontSizeToFit={isOneWord} numberOfLines={isOneWord ? 1 : undefined} {...textProps}>
      {label}
    </Text>
  );
}
