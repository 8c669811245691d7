import { sumBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, ListRow, type SheetAction, StatusPill } from '@/components/ui';
import { formatDate } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useCanEdit } from '@/store';

import type { UnpricedBatch } from '../repositories/unpricedRepository';

/** Offers to price `batch` with the others of its date, as when animals are registered one by one. */
export function UnpricedRow({
  batch,
  allBatches,
}: {
  batch: UnpricedBatch;
  allBatches: UnpricedBatch[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = useCanEdit('finance');
  const [isChoosing, setIsChoosing] = useState(false);
  const sameDayBatches = allBatches.filter(
    ({ kind, date }) => kind === batch.kind && date === batch.date,
  );

  function createAction(label: string, batches: UnpricedBatch[]): SheetAction {
    return {
      label,
      description: t('herd.animalCount', { count: sumBy(batches, ({ headCount }) => headCount) }),
      icon: batches.length > 1 ? 'pricetags-outline' : 'pricetag-outline',
      onPress: () =>
        navigation.navigate('NewTrade', {
          movementIds: batches.flatMap(({ movementIds }) => movementIds),
        }),
    };
  }
  const priceOne = createAction(t('trades.list.priceOne'), [batch]);
  const priceTogether = createAction(
    t('trades.list.priceTogether', { count: sameDayBatches.length }),
    sameDayBatches,
  );
  const startPricing = sameDayBatches.length > 1 ? () => setIsChoosing(true) : priceOne.onPress;

  return (
    <>
      <ListRow
        title={t(`trades.titles.${batch.kind}`, { count: batch.headCount })}
        subtitle={formatDate(batch.date)}
        trailing={
          <StatusPill
            tone="warning"
            icon="pricetag-outline"
            label={t(canEdit ? 'trades.list.setPrice' : 'trades.list.unpriced')}
          />
        }
        onPress={canEdit ? startPricing : undefined}
      />
      <ActionSheet
        isOpen={isChoosing}
        title={t('trades.list.sameDayTitle')}
        actions={[priceOne, priceTogether]}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
