import { t } from '@/i18n';
import type { Feature } from '@/registry/feature';

import { MovementShortcuts } from './components/MovementShortcuts';
import type { MovementPrefill } from './forms/movementFields';
import { ANIMAL_ACTIONS, SELECTION_ACTIONS } from './herdActions';
import type { MovementDraft } from './movementDraft';
import { canRecordMovement } from './movementPolicy';
import { MovementDetailScreen } from './screens/MovementDetailScreen';
import { MovementFormScreen } from './screens/MovementFormScreen';
import { MovementHistoryScreen } from './screens/MovementHistoryScreen';
import { findBackdatingWarning } from './services/findBackdatingWarning';
import { findCapacityWarning } from './services/findCapacityWarning';
import { findReorderingWarning } from './services/findReorderingWarning';
import { listMovementEntries } from './services/listMovementEntries';
import { MOVEMENT_TABLES } from './store/movementsApi';

declare module '@/navigation/routes' {
  interface RouteParams {
    /** `useFinishMovementPricing` sets `savedMovementIds`. */
    MovementForm: (MovementPrefill & { savedMovementIds?: string[] }) | undefined;
    /** Registered by the feature that saves a purchase or sale together with its price. */
    MovementPricing: { draft: MovementDraft };
    MovementDetail: { movementId: string };
    MovementHistory: { lotId: string } | undefined;
  }
}

export const movementsFeature: Feature = {
  screens: [
    {
      name: 'MovementForm',
      component: MovementFormScreen,
      isAllowed: (permissions) => canRecordMovement(permissions, 'transfer'),
    },
    { name: 'MovementDetail', component: MovementDetailScreen },
    { name: 'MovementHistory', component: MovementHistoryScreen },
  ],
  movementWarnings: [findBackdatingWarning, findReorderingWarning, findCapacityWarning],
  fieldSections: [{ order: 50, component: MovementShortcuts }],
  animalActions: ANIMAL_ACTIONS,
  selectionActions: SELECTION_ACTIONS,
  animalTimelineSources: [
    {
      label: t('movements.timeline'),
      order: 10,
      tableNames: MOVEMENT_TABLES,
      listEntries: listMovementEntries,
    },
  ],
};
