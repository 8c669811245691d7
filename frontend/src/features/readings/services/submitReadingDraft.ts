import { photoTable, readingTable } from '@aboio/domain/readings';
import { difference, isEqual } from 'es-toolkit';

import { buildCreate, buildDelete, buildUpdate, type Change } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { transactFarm } from '@/database/farmTransaction';
import { writeChangeGroups } from '@/database/saveChanges';
import { listPhotos } from '@/features/photos/repositories/photoRepository';

import type { ReadingDraft } from '../readingDraft';
import { closeDraft } from './drafts';
import { buildFeedCorrection, getReading } from './problems';
import { assertValidOutcome, buildReading, getRequiredTarget } from './recordReading';

/** Saves a new or edited reading with its photos, and deletes the draft, in one transaction. */
export function submitReadingDraft(context: FarmContext, draft: ReadingDraft): Promise<void> {
  const { readingId, values, fix, takenAt, seenVersion } = draft;
  return transactFarm({ ...context, seenVersion }, async (scope) => {
    const readingChanges = draft.isNew
      ? await buildReading(scope, readingId, { ...values, fix, takenAt })
      : await buildReadingUpdate(scope, draft);
    const photoChanges = await buildPhotoChanges(scope, draft);
    await writeChangeGroups(scope, [[...readingChanges, ...photoChanges]]);
    await closeDraft(scope, readingId, values.photoIds);
  });
}

/** A different outcome is a different problem, so it is no longer resolved. */
async function buildReadingUpdate(
  scope: FarmScope,
  { readingId, initialValues, values }: ReadingDraft,
): Promise<Change[]> {
  assertValidOutcome(values);
  const { score, status, notes } = values;
  const isOutcomeChanged = score !== initialValues.score || status !== initialValues.status;
  const isTargetChanged = !isEqual(values.target, initialValues.target);
  const fields = {
    ...(isOutcomeChanged && { score, status, resolvedAt: null }),
    ...(isTargetChanged && (await getRequiredTarget(scope, values))),
    ...(notes !== initialValues.notes && { notes }),
  };
  const saved = await getReading(scope, readingId);
  return [
    buildUpdate(readingTable, readingId, fields),
    ...(await buildFeedCorrection(scope, saved, { ...saved, ...fields })),
  ];
}

async function buildPhotoChanges(
  scope: FarmScope,
  { readingId, initialValues, values }: ReadingDraft,
): Promise<Change[]> {
  const addedIds = difference(values.photoIds, initialValues.photoIds);
  const removedIds = difference(initialValues.photoIds, values.photoIds);
  // Another phone may already have deleted a removed photo.
  const savedPhotos = await listPhotos(scope, { readingId });
  return [
    ...addedIds.map((photoId) => buildCreate(photoTable, { readingId }, photoId)),
    ...savedPhotos
      .filter((photo) => removedIds.includes(photo.id))
      .map((photo) => buildDelete(photoTable, photo.id)),
  ];
}
