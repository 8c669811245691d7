import { useEffect } from 'react';

import { type Option, useToast } from '@/components/ui';
import { formatCents } from '@/i18n';
import { useActiveFarmId } from '@/store';

import { useListAccountBalancesQuery } from '../store/accountsApi';
import { useListCostCentreNodesQuery } from '../store/costCentresApi';

function useErrorToast(error: unknown): void {
  const { showError } = useToast();
  useEffect(() => {
    if (error) {
      showError(error);
    }
  }, [error, showError]);
}

/** An archived account is included only when it has `selectedId`. */
export function useAccountOptions(selectedId?: string | null): Option[] {
  const { currentData: accounts = [], error } = useListAccountBalancesQuery({
    farmId: useActiveFarmId(),
  });
  useErrorToast(error);
  return accounts
    .filter(({ id, isArchived }) => !isArchived || id === selectedId)
    .map(({ id, name, balanceCents }) => ({
      value: id,
      label: name,
      description: formatCents(balanceCents),
    }));
}

/** An archived or deleted centre is included only when it has `selectedId`. */
export function useCostCentreOptions(selectedId?: string | null): Option[] {
  const { currentData: centres = [], error } = useListCostCentreNodesQuery({
    farmId: useActiveFarmId(),
  });
  useErrorToast(error);
  return centres
    .filter(({ id, isArchived, deletedAt }) => (!isArchived && !deletedAt) || id === selectedId)
    .map(({ id, name, parentId }) => ({
      value: id,
      label: name,
      description: centres.find((centre) => centre.id === parentId)?.name,
    }));
}
