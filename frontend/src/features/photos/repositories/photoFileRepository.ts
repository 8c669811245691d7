import type { Instant } from '@aboio/domain/calendar';

import type { FarmScope, UserContext } from '@/database/context';
import type { FarmTransaction } from '@/database/farmTransaction';

/** A `draft` file belongs to an unsaved form, and becomes `pending` or `discarded` with it. */
export type UploadState = 'draft' | 'discarded' | 'pending' | 'failed' | 'uploaded';

interface PhotoFile {
  photoId: string;
  uploadState: UploadState;
  draftId?: string;
  attemptCount?: number;
  retryAt?: Instant;
}

export interface DueUpload {
  photoId: string;
  attemptCount: number;
}

const FILES_WITH_ROWS = `
  photoFiles
  LEFT JOIN photos ON photos.id = photoId
  LEFT JOIN readings ON readings.id = photos.readingId`;

const IS_DELETED = 'coalesce(photos.deletedAt, readings.deletedAt) IS NOT NULL';
const IS_UNSENT = `uploadState IN ('pending', 'failed') AND NOT (${IS_DELETED})`;
const HAS_UNSENT_OPERATION = `EXISTS (
  SELECT 1 FROM syncOperations
  WHERE syncOperations.rowId IN (photoId, photos.readingId) AND acknowledgedAt IS NULL
)`;

/** Selects the `readingId` of each photo that this phone has yet to upload. */
export const SELECT_UNSENT_READING_IDS = `SELECT readingId FROM ${FILES_WITH_ROWS} WHERE ${IS_UNSENT}`;

export function savePhotoFile(
  { database, farmId }: FarmTransaction,
  file: PhotoFile,
): Promise<void> {
  return database.write(
    'photoFiles',
    `INSERT OR REPLACE INTO photoFiles (photoId, farmId, uploadState, draftId, attemptCount, retryAt)
     VALUES (:photoId, :farmId, :uploadState, :draftId, :attemptCount, :retryAt)`,
    { farmId, draftId: null, attemptCount: 0, retryAt: null, ...file },
  );
}

export function deletePhotoFile({ database }: FarmTransaction, photoId: string): Promise<void> {
  return database.write('photoFiles', 'DELETE FROM photoFiles WHERE photoId = :photoId', {
    photoId,
  });
}

/** Queues the draft's files that are in `savedPhotoIds` for upload, and discards its other files. */
export function closeDraftFiles(
  { database }: FarmTransaction,
  draftId: string,
  savedPhotoIds: readonly string[],
): Promise<void> {
  return database.write(
    'photoFiles',
    `UPDATE photoFiles
     SET uploadState = iif(photoId IN (SELECT value FROM json_each(:photoIds)), 'pending', 'discarded')
     WHERE uploadState = 'draft' AND draftId = :draftId`,
    { draftId, photoIds: JSON.stringify(savedPhotoIds) },
  );
}

/** Stores the server's `remoteKey` ahead of the pull, which a locked subscription would refuse. */
export async function markPhotoUploaded(
  scope: FarmTransaction,
  photoId: string,
  remoteKey: string,
): Promise<void> {
  await savePhotoFile(scope, { photoId, uploadState: 'uploaded' });
  await scope.database.write(
    'photos',
    'UPDATE photos SET remoteKey = :remoteKey WHERE id = :photoId',
    { photoId, remoteKey },
  );
}

/** A server that was restored from a backup sends the row again with no `remoteKey`. */
export function listLostUploads(scope: FarmScope): Promise<string[]> {
  return listPhotoIds(
    scope,
    `uploadState = 'uploaded' AND photos.id IS NOT NULL AND remoteKey IS NULL AND NOT (${IS_DELETED})`,
  );
}

/** Returns the least attempted first, so a file that breaks the connection cannot block the rest. */
export function listDueUploads({ database, farmId, clock }: FarmScope): Promise<DueUpload[]> {
  return database.getAll<DueUpload>(
    `SELECT photoId, attemptCount
     FROM ${FILES_WITH_ROWS}
     WHERE photos.farmId = :farmId AND ${IS_UNSENT} AND NOT ${HAS_UNSENT_OPERATION}
       AND (retryAt IS NULL OR retryAt <= :now)
     ORDER BY attemptCount, photoId`,
    { farmId, now: clock.now().toISOString() },
  );
}

export function clearRetryDelays({ database, farmId }: FarmTransaction): Promise<void> {
  return database.write(
    'photoFiles',
    `UPDATE photoFiles SET retryAt = NULL WHERE farmId = :farmId AND uploadState = 'failed'`,
    { farmId },
  );
}

/** For a member who may no longer upload. A `failed` file is kept even after its row is purged. */
export function failPendingUploads({ database, farmId }: FarmTransaction): Promise<void> {
  return database.write(
    'photoFiles',
    `UPDATE photoFiles SET uploadState = 'failed'
     WHERE farmId = :farmId AND uploadState = 'pending' AND EXISTS (
       SELECT 1 FROM syncOperations
       WHERE syncOperations.rowId = photoId AND acknowledgedAt IS NOT NULL
     )`,
    { farmId },
  );
}

/** A saved file has no row when the user discarded its ops, or may no longer read photos. */
export function listObsoleteFiles(scope: FarmScope): Promise<string[]> {
  return listPhotoIds(
    scope,
    `(uploadState = 'discarded' OR ${IS_DELETED}
       OR (photos.id IS NULL AND uploadState IN ('pending', 'uploaded')))
     AND NOT ${HAS_UNSENT_OPERATION}`,
  );
}

export async function countUnsentPhotos({ database }: UserContext): Promise<number> {
  const { photoCount } = await database.getOne<{ photoCount: number }>(
    `SELECT count(*) AS photoCount FROM ${FILES_WITH_ROWS} WHERE ${IS_UNSENT}`,
  );
  return photoCount;
}

async function listPhotoIds({ database, farmId }: FarmScope, condition: string): Promise<string[]> {
  const rows = await database.getAll<{ photoId: string }>(
    `SELECT photoId FROM ${FILES_WITH_ROWS} WHERE photoFiles.farmId = :farmId AND ${condition}`,
    { farmId },
  );
  return rows.map((row) => row.photoId);
}
