import { ENTRY_STATE_TABLES } from '@/features/finance/store/tableNames';
import { appApi, defineUserEndpoint } from '@/store';
import { createTableTags } from '@/store/appApi';

import {
  changeReminderSettings,
  getReminderStatus,
  refreshReminders,
} from '../services/scheduleReminders';

const providesTags = createTableTags([...ENTRY_STATE_TABLES, 'farms']);

export const {
  useRefreshRemindersQuery,
  useGetReminderStatusQuery,
  useChangeReminderSettingsMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    // A query, so that it runs again after each commit to the tables that it reads.
    refreshReminders: build.query({ ...defineUserEndpoint(refreshReminders), providesTags }),
    getReminderStatus: build.query({ ...defineUserEndpoint(getReminderStatus), providesTags }),
    changeReminderSettings: build.mutation(defineUserEndpoint(changeReminderSettings)),
  }),
});
