import type { LocalNotification, Notifications } from '@/platform/notifications';

export class FakeNotifications implements Notifications {
  isPermitted = true;
  private readonly pendingById = new Map<string, LocalNotification>();
  private readonly tapListeners = new Set<() => void>();
  private tappedFarmId: string | null = null;

  listPending(): LocalNotification[] {
    return [...this.pendingById.values()];
  }

  tapPending(index: number): void {
    this.tappedFarmId = this.listPending()[index]?.farmId ?? null;
    this.tapListeners.forEach((listener) => listener());
  }

  getTappedFarmId(): string | null {
    return this.tappedFarmId;
  }

  clearTap(): void {
    this.tappedFarmId = null;
  }

  subscribeToTaps(listener: () => void): () => void {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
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
