import type { Vertex } from '@aboio/domain/geography';

import type { FarmScope } from '@/database/context';
import type { FarmTransaction } from '@/database/farmTransaction';

/** The corners marked so far on a fence. They stay on this phone until the polygon is saved. */
export interface FenceDraft {
  paddockId: string;
  vertices: Vertex[];
}

export async function listFenceDraftVertices(
  { database }: FarmScope,
  { paddockId }: { paddockId: string },
): Promise<Vertex[]> {
  const row = await database.getFirst<{ vertices: string }>(
    'SELECT vertices FROM fenceDrafts WHERE paddockId = :paddockId',
    { paddockId },
  );
  return row ? (JSON.parse(row.vertices) as Vertex[]) : [];
}

export function writeFenceDraft(
  { database, farmId }: FarmTransaction,
  { paddockId, vertices }: FenceDraft,
): Promise<void> {
  return database.write(
    'fenceDrafts',
    `INSERT OR REPLACE INTO fenceDrafts (paddockId, farmId, vertices)
     VALUES (:paddockId, :farmId, :vertices)`,
    { paddockId, farmId, vertices: JSON.stringify(vertices) },
  );
}
