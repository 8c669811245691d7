import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FormScreen,
  pickChangedFields,
  QueryScreen,
  RowGroup,
  SwitchRow,
  useToast,
} from '@/components/ui';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';
import { useActiveFarmId, useSeenVersion } from '@/store';

import { EntryFields } from '../components/entries/EntryFields';
import {
  convertToEntryFields,
  type EntryValues,
  entryValuesSchema,
  readEntryValues,
} from '../forms/entryValues';
import { formatEntryTitle } from '../labels';
import type { EntryDetails } from '../repositories/entryRepository';
import { useGetEntryDetailsQuery, useUpdateEntryMutation } from '../store/entriesApi';

function EditEntryForm({ entry, followingCount }: EntryDetails): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const farmId = useActiveFarmId();
  const { showToast } = useToast();
  const seenVersion = useSeenVersion();
  const [updateEntry] = useUpdateEntryMutation();
  const [includesFollowing, setIncludesFollowing] = useState(false);
  const [initialValues] = useState(readEntryValues(entry));
  const form = useForm({ resolver: zodResolver(entryValuesSchema), defaultValues: initialValues });

  async function saveEntry(values: EntryValues): Promise<void> {
    const fields = pickChangedFields(
      convertToEntryFields(values),
      convertToEntryFields(initialValues),
    );
    await updateEntry({
      farmId,
      seenVersion,
      entryId: entry.id,
      fields,
      includesFollowing,
    }).unwrap();
    navigation.goBack();
    showToast({ message: t('finance.saved') });
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        form={form}
        title={t('finance.entryForm.editTitle')}
        subtitle={formatEntryTitle(entry)}
        submitLabel={t('common.actions.save')}
        onSubmit={saveEntry}
        errorFields={{ amount_below_settled: 'amountCents' }}
      >
        {followingCount > 0 && (
          <RowGroup>
            <SwitchRow
              label={t('finance.entryForm.includesFollowing', { count: followingCount })}
              hint={t('finance.entryForm.includesFollowingHint')}
              value={includesFollowing}
              onChange={setIncludesFollowing}
            />
          </RowGroup>
        )}
        <EntryFields kind={entry.kind} belongsToTrade={entry.tradeId !== null} />
      </FormScreen>
    </FormProvider>
  );
}

export function EditEntryScreen(): ReactNode {
  const { t } = useTranslation();
  const { entryId } = useRouteParams('EditEntry');
  const query = useGetEntryDetailsQuery({ farmId: useActiveFarmId(), entryId });
  return (
    <QueryScreen title={t('finance.entryForm.editTitle')} query={query}>
      {(details) => <EditEntryForm {...details} />}
    </QueryScreen>
  );
}
