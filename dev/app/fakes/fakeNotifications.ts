import { FakeNotifications } from '../../testing/FakeNotifications';
import type { DevControlGroup } from '../controls/devControl';

export const fakeNotifications = new FakeNotifications();

export const notificationsControls: DevControlGroup[] = [
  {
    title: 'Notifications',
    controls: [
      {
        id: 'notifications.list',
        label: 'List pending',
        run: () => fakeNotifications.listPending(),
      },
      {
        id: 'notifications.tap',
        label: 'Tap the pending one at index',
        defaultInput: '0',
        run: (index) => fakeNotifications.tapPending(Number(index)),
      },
      {
        id: 'notifications.grant',
        label: 'Allow',
        run: () => void (fakeNotifications.isPermitted = true),
      },
      {
        id: 'notifications.deny',
        label: 'Deny',
        run: () => void (fakeNotifications.isPermitted = false),
      },
    ],
  },
];
