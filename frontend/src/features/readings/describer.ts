import { readingTable } from '@aboio/domain/readings';

import { t } from '@/i18n';
import { defineTableDescriber } from '@/registry/tableDescriber';

export const READING_DESCRIBER = defineTableDescriber(readingTable, {
  label: t('readings.reading'),
  icon: 'clipboard-outline',
  summaryFields: ['type', 'animalId', 'lotId', 'paddockId'],
  fields: {
    type: { label: t('readings.labels.type'), format: (type) => t(`readings.types.${type}`) },
    animalId: { label: t('readings.labels.animal') },
    lotId: { label: t('readings.labels.lot') },
    paddockId: { label: t('readings.labels.paddock') },
    score: { label: t('readings.labels.score'), format: (score) => t(`readings.scores.${score}`) },
    status: {
      label: t('readings.labels.status'),
      format: (status) => t(`readings.statuses.${status}`),
    },
    notes: { label: t('readings.labels.notes') },
    lat: { label: t('readings.labels.latitude') },
    lng: { label: t('readings.labels.longitude') },
    accuracyM: { label: t('readings.labels.accuracy') },
    takenAt: { label: t('readings.labels.takenAt') },
    date: { label: t('readings.labels.date') },
    resolvedAt: { label: t('readings.labels.resolvedAt') },
  },
});
