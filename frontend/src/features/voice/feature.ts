import { canRecordFieldWork } from '@aboio/domain/access';

import type { Feature } from '@/registry/feature';

import { SpeakAction } from './components/SpeakAction';
import { VoiceScreen } from './screens/VoiceScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    Voice: undefined;
  }
}

export const voiceFeature: Feature = {
  screens: [
    {
      name: 'Voice',
      component: VoiceScreen,
      isAllowed: canRecordFieldWork,
    },
  ],
  fieldFloatingActions: [SpeakAction],
};
