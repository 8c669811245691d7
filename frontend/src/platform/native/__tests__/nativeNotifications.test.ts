import {
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';

import { nativeNotifications } from '../nativeNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

it('creates the channel before it asks for permission', async () => {
  let hasChannel = false;
  setNotificationChannelAsync.mockImplementation(async () => (hasChannel = true));
  requestPermissionsAsync.mockImplementation(async () => ({ granted: hasChannel }));

  expect(await nativeNotifications.requestPermission()).toBe(true);
});

it('resolves with false when the permission is denied', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativeNotifications.requestPermission()).toBe(false);
});

it('schedules a notification under its own id for its delivery time', async () => {
  const deliveryTime = new Date('2027-03-16T11:00:00Z');

  await nativeNotifications.schedule({
    id: 'due',
    farmId: 'farm',
    title: 'Title',
    body: 'Body',
    deliveryTime,
  });

  expect(scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'due',
    content: { title: 'Title', body: 'Body', sound: true, data: { farmId: 'farm' } },
    trigger: { type: 'date', date: deliveryTime, channelId: 'reminders' },
  });
});

it('lists the ids of the pending notifications', async () => {
  getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'a' }, { identifier: 'b' }]);

  expect(await nativeNotifications.listPendingIds()).toEqual(['a', 'b']);
});

it('reads the farm of the tapped notification', () => {
  const request = { content: { data: { farmId: 'farm' } } };
  getLastNotificationResponse.mockReturnValue({ notification: { request } });

  expect(nativeNotifications.getTappedFarmId()).toBe('farm');
});

it('shows a notification that falls due while the app is open', async () => {
  const [{ handleNotification }] = setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});
