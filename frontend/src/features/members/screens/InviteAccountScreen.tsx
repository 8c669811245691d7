import { inviteSignInRequestSchema, inviteSignUpRequestSchema } from '@aboio/domain/members';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FormScreen,
  IntroCard,
  Notice,
  PasswordField,
  SegmentedControl,
  StatusPill,
  TextField,
} from '@/components/ui';
import { EmailField } from '@/features/auth/components/EmailField';
import { NewPasswordField } from '@/features/auth/components/NewPasswordField';
import { useRouteParams } from '@/navigation/routes';
import { useAppDispatch } from '@/store';

import { joinWithCredentials, joinWithNewAccount } from '../store/inviteThunks';

const MODES = ['newAccount', 'existingAccount'] as const;

export function InviteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { code, preview } = useRouteParams('InviteAccount');
  const { email, role, farmName, inviterName } = preview;
  const [mode, setMode] = useState<(typeof MODES)[number]>('newAccount');
  const signUpForm = useForm({
    resolver: zodResolver(inviteSignUpRequestSchema),
    defaultValues: { code, name: '', password: '' },
  });
  const signInForm = useForm({
    resolver: zodResolver(inviteSignInRequestSchema),
    defaultValues: { code, email, password: '' },
  });

  const modeOptions = MODES.map((value) => ({ value, label: t(`members.join.${value}`) }));
  const headerProps = {
    title: t('members.join.title'),
    headerContent: <SegmentedControl options={modeOptions} value={mode} onChange={setMode} />,
  };
  const inviteCard = (
    <IntroCard icon="barn" title={farmName} message={t('members.join.invitedBy', { inviterName })}>
      <StatusPill tone="success" label={t(`common.roles.${role}`)} />
    </IntroCard>
  );

  if (mode === 'existingAccount') {
    return (
      <FormScreen
        key={mode}
        {...headerProps}
        form={signInForm}
        submitLabel={t('members.join.accept')}
        onSubmit={(request) => dispatch(joinWithCredentials(request))}
      >
        {inviteCard}
        <EmailField control={signInForm.control} name="email" />
        <PasswordField control={signInForm.control} name="password" label={t('auth.password')} />
      </FormScreen>
    );
  }
  return (
    <FormScreen
      key={mode}
      {...headerProps}
      form={signUpForm}
      submitLabel={t('members.join.signUp')}
      onSubmit={(request) => dispatch(joinWithNewAccount(request))}
    >
      {inviteCard}
      <TextField
        control={signUpForm.control}
        name="name"
        label={t('members.join.name')}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => signUpForm.setFocus('password')}
      />
      <NewPasswordField
        control={signUpForm.control}
        name="password"
        label={t('members.join.password')}
      />
      <Notice message={t('members.join.accountEmail', { email })} />
    </FormScreen>
  );
}
