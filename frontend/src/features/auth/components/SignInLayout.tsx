import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui';

import { SignInHero } from './SignInHero';

/** Keeps the submit button visible below the focused field. */
const KEYBOARD_CLEARANCE = 160;

export function SignInLayout({
  tagline,
  children,
}: PropsWithChildren<{ tagline: string }>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <View className="bg-brand-header" style={{ height: insets.top }} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <SignInHero tagline={tagline} />
        <View className="gap-3 px-6 pt-2" style={{ paddingBottom: insets.bottom + 12 }}>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
