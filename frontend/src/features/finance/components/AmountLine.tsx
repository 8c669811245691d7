import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { formatCents, formatSigned } from '@/i18n';

interface AmountLineProps {
  label: string;
  amountCents: number;
  /** A `flow` shows its sign and is green when positive. A `total` is bold. */
  variant?: 'plain' | 'flow' | 'total';
}

/** One line of a sum inside a card. */
export function AmountLine({ label, amountCents, variant = 'plain' }: AmountLineProps): ReactNode {
  const isTotal = variant === 'total';
  const isFlow = variant === 'flow';
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant={isTotal ? 'bodyStrong' : 'helper'} color={isTotal ? 'primary' : 'secondary'}>
        {label}
      </Text>
      <Text
        variant={isTotal ? 'bodyStrong' : 'label'}
        color={isFlow && amountCents > 0 ? 'brand' : 'primary'}
        isTabular
      >
        {isFlow ? formatSigned(amountCents, formatCents) : formatCents(amountCents)}
      </Text>
    </View>
  );
}
