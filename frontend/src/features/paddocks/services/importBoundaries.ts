import type { Boundary } from '@aboio/domain/geography/kml';
import { createPaddockKey, type Paddock, paddockTable } from '@aboio/domain/herd';
import { normalizeText } from '@aboio/domain/text';
import { isEqual } from 'es-toolkit';

import { buildCreate } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { listRows } from '@/database/rowReader';
import { saveChangeGroups } from '@/database/saveChanges';

import { buildPolygonUpdate } from './editPaddock';

export interface BoundaryPlan {
  boundary: Boundary;
  /** The paddock with the boundary's name. */
  paddock: Paddock | null;
  action: 'create' | 'update' | 'skip';
}

interface BoundaryImport {
  boundaries: Boundary[];
}

/**
 * Returns each boundary's paddock: the one with its name, or else with an equivalent name, such as
 * `3` for `Piquete 03`. No paddock is returned twice.
 */
function matchPaddocks(boundaries: Boundary[], paddocks: Paddock[]): (Paddock | undefined)[] {
  const paddocksByName = new Map(paddocks.map((paddock) => [normalizeText(paddock.name), paddock]));
  const exactMatches = boundaries.map(({ name }) => paddocksByName.get(normalizeText(name)));
  const unmatchedByKey = new Map(
    paddocks
      .filter((paddock) => !exactMatches.includes(paddock))
      .map((paddock) => [createPaddockKey(paddock.name), paddock]),
  );

  function takeEquivalentPaddock(name: string): Paddock | undefined {
    const key = createPaddockKey(name);
    const paddock = unmatchedByKey.get(key);
    unmatchedByKey.delete(key);
    return paddock;
  }

  return boundaries.map(({ name }, index) => exactMatches[index] ?? takeEquivalentPaddock(name));
}

export async function planBoundaryImport(
  scope: FarmScope,
  { boundaries }: BoundaryImport,
): Promise<BoundaryPlan[]> {
  const paddocks = matchPaddocks(boundaries, await listRows(scope, paddockTable));
  return boundaries.map((boundary, index) => {
    const paddock = paddocks[index];
    if (!paddock) {
      return { boundary, paddock: null, action: 'create' };
    }
    const isUnchanged = paddock.areaHa !== null && isEqual(paddock.polygon, boundary.polygon);
    return { boundary, paddock, action: isUnchanged ? 'skip' : 'update' };
  });
}

/** Each paddock syncs on its own, because a farm's polygons may not fit in one request. */
export function importBoundaries(context: FarmContext, args: BoundaryImport): Promise<void> {
  return saveChangeGroups(context, async (scope) =>
    (await planBoundaryImport(scope, args)).map(({ boundary, paddock }) => [
      paddock ? buildPolygonUpdate(paddock, boundary) : buildCreate(paddockTable, boundary),
    ]),
  );
}
