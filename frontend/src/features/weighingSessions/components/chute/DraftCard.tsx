import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, useAnnouncement } from '@/components/ui';

import { formatDraftRange } from '../../labels';
import type { NamedDraftRange } from '../../repositories/sessionRepository';

export function DraftCard({ range }: { range: NamedDraftRange }): ReactNode {
  const { t } = useTranslation();
  const lotName = range.lotName ?? t('weighingSessions.draft.sameLot');
  useAnnouncement(`${t('weighingSessions.draft.destination')} ${lotName}`);
  return (
    <View
      testID="chute-draft"
      className="flex-row items-center gap-3 rounded-card bg-surface-dark px-4 py-3"
    >
      <Icon name="arrow-forward-circle" size={40} color="inverse" />
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="caption" color="inverse">
            {t('weighingSessions.draft.destination')}
          </Text>
          <Text variant="caption" color="inverse">
            {formatDraftRange(range)}
          </Text>
        </View>
        <Text variant="title" color="inverse">
          {lotName}
        </Text>
      </View>
    </View>
  );
}
