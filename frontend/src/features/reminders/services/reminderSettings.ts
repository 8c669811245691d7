import { z } from 'zod';

import type { Preferences } from '@/platform/preferences';

/** On the phone's own clock. */
export const REMINDER_HOUR = 8;
export const ADVANCE_DAY_COUNTS = [0, 1, 3] as const;

const settingsSchema = z.object({
  isEnabled: z.boolean(),
  advanceDayCount: z.literal(ADVANCE_DAY_COUNTS),
});
export type ReminderSettings = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS: ReminderSettings = { isEnabled: false, advanceDayCount: 0 };

function getKey(userId: string): string {
  return `reminders.${userId}`;
}

export async function readReminderSettings(
  preferences: Preferences,
  userId: string,
): Promise<ReminderSettings> {
  const json = await preferences.getItem(getKey(userId));
  return json === null ? DEFAULT_SETTINGS : settingsSchema.parse(JSON.parse(json));
}

export function writeReminderSettings(
  preferences: Preferences,
  userId: string,
  settings: ReminderSettings,
): Promise<void> {
  return preferences.setItem(getKey(userId), JSON.stringify(settings));
}
