import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderMenu, type SheetAction, useToast } from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { useActiveFarmId } from '@/store';

import { readEntryValues } from '../../forms/entryValues';
import { formatEntryTitle } from '../../labels';
import type { EntryDetails } from '../../repositories/entryRepository';
import { useCancelEntryMutation, useRestoreEntriesMutation } from '../../store/entriesApi';

export function EntryMenu({ entry, followingCount }: Omit<EntryDetails, 'settlements'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const farmId = useActiveFarmId();
  const { showToast } = useToast();
  const [cancelEntry] = useCancelEntryMutation();
  const [restoreEntries] = useRestoreEntriesMutation();
  const entryId = entry.id;
  const isCancellable = entry.settledCents === 0;

  function createCancelAction(label: string, includesFollowing: boolean): SheetAction {
    return {
      label,
      description: t('finance.entry.cancelHint'),
      icon: 'close-circle-outline',
      isDestructive: true,
      async onPress() {
        const entryIds = await cancelEntry({ farmId, entryId, includesFollowing }).unwrap();
        showToast({
          message: t('finance.entry.cancelled', { count: entryIds.length }),
          onUndo: () => restoreEntries({ farmId, entryIds }).unwrap(),
        });
      },
    };
  }

  const actions = compact<SheetAction | false>([
    {
      label: t('finance.entryForm.editTitle'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('EditEntry', { entryId }),
    },
    entry.tradeId === null && {
      label: t('finance.entry.duplicate'),
      description: t('finance.entry.duplicateHint'),
      icon: 'copy-outline',
      onPress: () =>
        navigation.replace('NewEntry', { kind: entry.kind, copiedValues: readEntryValues(entry) }),
    },
    isCancellable && createCancelAction(t('finance.entry.cancel'), false),
    isCancellable &&
      followingCount > 0 &&
      createCancelAction(t('finance.entry.cancelFollowing', { count: followingCount }), true),
  ]);

  return <HeaderMenu title={formatEntryTitle(entry)} actions={actions} />;
}
