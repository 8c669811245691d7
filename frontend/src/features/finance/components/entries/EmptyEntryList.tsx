import type { EntryKind } from '@aboio/domain/finance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyView, IconTile, StateView } from '@/components/ui';
import { useIsTallScreen } from '@/hooks/useIsTallScreen';
import { useAppNavigation } from '@/navigation/routes';
import { useCanEdit } from '@/store';

export function NoEntriesView(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // On a short screen the floating action would cover the button.
  const isTall = useIsTallScreen();
  const canEdit = useCanEdit('finance');
  return (
    <EmptyView
      icon="wallet-outline"
      title={t('finance.list.emptyTitle')}
      message={t(canEdit ? 'finance.list.emptyMessage' : 'finance.list.emptyReadOnlyMessage')}
    >
      {canEdit && isTall && (
        <Button
          variant="outline"
          icon="business-outline"
          label={t('finance.list.addAccount')}
          onPress={() => navigation.navigate('FinancialAccountForm', {})}
        />
      )}
    </EmptyView>
  );
}

export function NoOpenEntriesView({
  kind,
  onShowPaid,
}: {
  kind: EntryKind;
  onShowPaid: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <StateView
      picture={<IconTile icon="checkmark-done" size={72} />}
      title={t(`finance.list.noneOpen.${kind}`)}
      message={t('finance.list.noneOpenMessage')}
    >
      <Button variant="ghost" label={t('finance.list.showPaid')} onPress={onShowPaid} />
    </StateView>
  );
}
