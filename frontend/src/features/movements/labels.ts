import type { MovementReason } from '@aboio/domain/herd';

import type { IconName } from '@/components/ui';
import { t } from '@/i18n';
import type { Tone } from '@/theme';

export const REASON_STYLES: Record<MovementReason, { icon: IconName; tone: Tone }> = {
  registration: { icon: 'pricetag-outline', tone: 'neutral' },
  transfer: { icon: 'swap-horizontal', tone: 'success' },
  purchase: { icon: 'cart-outline', tone: 'info' },
  sale: { icon: 'truck-outline', tone: 'warning' },
  death: { icon: 'grave-stone', tone: 'error' },
  birth: { icon: 'baby-bottle-outline', tone: 'success' },
};

/** `Pasto 3 para Pasto 4`, `Para Pasto 4` or `Pasto 3` */
export function formatRoute(origin: string | null, destination: string | null): string {
  if (!destination) {
    return origin ?? '';
  }
  return origin
    ? t('movements.route.between', { origin, destination })
    : t('movements.route.to', { destination });
}
