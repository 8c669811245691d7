import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';

import { t } from '@/i18n';

import type { Notifications } from '../notifications';

const CHANNEL_ID = 'reminders';

// With no handler, a notification that falls due while the app is open is dropped.
setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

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

  async schedule({ id, farmId, title, body, deliveryTime }) {
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { farmId } },
      trigger: {
        type: SchedulableTriggerInputTypes.DATE,
        date: deliveryTime,
        channelId: CHANNEL_ID,
      },
    });
  },

  cancel: cancelScheduledNotificationAsync,

  getTappedFarmId() {
    const farmId = getLastNotificationResponse()?.notification.request.content.data?.farmId;
    return typeof farmId === 'string' ? farmId : null;
  },

  clearTap: clearLastNotificationResponse,

  subscribeToTaps(listener) {
    const subscription = addNotificationResponseReceivedListener(listener);
    return () => subscription.remove();
  },
};
