import { appApi, defineFarmMutation, defineFarmQuery } from '@/store';

import { listBreeds } from '../repositories/breedRepository';
import { createBreed, deleteBreed, updateBreed } from '../services/breeds';

export const {
  useListBreedsQuery,
  useCreateBreedMutation,
  useUpdateBreedMutation,
  useDeleteBreedMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    listBreeds: build.query(defineFarmQuery(listBreeds, ['breeds', 'animals'])),
    createBreed: build.mutation(defineFarmMutation(createBreed)),
    updateBreed: build.mutation(defineFarmMutation(updateBreed)),
    deleteBreed: build.mutation(defineFarmMutation(deleteBreed)),
  }),
});
