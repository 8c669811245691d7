/** In an animal filter, the value of an id field that matches the animals without one. */
export const UNASSIGNED = 'unassigned';
