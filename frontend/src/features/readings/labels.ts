import {
  getReadingSeverity,
  READING_TYPES,
  type ReadingOutcome,
  type ReadingSeverity,
  type ReadingType,
} from '@aboio/domain/readings';

import type { IconName } from '@/components/ui';
import type { MapPoint } from '@/features/paddocks/contributions';
import { joinDetails, t } from '@/i18n';
import type { Tone } from '@/theme';

import type { ReadingSummary } from './repositories/readingRepository';
import type { TroughRound } from './repositories/troughRoundRepository';

export const READING_ICONS: Record<ReadingType, IconName> = {
  trough: 'barley',
  water: 'water-outline',
  animal: 'cow',
  infrastructure: 'fence',
};

export const READING_TYPE_OPTIONS = READING_TYPES.map((value) => ({
  value,
  label: t(`readings.types.${value}`),
}));

const SEVERITY_TONES: Record<ReadingSeverity, Tone> = {
  normal: 'success',
  warning: 'warning',
  urgent: 'error',
};

export function getReadingTone(reading: ReadingSummary): Tone {
  return reading.resolvedAt ? 'neutral' : SEVERITY_TONES[getReadingSeverity(reading)];
}

/** `Cocho vazio`, `Água em ordem` or `Bebedouro vazando` */
export function formatOutcome({ type, score, status }: ReadingOutcome): string {
  if (score !== null) {
    return t(`readings.scoreTitles.${score}`);
  }
  if (status === null) {
    return t(`readings.typeTitles.${type}`);
  }
  return status === 'ok' ? t(`readings.okTitles.${type}`) : t(`readings.problemTitles.${status}`);
}

/** `Brinco 1234 · Pasto 5`, `Recria 2 · Pasto 5` or `Pasto 3` */
export function formatTarget({ type, animalTag, lotName, paddockName }: ReadingSummary): string {
  if (animalTag !== null) {
    return joinDetails(t('herd.tagTitle', { tag: animalTag }), paddockName);
  }
  return type === 'trough' ? joinDetails(lotName, paddockName) : (paddockName ?? lotName ?? '');
}

/** `3 de 8 lidos hoje` */
export function formatRoundProgress({ pending, completed }: TroughRound): string {
  return t('readings.round.progress', {
    completedCount: completed.length,
    count: pending.length + completed.length,
  });
}

export function describeReading(
  reading: ReadingSummary,
): Pick<MapPoint, 'id' | 'title' | 'icon' | 'tone'> {
  return {
    id: reading.id,
    title: formatOutcome(reading),
    icon: READING_ICONS[reading.type],
    tone: getReadingTone(reading),
  };
}
