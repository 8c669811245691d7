import { canViewFinance } from '@aboio/domain/access';

import { t } from '@/i18n';
import type { Feature, MoreItem } from '@/registry/feature';

import { ReminderScheduler } from './components/ReminderScheduler';
import { ReminderTapHandler } from './components/ReminderTapHandler';
import { RemindersScreen } from './screens/RemindersScreen';
import { cancelReminders, refreshReminders } from './services/scheduleReminders';

declare module '@/navigation/routes' {
  interface RouteParams {
    Reminders: undefined;
  }
}

const REMINDERS_ITEM: MoreItem = {
  section: 'device',
  label: t('reminders.title'),
  description: t('reminders.description'),
  icon: 'notifications-outline',
  routeName: 'Reminders',
};

export const remindersFeature: Feature = {
  screens: [{ name: 'Reminders', component: RemindersScreen, isAllowed: canViewFinance }],
  moreItems: [REMINDERS_ITEM],
  financeShortcuts: [REMINDERS_ITEM],
  farmProviders: [ReminderScheduler, ReminderTapHandler],
  syncTasks: [{ run: refreshReminders, endSession: cancelReminders }],
};
