import { ANIMAL_SUMMARY_TABLES } from '@/features/herd/repositories/animalRepository';
import { appApi, defineFarmMutation, defineFarmPagedQuery, defineFarmQuery } from '@/store';

import { DOSE_TABLES } from '../repositories/doseSql';
import { findDueDoseDetail, listDueDoses } from '../repositories/dueDoseRepository';
import { listHealthProducts } from '../repositories/productRepository';
import {
  findTreatmentDetail,
  listSessionTreatments,
  listTreatments,
} from '../repositories/treatmentRepository';
import {
  countWithdrawals,
  listAnimalWithdrawals,
  listWithdrawalPage,
} from '../repositories/withdrawalRepository';
import {
  createHealthProduct,
  deleteHealthProduct,
  updateHealthProduct,
} from '../services/products';
import { cancelScheduledDose, deleteTreatments, recordTreatment } from '../services/treatments';

const ANIMAL_DOSE_TABLES = [...DOSE_TABLES, ...ANIMAL_SUMMARY_TABLES];

export const {
  useListHealthProductsQuery,
  useListTreatmentsInfiniteQuery,
  useListSessionTreatmentsQuery,
  useFindTreatmentDetailQuery,
  useListDueDosesQuery,
  useFindDueDoseDetailQuery,
  useListWithdrawalsInfiniteQuery,
  useCountWithdrawalsQuery,
  useListAnimalWithdrawalsQuery,
  useCreateHealthProductMutation,
  useUpdateHealthProductMutation,
  useDeleteHealthProductMutation,
  useRecordTreatmentMutation,
  useDeleteTreatmentsMutation,
  useCancelScheduledDoseMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    listHealthProducts: build.query(defineFarmQuery(listHealthProducts, ['healthProducts'])),
    listTreatments: build.infiniteQuery(
      defineFarmPagedQuery(listTreatments, [...DOSE_TABLES, 'weighingSessions']),
    ),
    listSessionTreatments: build.query(defineFarmQuery(listSessionTreatments, DOSE_TABLES)),
    findTreatmentDetail: build.query(defineFarmQuery(findTreatmentDetail, ANIMAL_DOSE_TABLES)),
    listDueDoses: build.query(defineFarmQuery(listDueDoses, DOSE_TABLES)),
    findDueDoseDetail: build.query(defineFarmQuery(findDueDoseDetail, ANIMAL_DOSE_TABLES)),
    listWithdrawals: build.infiniteQuery(
      defineFarmPagedQuery(listWithdrawalPage, ANIMAL_DOSE_TABLES),
    ),
    countWithdrawals: build.query(defineFarmQuery(countWithdrawals, ANIMAL_DOSE_TABLES)),
    listAnimalWithdrawals: build.query(defineFarmQuery(listAnimalWithdrawals, ANIMAL_DOSE_TABLES)),
    createHealthProduct: build.mutation(defineFarmMutation(createHealthProduct)),
    updateHealthProduct: build.mutation(defineFarmMutation(updateHealthProduct)),
    deleteHealthProduct: build.mutation(defineFarmMutation(deleteHealthProduct)),
    recordTreatment: build.mutation(defineFarmMutation(recordTreatment)),
    deleteTreatments: build.mutation(defineFarmMutation(deleteTreatments)),
    cancelScheduledDose: build.mutation(defineFarmMutation(cancelScheduledDose)),
  }),
});
