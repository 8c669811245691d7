import { tradeMovementTable, tradeTable } from '@aboio/domain/finance';

import { formatCents, formatKg, formatPercent, t } from '@/i18n';
import { defineTableDescriber } from '@/registry/tableDescriber';

export const TRADE_DESCRIBERS = [
  defineTableDescriber(tradeTable, {
    label: t('trades.labels.price'),
    icon: 'pricetag-outline',
    summaryFields: ['kind', 'headCount', 'unitPriceCents'],
    fields: {
      kind: { label: t('finance.labels.type'), format: (kind) => t(`finance.linked.${kind}`) },
      headCount: {
        label: t('herd.labels.animals'),
        format: (count) => t('herd.animalCount', { count }),
      },
      priceUnit: {
        label: t('trades.labels.priceUnit'),
        format: (unit) => t(`trades.units.${unit}`),
      },
      unitPriceCents: { label: t('trades.labels.price'), format: formatCents },
      totalWeightKg: { label: t('trades.labels.totalWeight'), format: formatKg },
      yieldPercent: { label: t('trades.labels.yield'), format: formatPercent },
      deductionCents: { label: t('trades.labels.deductions'), format: formatCents },
      firstDueDate: { label: t('finance.labels.firstDueDate') },
      installmentCount: { label: t('finance.entryForm.seriesLengths.installments') },
      counterparty: { label: t('finance.labels.counterparty') },
      gtaNumber: { label: t('trades.labels.gta') },
    },
  }),
  defineTableDescriber(tradeMovementTable, {
    label: t('trades.labels.pricedMovement'),
    icon: 'pricetag-outline',
    summaryFields: ['movementId'],
    fields: {
      tradeId: { label: t('trades.labels.price') },
      movementId: { label: t('herd.labels.movement') },
    },
  }),
];
