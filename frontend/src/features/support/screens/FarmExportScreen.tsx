import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DetailRow,
  EmptyView,
  IntroCard,
  ListSkeleton,
  Notice,
  QueryErrorView,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollBody,
  SectionLabel,
} from '@/components/ui';
import { formatCount } from '@/i18n';
import { useActiveFarm, useSyncStatus } from '@/store';

import { FarmExportBar } from '../components/FarmExportBar';
import { useListExportContentsQuery } from '../store/supportApi';

function ExportContents(): ReactNode {
  const { t } = useTranslation();
  const { id: farmId, isDownloaded } = useActiveFarm();
  const isPulling = useSyncStatus().pull?.farmId === farmId;
  const { currentData: contents, error, refetch } = useListExportContentsQuery({ farmId });

  if (error) return <QueryErrorView error={error} onRetry={refetch} />;
  if (!contents) return <ListSkeleton />;
  if (contents.length === 0) {
    return (
      <EmptyView
        icon="download-outline"
        title={t('support.export.emptyTitle')}
        message={t('support.export.emptyMessage')}
      />
    );
  }

  const count = sumBy(contents, (content) => content.recordCount);
  return (
    <>
      <ScrollBody>
        <IntroCard
          icon="grid-outline"
          title={t('support.export.introTitle')}
          message={t('support.export.introMessage')}
        />
        {(!isDownloaded || isPulling) && (
          <Notice tone="warning" message={t('support.export.incomplete')} />
        )}
        <SectionLabel
          title={t('support.export.contents')}
          detail={t('support.export.recordCount', { count })}
        />
        <RowGroup>
          {contents.map(({ tableName, label, recordCount }) => (
            <DetailRow key={tableName} label={label} value={formatCount(recordCount)} />
          ))}
        </RowGroup>
        <Notice message={t('support.export.note')} />
      </ScrollBody>
      <FarmExportBar />
    </>
  );
}

export function FarmExportScreen(): ReactNode {
  const { t } = useTranslation();
  const farm = useActiveFarm();
  return (
    <Screen>
      <ScreenHeader title={t('support.export.title')} subtitle={farm.name} />
      <ExportContents />
    </Screen>
  );
}
