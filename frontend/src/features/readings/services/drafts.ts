import { createId } from '@aboio/domain/ids';
import type { ReadingType } from '@aboio/domain/readings';
import { isEqual, pick } from 'es-toolkit';

import type { FarmContext, FarmScope } from '@/database/context';
import { type FarmTransaction, transactFarm } from '@/database/farmTransaction';
import { closeDraftFiles } from '@/features/photos/repositories/photoFileRepository';
import { listPhotos } from '@/features/photos/repositories/photoRepository';
import { getPulledVersions } from '@/sync/syncState';

import type { ReadingDraft, ReadingValues, TargetChoice } from '../readingDraft';
import { deleteDraft, listReadingDrafts, upsertDraft } from '../repositories/draftRepository';
import { getReading } from './problems';

/** `readingId` names a stored draft or a saved reading. Without it, the reading is new. */
export interface DraftRequest {
  readingId?: string;
  type?: ReadingType;
  target?: TargetChoice;
}

export async function openReadingDraft(
  scope: FarmScope,
  { readingId, type = 'trough', target = {} }: DraftRequest,
): Promise<ReadingDraft> {
  const storedDraft = (await listReadingDrafts(scope)).find(
    (draft) => draft.readingId === readingId,
  );
  if (storedDraft) {
    return storedDraft;
  }
  const values = readingId
    ? await getSavedValues(scope, readingId)
    : { type, target, score: null, status: null, notes: '', photoIds: [] };
  const pulledVersions = await getPulledVersions(scope.database);
  return {
    readingId: readingId ?? createId(),
    isNew: readingId === undefined,
    takenAt: scope.clock.now().toISOString(),
    fix: null,
    initialValues: values,
    values,
    seenVersion: pulledVersions[scope.farmId],
    isAwaitingCamera: false,
  };
}

async function getSavedValues(scope: FarmScope, readingId: string): Promise<ReadingValues> {
  const reading = await getReading(scope, readingId);
  const photos = await listPhotos(scope, { readingId });
  return {
    ...pick(reading, ['type', 'score', 'status', 'notes']),
    target: pick(reading, ['animalId', 'lotId', 'paddockId']),
    photoIds: photos.map((photo) => photo.id),
  };
}

/** Switching the type of an empty form is not an edit. */
export function hasUnsavedEdits({ initialValues, values }: ReadingDraft): boolean {
  return !isEqual({ ...initialValues, type: values.type }, values);
}

export function storeReadingDraft(context: FarmContext, draft: ReadingDraft): Promise<void> {
  return transactFarm(context, (scope) =>
    hasUnsavedEdits(draft) || draft.isAwaitingCamera
      ? upsertDraft(scope, draft)
      : closeDraft(scope, draft.readingId, []),
  );
}

export function discardReadingDraft(
  context: FarmContext,
  { readingId }: { readingId: string },
): Promise<void> {
  return transactFarm(context, (scope) => closeDraft(scope, readingId, []));
}

export async function closeDraft(
  scope: FarmTransaction,
  readingId: string,
  savedPhotoIds: readonly string[],
): Promise<void> {
  await closeDraftFiles(scope, readingId, savedPhotoIds);
  await deleteDraft(scope, readingId);
}
