import { RuleError } from '@aboio/domain/errors';
import { MAX_PHOTOS_PER_READING } from '@aboio/domain/readings';

import { type PhotoContext, storeDraftPhoto } from '@/features/photos/services/photoFiles';
import type { PhotoSource } from '@/platform/camera';

import type { ReadingDraft } from '../readingDraft';
import { listReadingDrafts } from '../repositories/draftRepository';
import { hasUnsavedEdits, storeReadingDraft } from './drafts';

/** Stores the draft first, because Android may end the app's process while the camera is open. */
export async function captureDraftPhotos(
  context: PhotoContext,
  { draft, source }: { draft: ReadingDraft; source: PhotoSource },
): Promise<ReadingDraft> {
  await storeReadingDraft(context, { ...draft, isAwaitingCamera: true });
  try {
    const result = await context.services.camera.captureImages(source, countFreeSlots(draft));
    if (result.status === 'denied') {
      throw new RuleError('camera_denied');
    }
    return await attachImages(context, draft, result.images);
  } catch (error) {
    await storeReadingDraft(context, draft);
    throw error;
  }
}

interface InterruptedCapture {
  /** Null when it holds nothing to go back to. */
  draft: ReadingDraft | null;
  isRecovered: boolean;
}

/** Adds the photos of a capture that the end of the process interrupted to its draft. */
export async function recoverInterruptedDraft(
  context: PhotoContext,
): Promise<InterruptedCapture | null> {
  const draft = (await listReadingDrafts(context)).find(({ isAwaitingCamera }) => isAwaitingCamera);
  if (!draft) {
    return null;
  }
  const images = await context.services.camera.recoverImages();
  const recoveredDraft = await attachImages(context, draft, images);
  return {
    draft: hasUnsavedEdits(recoveredDraft) ? recoveredDraft : null,
    isRecovered: images.length > 0,
  };
}

function countFreeSlots({ values }: ReadingDraft): number {
  return Math.max(0, MAX_PHOTOS_PER_READING - values.photoIds.length);
}

async function attachImages(
  context: PhotoContext,
  draft: ReadingDraft,
  images: Uint8Array[],
): Promise<ReadingDraft> {
  const photoIds = [...draft.values.photoIds];
  // The picker of older Android versions ignores the selection limit.
  for (const image of images.slice(0, countFreeSlots(draft))) {
    photoIds.push(await storeDraftPhoto(context, draft.readingId, image));
  }
  const updatedDraft = { ...draft, values: { ...draft.values, photoIds }, isAwaitingCamera: false };
  await storeReadingDraft(context, updatedDraft);
  return updatedDraft;
}
