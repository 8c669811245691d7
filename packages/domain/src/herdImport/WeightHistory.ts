import type { CalendarDate } from '../calendar/index.ts';
import { type DailyWeight, requiresWeightConfirmation } from '../weight/index.ts';
import type { HerdWeighing, PlannedWeighing } from './plan.ts';
import { RowError } from './RowError.ts';
import { formatCell } from './sheet.ts';
import type { ImportedWeight } from './weightColumns.ts';

/** Each animal's stored weighings, together with those that the import adds. */
export class WeightHistory {
  private readonly weighingsByAnimalId = new Map<string, PlannedWeighing[]>();
  private readonly today: CalendarDate;

  constructor(storedWeighings: readonly HerdWeighing[], today: CalendarDate) {
    this.today = today;
    for (const weighing of storedWeighings) {
      this.getWeighings(weighing.animalId).push(weighing);
    }
  }

  /** Returns the weighings that are new. */
  addWeights(
    animalId: string,
    weights: readonly ImportedWeight[],
    exitDate: CalendarDate | null,
  ): PlannedWeighing[] {
    if (exitDate !== null && weights.some(({ date }) => date !== undefined && date > exitDate)) {
      throw new RowError('animal_left_herd', { value: formatCell({ date: exitDate }) });
    }
    const weighings = this.getWeighings(animalId);
    return weights.flatMap(({ weightKg, date }) => {
      // An undated weight matches any date, so importing its file on another day adds nothing.
      const duplicate = weighings.find(
        (weighing) => weighing.weightKg === weightKg && (!date || weighing.date === date),
      );
      if (duplicate) {
        orderBefore(duplicate, weighings);
        return [];
      }
      const weighing = { weightKg, date: date ?? exitDate ?? this.today };
      weighings.push(weighing);
      return [weighing];
    });
  }

  isLargeChange(animalId: string, { date, weightKg }: DailyWeight): boolean {
    let previous: DailyWeight | undefined;
    for (const weighing of this.getWeighings(animalId)) {
      if (weighing.date < date && weighing.date >= (previous?.date ?? '')) {
        previous = weighing;
      }
    }
    return requiresWeightConfirmation(previous?.weightKg ?? null, weightKg);
  }

  private getWeighings(animalId: string): PlannedWeighing[] {
    const weighings = this.weighingsByAnimalId.get(animalId) ?? [];
    this.weighingsByAnimalId.set(animalId, weighings);
    return weighings;
  }
}

/** New weighings that the sheet lists above a stored one must not replace it as the day's weight. */
function orderBefore(stored: PlannedWeighing, weighings: readonly PlannedWeighing[]): void {
  for (const weighing of weighings) {
    if (stored.recordedAt && weighing.date === stored.date) {
      weighing.recordedAt ??= new Date(Date.parse(stored.recordedAt) - 1).toISOString();
    }
  }
}
