import {
  type CreateFarmRequest,
  memberFarmSchema,
  type UpdateFarmRequest,
} from '@aboio/domain/farms';

import {
  appApi,
  defineFarmMutation,
  defineUserEndpoint,
  type FarmEndpointContext,
  type UserEndpointContext,
} from '@/store';

async function createFarm(
  { client, session }: UserEndpointContext,
  data: CreateFarmRequest,
): Promise<void> {
  const farm = await client.request({ method: 'POST', url: '/farms', data }, memberFarmSchema);
  await session.storeFarms([farm]);
}

async function updateFarm(
  { client, session, farmId }: FarmEndpointContext,
  data: UpdateFarmRequest,
): Promise<void> {
  const farm = await client.request(
    { method: 'PATCH', url: `/farms/${farmId}`, data },
    memberFarmSchema,
  );
  await session.storeFarms([farm]);
}

export const { useCreateFarmMutation, useUpdateFarmMutation, useRefreshFarmsMutation } =
  appApi.injectEndpoints({
    endpoints: (build) => ({
      createFarm: build.mutation(defineUserEndpoint(createFarm)),
      updateFarm: build.mutation(defineFarmMutation(updateFarm)),
      refreshFarms: build.mutation(defineUserEndpoint(({ session }) => session.refreshFarms())),
    }),
  });
