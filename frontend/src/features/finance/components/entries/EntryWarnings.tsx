import { ENTRY_KINDS } from '@aboio/domain/finance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useContributions } from '@/registry/useContributions';

import type { EntryFilter, EntryOverview } from '../../repositories/entryListRepository';
import { WarningLink } from '../WarningLink';

interface EntryWarningsProps {
  overview: EntryOverview;
  filter: EntryFilter;
  onChange: (changes: Partial<EntryFilter>) => void;
}

export function EntryWarnings({ overview, filter, onChange }: EntryWarningsProps): ReactNode {
  const { t } = useTranslation();
  const notices = useContributions('financeNotices');
  const overpaidKind = ENTRY_KINDS.find((kind) => overview.overpaidCount[kind] > 0);
  return (
    <>
      {overpaidKind && filter.status !== 'overpaid' && (
        <WarningLink
          icon="warning-outline"
          label={t('finance.list.overpaid', { count: overview.overpaidCount[overpaidKind] })}
          onPress={() => onChange({ kind: overpaidKind, status: 'overpaid' })}
        />
      )}
      {notices.map((FinanceNotice, index) => (
        <FinanceNotice key={index} />
      ))}
    </>
  );
}
