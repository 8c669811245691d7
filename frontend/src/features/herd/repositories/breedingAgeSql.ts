const MIN_BREEDING_AGE_MONTHS = 12;

/** The calves of `animals.id` that were born by `:date`. */
export const FROM_CALVES_SQL = `
  FROM animals AS member
  CROSS JOIN animals AS calf ON calf.damId = member.id
  WHERE member.survivorId = animals.id AND calf.status <> 'deleted' AND calf.birthDate <= :date`;

/**
 * True for a row of `animals` that is no calf on `:date`. A category never changes by itself, so an
 * age, a calf or a breeding event overrides `bezerro`.
 */
export const IS_OF_BREEDING_AGE_SQL = `(
  animals.category <> 'bezerro'
  OR animals.birthDate <= date(:date, '-${MIN_BREEDING_AGE_MONTHS} months')
  OR EXISTS (SELECT 1 ${FROM_CALVES_SQL})
  OR EXISTS (
    SELECT 1
    FROM animals AS member
    CROSS JOIN breedingEvents AS events ON events.animalId = member.id
    WHERE member.survivorId = animals.id AND events.deletedAt IS NULL AND date <= :date
      AND kind NOT IN ('weaning', 'dryOff')
  )
)`;
