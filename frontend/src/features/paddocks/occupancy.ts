import { type CalendarDate, countDaysBetween } from '@aboio/domain/calendar';
import { getOccupancyLevel, type Occupancy, type OccupancyLevel } from '@aboio/domain/stocking';

import { t } from '@/i18n';
import type { Tone } from '@/theme';

import type { PaddockSummary } from './repositories/paddockRepository';

export const OCCUPANCY_TONES: Record<OccupancyLevel, Tone> = {
  occupied: 'success',
  nearCapacity: 'warning',
  overCapacity: 'error',
  resting: 'neutral',
};

export function getOccupancyTone(occupancy: Occupancy): Tone {
  return OCCUPANCY_TONES[getOccupancyLevel(occupancy)];
}

/** `Ocupado há 12 dias` or `Em descanso há 30 dias` */
export function formatPaddockState(
  { headCount, stateStartDate }: PaddockSummary,
  today: CalendarDate,
): string {
  if (stateStartDate === null) {
    return t('paddocks.state.neverOccupied');
  }
  const count = Math.max(0, countDaysBetween(stateStartDate, today));
  return t(headCount > 0 ? 'paddocks.state.occupied' : 'paddocks.state.resting', { count });
}
