import { type CalendarDate, getDateInTimeZone } from '@aboio/domain/calendar';
import type { MemberFarm } from '@aboio/domain/farms';

export function getExpiryDate({ coverage, timeZone }: MemberFarm): CalendarDate | null {
  return coverage.expiresAt && getDateInTimeZone(new Date(coverage.expiresAt), timeZone);
}
