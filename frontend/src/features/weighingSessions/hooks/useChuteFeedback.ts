import { findDraftRange } from '@aboio/domain/weighingSessions';
import { compact } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui';
import { useDevices } from '@/features/devices/hooks/useDevices';
import { formatNumber } from '@/i18n';
import type { VibrationKind } from '@/platform/haptics';
import { usePlatformServices } from '@/platform/PlatformContext';

import type { SessionDetail } from '../repositories/sessionRepository';
import type { ChuteController } from '../services/ChuteController';
import {
  type ChuteSnapshot,
  findMissedVisit,
  findWarning,
  type SavedVisit,
} from '../services/chuteSnapshot';

/** Vibrates, and speaks if the session asks for it, so that the user need not watch the screen. */
export function useChuteFeedback(
  session: SessionDetail,
  controller: ChuteController,
  snapshot: ChuteSnapshot,
): void {
  const { t } = useTranslation();
  const { haptics, speechSynthesizer } = usePlatformServices();
  const { showError, showToast } = useToast();
  const { current } = snapshot.pairing;
  const warning = findWarning(current);
  const missedVisitId = findMissedVisit(snapshot)?.id;
  const hasDroppedDevice = Object.values(useDevices().statuses).includes('reconnecting');

  function showMutedToast(): void {
    showToast({ tone: 'info', message: t('voice.muted') });
  }

  function announceText(kind: VibrationKind, text: string): void {
    haptics.vibrate(kind);
    if (session.isWeightSpoken) {
      // The toast of a failed save must stay.
      speechSynthesizer.speak(text).catch(kind === 'error' ? console.warn : showMutedToast);
    }
  }

  const announceSave = useEffectEvent(({ weightKg }: SavedVisit) => {
    const weight = t('weighingSessions.spokenWeight', { weight: formatNumber(weightKg) });
    const lotName = findDraftRange(session.draftRanges, weightKg)?.lotName;
    announceText('success', compact([weight, lotName]).join('. '));
  });
  const announceFailure = useEffectEvent((error: unknown) => {
    showError(error);
    announceText('error', t('weighingSessions.spokenFailure'));
  });
  const announceWarning = useEffectEvent((text: string) => announceText('warning', text));

  useEffect(() => controller.onSave((visit) => announceSave(visit)), [controller]);
  useEffect(() => controller.onFailure((error) => announceFailure(error)), [controller]);
  useEffect(() => {
    if (warning) announceWarning(t(`weighingSessions.warnings.${warning}.title`));
  }, [warning, current.id, t]);
  useEffect(() => {
    if (missedVisitId !== undefined) announceWarning(t('weighingSessions.missed.title'));
  }, [missedVisitId, t]);
  useEffect(() => {
    if (hasDroppedDevice) announceWarning(t('weighingSessions.spokenDrop'));
  }, [hasDroppedDevice, t]);
}
