import { isSameLoad } from '@aboio/domain/weighingSessions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { formatKg } from '@/i18n';

import { formatChuteAnimal } from '../../labels';
import type { ChuteController } from '../../services/ChuteController';
import {
  type ChuteSnapshot,
  findMissedVisit,
  findWarning,
  selectDisplayedVisit,
} from '../../services/chuteSnapshot';

interface ChuteNoticeProps {
  snapshot: ChuteSnapshot;
  controller: ChuteController;
}

/** Shows only the notice with the highest priority. */
export function ChuteNotice({ snapshot, controller }: ChuteNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { visit, phase } = selectDisplayedVisit(snapshot);
  const { stableKg, isLoaded } = snapshot.pairing;
  const warning = phase === 'saved' ? null : findWarning(visit);
  const missedVisit = findMissedVisit(snapshot);

  if (
    phase === 'live' &&
    visit.weightKg !== null &&
    stableKg !== null &&
    !isSameLoad(visit.weightKg, stableKg)
  ) {
    const weight = formatKg(stableKg);
    return (
      <Notice
        tone="warning"
        message={t('weighingSessions.chute.scaleChanged', { weight })}
        action={{
          label: t('weighingSessions.chute.retakeWeight', { weight }),
          onPress: () => controller.dispatchEvent({ type: 'weightRetaken', visitId: visit.id }),
        }}
      />
    );
  }
  if (warning && warning !== 'unknownEid') {
    return (
      <Notice
        tone="warning"
        title={t(`weighingSessions.warnings.${warning}.title`)}
        message={t(`weighingSessions.warnings.${warning}.message`, {
          weight: formatKg(visit.animal?.sessionWeightKg),
        })}
      />
    );
  }
  if (missedVisit && visit.animal === null && !isLoaded) {
    const { animal } = missedVisit;
    return (
      <Notice
        tone="warning"
        title={t('weighingSessions.missed.title')}
        message={
          animal
            ? t('weighingSessions.missed.noWeight', { animal: formatChuteAnimal(animal) })
            : t('weighingSessions.missed.noAnimal')
        }
      />
    );
  }
  return null;
}
