import { calculateGainPerDay } from '@aboio/domain/weight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, canPrintOnEarTag, EarTag, ListRow, RowGroup, useToast } from '@/components/ui';
import { formatAdg, formatKg, joinDetails } from '@/i18n';

import type { SessionWeighing } from '../../repositories/sessionWeighingRepository';
import type { ChuteController } from '../../services/ChuteController';

interface LastWeighingCardProps {
  weighing: SessionWeighing;
  controller: ChuteController;
}

export function LastWeighingCard({ weighing, controller }: LastWeighingCardProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { weighingId, tag, gainKg, dayCount } = weighing;
  const weight = formatKg(weighing.weightKg);

  async function undoWeighing(): Promise<void> {
    await controller.undoWeighing(weighingId);
    showToast({ tone: 'info', message: t('weighingSessions.chute.undone', { tag, weight }) });
  }

  return (
    <RowGroup>
      <ListRow
        testID="chute-last-weighing"
        leading={<EarTag tag={tag} size="small" />}
        title={t('weighingSessions.chute.savedWeight', { weight })}
        subtitle={joinDetails(
          !canPrintOnEarTag(tag) && tag,
          gainKg === null
            ? t('weighingSessions.firstWeighing')
            : formatAdg(calculateGainPerDay(gainKg, dayCount)),
        )}
        trailing={
          <Button
            variant="ghost"
            icon="arrow-undo-outline"
            label={t('common.actions.undo')}
            onPress={undoWeighing}
            className="-mx-3"
          />
        }
      />
    </RowGroup>
  );
}
