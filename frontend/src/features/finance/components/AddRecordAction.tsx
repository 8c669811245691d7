import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Button, FloatingAction, type SheetAction } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useCanEdit } from '@/store';

import type { LinkTarget } from '../repositories/ledgerRepository';

/** "Lançar" and its menu. With `link` it is a plain button, and the new record gets that link. */
export function AddRecordAction({ link }: { link?: LinkTarget }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const canEdit = useCanEdit('finance');
  if (!canEdit) {
    return null;
  }

  const linkableActions: SheetAction[] = [
    {
      label: t('finance.kinds.payable'),
      description: t('finance.add.payable'),
      icon: 'receipt-outline',
      onPress: () => navigation.navigate('NewEntry', { kind: 'payable', link }),
    },
    {
      label: t('finance.kinds.receivable'),
      description: t('finance.add.receivable'),
      icon: 'calendar-outline',
      onPress: () => navigation.navigate('NewEntry', { kind: 'receivable', link }),
    },
    {
      label: t('finance.cash.directions.expense'),
      description: t('finance.add.expense'),
      icon: 'arrow-up',
      onPress: () => navigation.navigate('NewCashTransaction', { direction: 'expense', link }),
    },
    {
      label: t('finance.cash.directions.income'),
      description: t('finance.add.income'),
      icon: 'arrow-down',
      onPress: () => navigation.navigate('NewCashTransaction', { direction: 'income', link }),
    },
  ];
  const transferAction: SheetAction = {
    label: t('finance.labels.transfer'),
    description: t('finance.add.transfer'),
    icon: 'swap-horizontal',
    onPress: () => navigation.navigate('NewAccountTransfer'),
  };
  const buttonProps = { label: t('finance.add.title'), onPress: () => setIsOpen(true) };

  return (
    <>
      {link ? (
        <Button variant="outline" icon="add" className="grow" {...buttonProps} />
      ) : (
        <FloatingAction {...buttonProps} />
      )}
      <ActionSheet
        isOpen={isOpen}
        title={t('finance.add.title')}
        actions={link ? linkableActions : [...linkableActions, transferAction]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
