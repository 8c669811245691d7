import type { Boundary } from '@aboio/domain/geography/kml';
import { type Paddock, paddockTable } from '@aboio/domain/herd';
import { normalizeText } from '@aboio/domain/text';
import { isEqual } from 'es-toolkit';

import { buildCreate } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { listRows } from '@/database/rowReader';
import { saveChangeGroups } from '@/database/saveChanges';

import { buildPolygonUpdate } from './editPaddock';

export interface BoundaryPlan {
  boundary: Boundary;
  /** The paddock with the boundary's name, ignoring case, accents and extra spaces. */
  paddock: Paddock | null;
  action: 'create' | 'update' | 'skip';
}

interface BoundaryImport {
  boundaries: Boundary[];
}

export async function planBoundaryImport(
  scope: FarmScope,
  { boundaries }: BoundaryImport,
): Promise<BoundaryPlan[]> {
  const paddocks = await listRows(scope, paddockTable);
  const paddocksByName = new Map(paddocks.map((paddock) => [normalizeText(paddock.name), paddock]));
  return boundaries.map((boundary) => {
    const paddock = paddocksByName.get(normalizeText(boundary.name));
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
