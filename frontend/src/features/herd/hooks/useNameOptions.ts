import { useEffect } from 'react';

import { type Option, useToast } from '@/components/ui';
import { useActiveFarmId } from '@/store';

import type { NamedTableName } from '../repositories/nameRepository';
import { useListNamedRowsQuery } from '../store/namesApi';

/**
 * Returns the farm's lots, paddocks or breeds in natural order. The row with `selectedId` is
 * included even when it is deleted or inactive.
 */
export function useNameOptions(tableName: NamedTableName, selectedId?: string | null): Option[] {
  const { showError } = useToast();
  const { currentData: rows = [], error } = useListNamedRowsQuery({
    farmId: useActiveFarmId(),
    tableName,
  });

  useEffect(() => {
    if (error) {
      showError(error);
    }
  }, [error, showError]);

  return rows
    .filter((row) => row.isSelectable || row.id === selectedId)
    .map((row) => ({ value: row.id, label: row.name }));
}
