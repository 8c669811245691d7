import { passwordConfirmationSchema } from '@aboio/domain/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useCallback, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  Button,
  createSubmitHandler,
  FormErrorNotice,
  PasswordField,
  useGuardedPress,
} from '@/components/ui';
import { SignInLayout } from '@/features/auth/components/SignInLayout';
import { useSignOut } from '@/features/auth/hooks/useSignOut';
import { useBackHandler } from '@/hooks/useBackHandler';
import { translateError } from '@/i18n';
import { useAccount, useAppDispatch } from '@/store';

import { unlockWithBiometrics, unlockWithPassword } from '../store/securityThunks';

/** Keeps the keyboard and Android's back button from reaching the covered screen. */
function useExclusiveInput(): void {
  useEffect(() => Keyboard.dismiss(), []);
  useBackHandler(() => true);
}

export function UnlockScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { user } = useAccount();
  const signOut = useSignOut();
  const form = useForm({
    resolver: zodResolver(passwordConfirmationSchema),
    defaultValues: { password: '' },
  });
  const { setError } = form;
  const { handlePress: submit, isPending } = useGuardedPress(
    createSubmitHandler(form, (values) => dispatch(unlockWithPassword(values)), {
      password_incorrect: 'password',
    }),
  );
  const promptBiometrics = useCallback(
    () =>
      dispatch(unlockWithBiometrics()).catch((error: unknown) =>
        setError('root', { message: translateError(error) }),
      ),
    [dispatch, setError],
  );

  useExclusiveInput();
  useEffect(() => void promptBiometrics(), [promptBiometrics]);

  return (
    <SignInLayout tagline={t('security.lock.tagline', { name: user.name })}>
      <FormErrorNotice control={form.control} />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('security.lock.passwordHint')}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Button label={t('security.lock.unlock')} isBusy={isPending} onPress={submit} />
      <Button
        variant="outline"
        icon="finger-print"
        label={t('security.lock.useBiometrics')}
        onPress={promptBiometrics}
      />
      <Button
        variant="ghost"
        label={t('security.lock.signOut')}
        onPress={signOut}
        className="-mt-2"
      />
    </SignInLayout>
  );
}
