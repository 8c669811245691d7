import { useAppNavigation } from '@/navigation/routes';

/** Returns the function that the `MovementPricing` screen calls once it has saved the draft. */
export function useFinishMovementPricing(): (savedMovementIds: string[]) => void {
  const navigation = useAppNavigation();
  return (savedMovementIds) =>
    navigation.popTo('MovementForm', { savedMovementIds }, { merge: true });
}
