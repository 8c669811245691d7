import { appApi, defineUserEndpoint } from '@/store';

export const { useGetBiometricsAvailabilityQuery } = appApi.injectEndpoints({
  endpoints: (build) => ({
    getBiometricsAvailability: build.query(
      defineUserEndpoint(({ services }) => services.biometrics.getAvailability()),
    ),
  }),
});
