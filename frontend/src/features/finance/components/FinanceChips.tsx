import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip } from '@/components/ui';

import { useAccountOptions, useCostCentreOptions } from '../hooks/useFinanceOptions';

export interface IdChipProps {
  value: string | null;
  onChange: (value: string | null) => void;
}

export function AccountChip(chipProps: IdChipProps): ReactNode {
  const { t } = useTranslation();
  const options = useAccountOptions(chipProps.value);
  return (
    <FilterChip
      label={t('finance.labels.account')}
      allLabel={t('finance.statement.allAccounts')}
      options={options}
      {...chipProps}
    />
  );
}

export function CostCentreChip(chipProps: IdChipProps): ReactNode {
  const { t } = useTranslation();
  const options = useCostCentreOptions(chipProps.value);
  return (
    <FilterChip
      label={t('finance.labels.costCentre')}
      allLabel={t('finance.costCentres.all')}
      options={options}
      {...chipProps}
    />
  );
}
