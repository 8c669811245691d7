import { compact } from 'es-toolkit';

import { listContributions } from '@/registry/feature';
import {
  appApi,
  defineFarmMutation,
  defineFarmPagedQuery,
  defineFarmQuery,
  type FarmEndpointContext,
} from '@/store';

import type { MovementWarning } from '../contributions';
import type { MovementDraft } from '../movementDraft';
import { findMovementDetail } from '../repositories/detailRepository';
import { listMovableAnimalIds, summarizeMovementDraft } from '../repositories/draftRepository';
import { listMovements } from '../repositories/historyRepository';
import { assertValidDraft } from '../services/assertValidDraft';
import {
  buildCorrectionDraft,
  correctMovementDate,
  type DateCorrection,
} from '../services/correctMovementDate';
import { saveMovementDraft } from '../services/saveMovementDraft';
import { undoMovements } from '../services/undoMovements';

export const MOVEMENT_TABLES = ['movements', 'placements', 'animals', 'lots', 'paddocks'];

async function listWarnings(
  context: FarmEndpointContext,
  draft: MovementDraft,
): Promise<MovementWarning[]> {
  const finders = listContributions(context.features, 'movementWarnings');
  return compact(await Promise.all(finders.map((findWarning) => findWarning(context, draft))));
}

/** Rejects a draft that cannot be saved, and otherwise returns its warnings. */
async function reviewMovementDraft(
  context: FarmEndpointContext,
  draft: MovementDraft,
): Promise<MovementWarning[]> {
  await assertValidDraft(context, draft);
  return listWarnings(context, draft);
}

async function reviewDateCorrection(
  context: FarmEndpointContext,
  correction: DateCorrection,
): Promise<MovementWarning[]> {
  return listWarnings(context, await buildCorrectionDraft(context, correction));
}

export const {
  useListMovementsInfiniteQuery,
  useFindMovementDetailQuery,
  useLazyFindMovementDetailQuery,
  useListMovableAnimalIdsQuery,
  useLazyListMovableAnimalIdsQuery,
  useSummarizeMovementDraftQuery,
  useReviewMovementDraftMutation,
  useSaveMovementDraftMutation,
  useReviewDateCorrectionMutation,
  useCorrectMovementDateMutation,
  useUndoMovementsMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    listMovements: build.infiniteQuery(defineFarmPagedQuery(listMovements, MOVEMENT_TABLES)),
    findMovementDetail: build.query(
      defineFarmQuery(findMovementDetail, [...MOVEMENT_TABLES, 'breeds', 'authors']),
    ),
    listMovableAnimalIds: build.query(defineFarmQuery(listMovableAnimalIds, ['animals'])),
    summarizeMovementDraft: build.query(defineFarmQuery(summarizeMovementDraft, ['animals'])),
    reviewMovementDraft: build.mutation(defineFarmMutation(reviewMovementDraft)),
    saveMovementDraft: build.mutation(defineFarmMutation(saveMovementDraft)),
    reviewDateCorrection: build.mutation(defineFarmMutation(reviewDateCorrection)),
    correctMovementDate: build.mutation(defineFarmMutation(correctMovementDate)),
    undoMovements: build.mutation(defineFarmMutation(undoMovements)),
  }),
});
