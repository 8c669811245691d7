import { loginRequestSchema } from '@aboio/domain/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  createSubmitHandler,
  FormErrorNotice,
  Notice,
  PasswordField,
  Text,
  useGuardedPress,
} from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';
import { signIn, useAppDispatch, useAppSelector } from '@/store';

import { EmailField } from '../components/EmailField';
import { SignInLayout } from '../components/SignInLayout';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const signOutReason = useAppSelector(({ session }) =>
    session.phase === 'signedOut' ? session : undefined,
  );
  const form = useForm({
    resolver: zodResolver(loginRequestSchema),
    defaultValues: { email: signOutReason?.expiredEmail ?? '', password: '' },
  });
  const { handlePress: submit, isPending } = useGuardedPress(
    createSubmitHandler(form, (credentials) => dispatch(signIn(credentials))),
  );

  return (
    <SignInLayout tagline={t('auth.tagline')}>
      {signOutReason?.expiredEmail !== undefined && (
        <Notice message={t('auth.errors.session_expired')} />
      )}
      {signOutReason?.isAccountDeleted && <Notice message={t('auth.accountDeleted')} />}
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Button
        variant="ghost"
        label={t('auth.reset.action')}
        onPress={() => navigation.navigate('ResetCodeRequest', { email: form.getValues('email') })}
        className="-my-2 -mr-3 self-end"
      />
      <FormErrorNotice control={form.control} />
      <Button label={t('auth.signIn')} isBusy={isPending} onPress={submit} />
      <Button
        variant="outline"
        label={t('members.join.title')}
        onPress={() => navigation.navigate('InviteCode')}
      />
      <Text variant="helper" color="secondary" className="text-center">
        {t('auth.firstAccessNote')}
      </Text>
    </SignInLayout>
  );
}
