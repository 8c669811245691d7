import { createId } from '@aboio/domain/ids';
import { photoTable } from '@aboio/domain/readings';
import { z } from 'zod';

import type { ApiClient } from '@/api/HttpClient';
import type { FarmContext } from '@/database/context';
import { transactFarm } from '@/database/farmTransaction';
import { getRow } from '@/database/rowReader';
import type { PlatformServices } from '@/platform';

import { savePhotoFile } from '../repositories/photoFileRepository';

/** Long enough for a photo of 500 kB on a 2G link. */
export const TRANSFER_TIMEOUT_MS = 120_000;

export interface PhotoContext extends FarmContext {
  client: ApiClient;
  services: Pick<PlatformServices, 'camera' | 'photoStorage'>;
}

export function getFarmDirectory({ userId, farmId }: FarmContext): string {
  return `${userId}/${farmId}`;
}

export function getPhotoPath(context: FarmContext, photoId: string): string {
  return `${getFarmDirectory(context)}/${photoId}.jpg`;
}

/** Resolves with the id that the photo's row will have. */
export async function storeDraftPhoto(
  context: PhotoContext,
  draftId: string,
  image: Uint8Array,
): Promise<string> {
  const photoId = createId();
  await context.services.photoStorage.writeFile(getPhotoPath(context, photoId), image);
  await transactFarm(context, (scope) =>
    savePhotoFile(scope, { photoId, draftId, uploadState: 'draft' }),
  );
  return photoId;
}

/** Downloads a photo on first use and keeps it. Returns null while only another phone has it. */
export async function loadPhotoUri(
  context: PhotoContext,
  { photoId, remoteKey }: { photoId: string; remoteKey: string | null },
): Promise<string | null> {
  const { photoStorage } = context.services;
  const path = getPhotoPath(context, photoId);
  const uri = await photoStorage.findUri(path);
  if (uri !== null || remoteKey === null) {
    return uri;
  }
  const content = await context.client.request(
    { url: `/media/${remoteKey}`, responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS },
    z.union([z.instanceof(ArrayBuffer), z.instanceof(Uint8Array)]),
  );
  // The farm may have been wiped during the download.
  await getRow(context, photoTable, photoId);
  await photoStorage.writeFile(path, new Uint8Array(content));
  await transactFarm(context, (scope) =>
    savePhotoFile(scope, { photoId, uploadState: 'uploaded' }),
  );
  return photoStorage.findUri(path);
}
