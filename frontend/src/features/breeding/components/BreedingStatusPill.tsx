import type { BreedingStatus } from '@aboio/domain/breeding';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/ui';
import type { Tone } from '@/theme';

const TONES: Record<BreedingStatus, Tone> = {
  pregnant: 'success',
  served: 'info',
  open: 'warning',
  calved: 'neutral',
};

export function BreedingStatusPill({ status }: { status: BreedingStatus }): ReactNode {
  const { t } = useTranslation();
  return <StatusPill tone={TONES[status]} label={t(`breeding.statuses.${status}`)} />;
}
