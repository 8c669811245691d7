import { RuleError } from '@aboio/domain/errors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderAction, useConfirm, useToast } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import type { PaddockSummary } from '../repositories/paddockRepository';
import { useDeletePaddockMutation } from '../store/paddocksApi';

export function PaddockHeaderActions({ paddock }: { paddock: PaddockSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const farmId = useActiveFarmId();
  const [deletePaddock] = useDeletePaddockMutation();
  const { id: paddockId, name, headCount } = paddock;

  async function confirmDeletion(): Promise<void> {
    if (headCount > 0) {
      throw new RuleError('paddock_has_animals', { headCount });
    }
    const isConfirmed = await confirm({
      title: t('paddocks.delete.title', { name }),
      message: t('paddocks.delete.message'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletePaddock({ farmId, paddockId }).unwrap();
      navigation.goBack();
      showToast({ message: t('paddocks.delete.done') });
    }
  }

  return (
    <>
      <HeaderAction
        icon="create-outline"
        label={t('paddocks.form.editTitle')}
        onPress={() => navigation.navigate('PaddockForm', { paddockId })}
      />
      <HeaderAction
        icon="trash-outline"
        label={t('paddocks.delete.action')}
        onPress={confirmDeletion}
      />
    </>
  );
}
