import { type ReactNode, useEffect } from 'react';

import { useAppNavigation, useRouteParams } from '@/navigation/routes';

import { BirthForm } from '../components/form/BirthForm';
import { HerdMovementForm } from '../components/form/HerdMovementForm';
import { PurchaseForm } from '../components/form/PurchaseForm';

export function MovementFormScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { savedMovementIds, ...prefill } = useRouteParams('MovementForm') ?? {};
  const movementId = savedMovementIds?.[0];

  useEffect(() => {
    if (movementId) {
      navigation.replace('MovementDetail', { movementId });
    }
  }, [navigation, movementId]);

  // The form unmounts before the effect runs, so its discard guard does not ask.
  if (movementId) return null;
  if (prefill.reason === 'birth') return <BirthForm prefill={prefill} />;
  if (prefill.reason === 'purchase' && !prefill.animalIds)
    return <PurchaseForm prefill={prefill} />;
  return <HerdMovementForm prefill={prefill} />;
}
