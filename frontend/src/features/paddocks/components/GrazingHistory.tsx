import { countDaysBetween } from '@aboio/domain/calendar';
import type { GrazingPeriod } from '@aboio/domain/stocking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionLabel, Text } from '@/components/ui';
import { formatDate } from '@/i18n';
import { useToday } from '@/store';

const MAX_PERIOD_COUNT = 6;

/** `periods` is in chronological order. The latest ones are shown, newest first. */
export function GrazingHistory({ periods }: { periods: readonly GrazingPeriod[] }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  if (periods.length === 0) {
    return null;
  }

  const rows = periods.map(({ startDate, endDate }, index) => {
    const restStartDate = periods[index - 1]?.endDate;
    return (
      <ListRow
        key={startDate}
        icon="grass"
        iconTone={endDate ? 'neutral' : 'success'}
        title={t('paddocks.grazing.duration', {
          count: Math.max(0, countDaysBetween(startDate, endDate ?? today)),
        })}
        subtitle={t(endDate ? 'paddocks.grazing.range' : 'paddocks.grazing.since', {
          startDate: formatDate(startDate),
          endDate: formatDate(endDate),
        })}
      >
        {restStartDate && (
          <Text variant="caption" color="muted" className="mt-0.5">
            {t('paddocks.grazing.rest', { count: countDaysBetween(restStartDate, startDate) })}
          </Text>
        )}
      </ListRow>
    );
  });
  return (
    <>
      <SectionLabel title={t('paddocks.grazing.title')} />
      <RowGroup>{rows.slice(-MAX_PERIOD_COUNT).reverse()}</RowGroup>
    </>
  );
}
