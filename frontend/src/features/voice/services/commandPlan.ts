import type { FarmContext } from '@/database/context';
import type { AnimalSummary } from '@/features/herd/repositories/animalRepository';
import type { LocationProvider } from '@/platform/locationProvider';
import type { Feature } from '@/registry/feature';

export interface ReviewContext extends FarmContext {
  features: readonly Feature[];
  services: { locationProvider: LocationProvider };
}

export interface PlanContext extends ReviewContext {
  /** The rows that the user picked when a tag or name matched several. */
  chosenIds: readonly string[];
}

/** Null when the member's permissions do not allow undoing the record. */
export type Undo = (() => Promise<void>) | null;

/** A complete command, resolved against the phone's database. Nothing is written until `save`. */
export interface CommandPlan {
  /** What will be saved, as it is read back: "brinco 1234, 412 kg". */
  values: string;
  /** Context that is shown and not spoken. */
  detail?: string;
  animal?: AnimalSummary;
  warnings: string[];
  save: () => Promise<Undo>;
}
