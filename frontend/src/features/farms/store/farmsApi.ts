import { type CreateFarmRequest, memberFarmSchema } from '@aboio/domain/farms';

import { appApi, defineUserEndpoint, type UserEndpointContext } from '@/store';

async function createFarm(
  { client, session }: UserEndpointContext,
  data: CreateFarmRequest,
): Promise<void> {
  const farm = await client.request({ method: 'POST', url: '/farms', data }, memberFarmSchema);
  await session.storeFarms([farm]);
}

export const { useCreateFarmMutation, useRefreshFarmsMutation } = appApi.injectEndpoints({
  endpoints: (build) => ({
    createFarm: build.mutation(defineUserEndpoint(createFarm)),
    refreshFarms: build.mutation(defineUserEndpoint(({ session }) => session.refreshFarms())),
  }),
});
