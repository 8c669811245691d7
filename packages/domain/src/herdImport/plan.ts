import type { CalendarDate, Instant } from '../calendar/index.ts';
import type { Animal, Category, LotPurpose, Movement, Sex } from '../herd/index.ts';
import type { DailyWeight } from '../weight/index.ts';
import type { ImportedStatus } from './keywordCells.ts';
import type { ParsedRow } from './parseSheet.ts';
import type { RejectedRow } from './RowError.ts';

export interface NamedRow {
  id: string;
  name: string;
}

export type ImportedFields = Pick<
  Animal,
  | 'eid'
  | 'name'
  | 'sex'
  | 'category'
  | 'birthDate'
  | 'isBirthDateEstimated'
  | 'breedId'
  | 'origin'
  | 'sisbov'
  | 'notes'
>;

export interface HerdAnimal extends ImportedFields, Pick<Animal, 'id' | 'tag' | 'damId'> {
  status: ImportedStatus;
  lotId: string | null;
  paddockId: string | null;
  exitDate: CalendarDate | null;
}

export interface HerdWeighing extends DailyWeight {
  animalId: string;
  recordedAt: Instant;
}

/** The part of a farm that a sheet refers to. */
export interface HerdSnapshot {
  animals: HerdAnimal[];
  weighings: HerdWeighing[];
  breeds: NamedRow[];
  lots: NamedRow[];
  paddocks: NamedRow[];
}

export interface PlannedWeighing extends DailyWeight {
  /** Set when the weighing must precede a stored one of the same date. */
  recordedAt?: Instant;
}

export type PlannedMovement = Pick<Movement, 'reason' | 'date'> &
  Partial<Pick<Movement, 'toLotId' | 'toPaddockId'>>;

/** `outcome` is that of the animal in a register, and that of the weighings in a history. */
export interface AcceptedRow {
  outcome: 'created' | 'updated' | 'unchanged';
  lineNumber: number;
  source: ParsedRow;
  /** The animal as it will be after the import. */
  animal: { id: string; tag: string; sex: Sex; category: Category };
  /** Set for a new animal. It precedes `movements`. */
  registration?: PlannedMovement;
  breedName?: string;
  lotName?: string;
  paddockName?: string;
  /** Only the fields that change. */
  fields: Partial<ImportedFields>;
  /** Set when the dam changes. */
  damId?: string;
  movements: PlannedMovement[];
  weighings: PlannedWeighing[];
}

export type PlannedRow = AcceptedRow | RejectedRow;

export const IMPORT_WARNINGS = [
  'sexChange',
  'transfer',
  'undatedWeight',
  'largeWeightChange',
  'unknownDam',
] as const;

export interface ImportPlan {
  rows: PlannedRow[];
  newBreeds: NamedRow[];
  newLots: (NamedRow & { purpose: LotPurpose })[];
  newPaddocks: NamedRow[];
  /** The line numbers of accepted rows that the user should know about. */
  warnings: Record<(typeof IMPORT_WARNINGS)[number], number[]>;
}

export type ImportCounts = Record<PlannedRow['outcome'] | 'weighings', number>;

export function countOutcomes({ rows }: ImportPlan): ImportCounts {
  const counts = { created: 0, updated: 0, unchanged: 0, rejected: 0, weighings: 0 };
  for (const row of rows) {
    counts[row.outcome] += 1;
    counts.weighings += row.outcome === 'rejected' ? 0 : row.weighings.length;
  }
  return counts;
}
