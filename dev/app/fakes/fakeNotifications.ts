import type { Notifications } from '@/platform/notifications';

import type { DevControlGroup } from '../controls/devControl';

export const fakeNotifications: Notifications = {};

export const notificationsControls: DevControlGroup[] = [];
