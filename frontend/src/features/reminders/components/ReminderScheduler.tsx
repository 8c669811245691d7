import { type PropsWithChildren, type ReactNode, useEffect } from 'react';

import { usePlatformServices } from '@/platform/PlatformContext';

import { useRefreshRemindersQuery, useRescheduleRemindersMutation } from '../store/remindersApi';

/** Keeps the reminders current while offline, when no sync run does. */
export function ReminderScheduler({ children }: PropsWithChildren): ReactNode {
  const { lifecycle } = usePlatformServices();
  const { refetch } = useRefreshRemindersQuery(undefined, { refetchOnMountOrArgChange: true });
  const [rescheduleReminders] = useRescheduleRemindersMutation();

  useEffect(() => {
    void rescheduleReminders();
  }, [rescheduleReminders]);

  // The user changes the permission in the system settings, while the app is in the background.
  useEffect(() => lifecycle.subscribe(() => void refetch()), [lifecycle, refetch]);

  return children;
}
