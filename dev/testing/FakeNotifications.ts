import type { LocalNotification, Notifications } from '@/platform/notifications';

export class FakeNotifications implements Notifications {
  isPermitted = true;
  private readonly pendingById = new Map<string, LocalNotification>();

  listPending(): LocalNotification[] {
    return [...this.pendingById.values()];
  }

  hasPermission(): Promise<boolean> {
    return Promise.resolve(this.isPermitted);
  }

  requestPermission(): Promise<boolean> {
    return this.hasPermission();
  }

  listPendingIds(): Promise<string[]> {
    return Promise.resolve([...this.pendingById.keys()]);
  }

  schedule(notification: LocalNotification): Promise<void> {
    this.pendingById.set(notification.id, notification);
    return Promise.resolve();
  }

  cancel(notificationId: string): Promise<void> {
    this.pendingById.delete(notificationId);
    return Promise.resolve();
  }
}
