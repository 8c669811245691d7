import { getReadingSeverity } from '@aboio/domain/readings';

import type { FarmScope } from '@/database/context';
import { listPhotos, type PhotoSummary } from '@/features/photos/repositories/photoRepository';

import { listProblemReports } from '../repositories/problemRepository';
import { findReading, type ReadingSummary } from '../repositories/readingRepository';

export interface ReadingDetail {
  reading: ReadingSummary;
  photos: PhotoSummary[];
  /** The other reports of the same problem. */
  otherReports: ReadingSummary[];
}

export async function findReadingDetail(
  scope: FarmScope,
  args: { readingId: string },
): Promise<ReadingDetail | null> {
  const reading = await findReading(scope, args);
  if (!reading) {
    return null;
  }
  const isProblem = getReadingSeverity(reading) !== 'normal';
  const reports = isProblem ? await listProblemReports(scope, reading) : [];
  return {
    reading,
    photos: await listPhotos(scope, args),
    otherReports: reports.filter((report) => report.id !== reading.id),
  };
}
