import { canRecordFieldWork } from '@aboio/domain/access';

import { findFarm } from '@/database/farms';
import { transactFarm } from '@/database/farmTransaction';
import type { SyncTask } from '@/session/syncTask';

import {
  countUnsentPhotos,
  deletePhotoFile,
  failPendingUploads,
  listObsoleteFiles,
} from '../repositories/photoFileRepository';
import { getFarmDirectory, getPhotoPath, type PhotoContext } from './photoFiles';
import { uploadPhotos } from './uploadPhotos';

export async function syncPhotos(context: PhotoContext, signal: AbortSignal): Promise<void> {
  const { photoStorage } = context.services;
  const farm = await findFarm(context);
  if (!farm) {
    await photoStorage.deleteDirectory(getFarmDirectory(context));
    return;
  }
  const canUpload = canRecordFieldWork(farm.permissions);
  if (!canUpload) {
    await transactFarm(context, failPendingUploads);
  }
  for (const photoId of await listObsoleteFiles(context)) {
    await photoStorage.deleteFile(getPhotoPath(context, photoId));
    await transactFarm(context, (scope) => deletePhotoFile(scope, photoId));
  }
  if (canUpload) {
    await uploadPhotos(context, signal);
  }
}

export const photoSyncTask: SyncTask = {
  run: syncPhotos,
  countPending: countUnsentPhotos,
  deleteUserData: ({ photoStorage }, userId) => photoStorage.deleteDirectory(userId),
};
