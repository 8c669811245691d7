import { photoTable } from '@aboio/domain/readings';

import { t } from '@/i18n';
import type { Feature } from '@/registry/feature';
import { defineTableDescriber } from '@/registry/tableDescriber';

import { photoSyncTask } from './services/photoSyncTask';

export const photosFeature: Feature = {
  syncTasks: [photoSyncTask],
  tableDescribers: [
    defineTableDescriber(photoTable, {
      label: t('photos.photo'),
      icon: 'image-outline',
      summaryFields: ['readingId'],
      fields: {
        readingId: { label: t('readings.reading') },
        remoteKey: { label: t('photos.file'), format: () => t('photos.uploaded') },
      },
    }),
  ],
};
