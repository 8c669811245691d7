import type { Database, SqlReader } from './Database';

export interface Clock {
  now: () => Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** What a repository needs to read one farm, inside or outside a transaction. */
export interface FarmScope {
  database: SqlReader;
  farmId: string;
  userId: string;
  clock: Clock;
  /** For a form's write: the user saw no later version, so replacing one lists a conflict. */
  seenVersion?: number;
}

/** What a use case needs to write to one farm. */
export interface FarmContext extends FarmScope {
  database: Database;
}

export type UserContext = Omit<FarmContext, 'farmId'>;
