import { transactFarm } from '@/database/farmTransaction';
import { appApi, defineFarmMutation, defineFarmQuery } from '@/store';

import { clearRetryDelays } from '../repositories/photoFileRepository';
import { listPhotos } from '../repositories/photoRepository';
import { loadPhotoUri } from '../services/photoFiles';

export const { useListPhotosQuery, useLoadPhotoUriQuery, useRetryPhotoUploadsMutation } =
  appApi.injectEndpoints({
    endpoints: (build) => ({
      listPhotos: build.query(defineFarmQuery(listPhotos, ['photos', 'photoFiles'])),
      loadPhotoUri: build.query(defineFarmQuery(loadPhotoUri, [])),
      retryPhotoUploads: build.mutation(
        defineFarmMutation(async (context) => {
          await transactFarm(context, clearRetryDelays);
          await context.session.syncNow();
        }),
      ),
    }),
  });
