import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderAction, useConfirm, useToast } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId, useCanEdit } from '@/store';

import type { SessionSummary } from '../../repositories/sessionSummaryRepository';
import { useDeleteWeighingSessionMutation } from '../../store/weighingSessionsApi';

/** Offers a session that has weighings only to a member who may edit the herd. */
export function DeleteSessionAction({ summary }: { summary: SessionSummary }): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const canEditHerd = useCanEdit('herd');
  const [deleteSession] = useDeleteWeighingSessionMutation();
  const headCount = summary.weighings.length;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('weighingSessions.deletion.title'),
      message: t('weighingSessions.deletion.message', { count: headCount }),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteSession({ farmId, sessionId: summary.session.id }).unwrap();
      showToast({ message: t('weighingSessions.deletion.deleted') });
      navigation.goBack();
    }
  }

  if (headCount > 0 && !canEditHerd) {
    return null;
  }
  return (
    <HeaderAction
      icon="trash-outline"
      label={t('common.actions.delete')}
      onPress={confirmDeletion}
    />
  );
}
