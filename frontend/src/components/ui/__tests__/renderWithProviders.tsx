import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { i18n } from '@/i18n';

import { ConfirmProvider, OverlayHost, OverlayProvider, ToastProvider } from '..';

function Providers({ children }) {
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <ToastProvider>
          <OverlayProvider>
            <ConfirmProvider>
              <OverlayHost>{children}</OverlayHost>
            </ConfirmProvider>
          </OverlayProvider>
        </ToastProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

export function renderWithProviders(element) {
  return render(element, { wrapper: Providers });
}
