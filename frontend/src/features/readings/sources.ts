import { addCalendarDays } from '@aboio/domain/calendar';
import { readingTable } from '@aboio/domain/readings';
import { uniqBy } from 'es-toolkit';

import { getFarmToday } from '@/database/farms';
import type { AnimalTimelineSource } from '@/features/herd/contributions';
import type { MapPointSource } from '@/features/paddocks/contributions';
import { formatRelativeDate, joinDetails, t } from '@/i18n';

import { describeReading, formatTarget } from './labels';
import { listOpenProblems } from './repositories/problemRepository';
import {
  listAnimalReadings,
  listLatestReadings,
  READING_SUMMARY_TABLES,
  type ReadingSummary,
} from './repositories/readingRepository';

const MAP_DAY_COUNT = 7;
const MAX_MAP_READING_COUNT = 200;

export const READING_TIMELINE_SOURCE: AnimalTimelineSource = {
  label: t('readings.title'),
  order: 20,
  tableNames: ['readings', 'animals'],
  isAllowed: readingTable.canRead,
  async listEntries(scope, { animalId }) {
    const readings = await listAnimalReadings(scope, animalId);
    return readings.map((reading) => ({
      ...describeReading(reading),
      date: reading.date,
      recordedAt: reading.takenAt,
      detail: joinDetails(reading.paddockName, reading.resolvedAt && t('readings.resolved')),
      link: { name: 'ReadingDetail', params: { readingId: reading.id } },
    }));
  },
};

/** Shows each open problem, and the latest recent reading of each paddock that has none. */
export const READING_MAP_SOURCE: MapPointSource = {
  tableNames: READING_SUMMARY_TABLES,
  async listPoints(scope) {
    const today = await getFarmToday(scope);
    const problemReadings = (await listOpenProblems(scope))
      .map((problem) => problem.latestReading)
      .filter(hasPosition)
      .slice(0, MAX_MAP_READING_COUNT);
    const recentReadings = await listLatestReadings(scope, {
      filter: { startDate: addCalendarDays(today, 1 - MAP_DAY_COUNT) },
      limit: MAX_MAP_READING_COUNT,
    });
    const paddockReadings = uniqBy(
      [...problemReadings, ...recentReadings.filter(hasPosition)],
      (reading) => reading.paddockId ?? reading.subjectId,
    );
    return [...new Set([...problemReadings, ...paddockReadings])].map((reading) => ({
      ...describeReading(reading),
      subtitle: joinDetails(formatTarget(reading), formatRelativeDate(reading.date, today)),
      latitude: reading.lat,
      longitude: reading.lng,
    }));
  },
  openPoint: (navigation, readingId) => navigation.navigate('ReadingDetail', { readingId }),
};

function hasPosition(
  reading: ReadingSummary,
): reading is ReadingSummary & { lat: number; lng: number } {
  return reading.lat !== null && reading.lng !== null;
}
