import type { FarmScope } from '@/database/context';
import type { TimelineEntry } from '@/features/herd/contributions';
import { joinDetails } from '@/i18n';

import { EVENT_ICONS, formatEventTitle, formatPregnancyDays } from '../labels';
import { listAnimalBreedingEvents } from '../repositories/eventRepository';

export async function listBreedingEntries(
  scope: FarmScope,
  { animalId }: { animalId: string },
): Promise<TimelineEntry[]> {
  const events = await listAnimalBreedingEvents(scope, animalId);
  return events.map((event) => ({
    id: event.id,
    date: event.date,
    recordedAt: event.recordedAt,
    title: formatEventTitle(event),
    detail: joinDetails(event.sire, formatPregnancyDays(event.pregnancyDays)),
    icon: EVENT_ICONS[event.kind],
    tone: event.kind === 'abortion' ? 'error' : 'info',
    link: { name: 'BreedingEventDetail', params: { eventId: event.id } },
  }));
}
