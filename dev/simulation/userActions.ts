import { cashTransactionTable, entryTable, financialAccountTable } from '@aboio/domain/finance';
import { RuleError } from '@aboio/domain/errors';
import { animalTable, lotTable, movementTable } from '@aboio/domain/herd';
import type { TableDefinition } from '@aboio/domain/tables';
import { weighingTable } from '@aboio/domain/weight';

import type { FarmContext } from '@/database/context';
import { listRows } from '@/database/rowReader';
import { reverseSettlement, settleEntry } from '@/features/finance/services/settleEntry';
import { cancelEntry, updateEntry } from '@/features/finance/services/updateEntries';
import { deleteAnimals } from '@/features/herd/services/deleteAnimals';
import { mergeAnimals } from '@/features/herd/services/mergeAnimals';
import { recordMovement } from '@/features/herd/services/recordMovement';
import { updateAnimal } from '@/features/herd/services/updateAnimal';
import { createLot, deleteLot, updateLot } from '@/features/lots/services/editLot';
import { undoMovements } from '@/features/movements/services/undoMovements';
import { priceMovements } from '@/features/trades/services/trades';
import { correctWeighing } from '@/features/weighing/services/correctWeighing';
import { deleteWeighing } from '@/features/weighing/services/deleteWeighing';

import { insertEntries } from '../testing/financeFixtures.ts';
import { insertAnimal, insertWeighing } from '../testing/herdFixtures.ts';

export interface ActionInput {
  phone: FarmContext;
  /** Selects among the rows that the phone shows. */
  choice: number;
  /** Differs for each action of a run, so that every written value can be traced. */
  serial: number;
}

async function pickRowId(
  { phone, choice }: ActionInput,
  table: TableDefinition,
  where?: string,
): Promise<string> {
  const rows = await listRows(phone, table, { where });
  const row = rows[choice % rows.length];
  if (!row) {
    throw new RuleError('row_not_found', { tableName: table.name });
  }
  return row.id;
}

function pickAnimalId(input: ActionInput, offset = 0): Promise<string> {
  return pickRowId({ ...input, choice: input.choice + offset }, animalTable, "status <> 'deleted'");
}

/** Few dates, so that records share them, and all in the past of the slowest clock. */
function pickDate({ serial }: ActionInput): string {
  return `2020-03-0${1 + ((serial * 3) % 5)}`;
}

async function settleRandomEntry(input: ActionInput, principalCents?: number): Promise<string> {
  return settleEntry(input.phone, {
    entryId: await pickRowId(input, entryTable),
    accountId: await pickRowId(input, financialAccountTable),
    date: pickDate(input),
    interestCents: input.serial,
    principalCents,
  });
}

/** Each calls one of the app's use cases, which may refuse with a `RuleError`. */
export const USER_ACTIONS = {
  createLot: ({ phone, serial }) => createLot(phone, { name: `Lote ${serial}`, purpose: 'cria' }),
  renameLot: async (input) =>
    updateLot(input.phone, {
      lotId: await pickRowId(input, lotTable),
      name: `Lote ${input.serial}`,
    }),
  deleteLot: async (input) => deleteLot(input.phone, { lotId: await pickRowId(input, lotTable) }),
  registerAnimal: async (input) =>
    insertAnimal(input.phone, {
      tag: String(input.choice),
      lotId: await pickRowId(input, lotTable),
      entryDate: pickDate(input),
    }),
  editAnimalNotes: async (input) =>
    updateAnimal(input.phone, {
      animalId: await pickAnimalId(input),
      edit: { notes: `Nota ${input.serial}` },
    }),
  editAnimalNameAndLot: async (input) =>
    updateAnimal(input.phone, {
      animalId: await pickAnimalId(input),
      edit: { name: `Nome ${input.serial}`, lotId: await pickRowId(input, lotTable) },
    }),
  deleteAnimal: async (input) =>
    deleteAnimals(input.phone, { animalIds: [await pickAnimalId(input)] }),
  mergeAnimals: async (input) => {
    const [leftId, rightId] = [await pickAnimalId(input), await pickAnimalId(input, 1)];
    await mergeAnimals(input.phone, { idPairs: leftId === rightId ? [] : [[leftId, rightId]] });
  },
  transferAnimal: async (input) =>
    recordMovement(input.phone, {
      animalIds: [await pickAnimalId(input)],
      reason: 'transfer',
      date: pickDate(input),
      toLotId: await pickRowId(input, lotTable),
    }),
  sellAnimal: async (input) =>
    recordMovement(input.phone, {
      animalIds: [await pickAnimalId(input)],
      reason: 'sale',
      date: pickDate(input),
    }),
  undoMovement: async (input) =>
    undoMovements(input.phone, {
      movementIds: [await pickRowId(input, movementTable, "reason <> 'registration'")],
    }),
  priceSale: async (input) =>
    priceMovements(input.phone, {
      movementIds: [await pickRowId(input, movementTable, "reason = 'sale'")],
      price: {
        priceUnit: 'head',
        unitPriceCents: 500_000 + input.serial,
        firstDueDate: pickDate(input),
        installmentCount: 1 + (input.serial % 2),
      },
    }),
  weighAnimal: async (input) =>
    insertWeighing(input.phone, await pickAnimalId(input), pickDate(input), 300 + input.serial),
  correctWeight: async (input) =>
    correctWeighing(input.phone, {
      weighingId: await pickRowId(input, weighingTable),
      weightKg: 300 + input.serial,
      isChangeConfirmed: true,
    }),
  correctWeighingDate: async (input) =>
    correctWeighing(input.phone, {
      weighingId: await pickRowId(input, weighingTable),
      date: pickDate(input),
      isChangeConfirmed: true,
    }),
  deleteWeighing: async (input) =>
    deleteWeighing(input.phone, { weighingId: await pickRowId(input, weighingTable) }),
  createEntry: ({ phone, serial }) => insertEntries(phone, { description: `Conta ${serial}` }),
  editEntry: async (input) =>
    updateEntry(input.phone, {
      entryId: await pickRowId(input, entryTable),
      fields: { description: `Conta ${input.serial}` },
    }),
  cancelEntry: async (input) =>
    cancelEntry(input.phone, { entryId: await pickRowId(input, entryTable) }),
  settleEntry: (input) => settleRandomEntry(input),
  settleEntryInPart: (input) => settleRandomEntry(input, 1000),
  reverseSettlement: async (input) =>
    reverseSettlement(input.phone, { settlementId: await pickRowId(input, cashTransactionTable) }),
} satisfies Record<string, (input: ActionInput) => Promise<unknown>>;

export type ActionName = keyof typeof USER_ACTIONS;

export interface Action {
  name: ActionName;
  choice: number;
}
