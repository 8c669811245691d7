import { FEMALE_TABLES } from '@/features/breeding/repositories/femaleRepository';
import { DOSE_TABLES } from '@/features/health/repositories/doseSql';
import { appApi, defineFarmMutation, defineFarmQuery } from '@/store';

import { MILKING_TABLES } from '../repositories/milkRepository';
import { getMilkDay } from '../services/getMilkDay';
import { findLactation } from '../services/lactation';
import { recordMilking, recordTankTotal } from '../services/recordMilk';

const LACTATION_TABLES = [...MILKING_TABLES, ...FEMALE_TABLES, 'lots'];

export const {
  useGetMilkDayQuery,
  useFindLactationQuery,
  useRecordMilkingMutation,
  useRecordTankTotalMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    getMilkDay: build.query(
      defineFarmQuery(getMilkDay, [...LACTATION_TABLES, ...DOSE_TABLES, 'tankTotals']),
    ),
    findLactation: build.query(defineFarmQuery(findLactation, LACTATION_TABLES)),
    recordMilking: build.mutation(defineFarmMutation(recordMilking)),
    recordTankTotal: build.mutation(defineFarmMutation(recordTankTotal)),
  }),
});
