import '../../global.css';

import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';

import { ToastProvider } from '@/components/ui';
import { i18n } from '@/i18n';
import { type Platform, PlatformContext } from '@/platform/PlatformContext';
import { FeaturesContext } from '@/registry/useContributions';
import { restoreSession } from '@/store';
import { createStore } from '@/store/createStore';
import { useBundledFonts } from '@/theme/useBundledFonts';

import { CrashScreen } from './FailureScreens';
import { FEATURES } from './features';
import { LaunchScreen } from './LaunchScreen';
import { SessionRouter } from './SessionRouter';

/** The entry point supplies the platform's capabilities and a safe area provider. */
export function App(platform: Platform): ReactNode {
  const [store] = useState(() => createStore(platform.services, FEATURES));
  const areFontsReady = useBundledFonts();

  useEffect(() => void store.dispatch(restoreSession()), [store]);

  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <PlatformContext value={platform}>
            <FeaturesContext value={FEATURES}>
              <Provider store={store}>
                <ToastProvider>
                  <ErrorBoundary FallbackComponent={CrashScreen}>
                    {areFontsReady ? <SessionRouter /> : <LaunchScreen />}
                  </ErrorBoundary>
                </ToastProvider>
              </Provider>
            </FeaturesContext>
          </PlatformContext>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
