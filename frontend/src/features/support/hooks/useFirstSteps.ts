import { canEdit } from '@aboio/domain/access';

import { useActiveFarm } from '@/store';

import { FIRST_STEPS, type FirstStep } from '../firstSteps';
import { useListCompletedStepTablesQuery } from '../store/supportApi';

export type FirstStepState = FirstStep & { isDone: boolean };

interface FirstStepsResult {
  /** Undefined while loading. */
  steps: FirstStepState[] | undefined;
  error: unknown;
  refetch: () => unknown;
}

export function useFirstSteps(): FirstStepsResult {
  const { id: farmId, permissions } = useActiveFarm();
  const {
    currentData: completedTables,
    error,
    refetch,
  } = useListCompletedStepTablesQuery({ farmId });
  const allowedSteps = FIRST_STEPS.filter((step) => canEdit(permissions, step.module));
  const steps =
    completedTables &&
    allowedSteps.map((step) => ({ ...step, isDone: completedTables.includes(step.tableName) }));
  return { steps, error, refetch };
}
