import { findDraftRange, listUnsavedPairs } from '@aboio/domain/weighingSessions';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Notice, Screen, ScrollBody, useConfirm } from '@/components/ui';
import { ConnectionNotice } from '@/features/devices/components/ConnectionNotice';
import { KeyboardReaderInput } from '@/features/devices/components/KeyboardReaderInput';
import { AnimalNotices } from '@/features/herd/components/AnimalNotices';
import { formatKg } from '@/i18n';
import { useContributions } from '@/registry/useContributions';

import { useChute } from '../../hooks/useChute';
import { useChuteFeedback } from '../../hooks/useChuteFeedback';
import type { SessionDetail } from '../../repositories/sessionRepository';
import type { SessionProgress } from '../../repositories/sessionSummaryRepository';
import { selectDisplayedVisit } from '../../services/chuteSnapshot';
import { AnimalCard } from './AnimalCard';
import { ChuteActions } from './ChuteActions';
import { ChuteHeader } from './ChuteHeader';
import { ChuteNotice } from './ChuteNotice';
import { type ChuteSheet, ChuteSheets } from './ChuteSheets';
import { DraftCard } from './DraftCard';
import { LastWeighingCard } from './LastWeighingCard';
import { SummaryLink } from './SummaryLink';
import { WeightCard } from './WeightCard';

interface ChuteViewProps {
  session: SessionDetail;
  progress: SessionProgress;
}

export function ChuteView({ session, progress }: ChuteViewProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const sections = useContributions('chuteSections');
  const [controller, snapshot] = useChute(session);
  const [sheet, setSheet] = useState<ChuteSheet | null>(null);
  useChuteFeedback(session, controller, snapshot);

  const { pairing } = snapshot;
  const { visit, phase } = selectDisplayedVisit(snapshot);
  const { id: visitId, animal, weightKg } = visit;
  const unsavedPairs = listUnsavedPairs(pairing);
  const waitingCount = unsavedPairs.filter(({ id }) => id !== visitId).length;
  const draftRange = weightKg === null ? null : findDraftRange(session.draftRanges, weightKg);
  // A queued pair's destination would send the animal now on the scale through the wrong gate.
  const isOtherAnimalOnScale =
    phase === 'queued' && pairing.isLoaded && pairing.loadOwnerId !== visitId;
  const hasTextInput = sheet !== null && sheet.kind !== 'weight' && sheet.kind !== 'tag';

  async function discardVisit(): Promise<void> {
    const isConfirmed =
      weightKg === null ||
      (await confirm({
        title: t('weighingSessions.chute.discardTitle', { weight: formatKg(weightKg) }),
        message: t('weighingSessions.chute.discardMessage'),
        confirmLabel: t('common.form.discard'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await controller.dispatchEvent({ type: 'discarded', visitId });
    }
  }

  return (
    <Screen>
      <ChuteHeader session={session} progress={progress} unsavedCount={unsavedPairs.length} />
      {!hasTextInput && <KeyboardReaderInput />}
      <ScrollBody>
        <ConnectionNotice />
        <AnimalCard
          animal={animal}
          sessionLotId={session.lotId}
          onPress={animal ? undefined : () => setSheet({ kind: 'tag', visitId })}
          onDiscard={animal && phase !== 'saved' ? discardVisit : undefined}
        />
        <ChuteNotice snapshot={snapshot} controller={controller} />
        {animal?.record && <AnimalNotices animal={animal.record} />}
        <WeightCard visit={visit} phase={phase} isLoadUsed={pairing.loadOwnerId !== null} />
        {draftRange && !isOtherAnimalOnScale && <DraftCard range={draftRange} />}
        {waitingCount > 0 && (
          <Notice
            icon="time-outline"
            message={t('weighingSessions.chute.waiting', { count: waitingCount })}
          />
        )}
        {progress.lastWeighing && (
          <LastWeighingCard weighing={progress.lastWeighing} controller={controller} />
        )}
        {sections.map((Section, index) => (
          <Section key={index} sessionId={session.id} />
        ))}
        {progress.weighedCount > 0 && <SummaryLink session={session} />}
      </ScrollBody>
      <ActionBar direction="row">
        <ChuteActions
          visit={phase === 'saved' ? pairing.current : visit}
          controller={controller}
          onOpenSheet={setSheet}
        />
      </ActionBar>
      {sheet && (
        <ChuteSheets
          sheet={sheet}
          onChangeSheet={setSheet}
          controller={controller}
          snapshot={snapshot}
          sessionLotId={session.lotId}
        />
      )}
    </Screen>
  );
}
