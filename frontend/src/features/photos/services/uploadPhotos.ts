import { ApiError } from '@aboio/domain/errors';
import { MEDIA_FILE_FIELD, uploadResponseSchema } from '@aboio/domain/readings';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { transactFarm } from '@/database/farmTransaction';
import { getOutboxCounts } from '@/sync/outbox';

import {
  deletePhotoFile,
  type DueUpload,
  listDueUploads,
  listLostUploads,
  markPhotoUploaded,
  savePhotoFile,
} from '../repositories/photoFileRepository';
import { getPhotoPath, type PhotoContext, TRANSFER_TIMEOUT_MS } from './photoFiles';

/** Uploads each photo whose row has synced. Rejects when the server cannot be reached. */
export async function uploadPhotos(context: PhotoContext, signal: AbortSignal): Promise<void> {
  await transactFarm(context, async (scope) => {
    for (const photoId of await listLostUploads(scope)) {
      await savePhotoFile(scope, { photoId, uploadState: 'pending' });
    }
  });

  const initialCounts = await getOutboxCounts(context.database);
  for (const upload of await listDueUploads(context)) {
    try {
      await uploadPhoto(context, upload.photoId, signal);
    } catch (error) {
      const isRefused = error instanceof ApiError;
      await recordFailure(context, upload, isRefused);
      if (!isRefused) {
        throw error;
      }
    }
    // A new record has queued another sync run, which pushes it and then resumes the uploads.
    const { pendingGroupCount } = await getOutboxCounts(context.database);
    if (pendingGroupCount > initialCounts.pendingGroupCount) {
      return;
    }
  }
}

async function uploadPhoto(
  context: PhotoContext,
  photoId: string,
  signal: AbortSignal,
): Promise<void> {
  const { client, farmId, services } = context;
  const filePart = await services.photoStorage.findFilePart(getPhotoPath(context, photoId));
  if (!filePart) {
    // The file was removed outside the app, so no retry can succeed.
    await transactFarm(context, (scope) => deletePhotoFile(scope, photoId));
    return;
  }
  const data = new FormData();
  data.append(MEDIA_FILE_FIELD, filePart);
  const { remoteKey } = await client.request(
    {
      method: 'POST',
      url: '/media',
      params: { farmId, photoId },
      data,
      timeout: TRANSFER_TIMEOUT_MS,
      signal,
    },
    uploadResponseSchema,
  );
  await transactFarm(context, (scope) => markPhotoUploaded(scope, photoId, remoteKey));
}

/** A refused photo backs off, so that it does not use mobile data on every run. */
function recordFailure(
  context: PhotoContext,
  { photoId, attemptCount }: DueUpload,
  isRefused: boolean,
): Promise<void> {
  const delayMs = Math.min(millisecondsInMinute * 2 ** attemptCount, millisecondsInHour);
  const retryAt = new Date(context.clock.now().getTime() + delayMs).toISOString();
  return transactFarm(context, (scope) =>
    savePhotoFile(scope, {
      photoId,
      uploadState: 'failed',
      attemptCount: attemptCount + 1,
      ...(isRefused && { retryAt }),
    }),
  );
}
