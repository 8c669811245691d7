import type { Change } from '@/database/changes';
import type { FarmScope } from '@/database/context';
import { buildMovements } from '@/features/herd/services/recordMovement';

import type { MovementDraft } from '../movementDraft';

export async function buildMovementDraft(
  scope: FarmScope,
  draft: MovementDraft,
): Promise<{ changes: Change[]; movementIds: string[] }> {
  const changes = await buildMovements(scope, draft);
  return { changes, movementIds: changes.map((change) => change.rowId) };
}
