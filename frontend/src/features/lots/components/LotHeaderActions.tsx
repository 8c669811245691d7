import { RuleError } from '@aboio/domain/errors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderAction, HeaderMenu, type SheetAction, useConfirm, useToast } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import type { LotSummary } from '../repositories/lotRepository';
import { useDeleteLotMutation, useUpdateLotMutation } from '../store/lotsApi';

export function LotHeaderActions({ lot }: { lot: LotSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const confirm = useConfirm();
  const [updateLot] = useUpdateLotMutation();
  const [deleteLot] = useDeleteLotMutation();
  const ids = { farmId: useActiveFarmId(), lotId: lot.id };
  const toggleKey = lot.active ? 'deactivate' : 'activate';

  async function toggleActive(): Promise<void> {
    await updateLot({ ...ids, active: !lot.active }).unwrap();
    showToast({ message: t(`lots.${toggleKey}.done`) });
  }

  async function confirmDeletion(): Promise<void> {
    if (lot.headCount > 0) {
      throw new RuleError('lot_has_animals', { headCount: lot.headCount });
    }
    const isConfirmed = await confirm({
      title: t('lots.delete.title', { name: lot.name }),
      message: t('lots.delete.message'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteLot(ids).unwrap();
      navigation.goBack();
      showToast({ message: t('lots.delete.done') });
    }
  }

  const saleAction: SheetAction = {
    icon: 'truck-outline',
    label: t('lots.detail.sell'),
    description: t('herd.animalCount', { count: lot.headCount }),
    onPress: () => navigation.navigate('MovementForm', { reason: 'sale', lotId: lot.id }),
  };
  const actions: SheetAction[] = [
    ...(lot.headCount > 0 ? [saleAction] : []),
    {
      icon: lot.active ? 'archive-outline' : 'refresh',
      label: t(`lots.${toggleKey}.action`),
      description: t(`lots.${toggleKey}.description`),
      onPress: toggleActive,
    },
    {
      icon: 'trash-outline',
      label: t('lots.delete.action'),
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];
  return (
    <>
      <HeaderAction
        icon="create-outline"
        label={t('lots.form.editTitle')}
        onPress={() => navigation.navigate('LotForm', { lotId: lot.id })}
      />
      <HeaderMenu title={lot.name} actions={actions} />
    </>
  );
}
