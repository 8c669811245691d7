import { addCalendarDays, type CalendarDate } from '@aboio/domain/calendar';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { difference } from 'es-toolkit';

import type { Clock, UserContext } from '@/database/context';
import { formatRelativeDate, joinDetails, t } from '@/i18n';
import type { PlatformServices } from '@/platform';
import type { LocalNotification } from '@/platform/notifications';

import { type DueDateCounts, listDueDateCounts } from '../repositories/dueDateRepository';
import {
  readReminderSettings,
  REMINDER_HOUR,
  type ReminderSettings,
  writeReminderSettings,
} from './reminderSettings';

/** iOS discards the pending notifications above this count. */
const MAX_PENDING_COUNT = 64;

interface ReminderContext extends UserContext {
  services: Pick<PlatformServices, 'notifications' | 'preferences'>;
}

export interface ReminderStatus {
  settings: ReminderSettings;
  hasPermission: boolean;
  nextReminder: { date: CalendarDate; title: string; body: string } | null;
}

function getPhoneDate(time: Date): CalendarDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** The text shows on the lock screen, so it holds no amount. The id changes with the counts. */
function buildReminder(
  { farmId, farmName, dueDate, payableCount, receivableCount }: DueDateCounts,
  advanceDayCount: number,
): LocalNotification {
  const deliveryDate = addCalendarDays(dueDate, -advanceDayCount);
  const deliveryTime = setHours(parseISO(deliveryDate), REMINDER_HOUR);
  return {
    id: [deliveryTime.getTime(), farmId, dueDate, payableCount, receivableCount].join('_'),
    farmId,
    title: t('reminders.notification.title', { when: formatRelativeDate(dueDate, deliveryDate) }),
    body: joinDetails(
      farmName,
      payableCount > 0 && t('reminders.notification.payable', { count: payableCount }),
      receivableCount > 0 && t('reminders.notification.receivable', { count: receivableCount }),
    ),
    deliveryTime,
  };
}

/** Includes today's after their time, because Android may deliver an alarm late. */
async function listReminders({
  database,
  clock,
  services,
  userId,
}: ReminderContext): Promise<LocalNotification[]> {
  const { isEnabled, advanceDayCount } = await readReminderSettings(services.preferences, userId);
  if (!isEnabled || !(await services.notifications.hasPermission())) {
    return [];
  }
  const now = clock.now();
  return (await listDueDateCounts(database, getPhoneDate(now)))
    .map((counts) => buildReminder(counts, advanceDayCount))
    .filter(({ deliveryTime }) => deliveryTime >= startOfDay(now))
    .slice(0, MAX_PENDING_COUNT);
}

function filterUpcoming(reminders: LocalNotification[], clock: Clock): LocalNotification[] {
  return reminders.filter(({ deliveryTime }) => deliveryTime > clock.now());
}

/** Makes the pending notifications match the settings and the open entries. */
export async function refreshReminders(context: ReminderContext): Promise<void> {
  const { notifications } = context.services;
  const reminders = await listReminders(context);
  const pendingIds = await notifications.listPendingIds();
  const staleIds = difference(
    pendingIds,
    reminders.map(({ id }) => id),
  );
  const newReminders = filterUpcoming(reminders, context.clock).filter(
    ({ id }) => !pendingIds.includes(id),
  );
  await Promise.all(staleIds.map((id) => notifications.cancel(id)));
  await Promise.all(newReminders.map((reminder) => notifications.schedule(reminder)));
}

/** For each launch: a force stop clears Android's alarms, but their ids are still listed as pending. */
export async function rescheduleReminders(context: ReminderContext): Promise<void> {
  const reminders = filterUpcoming(await listReminders(context), context.clock);
  await Promise.all(reminders.map((reminder) => context.services.notifications.schedule(reminder)));
}

export async function cancelReminders({
  notifications,
}: ReminderContext['services']): Promise<void> {
  const pendingIds = await notifications.listPendingIds();
  await Promise.all(pendingIds.map((id) => notifications.cancel(id)));
}

/** A denied permission leaves the setting on, so reminders start once the system allows them. */
export async function changeReminderSettings(
  context: ReminderContext,
  settings: ReminderSettings,
): Promise<void> {
  const { notifications, preferences } = context.services;
  if (settings.isEnabled) {
    await notifications.requestPermission();
  }
  await writeReminderSettings(preferences, context.userId, settings);
  await refreshReminders(context);
}

export async function getReminderStatus(context: ReminderContext): Promise<ReminderStatus> {
  const { notifications, preferences } = context.services;
  const [next] = filterUpcoming(await listReminders(context), context.clock);
  return {
    settings: await readReminderSettings(preferences, context.userId),
    hasPermission: await notifications.hasPermission(),
    nextReminder: next
      ? { date: getPhoneDate(next.deliveryTime), title: next.title, body: next.body }
      : null,
  };
}
