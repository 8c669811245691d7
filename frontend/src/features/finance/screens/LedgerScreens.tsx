import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderAction, Screen, ScreenHeader } from '@/components/ui';
import { formatDate } from '@/i18n';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useActiveFarmId, useCanEdit } from '@/store';

import { LedgerList } from '../components/linked/LedgerList';
import { useListCostCentreNodesQuery } from '../store/costCentresApi';

export function LinkedLedgerScreen(): ReactNode {
  const { t } = useTranslation();
  const { link, name } = useRouteParams('LinkedLedger');
  return (
    <Screen>
      <ScreenHeader title={t('finance.sections.entries')} subtitle={name} />
      <LedgerList target={link} />
    </Screen>
  );
}

export function CostCentreLedgerScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const target = useRouteParams('CostCentreLedger');
  const canEdit = useCanEdit('finance');
  const { currentData: centres } = useListCostCentreNodesQuery({ farmId: useActiveFarmId() });
  const { costCentreId, period } = target;
  const centre = centres?.find(({ id }) => id === costCentreId);

  return (
    <Screen>
      <ScreenHeader
        title={
          centre?.name ??
          t(costCentreId ? 'finance.labels.costCentre' : 'finance.costCentres.unassigned')
        }
        subtitle={t('finance.period.range', {
          startDate: formatDate(period.startDate),
          endDate: formatDate(period.endDate),
        })}
        actions={
          canEdit &&
          centre?.deletedAt === null && (
            <HeaderAction
              icon="create-outline"
              label={t('finance.costCentres.edit')}
              onPress={() => navigation.navigate('CostCentreForm', { costCentreId: centre.id })}
            />
          )
        }
      />
      <LedgerList target={target} />
    </Screen>
  );
}
