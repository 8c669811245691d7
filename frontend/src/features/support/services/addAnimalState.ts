import { ANIMAL_STATUSES, type AnimalStatus, animalTable } from '@aboio/domain/herd';
import { z } from 'zod';

import { t } from '@/i18n';
import type { TableDescriber } from '@/registry/tableDescriber';

const stateSchema = z.object({
  status: z.enum(ANIMAL_STATUSES),
  lotId: z.string().nullable(),
  paddockId: z.string().nullable(),
  lastWeightKg: z.number().nullable(),
});

/** Adds the columns that the phone derives for an animal. Returns any other describer unchanged. */
export function addAnimalState(describer: TableDescriber): TableDescriber {
  if (describer.table.name !== animalTable.name) {
    return describer;
  }
  return {
    ...describer,
    table: {
      ...animalTable,
      fields: animalTable.fields.extend(stateSchema.shape),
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
