import { weighingSessionTable } from '@aboio/domain/weighingSessions';

import { t } from '@/i18n';
import { defineTableDescriber } from '@/registry/tableDescriber';

export const WEIGHING_SESSION_DESCRIBER = defineTableDescriber(weighingSessionTable, {
  label: t('weighing.labels.session'),
  icon: 'scale',
  summaryFields: ['date', 'lotId'],
  fields: {
    date: { label: t('herd.labels.date') },
    lotId: { label: t('herd.named.lots.label') },
    isAutoSaveEnabled: { label: t('weighingSessions.setup.autoSave') },
    isWeightSpoken: { label: t('weighingSessions.setup.speakWeight') },
    draftRanges: {
      label: t('weighingSessions.draft.title'),
      format: (ranges) => t('weighingSessions.draft.rangeCount', { count: ranges.length }),
    },
    endedAt: { label: t('weighingSessions.endedAt') },
  },
});
