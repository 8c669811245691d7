import { FEMALE_TABLES } from '@/features/breeding/repositories/femaleRepository';
import { DOSE_TABLES } from '@/features/health/repositories/doseSql';
import { appApi, defineFarmMutation, defineFarmQuery } from '@/store';

import { MILKING_TABLES } from '../repositories/milkRepository';
import { getMilkDay } from '../services/getMilkDay';
import { findLactation } from '../services/lactation';
import { listMilkingCows } from '../services/listMilkingCows';
import { recordMilking, recordTankTotal } from '../services/recordMilk';

const LACTATION_TABLES = [...MILKING_TABLES, ...FEMALE_TABLES, 'lots'];

export const {
  useListMilkingCowsQuery,
  useGetMilkDayQuery,
  useFindLactationQuery,
  useRecordMilkingMutation,
  useRecordTankTotalMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    // `milkings` is left out, so that saving one cow's volume does not reload every cow.
    listMilkingCows: build.query(
      defineFarmQuery(listMilkingCows, [...FEMALE_TABLES, ...DOSE_TABLES, 'lots']),
    ),
    getMilkDay: build.query(defineFarmQuery(getMilkDay, [...MILKING_TABLES, 'tankTotals'])),
    findLactation: build.query(defineFarmQuery(findLactation, LACTATION_TABLES)),
    recordMilking: build.mutation(defineFarmMutation(recordMilking)),
    recordTankTotal: build.mutation(defineFarmMutation(recordTankTotal)),
  }),
});
