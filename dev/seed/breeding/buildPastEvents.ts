import { breedingEventTable } from '@aboio/domain/breeding';
import { addCalendarDays, type CalendarDate } from '@aboio/domain/calendar';
import type { FieldsInput } from '@aboio/domain/tables';

import { buildCreate, type Change } from '@/database/changes';

export interface EventPlan extends Omit<
  FieldsInput<typeof breedingEventTable>,
  'animalId' | 'date' | 'recordedAt'
> {
  /** Counts back from today. */
  day: number;
}

/** Leaves out the events that are planned for today or later. */
export function buildPastEvents(
  animalId: string,
  today: CalendarDate,
  plans: EventPlan[],
): Change[] {
  return plans
    .filter(({ day }) => day > 0)
    .map(({ day, ...fields }) => {
      const date = addCalendarDays(today, -day);
      return buildCreate(breedingEventTable, {
        ...fields,
        animalId,
        date,
        recordedAt: `${date}T12:00:00.000Z`,
      });
    });
}
