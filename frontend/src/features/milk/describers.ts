import { milkingTable, tankTotalTable } from '@aboio/domain/milk';

import { t } from '@/i18n';
import { defineTableDescriber } from '@/registry/tableDescriber';

import { formatLitres } from './labels';

const date = { label: t('herd.labels.date') };
const volumeLitres = { label: t('milk.labels.volume'), format: formatLitres };

export const MILK_DESCRIBERS = [
  defineTableDescriber(milkingTable, {
    label: t('milk.labels.milking'),
    icon: 'pail-outline',
    summaryFields: ['animalId', 'date', 'shift'],
    fields: {
      animalId: { label: t('herd.labels.animal') },
      date,
      shift: { label: t('milk.labels.shift'), format: (shift) => t(`milk.shifts.${shift}`) },
      volumeLitres,
    },
  }),
  defineTableDescriber(tankTotalTable, {
    label: t('milk.labels.tankTotal'),
    icon: 'storage-tank-outline',
    summaryFields: ['date'],
    fields: { date, volumeLitres },
  }),
];
