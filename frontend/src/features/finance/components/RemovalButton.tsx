import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useConfirm } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';

interface RemovalButtonProps {
  name: string;
  isArchived: boolean;
  checkIsInUse: () => Promise<boolean>;
  onRemove: () => Promise<unknown>;
  onUnarchive: () => Promise<unknown>;
}

/** Archives, deletes or unarchives an account or a cost centre. */
export function RemovalButton({
  name,
  isArchived,
  checkIsInUse,
  onRemove,
  onUnarchive,
}: RemovalButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();

  async function confirmRemoval(): Promise<void> {
    const action = (await checkIsInUse()) ? 'archive' : 'delete';
    const isConfirmed = await confirm({
      title: t(`finance.removal.${action}Title`, { name }),
      message: t(`finance.removal.${action}Message`),
      confirmLabel: t(`finance.removal.${action}`),
      isDestructive: action === 'delete',
    });
    if (isConfirmed) {
      await onRemove();
      navigation.popTo('Tabs');
    }
  }

  if (isArchived) {
    return (
      <Button
        variant="outline"
        icon="arrow-undo-outline"
        label={t('finance.removal.unarchive')}
        onPress={onUnarchive}
      />
    );
  }
  return (
    <Button
      variant="dangerOutline"
      icon="archive-outline"
      label={t('finance.removal.remove')}
      onPress={confirmRemoval}
    />
  );
}
