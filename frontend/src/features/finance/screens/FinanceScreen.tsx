import { sumBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { HeaderMetric, MetricRow, QueryErrorView, Screen, SegmentedControl } from '@/components/ui';
import { useIsTallScreen } from '@/hooks/useIsTallScreen';
import { formatCents } from '@/i18n';
import { TabHeader } from '@/navigation/TabHeader';
import { useActiveFarmId } from '@/store';

import { AccountsSection } from '../components/cash/AccountsSection';
import { CashSection } from '../components/cash/CashSection';
import { CostCentresSection } from '../components/costCentres/CostCentresSection';
import { EntriesSection } from '../components/entries/EntriesSection';
import type { AccountBalance } from '../repositories/accountRepository';
import { useListAccountBalancesQuery } from '../store/accountsApi';

const SECTION_NAMES = ['entries', 'cash', 'accounts', 'costCentres'] as const;
const SECTIONS = {
  entries: EntriesSection,
  cash: CashSection,
  accounts: AccountsSection,
  costCentres: CostCentresSection,
};

/** An archived account counts for as long as it holds money. */
function TotalBalance({ balances }: { balances?: AccountBalance[] }): ReactNode {
  const { t } = useTranslation();
  const isTall = useIsTallScreen();
  const accounts = balances?.filter(
    ({ isArchived, balanceCents }) => !isArchived || balanceCents !== 0,
  );
  return (
    <MetricRow>
      <HeaderMetric
        variant={isTall ? 'display' : 'metric'}
        label={t('finance.totalBalance', { count: accounts?.length ?? 0 })}
        value={formatCents(accounts && sumBy(accounts, (account) => account.balanceCents))}
      />
    </MetricRow>
  );
}

export function FinanceScreen(): ReactNode {
  const { t } = useTranslation();
  const [sectionName, setSectionName] = useState<keyof typeof SECTIONS>('entries');
  const { currentData, error, refetch } = useListAccountBalancesQuery({
    farmId: useActiveFarmId(),
  });
  // Leaves room for the results of a search.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const Section = SECTIONS[sectionName];
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Finance')}>
        {!isKeyboardVisible && <TotalBalance balances={currentData} />}
        <SegmentedControl
          options={SECTION_NAMES.map((value) => ({ value, label: t(`finance.sections.${value}`) }))}
          value={sectionName}
          onChange={setSectionName}
        />
      </TabHeader>
      {error ? <QueryErrorView error={error} onRetry={refetch} /> : <Section />}
    </Screen>
  );
}
