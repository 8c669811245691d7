import { animalTable, breedTable, lotTable, movementTable, paddockTable } from '@aboio/domain/herd';

import { formatEid, formatHectares, t } from '@/i18n';
import { defineTableDescriber } from '@/registry/tableDescriber';

const name = { label: t('herd.labels.name') };
const notes = { label: t('herd.labels.notes') };

export const HERD_DESCRIBERS = [
  defineTableDescriber(animalTable, {
    label: t('herd.labels.animal'),
    icon: 'cow',
    summaryFields: ['tag'],
    fields: {
      tag: { label: t('herd.labels.tag'), format: (tag) => t('herd.tagTitle', { tag }) },
      eid: { label: t('herd.labels.eid'), format: formatEid },
      name,
      sex: { label: t('herd.labels.sex'), format: (sex) => t(`herd.sexes.${sex}`) },
      category: {
        label: t('herd.labels.category'),
        format: (category) => t(`herd.categories.${category}`),
      },
      birthDate: { label: t('herd.labels.birthDate') },
      isBirthDateEstimated: { label: t('herd.labels.isBirthDateEstimated') },
      breedId: { label: t('herd.labels.breed') },
      origin: { label: t('herd.labels.origin') },
      damId: { label: t('herd.labels.dam') },
      sisbov: { label: t('herd.labels.sisbov') },
      notes,
      mergedIntoId: { label: t('herd.labels.mergedInto') },
    },
  }),
  defineTableDescriber(breedTable, {
    label: t('herd.labels.breed'),
    icon: 'ribbon-outline',
    summaryFields: ['name'],
    fields: { name, gestationDays: { label: t('herd.labels.gestationDays') } },
  }),
  defineTableDescriber(lotTable, {
    label: t('herd.labels.lot'),
    icon: 'layers-outline',
    summaryFields: ['name'],
    fields: {
      name,
      purpose: {
        label: t('herd.labels.purpose'),
        format: (purpose) => t(`herd.lotPurposes.${purpose}`),
      },
      active: { label: t('herd.labels.active') },
    },
  }),
  defineTableDescriber(paddockTable, {
    label: t('herd.labels.paddock'),
    icon: 'fence',
    summaryFields: ['name'],
    fields: {
      name,
      areaHa: { label: t('herd.labels.area'), format: formatHectares },
      capacityHead: {
        label: t('herd.labels.capacity'),
        format: (count) => t('herd.animalCount', { count }),
      },
      polygon: {
        label: t('herd.labels.polygon'),
        format: (points) => t('herd.pointCount', { count: points.length }),
      },
    },
  }),
  defineTableDescriber(movementTable, {
    label: t('herd.labels.movement'),
    icon: 'swap-horizontal',
    summaryFields: ['reason', 'animalIds', 'date'],
    fields: {
      animalIds: {
        label: t('herd.labels.animals'),
        format: (animalIds) => t('herd.animalCount', { count: animalIds.length }),
      },
      reason: {
        label: t('herd.labels.reason'),
        format: (reason) => t(`herd.movementReasons.${reason}`),
      },
      date: { label: t('herd.labels.date') },
      recordedAt: { label: t('herd.labels.recordedAt') },
      toLotId: { label: t('herd.labels.toLot') },
      toPaddockId: { label: t('herd.labels.toPaddock') },
      deathCause: {
        label: t('herd.labels.deathCause'),
        format: (cause) => t(`herd.deathCauses.${cause}`),
      },
      notes,
    },
  }),
];
