import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, SectionLabel, Text } from '@/components/ui';
import { formatCount } from '@/i18n';

import type { UnsentChange } from '../services/describeOutbox';
import { ChangeRow } from './ChangeRow';

interface PendingSectionProps {
  changes: UnsentChange[];
  pendingCount: number;
}

export function PendingSection({ changes, pendingCount }: PendingSectionProps): ReactNode {
  const { t } = useTranslation();
  const unlistedCount = pendingCount - changes.length;

  if (pendingCount === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel title={t('sync.pending.title')} detail={formatCount(pendingCount)} />
      <RowGroup>
        {changes.map((change) => (
          <ChangeRow
            key={change.operationGroupId}
            description={change}
            changedAt={change.updatedAt}
          />
        ))}
        {unlistedCount > 0 && (
          <Text variant="helper" color="secondary" className="py-3">
            {t(changes.length > 0 ? 'sync.pending.remaining' : 'sync.values.itemCount', {
              count: unlistedCount,
            })}
          </Text>
        )}
      </RowGroup>
    </>
  );
}
