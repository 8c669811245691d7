import type { BreedingFact } from '@aboio/domain/breeding';
import { healthProductTable } from '@aboio/domain/health';
import type { FieldsInput } from '@aboio/domain/tables';

import type { FarmContext } from '@/database/context';
import { recordBreedingEvents } from '@/features/breeding/services/breedingEvents';
import type { AnimalRegistration } from '@/features/herd/services/registerAnimal';
import {
  CLEARED_FILTERS,
  type ReportDefinition,
  type ReportFilters,
  type ReportValue,
} from '@/features/reports/model';
import { runReport } from '@/features/reports/services/runReport';

import { insertAnimal, insertRow } from './herdFixtures.ts';

/** A dewormer with 28 days of meat withdrawal, unless `fields` says otherwise. */
export function insertProduct(
  context: FarmContext,
  fields: Partial<FieldsInput<typeof healthProductTable>> = {},
): Promise<string> {
  return insertRow(context, healthProductTable, {
    name: 'Ivermectina',
    kind: 'dewormer',
    doseUnit: 'ml',
    meatWithdrawalDays: 28,
    milkWithdrawalDays: 0,
    ...fields,
  });
}

export function insertCow(
  context: FarmContext,
  registration: Partial<AnimalRegistration> = {},
): Promise<string> {
  return insertAnimal(context, {
    sex: 'F',
    category: 'vaca',
    entryDate: '2025-01-01',
    ...registration,
  });
}

export async function insertBreedingEvents(
  context: FarmContext,
  animalId: string,
  ...events: BreedingFact[]
): Promise<void> {
  for (const event of events) {
    await recordBreedingEvents(context, { ...event, animalIds: [animalId] });
  }
}

/** Returns a report's hero figure and KPIs by label. The default period is 1 January to 15 March 2027. */
export async function readReportFigures(
  context: FarmContext,
  definition: ReportDefinition,
  filters: Partial<ReportFilters> = {},
): Promise<Record<string, ReportValue>> {
  const { hero, kpis } = await runReport(context, definition, {
    ...CLEARED_FILTERS,
    period: { startDate: '2027-01-01', endDate: '2027-03-15' },
    targetWeightKg: 450,
    ...filters,
  });
  return Object.fromEntries([hero, ...kpis].map(({ label, value }) => [label, value]));
}
