import { weighingTable } from '@aboio/domain/weight';

import { formatKg, t } from '@/i18n';
import { defineTableDescriber } from '@/registry/tableDescriber';

export const WEIGHING_DESCRIBERS = [
  defineTableDescriber(weighingTable, {
    label: t('weighing.labels.weighing'),
    icon: 'scale',
    summaryFields: ['animalId', 'weightKg'],
    fields: {
      animalId: { label: t('herd.labels.animal') },
      weightKg: { label: t('weighing.labels.weight'), format: formatKg },
      date: { label: t('herd.labels.date') },
      recordedAt: { label: t('herd.labels.recordedAt') },
      source: {
        label: t('weighing.labels.source'),
        format: (source) => t(`weighing.sources.${source}`),
      },
      sessionId: { label: t('weighing.labels.session') },
    },
  }),
];
