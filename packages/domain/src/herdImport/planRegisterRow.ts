import { omitBy } from 'es-toolkit';

import { addCalendarMonths, type CalendarDate } from '../calendar/index.ts';
import type { Category } from '../herd/index.ts';
import { classifyAnimal } from './classifyAnimal.ts';
import type { NameCatalog } from './NameCatalog.ts';
import type { ParsedRow } from './parseSheet.ts';
import type { AcceptedRow, HerdAnimal, ImportedFields, PlannedMovement } from './plan.ts';
import { RowError } from './RowError.ts';
import type { ImportSettings } from './settings.ts';
import { formatCell } from './sheet.ts';
import type { WeightHistory } from './WeightHistory.ts';

export interface PlanContext {
  settings: ImportSettings;
  today: CalendarDate;
  breeds: NameCatalog;
  lots: NameCatalog;
  paddocks: NameCatalog;
  weightHistory: WeightHistory;
  findBreedName: (row: ParsedRow) => string | undefined;
}

type Destination = Omit<PlannedMovement, 'reason'>;

/** Tags are reused, so a row that contradicts a sold or dead holder describes another animal. */
function assertNotReusedTag(
  row: ParsedRow,
  category: Category,
  stored: HerdAnimal | undefined,
): void {
  if (!stored?.exitDate || row.status !== undefined) {
    return;
  }
  const hasOtherIdentity = (['eid', 'sex', 'birthDate'] as const).some(
    (field) => row[field] && stored[field] && row[field] !== stored[field],
  );
  const hasUndatedWeight = row.weights.some(({ date }) => date === undefined);
  const hasLaterEntry = row.entryDate !== undefined && row.entryDate > stored.exitDate;
  if (hasOtherIdentity || category !== stored.category || hasUndatedWeight || hasLaterEntry) {
    throw new RowError('tag_retired', { value: formatCell({ date: stored.exitDate }) });
  }
}

export function assertWeighedAfterBirth(
  weights: ParsedRow['weights'],
  { birthDate, isBirthDateEstimated }: Partial<ImportedFields>,
): void {
  if (birthDate && !isBirthDateEstimated && weights.some(({ date }) => date && date < birthDate)) {
    throw new RowError('weighing_before_birth', { value: formatCell({ date: birthDate }) });
  }
}

function planExit(
  row: ParsedRow,
  stored: HerdAnimal | undefined,
  today: CalendarDate,
): PlannedMovement | undefined {
  const storedStatus = stored?.status ?? 'active';
  if (row.status === undefined || row.status === storedStatus) {
    return undefined;
  }
  if (storedStatus !== 'active') {
    throw new RowError('status_conflict');
  }
  return { reason: row.status === 'sold' ? 'sale' : 'death', date: row.exitDate ?? today };
}

function planRegistration(row: ParsedRow, destination: Destination): PlannedMovement {
  return { reason: 'registration', ...destination, date: row.entryDate ?? destination.date };
}

function planTransfer(stored: HerdAnimal, destination: Destination): PlannedMovement | undefined {
  const { toLotId = stored.lotId, toPaddockId = stored.paddockId } = destination;
  const isMoved = toLotId !== stored.lotId || toPaddockId !== stored.paddockId;
  return isMoved ? { ...destination, reason: 'transfer' } : undefined;
}

/** An age or a partial date is an estimate, so it only fills a missing birth date. */
function planBirthDate(
  { birthDate, isBirthDateEstimated, ageMonths }: ParsedRow,
  stored: HerdAnimal | undefined,
  today: CalendarDate,
): AcceptedRow['fields'] {
  if (birthDate !== undefined && birthDate !== stored?.birthDate) {
    return isBirthDateEstimated && stored?.birthDate ? {} : { birthDate, isBirthDateEstimated };
  }
  if (ageMonths !== undefined && !stored?.birthDate) {
    return { birthDate: addCalendarMonths(today, -ageMonths), isBirthDateEstimated: true };
  }
  return {};
}

function omitUnchangedFields(
  fields: Partial<ImportedFields>,
  stored: HerdAnimal | undefined,
): Partial<ImportedFields> {
  return omitBy(fields, (value, field) => value === undefined || value === stored?.[field]);
}

export function planRegisterRow(
  context: PlanContext,
  row: ParsedRow,
  stored: HerdAnimal | undefined,
  newId: string,
): AcceptedRow {
  const { today } = context;
  const defaults: Partial<ImportSettings> = stored ? {} : context.settings;
  const id = stored?.id ?? newId;
  const { sex, category } = classifyAnimal(row, stored, defaults.defaultCategory, today);
  assertNotReusedTag(row, category, stored);
  const birthFields = planBirthDate(row, stored, today);
  assertWeighedAfterBirth(row.weights, { ...stored, ...birthFields });
  const exit = planExit(row, stored, today);
  const exitDate = exit?.date ?? stored?.exitDate ?? null;
  const weighings = context.weightHistory.addWeights(id, row.weights, exitDate);

  // Nothing below rejects the row, so a rejected row creates no breed, lot or paddock.
  const breedName = context.findBreedName(row) ?? defaults.defaultBreedName;
  const breed = context.breeds.resolveName(breedName, stored?.breedId);
  const isInHerd = !stored || stored.status === 'active';
  const lotName = row.lotName ?? defaults.defaultLotName;
  const lot = isInHerd ? context.lots.resolveName(lotName, stored?.lotId) : undefined;
  const paddockName = row.paddock?.name ?? defaults.defaultPaddockName;
  const paddock = isInHerd
    ? context.paddocks.resolveName(paddockName, stored?.paddockId, row.paddock?.alias)
    : undefined;

  const destination = { date: exitDate ?? today, toLotId: lot?.id, toPaddockId: paddock?.id };
  const movements = [stored && planTransfer(stored, destination), exit].filter(
    (movement) => movement !== undefined,
  );
  const { eid, name, origin, sisbov, notes } = row;
  const rowFields = { eid, name, sex, category, breedId: breed?.id, origin, sisbov, notes };
  const fields = { ...omitUnchangedFields(rowFields, stored), ...birthFields };
  const changeCount = Object.keys(fields).length + movements.length + weighings.length;
  const storedOutcome = changeCount > 0 ? 'updated' : 'unchanged';

  return {
    outcome: stored ? storedOutcome : 'created',
    lineNumber: row.lineNumber,
    source: row,
    animal: { id, tag: stored?.tag ?? row.tag, sex, category },
    registration: stored ? undefined : planRegistration(row, destination),
    breedName: breed?.name,
    lotName: lot?.name,
    paddockName: paddock?.name,
    fields,
    movements,
    weighings,
  };
}
