import { skipToken } from '@reduxjs/toolkit/query/react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  Icon,
  type LabeledAction,
  ListRow,
  ProgressBar,
  RowGroup,
  SectionErrorNotice,
  SkeletonBlock,
  Text,
  Touchable,
} from '@/components/ui';
import { formatCount, joinDetails } from '@/i18n';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId, useCanRecordFieldWork } from '@/store';

import type { SessionDetail } from '../repositories/sessionRepository';
import type { SessionProgress } from '../repositories/sessionSummaryRepository';
import {
  useFindOwnWeighingSessionQuery,
  useGetWeighingSessionProgressQuery,
  useGetWeighingSessionQuery,
} from '../store/weighingSessionsApi';

interface CardFrameProps extends PropsWithChildren {
  title: string;
  detail: ReactNode;
  action: LabeledAction & { accessibilityLabel: string };
}

function CardFrame({ title, detail, action, children }: CardFrameProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canWeigh = useCanRecordFieldWork();
  return (
    <Card variant="highlight" className="gap-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="overline" color="brand">
            {title}
          </Text>
          {detail}
        </View>
        {canWeigh && <Button {...action} />}
      </View>
      {children}
      <Touchable
        onPress={() => navigation.navigate('WeighingSessionList')}
        className="-mb-4 min-h-touch flex-row items-center justify-between border-t border-brand-tint"
      >
        <Text variant="label" color="brand">
          {t('weighingSessions.list.title')}
        </Text>
        <Icon name="chevron-forward" size={18} color="brand" />
      </Touchable>
    </Card>
  );
}

function StartCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canWeigh = useCanRecordFieldWork();
  if (!canWeigh) {
    return (
      <RowGroup>
        <ListRow
          icon="scale"
          title={t('weighingSessions.list.title')}
          onPress={() => navigation.navigate('WeighingSessionList')}
        />
      </RowGroup>
    );
  }
  return (
    <CardFrame
      title={t('weighingSessions.title')}
      detail={<Text variant="heading">{t('weighingSessions.card.invitation')}</Text>}
      action={{
        label: t('weighingSessions.card.start'),
        accessibilityLabel: t('weighingSessions.card.startLabel'),
        onPress: () => navigation.navigate('WeighingSetup'),
      }}
    />
  );
}

function ProgressCard({
  session,
  progress,
}: {
  session: SessionDetail;
  progress: SessionProgress;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { weighedCount, expectedCount } = progress;
  const title = t('weighingSessions.card.inProgress');
  const suffix =
    expectedCount === null
      ? t('common.units.head')
      : joinDetails(t('weighingSessions.ofTotal', { total: expectedCount }), session.lotName);
  return (
    <CardFrame
      title={title}
      detail={
        <Text variant="metric">
          {formatCount(weighedCount)}
          <Text variant="helper" color="secondary">{` ${suffix}`}</Text>
        </Text>
      }
      action={{
        label: t('common.actions.continue'),
        accessibilityLabel: t('weighingSessions.summary.resume'),
        onPress: () => navigation.navigate('Chute', { sessionId: session.id }),
      }}
    >
      {expectedCount !== null && expectedCount > 0 && (
        <ProgressBar progress={weighedCount / expectedCount} accessibilityLabel={title} />
      )}
    </CardFrame>
  );
}

/** The top of the Campo tab: the user's open session, or the way to start one. */
export function SessionCard(): ReactNode {
  const farmId = useActiveFarmId();
  const ownQuery = useFindOwnWeighingSessionQuery({ farmId });
  const ownSession = ownQuery.currentData;
  const args = ownSession?.endedAt === null ? { farmId, sessionId: ownSession.id } : skipToken;
  const sessionQuery = useGetWeighingSessionQuery(args);
  const progressQuery = useGetWeighingSessionProgressQuery(args);
  const failedQuery = [ownQuery, sessionQuery, progressQuery].find(({ error }) => error);

  if (failedQuery) {
    return <SectionErrorNotice onRetry={failedQuery.refetch} />;
  }
  if (sessionQuery.currentData && progressQuery.currentData) {
    return <ProgressCard session={sessionQuery.currentData} progress={progressQuery.currentData} />;
  }
  return ownSession !== undefined && args === skipToken ? (
    <StartCard />
  ) : (
    <SkeletonBlock className="h-32 rounded-card" />
  );
}
