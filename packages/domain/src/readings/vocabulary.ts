export const READING_TYPES = ['trough', 'water', 'animal', 'infrastructure'] as const;
export type ReadingType = (typeof READING_TYPES)[number];

/** The feed left in a trough. On a ranch: vazio, restos, pouco, metade, cheio. */
export const TROUGH_SCORES = { empty: 0, scraps: 1, low: 2, half: 3, full: 4 } as const;
export type TroughScore = (typeof TROUGH_SCORES)[keyof typeof TROUGH_SCORES];

export const READING_STATUSES = [
  'ok',
  'dirty',
  'low',
  'dry',
  'leaking',
  'lame',
  'injured',
  'sick',
  'thin',
  'parasites',
  'missing',
  'fence_broken',
  'gate_broken',
  'trough_broken',
  'damaged',
] as const;
export type ReadingStatus = (typeof READING_STATUSES)[number];

/** A trough reading has a score instead of a status. */
export const READING_STATUSES_BY_TYPE: Record<ReadingType, readonly ReadingStatus[]> = {
  trough: [],
  water: ['ok', 'dirty', 'low', 'dry', 'leaking'],
  animal: ['ok', 'lame', 'injured', 'sick', 'thin', 'parasites', 'missing'],
  infrastructure: ['ok', 'fence_broken', 'gate_broken', 'trough_broken', 'damaged'],
};
