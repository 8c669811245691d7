import type { Instant } from '@aboio/domain/calendar';
import type { ReactNode } from 'react';

import { ListRow, Text } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { formatRelativeTime } from '@/i18n';
import type { Tone } from '@/theme';

import type { RowDescription } from '../services/RowFormatter';

interface ChangeRowProps {
  description: RowDescription;
  changedAt: Instant;
  tone?: Tone;
}

export function ChangeRow({ description, changedAt, tone }: ChangeRowProps): ReactNode {
  const now = useNow();
  return (
    <ListRow
      icon={description.icon}
      iconTone={tone}
      title={description.label}
      subtitle={description.summary}
      trailing={
        <Text variant="caption" color="muted">
          {formatRelativeTime(changedAt, now)}
        </Text>
      }
    />
  );
}
