import { paddockTable } from '@aboio/domain/herd';
import { maxBy } from 'es-toolkit';

import type { FarmScope } from '@/database/context';
import { findRow } from '@/database/rowReader';

import { listOccupancies } from '../repositories/occupancyRepository';

/** Finds the paddock that holds most of the lot's active animals. */
export async function findLotLocation(
  scope: FarmScope,
  { lotId }: { lotId: string },
): Promise<{ paddockId: string; paddockName: string } | null> {
  const occupancy = maxBy(await listOccupancies(scope, { lotId }), ({ headCount }) => headCount);
  const paddock = occupancy && (await findRow(scope, paddockTable, occupancy.paddockId));
  return paddock ? { paddockId: paddock.id, paddockName: paddock.name } : null;
}
