/** In an animal filter, the value of a field that matches the animals in which it is null. */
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
