import type { CalendarDate } from '@aboio/domain/calendar';
import { getUrgency } from '@aboio/domain/finance';
import { groupBy, sumBy } from 'es-toolkit';

import type { SectionLabelProps } from '@/components/ui';
import { formatCents, formatMonthTitle, t } from '@/i18n';

import type { DueDateTotal, EntryFilter } from '../../repositories/entryListRepository';

/** Returns the `getSection` of the entry list: by urgency for open entries, otherwise by month. */
export function createSectionGetter(
  { status, today }: EntryFilter,
  totals: DueDateTotal[],
): (entry: { dueDate: CalendarDate }) => SectionLabelProps {
  const isByUrgency = status === 'open' || status === 'overdue';

  function getKey(dueDate: CalendarDate): string {
    return isByUrgency ? getUrgency(dueDate, today) : dueDate.slice(0, 7);
  }
  const totalsByKey = groupBy(totals, ({ dueDate }) => getKey(dueDate));

  return ({ dueDate }) => ({
    title: isByUrgency
      ? t(`finance.list.urgencies.${getUrgency(dueDate, today)}`)
      : formatMonthTitle(dueDate),
    color: getKey(dueDate) === 'overdue' ? 'danger' : undefined,
    detail: formatCents(sumBy(totalsByKey[getKey(dueDate)] ?? [], (total) => total.totalCents)),
  });
}
