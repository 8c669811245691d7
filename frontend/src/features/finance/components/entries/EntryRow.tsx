import { getEntryStatus } from '@aboio/domain/finance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, Text } from '@/components/ui';
import { formatCents } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useCanEdit, useToday } from '@/store';

import { formatClassification, formatEntryTitle } from '../../labels';
import type { EntryItem } from '../../repositories/entryRepository';
import { Amount } from '../Amount';
import { EntryStatusPill } from './EntryStatusPill';

interface EntryRowProps {
  entry: EntryItem;
  /** Shows the supplier or customer in place of the cost centre and the link. */
  prefersCounterparty?: boolean;
}

export function EntryRow({ entry, prefersCounterparty }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = useCanEdit('finance');
  const isOverdue = getEntryStatus(entry, useToday()) === 'overdue';
  const {
    id: entryId,
    state,
    amountCents,
    remainingCents,
    settledCents,
    counterparty,
    tradeId,
  } = entry;
  const title = formatEntryTitle(entry);
  const hidesClassification = tradeId !== null || (prefersCounterparty && counterparty !== null);
  const classification = hidesClassification ? '' : formatClassification(entry);

  return (
    <>
      <ListRow
        title={title}
        subtitle={classification || counterparty || undefined}
        trailing={
          <>
            <Amount
              amountCents={state === 'open' ? remainingCents : amountCents}
              isVoid={state === 'cancelled'}
            />
            <EntryStatusPill entry={entry} isCompact />
          </>
        }
        onPress={() => navigation.navigate('EntryDetail', { entryId })}
      >
        {state === 'open' && settledCents > 0 && (
          <Text variant="caption" color="info">
            {t('finance.status.partial', { amount: formatCents(amountCents) })}
          </Text>
        )}
      </ListRow>
      {isOverdue && canEdit && (
        <Button
          variant="outline"
          icon="checkmark-done"
          label={t('finance.settlement.title')}
          accessibilityLabel={`${t('finance.settlement.title')}: ${title}`}
          className="mb-3"
          onPress={() => navigation.navigate('Settlement', { entryId })}
        />
      )}
    </>
  );
}
