import { ENTRY_STATES, type EntryState, entryTable } from '@aboio/domain/finance';
import { ANIMAL_STATUSES, type AnimalStatus, animalTable } from '@aboio/domain/herd';
import { z } from 'zod';

import { t } from '@/i18n';
import type { TableDescriber } from '@/registry/tableDescriber';

const animalStateSchema = z.object({
  status: z.enum(ANIMAL_STATUSES),
  lotId: z.string().nullable(),
  paddockId: z.string().nullable(),
  lastWeightKg: z.number().nullable(),
});

const entryStateSchema = z.object({
  state: z.enum(ENTRY_STATES),
  settledCents: z.number(),
  paidAt: z.iso.date().nullable(),
});

function addAnimalState(describer: TableDescriber): TableDescriber {
  return {
    ...describer,
    table: {
      ...animalTable,
      fields: animalTable.fields.extend(animalStateSchema.shape),
      references: { ...animalTable.references, lotId: ['lots'], paddockId: ['paddocks'] },
    },
    fields: {
      ...describer.fields,
      status: {
        label: t('support.export.columns.status'),
        format: (status: AnimalStatus) => t(`herd.statuses.M.${status}`),
      },
      lotId: { label: t('support.export.columns.currentLot') },
      paddockId: { label: t('support.export.columns.currentPaddock') },
      lastWeightKg: { label: t('support.export.columns.lastWeight') },
    },
  };
}

/** No stored field tells the installments of a replaced price from those of the current one. */
function addEntryState(describer: TableDescriber): TableDescriber {
  return {
    ...describer,
    table: {
      ...entryTable,
      name: 'entryStates',
      fields: entryTable.fields.extend(entryStateSchema.shape),
    },
    fields: {
      ...describer.fields,
      state: {
        label: t('support.export.columns.status'),
        format: (state: EntryState) => t(`support.export.entryStates.${state}`),
      },
      settledCents: { label: t('support.export.columns.settled') },
      paidAt: { label: t('finance.entry.paidAt') },
    },
  };
}

/** Adds the columns that the phone derives for an animal or an entry. */
export function addDerivedColumns(describer: TableDescriber): TableDescriber {
  switch (describer.table.name) {
    case animalTable.name:
      return addAnimalState(describer);
    case entryTable.name:
      return addEntryState(describer);
    default:
      return describer;
  }
}
