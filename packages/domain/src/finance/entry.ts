import { z } from 'zod';

import {
  type CalendarDate,
  calendarDateSchema,
  countDaysBetween,
  instantSchema,
} from '../calendar/index.ts';
import { defineTable, FINANCE_POLICY, type RowOf } from '../tables/index.ts';
import { idSchema, nameSchema } from '../text/index.ts';
import {
  CLASSIFICATION_REFERENCES,
  classificationSchema,
  descriptionSchema,
} from './classification.ts';
import { positiveCentsSchema } from './money.ts';
import { SERIES_KINDS, seriesLengthSchema } from './series.ts';

export const ENTRY_KINDS = ['payable', 'receivable'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** The part of the status that does not depend on the date. */
export const ENTRY_STATES = ['open', 'paid', 'cancelled'] as const;
export type EntryState = (typeof ENTRY_STATES)[number];

type EntryStatus = EntryState | 'overdue';

type Urgency = 'overdue' | 'withinWeek' | 'withinMonth' | 'later';

const WEEK_DAY_COUNT = 7;
const MONTH_DAY_COUNT = 30;

export const entryTable = defineTable({
  name: 'entries',
  fields: z.strictObject({
    kind: z.enum(ENTRY_KINDS, 'required'),
    description: descriptionSchema,
    amountCents: positiveCentsSchema,
    dueDate: calendarDateSchema,
    accountId: idSchema.nullable().default(null),
    counterparty: nameSchema.nullable().default(null),
    ...classificationSchema.shape,
    cancelledAt: instantSchema.nullable().default(null),
    /** The id of the first entry of the series. */
    seriesId: idSchema.nullable().default(null),
    seriesKind: z.enum(SERIES_KINDS).nullable().default(null),
    seriesNumber: seriesLengthSchema.default(1),
    seriesLength: seriesLengthSchema.default(1),
    tradeId: idSchema.nullable().default(null),
  }),
  references: {
    ...CLASSIFICATION_REFERENCES,
    accountId: ['financialAccounts'],
    seriesId: ['entries'],
    tradeId: ['trades'],
  },
  immutableFields: ['kind', 'seriesId', 'seriesKind', 'seriesNumber', 'seriesLength', 'tradeId'],
  ...FINANCE_POLICY,
});
export type Entry = RowOf<typeof entryTable>;

export function getEntryStatus(
  { state, dueDate }: { state: EntryState; dueDate: CalendarDate },
  today: CalendarDate,
): EntryStatus {
  return state === 'open' && dueDate < today ? 'overdue' : state;
}

export function getUrgency(dueDate: CalendarDate, today: CalendarDate): Urgency {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) {
    return 'overdue';
  }
  if (dayCount <= WEEK_DAY_COUNT) {
    return 'withinWeek';
  }
  return dayCount <= MONTH_DAY_COUNT ? 'withinMonth' : 'later';
}
