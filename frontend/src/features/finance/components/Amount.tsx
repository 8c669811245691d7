import type { ReactNode } from 'react';

import { Text } from '@/components/ui';
import { formatCents, formatSigned } from '@/i18n';

/** Money that came in, in green with a plus sign, or that went out, with a minus sign. */
export function SignedAmount({ amountCents }: { amountCents: number }): ReactNode {
  return (
    <Text variant="bodyStrong" color={amountCents > 0 ? 'brand' : 'primary'} isTabular>
      {formatSigned(amountCents, formatCents)}
    </Text>
  );
}

/** `isVoid` strikes out the amount of something cancelled or reversed. */
export function Amount({
  amountCents,
  isVoid,
}: {
  amountCents: number;
  isVoid?: boolean;
}): ReactNode {
  const color = amountCents < 0 ? 'danger' : 'primary';
  return (
    <Text
      variant="bodyStrong"
      color={isVoid ? 'muted' : color}
      style={isVoid && { textDecorationLine: 'line-through' }}
      isTabular
    >
      {formatCents(amountCents)}
    </Text>
  );
}
