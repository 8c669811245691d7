import { getReadingSeverity } from '@aboio/domain/readings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  DetailSkeleton,
  EmptyView,
  HeaderAction,
  QueryErrorView,
  Screen,
  ScreenHeader,
  useConfirm,
  useToast,
} from '@/components/ui';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useActiveFarmId, useCanRecordFieldWork } from '@/store';

import { ReadingDetailBody } from '../components/ReadingDetailBody';
import type { ReadingSummary } from '../repositories/readingRepository';
import {
  useDeleteReadingMutation,
  useFindReadingDetailQuery,
  useSetProblemResolvedMutation,
} from '../store/readingsApi';

function HeaderActions({ reading }: { reading: ReadingSummary }): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const [deleteReading] = useDeleteReadingMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('readings.detail.deleteTitle'),
      message: t('readings.detail.deleteMessage', { count: reading.photoCount }),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteReading({ farmId, readingId: reading.id }).unwrap();
      showToast({ message: t('readings.detail.deleted') });
      navigation.goBack();
    }
  }

  return (
    <>
      <HeaderAction
        icon="create-outline"
        label={t('common.actions.edit')}
        onPress={() => navigation.navigate('ReadingForm', { readingId: reading.id })}
      />
      <HeaderAction
        icon="trash-outline"
        label={t('common.actions.delete')}
        onPress={confirmDeletion}
      />
    </>
  );
}

function ResolutionBar({ reading }: { reading: ReadingSummary }): ReactNode {
  const { t } = useTranslation();
  const farmId = useActiveFarmId();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const [setProblemResolved] = useSetProblemResolvedMutation();

  function saveResolution(isResolved: boolean): Promise<void> {
    return setProblemResolved({ farmId, readingId: reading.id, isResolved }).unwrap();
  }

  async function resolveProblem(): Promise<void> {
    await saveResolution(true);
    showToast({ message: t('readings.detail.resolvedToast'), onUndo: () => saveResolution(false) });
    navigation.goBack();
  }

  if (getReadingSeverity(reading) === 'normal') {
    return null;
  }
  return (
    <ActionBar>
      {reading.resolvedAt === null ? (
        <Button icon="checkmark" label={t('readings.detail.resolve')} onPress={resolveProblem} />
      ) : (
        <Button
          variant="outline"
          label={t('readings.detail.reopen')}
          onPress={() => saveResolution(false)}
        />
      )}
    </ActionBar>
  );
}

export function ReadingDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { readingId } = useRouteParams('ReadingDetail');
  const canRecord = useCanRecordFieldWork();
  const {
    currentData: detail,
    error,
    refetch,
  } = useFindReadingDetailQuery({ farmId: useActiveFarmId(), readingId });

  function renderBody(): ReactNode {
    if (error) {
      return <QueryErrorView error={error} onRetry={refetch} />;
    }
    if (detail === null) {
      return (
        <EmptyView
          icon="trash-outline"
          title={t('readings.detail.deleted')}
          message={t('readings.detail.missingMessage')}
        />
      );
    }
    return detail ? <ReadingDetailBody key={readingId} {...detail} /> : <DetailSkeleton />;
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(detail ? `readings.typeTitles.${detail.reading.type}` : 'readings.reading')}
        actions={canRecord && detail && <HeaderActions reading={detail.reading} />}
      />
      {renderBody()}
      {canRecord && detail && <ResolutionBar reading={detail.reading} />}
    </Screen>
  );
}
