import { appApi, defineFarmQuery } from '@/store';

import { getProjectedOccupancy } from '../repositories/arrivalRepository';
import { findLotLocation } from '../services/findLotLocation';

export const { useFindLotLocationQuery, useGetProjectedOccupancyQuery } = appApi.injectEndpoints({
  endpoints: (build) => ({
    findLotLocation: build.query(defineFarmQuery(findLotLocation, ['animals', 'paddocks'])),
    getProjectedOccupancy: build.query(
      defineFarmQuery(getProjectedOccupancy, ['movements', 'placements', 'animals', 'paddocks']),
    ),
  }),
});
