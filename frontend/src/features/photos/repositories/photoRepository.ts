import type { FarmScope } from '@/database/context';

import type { UploadState } from './photoFileRepository';

export interface PhotoSummary {
  id: string;
  remoteKey: string | null;
  /** Null when this phone does not have the file. */
  uploadState: UploadState | null;
}

export function listPhotos(
  { database }: FarmScope,
  { readingId }: { readingId: string },
): Promise<PhotoSummary[]> {
  return database.getAll<PhotoSummary>(
    `SELECT id, remoteKey, uploadState
     FROM photos
     LEFT JOIN photoFiles ON photoId = id
     WHERE readingId = :readingId AND deletedAt IS NULL
     ORDER BY id`,
    { readingId },
  );
}
