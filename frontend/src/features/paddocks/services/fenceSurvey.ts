import { RuleError } from '@aboio/domain/errors';
import {
  calculateDistanceM,
  isSelfIntersecting,
  measurePolygon,
  type Vertex,
} from '@aboio/domain/geography';
import { paddockTable } from '@aboio/domain/herd';
import { roundToDecimals } from '@aboio/domain/numbers';

import type { FarmContext } from '@/database/context';
import { transactFarm } from '@/database/farmTransaction';
import { getRow } from '@/database/rowReader';
import { writeChangeGroups } from '@/database/saveChanges';

import { listFenceDraftVertices, writeFenceDraft } from '../repositories/fenceDraftRepository';
import { buildPolygonUpdate } from './editPaddock';

const MIN_VERTEX_DISTANCE_M = 5;

interface FenceArgs {
  paddockId: string;
}

export function addFenceVertex(
  context: FarmContext,
  { paddockId, vertex }: FenceArgs & { vertex: Vertex },
): Promise<void> {
  return transactFarm(context, async (scope) => {
    const vertices = await listFenceDraftVertices(scope, { paddockId });
    if (vertices.some((other) => calculateDistanceM(other, vertex) < MIN_VERTEX_DISTANCE_M)) {
      throw new RuleError('fence_vertex_repeated', { minDistanceM: MIN_VERTEX_DISTANCE_M });
    }
    await writeFenceDraft(scope, { paddockId, vertices: [...vertices, vertex] });
  });
}

/** Keeps the first `vertexCount` vertices. */
export function truncateFenceDraft(
  context: FarmContext,
  { paddockId, vertexCount }: FenceArgs & { vertexCount: number },
): Promise<void> {
  return transactFarm(context, async (scope) => {
    const vertices = await listFenceDraftVertices(scope, { paddockId });
    await writeFenceDraft(scope, { paddockId, vertices: vertices.slice(0, vertexCount) });
  });
}

/** Saves the draft as the paddock's polygon, and empties it. */
export function finishFenceSurvey(context: FarmContext, { paddockId }: FenceArgs): Promise<void> {
  return transactFarm(context, async (scope) => {
    const polygon = await listFenceDraftVertices(scope, { paddockId });
    if (isSelfIntersecting(polygon)) {
      throw new RuleError('polygon_self_intersecting');
    }
    const areaHa = roundToDecimals(measurePolygon(polygon).areaHa, 2);
    if (areaHa === 0) {
      throw new RuleError('polygon_invalid', { vertexCount: polygon.length });
    }
    const paddock = await getRow(scope, paddockTable, paddockId);
    await writeChangeGroups(scope, [[buildPolygonUpdate(paddock, { polygon, areaHa })]]);
    await writeFenceDraft(scope, { paddockId, vertices: [] });
  });
}
