import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  DetailGroup,
  HeroMetric,
  ListRow,
  Notice,
  ProgressBar,
  QueryScreen,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollBody,
  SectionLabel,
} from '@/components/ui';
import { formatCents, formatDate, joinDetails } from '@/i18n';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useActiveFarmId, useCanEdit } from '@/store';

import { listClassificationDetails } from '../components/classificationDetails';
import { EntryMenu } from '../components/entries/EntryMenu';
import { EntryStatusPill } from '../components/entries/EntryStatusPill';
import { SettlementRow } from '../components/entries/SettlementRow';
import { formatEntryTitle } from '../labels';
import type { EntryDetails, EntryItem } from '../repositories/entryRepository';
import { useGetEntryDetailsQuery, useRestoreEntriesMutation } from '../store/entriesApi';

function EntrySummary({ entry }: { entry: EntryItem }): ReactNode {
  const { t } = useTranslation();
  const { kind, state, amountCents, settledCents, remainingCents, seriesKind, paidAt } = entry;
  const isPartial = state === 'open' && settledCents > 0;
  const progress = t('finance.entry.progress', {
    settled: formatCents(settledCents),
    amount: formatCents(amountCents),
  });

  return (
    <>
      <HeroMetric
        label={isPartial ? t(`finance.entry.remaining.${kind}`) : t('finance.labels.amount')}
        value={formatCents(isPartial ? remainingCents : amountCents)}
        caption={isPartial ? progress : undefined}
      >
        {isPartial && (
          <ProgressBar progress={settledCents / amountCents} accessibilityLabel={progress} />
        )}
        <EntryStatusPill entry={entry} />
      </HeroMetric>
      {settledCents > amountCents && (
        <Notice
          tone="warning"
          message={t('finance.entry.overpaid', { amount: formatCents(settledCents - amountCents) })}
        />
      )}
      {state === 'cancelled' && entry.cancelledAt === null && (
        <Notice message={t('finance.entry.tradeCancelled')} />
      )}
      <DetailGroup
        details={[
          [t('finance.labels.dueDate'), formatDate(entry.dueDate)],
          [t('finance.entry.paidAt'), paidAt && formatDate(paidAt)],
          [t(`finance.counterparties.${kind}`), entry.counterparty],
          [
            t('finance.labels.series'),
            seriesKind &&
              joinDetails(
                t(`finance.entryForm.seriesKinds.${seriesKind}`),
                `${entry.seriesNumber}/${entry.seriesLength}`,
              ),
          ],
          [t('finance.entry.expectedAccount'), state === 'open' && entry.accountName],
          ...listClassificationDetails(entry),
        ]}
      />
    </>
  );
}

function EntryDetail({ entry, settlements, followingCount }: EntryDetails): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const farmId = useActiveFarmId();
  const canEdit = useCanEdit('finance');
  const [restoreEntries] = useRestoreEntriesMutation();
  const { id: entryId, state, tradeId, cancelledAt } = entry;

  return (
    <Screen>
      <ScreenHeader
        title={formatEntryTitle(entry)}
        subtitle={t(`finance.kinds.${entry.kind}`)}
        actions={
          canEdit &&
          state !== 'cancelled' && <EntryMenu entry={entry} followingCount={followingCount} />
        }
      />
      <ScrollBody>
        <EntrySummary entry={entry} />
        {tradeId !== null && (
          <RowGroup>
            <ListRow
              icon="cow"
              title={t('finance.entry.openTrade')}
              onPress={() => navigation.navigate('TradeDetail', { tradeId }, { pop: true })}
            />
          </RowGroup>
        )}
        {settlements.length > 0 && <SectionLabel title={t('finance.entry.settlements')} />}
        <RowGroup>
          {settlements.map((settlement) => (
            <SettlementRow key={settlement.id} settlement={settlement} />
          ))}
        </RowGroup>
      </ScrollBody>
      {canEdit && state === 'open' && (
        <ActionBar>
          <Button
            icon="checkmark-done"
            label={t('finance.settlement.title')}
            onPress={() => navigation.navigate('Settlement', { entryId })}
          />
        </ActionBar>
      )}
      {canEdit && state === 'cancelled' && cancelledAt !== null && (
        <ActionBar>
          <Button
            variant="outline"
            icon="arrow-undo-outline"
            label={t('finance.entry.restore')}
            onPress={() => restoreEntries({ farmId, entryIds: [entryId] }).unwrap()}
          />
        </ActionBar>
      )}
    </Screen>
  );
}

export function EntryDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { entryId } = useRouteParams('EntryDetail');
  const query = useGetEntryDetailsQuery({ farmId: useActiveFarmId(), entryId });
  return (
    <QueryScreen title={t('finance.labels.entry')} query={query}>
      {(details) => <EntryDetail {...details} />}
    </QueryScreen>
  );
}
