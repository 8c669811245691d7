import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';

import { App } from '@/root/App';

import { exposeControls } from './controls/devControl';
import { CONTROL_GROUPS, fakeComponents, fakeServices } from './fakes';
import { installFontScale } from './fakes/fakeFontScale';
import { installScreenReader } from './fakes/fakeScreenReader';
import { PreviewFrame } from './PreviewFrame';

// Detaches inactive tabs and screens, as on a phone.
enableScreens();
installFontScale();
installScreenReader();
exposeControls(CONTROL_GROUPS);

function PreviewApp(): ReactNode {
  return (
    <PreviewFrame controlGroups={CONTROL_GROUPS}>
      <App services={fakeServices} components={fakeComponents} />
    </PreviewFrame>
  );
}

registerRootComponent(PreviewApp);
