import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderAction, ScreenHeader, useConfirm } from '@/components/ui';
import { DevicePills } from '@/features/devices/components/DevicePills';
import { joinDetails } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import { formatProgress } from '../../labels';
import type { SessionDetail } from '../../repositories/sessionRepository';
import type { SessionProgress } from '../../repositories/sessionSummaryRepository';
import { useEndWeighingSessionMutation } from '../../store/weighingSessionsApi';

interface ChuteHeaderProps {
  session: SessionDetail;
  progress: SessionProgress;
  unsavedCount: number;
}

export function ChuteHeader({ session, progress, unsavedCount }: ChuteHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const farmId = useActiveFarmId();
  const confirm = useConfirm();
  const [endSession] = useEndWeighingSessionMutation();
  const sessionId = session.id;

  async function confirmEnd(): Promise<void> {
    const missingCount = (progress.expectedCount ?? progress.weighedCount) - progress.weighedCount;
    const isConfirmed = await confirm({
      title: t('weighingSessions.end.title'),
      message:
        unsavedCount > 0
          ? t('weighingSessions.end.unsaved', { count: unsavedCount })
          : t('weighingSessions.end.missing', { count: missingCount }),
      confirmLabel: t('weighingSessions.end.action'),
      cancelLabel: t('weighingSessions.end.cancel'),
      isDestructive: unsavedCount > 0,
    });
    if (isConfirmed) {
      await endSession({ farmId, sessionId }).unwrap();
      navigation.replace('WeighingSummary', { sessionId });
    }
  }

  const actions = (
    <>
      <HeaderAction
        icon="options-outline"
        label={t('weighingSessions.setup.editTitle')}
        onPress={() => navigation.navigate('WeighingSetup', { sessionId })}
      />
      <HeaderAction label={t('weighingSessions.end.action')} onPress={confirmEnd} />
    </>
  );

  return (
    <ScreenHeader
      title={t('weighingSessions.title')}
      subtitle={joinDetails(session.lotName, formatProgress(progress))}
      actions={actions}
    >
      <DevicePills />
    </ScreenHeader>
  );
}
