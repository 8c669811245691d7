import { sortBy } from 'es-toolkit';

import type { PaddockSummary } from './repositories/paddockRepository';

export const PADDOCK_FILTERS = ['all', 'occupied', 'resting'] as const;
export type PaddockFilter = (typeof PADDOCK_FILTERS)[number];

/** Lists the longest occupation or rest first, and the paddocks that never held an animal last. */
export function filterPaddocks(
  paddocks: PaddockSummary[],
  filter: PaddockFilter,
): PaddockSummary[] {
  if (filter === 'all') {
    return paddocks;
  }
  const matches = paddocks.filter(({ headCount }) =>
    filter === 'occupied' ? headCount > 0 : headCount === 0,
  );
  return sortBy(matches, [({ stateStartDate }) => stateStartDate ?? '9999-12-31']);
}
