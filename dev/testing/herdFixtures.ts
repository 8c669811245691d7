import type { CalendarDate } from '@aboio/domain/calendar';
import { animalTable, lotTable, paddockTable } from '@aboio/domain/herd';
import type { FieldsInput, TableDefinition } from '@aboio/domain/tables';
import { v7 as createId } from 'uuid';

import { buildCreate, buildDelete, buildUpdate } from '@/database/changes';
import type { FarmContext } from '@/database/context';
import { saveChanges } from '@/database/saveChanges';
import { recordMovement } from '@/features/herd/services/recordMovement';
import { type AnimalRegistration, registerAnimal } from '@/features/herd/services/registerAnimal';
import { recordWeighing } from '@/features/weighing/services/recordWeighing';

// Each function is one user action through the real write path. An insert resolves with the id.

export async function insertRow<Table extends TableDefinition>(
  context: FarmContext,
  table: Table,
  fields: FieldsInput<Table>,
  rowId?: string,
): Promise<string> {
  const [change] = await saveChanges(context, () => [buildCreate(table, fields, rowId)]);
  return change.rowId;
}

export async function updateRow<Table extends TableDefinition>(
  context: FarmContext,
  table: Table,
  rowId: string,
  fields: Partial<FieldsInput<Table>>,
): Promise<void> {
  await saveChanges(context, () => [buildUpdate(table, rowId, fields)]);
}

export async function deleteRow(
  context: FarmContext,
  table: TableDefinition,
  rowId: string,
): Promise<void> {
  await saveChanges(context, () => [buildDelete(table, rowId)]);
}

export function insertLot(
  context: FarmContext,
  fields: Partial<FieldsInput<typeof lotTable>> = {},
): Promise<string> {
  return insertRow(context, lotTable, { name: 'Engorda 1', purpose: 'engorda', ...fields });
}

export function insertPaddock(
  context: FarmContext,
  fields: Partial<FieldsInput<typeof paddockTable>> = {},
): Promise<string> {
  return insertRow(context, paddockTable, { name: 'Pasto 1', ...fields });
}

/** Registers a steer on 1 January 2027, with a unique tag, unless `registration` says otherwise. */
export function insertAnimal(
  context: FarmContext,
  registration: Partial<AnimalRegistration> = {},
): Promise<string> {
  return registerAnimal(context, {
    tag: createId(),
    sex: 'M',
    category: 'boi',
    entryDate: '2027-01-01',
    ...registration,
  });
}

export async function insertSoldAnimal(
  context: FarmContext,
  registration: Partial<AnimalRegistration> = {},
  saleDate: CalendarDate = '2027-02-01',
): Promise<string> {
  const animalId = await insertAnimal(context, registration);
  await recordMovement(context, { animalIds: [animalId], reason: 'sale', date: saleDate });
  return animalId;
}

/** Skips the uniqueness rule, with the result of a registration on another offline phone. */
export async function insertDuplicateAnimal(
  context: FarmContext,
  { tag, eid, ...registration }: Partial<AnimalRegistration>,
): Promise<string> {
  const animalId = await insertAnimal(context, registration);
  await updateRow(context, animalTable, animalId, { tag, eid });
  return animalId;
}

export function insertWeighing(
  context: FarmContext,
  animalId: string,
  date: CalendarDate,
  weightKg: number,
): Promise<string> {
  return recordWeighing(context, {
    animalId,
    date,
    weightKg,
    source: 'manual',
    isChangeConfirmed: true,
  });
}
