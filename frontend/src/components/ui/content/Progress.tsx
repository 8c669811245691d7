import { clsx } from 'clsx';
import { clamp, range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors, type Tone } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  tone?: Tone;
}

export function ProgressBar({
  progress,
  accessibilityLabel,
  tone = 'success',
}: ProgressBarProps): ReactNode {
  const percent = clamp(progress || 0, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-2 overflow-hidden rounded-full bg-brand-deep/10"
    >
      <View
        className="h-2 rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colors[tone].solid }}
      />
    </View>
  );
}

/** The steps of a flow, for the green header. `step` starts at 1. */
export function StepBar({ step, stepCount }: { step: number; stepCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.states.step', { step, stepCount })}
      className="flex-row gap-2"
    >
      {range(stepCount).map((index) => (
        <View
          key={index}
          className={clsx('h-1 flex-1 rounded-full', index < step ? 'bg-tag-fill' : 'bg-white/25')}
        />
      ))}
    </View>
  );
}
