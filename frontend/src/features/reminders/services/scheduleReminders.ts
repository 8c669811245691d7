import { addCalendarDays, type CalendarDate } from '@aboio/domain/calendar';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { difference } from 'es-toolkit';

import type { UserContext } from '@/database/context';
import { formatRelativeDate, joinDetails, t } from '@/i18n';
import type { PlatformServices } from '@/platform';
import type { LocalNotification, Notifications } from '@/platform/notifications';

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
    .filter(({ deliveryTime }) => deliveryTime > now)
    .slice(0, MAX_PENDING_COUNT);
}

async function replacePending(
  notifications: Notifications,
  reminders: LocalNotification[],
): Promise<void> {
  const pendingIds = await notifications.listPendingIds();
  const staleIds = difference(
    pendingIds,
    reminders.map(({ id }) => id),
  );
  const newReminders = reminders.filter(({ id }) => !pendingIds.includes(id));
  await Promise.all(staleIds.map((id) => notifications.cancel(id)));
  await Promise.all(newReminders.map((reminder) => notifications.schedule(reminder)));
}

/** Makes the pending notifications match the settings and the open entries. */
export async function refreshReminders(context: ReminderContext): Promise<void> {
  await replacePending(context.services.notifications, await listReminders(context));
}

export function cancelReminders({ notifications }: ReminderContext['services']): Promise<void> {
  return replacePending(notifications, []);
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
  const [next] = await listReminders(context);
  return {
    settings: await readReminderSettings(preferences, context.userId),
    hasPermission: await notifications.hasPermission(),
    nextReminder: next
      ? { date: getPhoneDate(next.deliveryTime), title: next.title, body: next.body }
      : null,
  };
}
