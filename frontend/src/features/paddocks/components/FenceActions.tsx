import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar, Button, useToast } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { usePlatformServices } from '@/platform/PlatformContext';
import { useActiveFarmId, useSeenVersion } from '@/store';

import { requireFreshFix, TARGET_ACCURACY_M } from '../services/location';
import {
  useAddFenceVertexMutation,
  useFinishFenceSurveyMutation,
  useTruncateFenceDraftMutation,
} from '../store/paddocksApi';
import { MIN_VERTEX_COUNT } from './FenceProgress';

interface FenceActionsProps {
  paddockId: string;
  vertexCount: number;
}

export function FenceActions({ paddockId, vertexCount }: FenceActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const { locationProvider } = usePlatformServices();
  const [addFenceVertex] = useAddFenceVertexMutation();
  const [truncateFenceDraft] = useTruncateFenceDraftMutation();
  const [finishFenceSurvey] = useFinishFenceSurveyMutation();
  const seenVersion = useSeenVersion();
  const ids = { farmId: useActiveFarmId(), paddockId };

  async function markCorner(): Promise<void> {
    const { latitude, longitude } = await requireFreshFix(locationProvider, TARGET_ACCURACY_M);
    await addFenceVertex({ ...ids, vertex: [latitude, longitude] }).unwrap();
  }

  async function savePolygon(): Promise<void> {
    await finishFenceSurvey({ ...ids, seenVersion }).unwrap();
    navigation.goBack();
    showToast({ message: t('paddocks.polygon.saved') });
  }

  return (
    <ActionBar>
      {vertexCount > 0 && (
        <View className="flex-row gap-2">
          <Button
            variant="outline"
            label={t('paddocks.fence.removeLast')}
            onPress={() => truncateFenceDraft({ ...ids, vertexCount: vertexCount - 1 }).unwrap()}
            className="flex-1"
          />
          <Button
            variant="outline"
            label={t('paddocks.fence.finish')}
            isDisabled={vertexCount < MIN_VERTEX_COUNT}
            onPress={savePolygon}
            className="flex-1"
          />
        </View>
      )}
      <Button size="large" icon="location" label={t('paddocks.fence.mark')} onPress={markCorner} />
    </ActionBar>
  );
}
