import type { CalendarDate } from '@aboio/domain/calendar';
import { RuleError } from '@aboio/domain/errors';

import type { FarmScope } from '@/database/context';

import { findAbsentAnimal } from '../repositories/absentAnimalRepository';

export async function assertInHerdOnDate(
  scope: FarmScope,
  animalIds: string[],
  date: CalendarDate,
): Promise<void> {
  const animal = await findAbsentAnimal(scope, animalIds, date);
  if (animal) {
    const isUnborn = animal.birthDate !== null && animal.birthDate > date;
    throw new RuleError(isUnborn ? 'animal_not_born' : 'animal_left_herd', {
      tag: animal.tag,
      date,
    });
  }
}
