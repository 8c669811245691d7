import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import { t } from '@/i18n';

import type { Notifications } from '../notifications';

const CHANNEL_ID = 'reminders';

export const nativeNotifications: Notifications = {
  async hasPermission() {
    return (await getPermissionsAsync()).granted;
  },

  async requestPermission() {
    // Android 13 shows its prompt only once a channel exists. The call does nothing on iOS.
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: t('reminders.title'),
      importance: AndroidImportance.DEFAULT,
    });
    return (await requestPermissionsAsync()).granted;
  },

  async listPendingIds() {
    return (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
  },

  async schedule({ id, title, body, deliveryTime }) {
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body },
      trigger: {
        type: SchedulableTriggerInputTypes.DATE,
        date: deliveryTime,
        channelId: CHANNEL_ID,
      },
    });
  },

  cancel: cancelScheduledNotificationAsync,
};
