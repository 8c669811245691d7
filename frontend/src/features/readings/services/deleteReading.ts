import { photoTable, readingTable } from '@aboio/domain/readings';

import { buildDelete } from '@/database/changes';
import type { FarmContext } from '@/database/context';
import { saveChanges } from '@/database/saveChanges';
import { listPhotos } from '@/features/photos/repositories/photoRepository';

import { buildFeedReversal, getReading } from './problems';

/** Also deletes its photos, and opens again the empty-trough reports that it resolved. */
export async function deleteReading(
  context: FarmContext,
  { readingId }: { readingId: string },
): Promise<void> {
  await saveChanges(context, async (scope) => {
    const reading = await getReading(scope, readingId);
    const photos = await listPhotos(scope, { readingId });
    return [
      buildDelete(readingTable, readingId),
      ...photos.map((photo) => buildDelete(photoTable, photo.id)),
      ...(await buildFeedReversal(scope, reading)),
    ];
  });
}
