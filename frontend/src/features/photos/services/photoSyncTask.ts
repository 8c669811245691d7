import { canEdit } from '@aboio/domain/access';
import { photoTable } from '@aboio/domain/readings';

import { findFarm } from '@/database/farms';
import { transactFarm } from '@/database/farmTransaction';
import type { SyncTask } from '@/session/syncTask';

import {
  countUnsentPhotos,
  deletePhotoFile,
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
  for (const photoId of await listObsoleteFiles(context, photoTable.canRead(farm.permissions))) {
    await photoStorage.deleteFile(getPhotoPath(context, photoId));
    await transactFarm(context, (scope) => deletePhotoFile(scope, photoId));
  }
  if (canEdit(farm.permissions, 'herd', 'field')) {
    await uploadPhotos(context, signal);
  }
}

export const photoSyncTask: SyncTask = {
  run: syncPhotos,
  countPending: countUnsentPhotos,
  deleteUserData: ({ photoStorage }, userId) => photoStorage.deleteDirectory(userId),
};
