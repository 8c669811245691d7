import type { EntryKind } from '@aboio/domain/finance';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Button, FloatingAction, type SheetAction } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useCanEdit } from '@/store';

import type { LinkTarget } from '../repositories/ledgerRepository';

interface AddRecordActionProps {
  /** Makes it a plain button, whose new records get this link. */
  link?: LinkTarget;
  /** Preselected for a cash income or expense. */
  accountId?: string;
  /** Called as the form of an entry opens, so that a list can show its kind. */
  onAddEntry?: (kind: EntryKind) => void;
}

/** "Lançar" and its menu. */
export function AddRecordAction({ link, accountId, onAddEntry }: AddRecordActionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const canEdit = useCanEdit('finance');
  if (!canEdit) {
    return null;
  }

  function addEntry(kind: EntryKind): void {
    onAddEntry?.(kind);
    navigation.navigate('NewEntry', { kind, link });
  }

  const linkableActions: SheetAction[] = [
    {
      label: t('finance.kinds.payable'),
      description: t('finance.add.payable'),
      icon: 'receipt-outline',
      onPress: () => addEntry('payable'),
    },
    {
      label: t('finance.kinds.receivable'),
      description: t('finance.add.receivable'),
      icon: 'calendar-outline',
      onPress: () => addEntry('receivable'),
    },
    {
      label: t('finance.cash.directions.expense'),
      description: t('finance.add.expense'),
      icon: 'arrow-up',
      onPress: () =>
        navigation.navigate('NewCashTransaction', { direction: 'expense', link, accountId }),
    },
    {
      label: t('finance.cash.directions.income'),
      description: t('finance.add.income'),
      icon: 'arrow-down',
      onPress: () =>
        navigation.navigate('NewCashTransaction', { direction: 'income', link, accountId }),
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
