import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader, StepBar } from '@/components/ui';
import { joinDetails } from '@/i18n';

const STEP_COUNT = 4;

interface StepHeaderProps {
  step: number;
  title: string;
  fileName?: string;
}

export function StepHeader({ step, title, fileName }: StepHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenHeader
      title={title}
      subtitle={joinDetails(t('common.states.step', { step, stepCount: STEP_COUNT }), fileName)}
      backButton={step === STEP_COUNT ? 'close' : 'back'}
    >
      <StepBar step={step} stepCount={STEP_COUNT} />
    </ScreenHeader>
  );
}
