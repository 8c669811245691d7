import { type DoseUnit, healthProductTable, treatmentTable } from '@aboio/domain/health';

import { t } from '@/i18n';
import { defineTableDescriber } from '@/registry/tableDescriber';

const labelFields = {
  doseUnit: {
    label: t('health.labels.doseUnit'),
    format: (unit: DoseUnit): string => t(`health.doseUnits.${unit}`, { count: 1 }),
  },
  meatWithdrawalDays: { label: t('health.labels.meatWithdrawal') },
  milkWithdrawalDays: { label: t('health.labels.milkWithdrawal') },
};

export const HEALTH_DESCRIBERS = [
  defineTableDescriber(healthProductTable, {
    label: t('health.labels.product'),
    icon: 'medkit-outline',
    summaryFields: ['name'],
    fields: {
      name: { label: t('herd.labels.name') },
      kind: { label: t('health.labels.kind'), format: (kind) => t(`health.productKinds.${kind}`) },
      ...labelFields,
    },
  }),
  defineTableDescriber(treatmentTable, {
    label: t('health.labels.treatment'),
    icon: 'needle',
    summaryFields: ['productId', 'date'],
    fields: {
      productId: { label: t('health.labels.product') },
      date: { label: t('herd.labels.date') },
      dose: { label: t('health.labels.dose') },
      ...labelFields,
      nextDoseDate: { label: t('health.labels.nextDoseDate') },
      notes: { label: t('herd.labels.notes') },
      sessionId: { label: t('health.labels.session') },
      animalIds: {
        label: t('herd.labels.animals'),
        format: (animalIds) => t('herd.animalCount', { count: animalIds.length }),
      },
    },
  }),
];
