import { loginRequestSchema } from '@aboio/domain/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  createSubmitHandler,
  FormErrorNotice,
  Notice,
  PasswordField,
  Screen,
  Text,
  TextField,
  useGuardedPress,
} from '@/components/ui';
import { signIn, useAppDispatch, useAppSelector } from '@/store';

import { SignInHero } from '../components/SignInHero';

/** Keeps the submit button visible below the focused field. */
const KEYBOARD_CLEARANCE = 160;

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const expiredEmail = useAppSelector(({ session }) =>
    session.phase === 'signedOut' ? session.expiredEmail : undefined,
  );
  const form = useForm({
    resolver: zodResolver(loginRequestSchema),
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });
  const { handlePress: submit, isPending } = useGuardedPress(
    createSubmitHandler(form, (credentials) => dispatch(signIn(credentials))),
  );

  return (
    <Screen>
      <View className="bg-brand-header" style={{ height: insets.top }} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <SignInHero />
        <View className="gap-4 px-6 pt-4" style={{ paddingBottom: insets.bottom + 32 }}>
          {expiredEmail !== undefined && <Notice message={t('auth.errors.session_expired')} />}
          <TextField
            control={form.control}
            name="email"
            label={t('auth.email')}
            placeholder={t('auth.emailPlaceholder')}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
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
          <FormErrorNotice control={form.control} />
          <Button label={t('auth.signIn')} isBusy={isPending} onPress={submit} className="mt-2" />
          <Text variant="helper" color="secondary" className="text-center">
            {t('auth.firstAccessNote')}
          </Text>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
