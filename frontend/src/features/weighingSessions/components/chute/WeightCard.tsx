import type { ScaleReading } from '@aboio/domain/devices';
import { MIN_WEIGHT_KG } from '@aboio/domain/weight';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type IconName, IconTile, StatusPill, Text } from '@/components/ui';
import { useScaleReading } from '@/features/devices/hooks/useScaleReading';
import { useIsTallScreen } from '@/hooks/useIsTallScreen';
import { formatNumber } from '@/i18n';
import { type Tone, typography } from '@/theme';

import { formatChuteGain } from '../../labels';
import type { DisplayedVisit } from '../../services/chuteSnapshot';

/** A weight with more characters than this shrinks to fit the card. */
const MAX_FULL_SIZE_LENGTH = 4.6;
const SMALL_SCREEN_FONT_RATIO = 0.66;

const STATUS_STYLES = {
  saved: { tone: 'success', icon: 'checkmark-done' },
  stable: { tone: 'success', icon: 'checkmark-circle' },
  queued: { tone: 'warning', icon: 'time-outline' },
  unstable: { tone: 'warning', icon: 'pulse' },
  awaitingUnload: { tone: 'warning', icon: 'hourglass-outline' },
  awaitingAnimal: { tone: 'info', icon: 'help-circle-outline' },
  empty: { tone: 'neutral', icon: 'scale' },
  noScale: { tone: 'neutral', icon: 'keypad-outline' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

interface WeightCardProps extends DisplayedVisit {
  /** True while the load on the scale belongs to an earlier animal. */
  isLoadUsed: boolean;
}

function getStatus(
  { visit, phase, isLoadUsed }: WeightCardProps,
  reading: ScaleReading | null,
): keyof typeof STATUS_STYLES {
  if (phase !== 'live') return phase;
  if (visit.weightKg !== null) return 'stable';
  if (reading === null) return 'noScale';
  if (reading.kg < MIN_WEIGHT_KG) return 'empty';
  if (isLoadUsed) return 'awaitingUnload';
  return reading.stable ? 'awaitingAnimal' : 'unstable';
}

function WeightFigure({ weightKg, isPaired }: { weightKg: number; isPaired: boolean }): ReactNode {
  const { t } = useTranslation();
  const text = formatNumber(weightKg);
  const ratio = Math.min(
    useIsTallScreen() ? 1 : SMALL_SCREEN_FONT_RATIO,
    MAX_FULL_SIZE_LENGTH / text.length,
  );
  const { fontSize, lineHeight, letterSpacing } = typography.liveWeight;
  return (
    <View className="flex-row items-baseline gap-1.5">
      <Text
        testID="chute-weight"
        variant="liveWeight"
        color={isPaired ? 'primary' : 'muted'}
        style={{
          fontSize: fontSize * ratio,
          lineHeight: lineHeight * ratio,
          letterSpacing: letterSpacing * ratio,
        }}
      >
        {text}
      </Text>
      <Text variant="title" weight="semibold" color="secondary" allowFontScaling={false}>
        {t('common.units.kg')}
      </Text>
    </View>
  );
}

export function WeightCard(props: WeightCardProps): ReactNode {
  const { t } = useTranslation();
  const reading = useScaleReading();
  const { animal, weightKg } = props.visit;
  const status = getStatus(props, reading);
  const liveKg = props.isLoadUsed ? null : (reading?.kg ?? null);
  const displayedKg = weightKg ?? liveKg;
  const isPaired = animal !== null && weightKg !== null;

  return (
    <View
      className={clsx(
        'max-h-72 grow items-center justify-between rounded-card border-2 p-3',
        isPaired ? 'border-brand-primary' : 'border-surface-border',
        status === 'saved' ? 'bg-brand-subtle' : 'bg-surface-card',
      )}
    >
      <StatusPill
        label={t(`weighingSessions.chute.statuses.${status}`)}
        {...STATUS_STYLES[status]}
      />
      {displayedKg === null ? (
        <View className="pt-3">
          <IconTile icon="scale" tone="neutral" size={72} />
        </View>
      ) : (
        <WeightFigure weightKg={displayedKg} isPaired={isPaired} />
      )}
      {isPaired && animal.record ? (
        <Text
          variant="heading"
          color={weightKg < (animal.previousWeight?.weightKg ?? 0) ? 'danger' : 'brand'}
          className="text-center"
        >
          {formatChuteGain(animal, weightKg)}
        </Text>
      ) : (
        <Text variant="helper" color="secondary" className="min-h-6 text-center">
          {status === 'awaitingUnload' && t('weighingSessions.chute.unloadHint')}
          {status === 'noScale' && t('weighingSessions.chute.noScaleHint')}
        </Text>
      )}
    </View>
  );
}
