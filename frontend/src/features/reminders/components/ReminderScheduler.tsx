import type { PropsWithChildren, ReactNode } from 'react';

import { useRefreshRemindersQuery } from '../store/remindersApi';

/** Keeps the reminders current after offline edits, which no sync run follows. */
export function ReminderScheduler({ children }: PropsWithChildren): ReactNode {
  useRefreshRemindersQuery();
  return children;
}
