import { beforeEach, expect, it } from 'vitest';

import { FakeNotifications } from '@dev/testing/FakeNotifications.ts';
import { insertEntry } from '@dev/testing/financeFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { listFarms } from '@/database/farms';
import { cancelEntry } from '@/features/finance/services/updateEntries';
import { storeFarms } from '@/sync/farmAccess';

import {
  cancelReminders,
  changeReminderSettings,
  refreshReminders,
  rescheduleReminders,
} from '../scheduleReminders';

const ENABLED = { isEnabled: true, advanceDayCount: 0 };

let server, context, notifications, entryId;

beforeEach(async () => {
  const farm = await createTestFarm();
  const items = new Map();
  const preferences = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
  };
  notifications = new FakeNotifications();
  server = farm.server;
  context = {
    ...(await farm.addPhone({ role: 'finance' })),
    services: { notifications, preferences },
  };
  entryId = await insertEntry(context, { dueDate: '2027-03-20' });
});

it('schedules nothing until the user switches reminders on', async () => {
  await refreshReminders(context);

  expect(notifications.listPending()).toEqual([]);
});

it('words one reminder per due date, with counts only', async () => {
  await insertEntry(context, { dueDate: '2027-03-20' });
  await insertEntry(context, { dueDate: '2027-03-20', kind: 'receivable' });

  await changeReminderSettings(context, ENABLED);

  expect(notifications.listPending()).toMatchObject([
    { body: '2 contas a pagar · 1 conta a receber' },
  ]);
});

it('names the farm to a user who has several', async () => {
  const otherFarm = server.addFarm({ id: context.userId, name: 'member' }, { name: 'Sítio' });
  await storeFarms(context, [...(await listFarms(context.database)), otherFarm]);

  await changeReminderSettings(context, ENABLED);

  expect(notifications.listPending()).toMatchObject([{ body: 'Fazenda Teste · 1 conta a pagar' }]);
});

it.each([
  [0, 20, 'Vencimentos hoje'],
  [1, 19, 'Vencimentos amanhã'],
  [3, 17, 'Vencimentos em 3 dias'],
])('with %d days of advance, reminds at 8:00 on day %d', async (advanceDayCount, day, title) => {
  await changeReminderSettings(context, { isEnabled: true, advanceDayCount });

  expect(notifications.listPending()).toMatchObject([
    { title, deliveryTime: new Date(2027, 2, day, 8) },
  ]);
});

it('schedules no reminder in the past', async () => {
  await insertEntry(context, { dueDate: '2027-03-16' });

  await changeReminderSettings(context, { isEnabled: true, advanceDayCount: 3 });

  expect(notifications.listPending()).toHaveLength(1);
});

it('keeps a reminder that the system has not yet delivered at 8:10', async () => {
  await changeReminderSettings(context, ENABLED);
  context.clock.setTime(new Date(2027, 2, 20, 8, 10));

  await refreshReminders(context);

  expect(notifications.listPending()).toHaveLength(1);
});

it('does not repeat a reminder that was delivered today', async () => {
  await changeReminderSettings(context, ENABLED);
  context.clock.setTime(new Date(2027, 2, 20, 8, 10));
  await notifications.cancel(notifications.listPending()[0].id);

  await refreshReminders(context);

  expect(notifications.listPending()).toEqual([]);
});

it('schedules a listed reminder again after a force stop cleared its alarm', async () => {
  await changeReminderSettings(context, ENABLED);
  const [{ id }] = notifications.listPending();
  await notifications.cancel(id);
  notifications.listPendingIds = async () => [id];

  await rescheduleReminders(context);

  expect(notifications.listPending()).toMatchObject([{ id }]);
});

it('keeps at most 64 reminders pending', async () => {
  await insertEntry(context, { dueDate: '2027-04-05', seriesKind: 'monthly', seriesLength: 100 });

  await changeReminderSettings(context, ENABLED);

  expect(notifications.listPending()).toHaveLength(64);
});

it('starts reminding once a denied system permission is granted', async () => {
  notifications.isPermitted = false;
  await changeReminderSettings(context, ENABLED);
  expect(notifications.listPending()).toEqual([]);

  notifications.isPermitted = true;
  await refreshReminders(context);

  expect(notifications.listPending()).toHaveLength(1);
});

it('cancels the reminder of a cancelled entry', async () => {
  await changeReminderSettings(context, ENABLED);
  await cancelEntry(context, { entryId });

  await refreshReminders(context);

  expect(notifications.listPending()).toEqual([]);
});

it('cancels the reminders when the finance permission is withdrawn', async () => {
  await changeReminderSettings(context, ENABLED);
  server.setMember(context.farmId, { id: context.userId, name: 'member' }, 'field');
  await context.sync();

  await refreshReminders(context);

  expect(notifications.listPending()).toEqual([]);
});

it('cancels every reminder at the end of the session', async () => {
  await changeReminderSettings(context, ENABLED);

  await cancelReminders(context.services);

  expect(notifications.listPending()).toEqual([]);
});
