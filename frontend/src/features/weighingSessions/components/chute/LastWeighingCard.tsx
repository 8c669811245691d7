import { calculateGainPerDay } from '@aboio/domain/weight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  canPrintOnEarTag,
  EarTag,
  ListRow,
  RowGroup,
  useConfirm,
  useToast,
} from '@/components/ui';
import { formatAdg, formatKg, joinDetails } from '@/i18n';

import type { SessionWeighing } from '../../repositories/sessionWeighingRepository';
import type { ChuteController } from '../../services/ChuteController';

interface LastWeighingCardProps {
  weighing: SessionWeighing;
  controller: ChuteController;
}

export function LastWeighingCard({ weighing, controller }: LastWeighingCardProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const { weighingId, tag, gainKg, dayCount } = weighing;
  const weight = formatKg(weighing.weightKg);

  /** After an undo this card shows the weighing before it, which a stray tap must not delete. */
  async function undoWeighing(): Promise<void> {
    const isConfirmed =
      controller.getSnapshot().lastSaved?.weighingId === weighingId ||
      (await confirm({
        title: t('weighingSessions.chute.undoTitle', { tag }),
        message: t('weighingSessions.chute.undoMessage', { weight }),
        confirmLabel: t('common.actions.undo'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await controller.undoWeighing(weighingId);
      showToast({ tone: 'info', message: t('weighingSessions.chute.undone', { tag, weight }) });
    }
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
