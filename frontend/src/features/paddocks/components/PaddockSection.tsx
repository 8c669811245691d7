import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  Button,
  EmptyView,
  ListSkeleton,
  QueryErrorView,
  ScrollBody,
  type SheetAction,
} from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId, useCanEdit, useSyncNow } from '@/store';

import { useListPaddockSummariesQuery } from '../store/paddocksApi';
import { PaddockList } from './PaddockList';

export function PaddockSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const syncNow = useSyncNow();
  const canEdit = useCanEdit('herd');
  const farmId = useActiveFarmId();
  const { currentData: paddocks, error, refetch } = useListPaddockSummariesQuery({ farmId });
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const formAction: SheetAction = {
    icon: 'add',
    label: t('paddocks.create'),
    description: t('paddocks.createDescription'),
    onPress: () => navigation.navigate('PaddockForm'),
  };
  const importAction: SheetAction = {
    icon: 'map-outline',
    label: t('paddocks.import.action'),
    description: t('paddocks.import.actionDescription'),
    onPress: () => navigation.navigate('PaddockImport'),
  };

  if (error) return <QueryErrorView error={error} onRetry={refetch} />;
  if (!paddocks) return <ListSkeleton />;
  if (paddocks.length === 0) {
    return (
      <ScrollBody onRefresh={syncNow}>
        <EmptyView title={t('paddocks.empty.title')} message={t('paddocks.empty.message')}>
          {canEdit && <Button {...formAction} />}
          {canEdit && <Button variant="outline" {...importAction} />}
        </EmptyView>
      </ScrollBody>
    );
  }
  return (
    <>
      <PaddockList paddocks={paddocks} onCreate={() => setIsMenuOpen(true)} />
      <ActionSheet
        isOpen={isMenuOpen}
        title={t('paddocks.new')}
        actions={[formAction, importAction]}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
