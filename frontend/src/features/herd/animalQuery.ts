/** In an animal filter, the value of an id field that matches the animals without one. */
export const UNASSIGNED = 'unassigned';

export const ANIMAL_SORTS = [
  'tag',
  'heaviest',
  'lightest',
  'highestGain',
  'lowestGain',
  'oldest',
  'youngest',
] as const;
export type AnimalSort = (typeof ANIMAL_SORTS)[number];
