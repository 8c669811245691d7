import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  HeaderAction,
  HeaderPill,
  PermissionDeniedView,
  RecordFallbackScreen,
  Screen,
  ScreenHeader,
  useConfirm,
} from '@/components/ui';
import { formatCount } from '@/i18n';
import { useRouteParams } from '@/navigation/routes';
import type { LocationFix } from '@/platform/locationProvider';
import { useActiveFarmId } from '@/store';

import { FenceActions } from '../components/FenceActions';
import { FenceProgress } from '../components/FenceProgress';
import { useLiveLocation } from '../hooks/useLiveLocation';
import { TARGET_ACCURACY_M } from '../services/location';
import {
  useGetPaddockDetailQuery,
  useListFenceDraftVerticesQuery,
  useTruncateFenceDraftMutation,
} from '../store/paddocksApi';

function SignalPill({ fix }: { fix: LocationFix | null }): ReactNode {
  const { t } = useTranslation();
  const isWeak = !fix || fix.accuracyM > TARGET_ACCURACY_M;
  const accuracyText = t(isWeak ? 'paddocks.fence.weakSignal' : 'paddocks.fence.goodSignal', {
    accuracy: formatCount(fix?.accuracyM),
  });
  return (
    <View className="flex-row">
      <HeaderPill
        icon="locate"
        label={fix ? accuracyText : t('paddocks.fence.searching')}
        isHighlighted={isWeak}
      />
    </View>
  );
}

export function FenceSurveyScreen(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const ids = { farmId: useActiveFarmId(), ...useRouteParams('FenceSurvey') };
  const { fix, failure, retry } = useLiveLocation();
  const { currentData: paddock } = useGetPaddockDetailQuery(ids);
  const [truncateFenceDraft] = useTruncateFenceDraftMutation();
  const query = useListFenceDraftVerticesQuery(ids);
  const vertices = query.currentData;

  async function confirmRestart(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('paddocks.fence.restartTitle'),
      message: t('paddocks.fence.restartMessage'),
      confirmLabel: t('paddocks.fence.restart'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await truncateFenceDraft({ ...ids, vertexCount: 0 }).unwrap();
    }
  }

  if (query.error || !vertices) {
    return <RecordFallbackScreen title={t('paddocks.fence.title')} query={query} />;
  }
  return (
    <Screen>
      <ScreenHeader
        title={t('paddocks.fence.title')}
        subtitle={paddock?.name}
        actions={
          vertices.length > 0 && (
            <HeaderAction label={t('paddocks.fence.restart')} onPress={confirmRestart} />
          )
        }
      >
        {!failure && <SignalPill fix={fix} />}
      </ScreenHeader>
      {failure ? (
        <PermissionDeniedView
          icon="location-outline"
          title={t('paddocks.fence.unavailableTitle')}
          message={t(`paddocks.errors.location_${failure}`)}
        >
          <Button variant="outline" label={t('common.actions.retry')} onPress={retry} />
        </PermissionDeniedView>
      ) : (
        <>
          <FenceProgress vertices={vertices} fix={fix} />
          <FenceActions paddockId={ids.paddockId} vertexCount={vertices.length} />
        </>
      )}
    </Screen>
  );
}
