import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DetailGroup,
  HeaderAction,
  RecordFallbackScreen,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollBody,
  useConfirm,
  useToast,
} from '@/components/ui';
import { AnimalRow } from '@/features/herd/components/AnimalRow';
import { formatDate } from '@/i18n';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useActiveFarmId, useCanRecordFieldWork } from '@/store';

import { formatEventTitle, formatPregnancyDays } from '../labels';
import { useDeleteBreedingEventsMutation, useFindBreedingEventQuery } from '../store/breedingApi';

export function BreedingEventDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const farmId = useActiveFarmId();
  const canRecord = useCanRecordFieldWork();
  const { eventId } = useRouteParams('BreedingEventDetail');
  const query = useFindBreedingEventQuery({ farmId, eventId });
  const [deleteEvents] = useDeleteBreedingEventsMutation();

  if (!query.currentData || query.error) {
    return <RecordFallbackScreen title={t('breeding.title')} query={query} />;
  }
  const { event, animal } = query.currentData;

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('breeding.detail.deleteTitle'),
      message: t(
        event.kind === 'calving'
          ? 'breeding.detail.deleteCalvingMessage'
          : 'breeding.detail.deleteMessage',
      ),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteEvents({ farmId, eventIds: [eventId] }).unwrap();
      navigation.goBack();
      showToast({ message: t('breeding.detail.deleted') });
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={formatEventTitle(event)}
        subtitle={t('breeding.title')}
        actions={
          canRecord && (
            <HeaderAction
              icon="trash-outline"
              label={t('breeding.detail.delete')}
              onPress={confirmAndDelete}
            />
          )
        }
      />
      <ScrollBody>
        <RowGroup>
          <AnimalRow animal={animal} trailing={null} />
        </RowGroup>
        <DetailGroup
          details={[
            [t('herd.labels.date'), formatDate(event.date)],
            [t('breeding.labels.sire'), event.sire],
            [t('breeding.labels.pregnancyDays'), formatPregnancyDays(event.pregnancyDays)],
            [t('herd.labels.notes'), event.notes],
          ]}
        />
      </ScrollBody>
    </Screen>
  );
}
