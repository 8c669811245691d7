import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RowGroup, SectionErrorNotice, SectionLabel } from '@/components/ui';
import { useActiveFarmId, useToday } from '@/store';

import { useListDueDosesQuery } from '../store/healthApi';
import { DueDoseRow } from './DueDoseRow';

/** Renders nothing when no dose is due. */
export function DueDoseRows({
  title,
  maxRowCount,
}: {
  title?: string;
  maxRowCount?: number;
}): ReactNode {
  // A covered screen stays mounted, and this query would otherwise run after each weighing.
  const isFocused = useIsFocused();
  const {
    data: doses = [],
    error,
    refetch,
  } = useListDueDosesQuery({ farmId: useActiveFarmId(), today: useToday() }, { skip: !isFocused });

  if (error) {
    return <SectionErrorNotice onRetry={refetch} />;
  }
  return (
    <>
      {title !== undefined && doses.length > 0 && <SectionLabel title={title} />}
      <RowGroup>
        {doses.slice(0, maxRowCount).map((dose) => (
          <DueDoseRow key={dose.key} dose={dose} />
        ))}
      </RowGroup>
    </>
  );
}
