import { photoTable, readingTable } from '@aboio/domain/readings';

import { buildDelete } from '@/database/changes';
import type { FarmContext } from '@/database/context';
import { saveChanges } from '@/database/saveChanges';
import { listPhotos } from '@/features/photos/repositories/photoRepository';

import { listProblemReports } from '../repositories/problemRepository';
import { buildResolution, EMPTY_TROUGH, getReading } from './problems';

/** Also deletes its photos, and opens again the empty-trough reports that it resolved. */
export async function deleteReading(
  context: FarmContext,
  { readingId }: { readingId: string },
): Promise<void> {
  await saveChanges(context, async (scope) => {
    const { subjectId, takenAt } = await getReading(scope, readingId);
    const photos = await listPhotos(scope, { readingId });
    const resolvedReports = await listProblemReports(scope, {
      ...EMPTY_TROUGH,
      subjectId,
      resolvedAt: takenAt,
    });
    const otherReports = resolvedReports.filter((report) => report.id !== readingId);
    return [
      buildDelete(readingTable, readingId),
      ...photos.map((photo) => buildDelete(photoTable, photo.id)),
      ...buildResolution(otherReports, null),
    ];
  });
}
