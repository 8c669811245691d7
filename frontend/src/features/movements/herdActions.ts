import { t } from '@/i18n';
import type { Contributions } from '@/registry/feature';

import { REASON_STYLES } from './labels';
import { canRecordMovement } from './movementPolicy';

const EXIT_REASONS = ['sale', 'death'] as const;

export const SELECTION_ACTIONS = EXIT_REASONS.map((reason): Contributions['selectionActions'] => ({
  label: t(`movements.actions.${reason}`),
  icon: REASON_STYLES[reason].icon,
  isAllowed: (permissions) => canRecordMovement(permissions, reason),
  getLink: (animalIds) => ({ name: 'MovementForm', params: { reason, animalIds } }),
}));

export const ANIMAL_ACTIONS: Contributions['animalActions'][] = [
  {
    label: t('movements.calving'),
    icon: REASON_STYLES.birth.icon,
    isAllowed: (permissions, { status, category }) =>
      status === 'active' &&
      (category === 'vaca' || category === 'novilha') &&
      canRecordMovement(permissions, 'birth'),
    getLink: ({ id, breedId, lotId, paddockId }) => ({
      name: 'MovementForm',
      params: { reason: 'birth', damId: id, breedId, toLotId: lotId, toPaddockId: paddockId },
    }),
  },
  ...SELECTION_ACTIONS.map((action): Contributions['animalActions'] => ({
    ...action,
    isAllowed: (permissions, { id, status }) =>
      status === 'active' && action.isAllowed(permissions, [id]),
    getLink: ({ id }) => action.getLink([id]),
  })),
];
