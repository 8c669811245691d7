import type { Category, Sex } from '@aboio/domain/herd';
import type { ReadingAction, RegisterAction, VoiceCommand } from '@aboio/domain/voice';
import { compact } from 'es-toolkit';

import type { IconName } from '@/components/ui';
import { formatCategory } from '@/features/herd/labels';
import { formatOutcome } from '@/features/readings/labels';
import { formatKg, joinDetails, t, UNKNOWN_VALUE } from '@/i18n';

export const ACTION_ICONS: Record<VoiceCommand['action'], IconName> = {
  weigh: 'scale',
  register: 'cow',
  reading: 'barley',
  move: 'swap-horizontal',
};

/** Joins with commas, which the speech engine reads as pauses. */
export function joinSpokenParts(...parts: (string | false | null | undefined)[]): string {
  return compact(parts).join(', ');
}

/** `Boi Nelore` */
export function formatTraits({
  category,
  sex,
  breedName,
}: {
  category?: Category;
  sex?: Sex;
  breedName?: string | null;
}): string {
  const noun = category ? formatCategory(category, sex) : sex && t(`herd.sexes.${sex}`);
  return compact([noun, breedName]).join(' ');
}

/** `nasceu hoje, mãe 12`, or an empty text. */
export function formatBirth({
  ageDays,
  damTag,
}: Pick<RegisterAction, 'ageDays' | 'damTag'>): string {
  return joinSpokenParts(
    ageDays !== undefined &&
      t('voice.birth', { day: t(`voice.birthDays.${ageDays}`).toLowerCase() }),
    damTag !== undefined && t('voice.dam', { tag: damTag }),
  );
}

export function formatSpokenOutcome({ type, score, status }: ReadingAction): string {
  return formatOutcome({ type, score: score ?? null, status: status ?? null });
}

/** Describes the values that were said, even when some are missing. */
export function describeCommand(command: VoiceCommand): { title: string; detail: string } {
  switch (command.action) {
    case 'weigh':
      return { title: formatKg(command.weightKg), detail: '' };
    case 'register':
      return {
        title: formatTraits(command) || UNKNOWN_VALUE,
        detail: joinDetails(
          command.lotName,
          command.weightKg !== undefined && formatKg(command.weightKg),
          command.category === 'bezerro' && formatBirth(command),
        ),
      };
    case 'reading':
      return {
        title: formatSpokenOutcome(command),
        detail: joinDetails(command.lotName, command.paddockName, command.notes),
      };
    case 'move': {
      const destination = joinDetails(command.toLotName, command.toPaddockName) || UNKNOWN_VALUE;
      return { title: t('voice.destination', { destination }), detail: command.lotName ?? '' };
    }
  }
}
