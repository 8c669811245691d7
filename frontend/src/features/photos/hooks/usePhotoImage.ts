import { useEffect, useEffectEvent } from 'react';

import { useActiveFarmId, useSyncStatus } from '@/store';

import type { PhotoSummary } from '../repositories/photoRepository';
import { useLoadPhotoUriQuery } from '../store/photosApi';

export type PhotoImage =
  | { status: 'loaded'; uri: string }
  | { status: 'loading' }
  | { status: 'notUploaded' }
  | { status: 'notDownloaded'; retry: () => unknown };

/** A failed download starts again when the connection returns. */
export function usePhotoImage({ id: photoId, remoteKey }: PhotoSummary): PhotoImage {
  const { isOnline } = useSyncStatus();
  const query = useLoadPhotoUriQuery({ farmId: useActiveFarmId(), photoId, remoteKey });
  const retryFailedDownload = useEffectEvent(() => {
    if (query.isError) {
      void query.refetch();
    }
  });

  useEffect(() => {
    if (isOnline) {
      retryFailedDownload();
    }
  }, [isOnline]);

  // Unlike `currentData`, `data` keeps the image on screen when its upload sets `remoteKey`.
  if (query.data) {
    return { status: 'loaded', uri: query.data };
  }
  if (query.isFetching) {
    return { status: 'loading' };
  }
  return query.isError
    ? { status: 'notDownloaded', retry: query.refetch }
    : { status: 'notUploaded' };
}
