import '../../global.css';

import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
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
import type { AppStore } from '@/store/createStore';
import { setSessionState } from '@/store/sessionSlice';
import { useBundledFonts } from '@/theme/useBundledFonts';

import { CrashScreen } from './FailureScreens';
import { FEATURES } from './features';
import { LaunchScreen } from './LaunchScreen';
import { SessionRouter } from './SessionRouter';

interface AppProps {
  platform: Platform;
  store: AppStore;
}

/**
 * Android mounts the app again for each new activity of a process. The entry point creates `store`
 * once, so that one database connection and one sync serve them all.
 */
export function App({ platform, store }: AppProps): ReactNode {
  const areFontsReady = useBundledFonts();

  useEffect(() => {
    void store.dispatch(restoreSession());
    // The next mount must show no farm before the app lock applies.
    return () => void store.dispatch(setSessionState({ phase: 'restoring' }));
  }, [store]);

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
