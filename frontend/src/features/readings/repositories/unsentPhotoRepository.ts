import { countBy, sumBy } from 'es-toolkit';

import type { FarmScope } from '@/database/context';
import { SELECT_UNSENT_READING_IDS } from '@/features/photos/repositories/photoFileRepository';

import { listReadingsWhere, type ReadingSummary } from './readingRepository';

const MAX_READING_COUNT = 20;

interface UnsentPhotos {
  /** Covers every farm, as the sync badge does. */
  photoCount: number;
  /** The photos of other farms, and of readings past `MAX_READING_COUNT`. */
  unlistedPhotoCount: number;
  readings: (ReadingSummary & { unsentPhotoCount: number })[];
}

export async function getUnsentPhotos(scope: FarmScope): Promise<UnsentPhotos> {
  const photos = await scope.database.getAll<{ readingId: string }>(SELECT_UNSENT_READING_IDS);
  const countsByReadingId = countBy(photos, ({ readingId }) => readingId);
  const condition = `readings.id IN (${SELECT_UNSENT_READING_IDS})`;
  const summaries = await listReadingsWhere(scope, condition, {}, MAX_READING_COUNT);
  const readings = summaries.map((reading) => ({
    ...reading,
    unsentPhotoCount: countsByReadingId[reading.id] ?? 0,
  }));
  const listedPhotoCount = sumBy(readings, ({ unsentPhotoCount }) => unsentPhotoCount);
  return {
    photoCount: photos.length,
    unlistedPhotoCount: photos.length - listedPhotoCount,
    readings,
  };
}
