import { type PasswordConfirmation, passwordConfirmationSchema } from '@aboio/domain/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  createSubmitHandler,
  FormBody,
  FormErrorNotice,
  ListRow,
  ListSkeleton,
  Notice,
  PasswordField,
  QueryErrorView,
  RowGroup,
  Screen,
  ScreenHeader,
  useConfirm,
} from '@/components/ui';
import { useRefreshFarmsMutation } from '@/features/farms/store/farmsApi';
import { useAccount, useAppDispatch, useFarms, useUnsentCounts } from '@/store';

import { deleteAccount } from '../store/deleteAccount';

function DeleteAccountForm(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { subscription } = useAccount();
  const farms = useFarms();
  const { pendingCount, failedCount } = useUnsentCounts();
  const unsentCount = pendingCount + failedCount;
  const form = useForm({
    resolver: zodResolver(passwordConfirmationSchema),
    defaultValues: { password: '' },
  });

  async function confirmDeletion(confirmation: PasswordConfirmation): Promise<void> {
    const ownedFarms = farms.filter((farm) => farm.role === 'owner');
    const isConfirmed = await confirm({
      title: t('support.deletion.confirmTitle'),
      message: t('support.deletion.confirmMessage', { count: ownedFarms.length }),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteAccount(confirmation));
    }
  }

  const actions = (
    <>
      <FormErrorNotice control={form.control} />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('support.deletion.submit')}
        onPress={createSubmitHandler(form, confirmDeletion, { password_incorrect: 'password' })}
      />
    </>
  );

  return (
    <FormBody actions={actions}>
      <Notice
        tone="warning"
        title={t('support.deletion.warningTitle')}
        message={t('support.deletion.warning')}
      />
      {unsentCount > 0 && (
        <Notice tone="error" message={t('support.deletion.unsent', { count: unsentCount })} />
      )}
      <RowGroup>
        {farms.map(({ id, name, role }) => (
          <ListRow
            key={id}
            icon={role === 'owner' ? 'trash-outline' : 'log-out-outline'}
            iconTone={role === 'owner' ? 'error' : 'neutral'}
            title={name}
            subtitle={t(
              role === 'owner' ? 'support.deletion.ownedFarm' : 'support.deletion.joinedFarm',
            )}
          />
        ))}
      </RowGroup>
      <PasswordField
        control={form.control}
        name="password"
        label={t('support.deletion.password')}
      />
      {subscription.active && <Notice message={t('support.deletion.subscriptionNote')} />}
    </FormBody>
  );
}

/** Refreshes the farms first, so that the warning names one that was created on another phone. */
export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [refreshFarms, { error, isSuccess }] = useRefreshFarmsMutation();

  useEffect(() => void refreshFarms(), [refreshFarms]);

  return (
    <Screen>
      <ScreenHeader title={t('support.deletion.title')} subtitle={user.email} />
      {error && <QueryErrorView error={error} onRetry={refreshFarms} />}
      {!error && (isSuccess ? <DeleteAccountForm /> : <ListSkeleton rowCount={2} />)}
    </Screen>
  );
}
