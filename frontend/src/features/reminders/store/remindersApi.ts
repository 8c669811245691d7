import { ENTRY_STATE_TABLES } from '@/features/finance/store/tableNames';
import { appApi, defineUserEndpoint } from '@/store';
import { createTableTags } from '@/store/appApi';

import {
  changeReminderSettings,
  getReminderStatus,
  refreshReminders,
  rescheduleReminders,
} from '../services/scheduleReminders';

export const {
  useRefreshRemindersQuery,
  useRescheduleRemindersMutation,
  useChangeReminderSettingsMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    // A query, so that it runs again after each commit to the tables that it reads.
    refreshReminders: build.query({
      ...defineUserEndpoint(async (context) => {
        await refreshReminders(context);
        return getReminderStatus(context);
      }),
      providesTags: createTableTags([...ENTRY_STATE_TABLES, 'farms']),
    }),
    rescheduleReminders: build.mutation(defineUserEndpoint(rescheduleReminders)),
    changeReminderSettings: build.mutation(defineUserEndpoint(changeReminderSettings)),
  }),
});
