import { breedingEventTable } from '@aboio/domain/breeding';

import { t } from '@/i18n';
import { defineTableDescriber } from '@/registry/tableDescriber';

import { formatCheckResult } from './labels';

export const BREEDING_DESCRIBER = defineTableDescriber(breedingEventTable, {
  label: t('breeding.title'),
  icon: 'heart-outline',
  summaryFields: ['kind', 'animalId', 'date'],
  fields: {
    animalId: { label: t('herd.labels.animal') },
    kind: { label: t('breeding.labels.kind'), format: (kind) => t(`breeding.kinds.${kind}`) },
    date: { label: t('herd.labels.date') },
    recordedAt: { label: t('herd.labels.recordedAt') },
    sire: { label: t('breeding.labels.sire') },
    isPregnant: { label: t('breeding.labels.result'), format: formatCheckResult },
    pregnancyDays: { label: t('breeding.labels.pregnancyDays') },
    notes: { label: t('herd.labels.notes') },
  },
});
