import { t } from '@/i18n';
import type { HelpArticle } from '@/i18n/pt-BR/help/helpArticle';
import type { RouteLink } from '@/navigation/routes';
import type { Feature } from '@/registry/feature';

import { canExportFarm } from './canExportFarm';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { DiagnosticsScreen } from './screens/DiagnosticsScreen';
import { FarmExportScreen } from './screens/FarmExportScreen';
import { FirstStepsScreen } from './screens/FirstStepsScreen';
import { HelpArticleScreen } from './screens/HelpArticleScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';
import { SupportScreen } from './screens/SupportScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    Support: undefined;
    /** With `link`, it ends in a button that opens that screen. */
    HelpArticle: { article: HelpArticle; link?: RouteLink };
    FirstSteps: undefined;
    Diagnostics: undefined;
    Privacy: undefined;
    FarmExport: undefined;
    DeleteAccount: undefined;
  }
}

export const supportFeature: Feature = {
  screens: [
    { name: 'Support', component: SupportScreen, scope: 'account' },
    { name: 'HelpArticle', component: HelpArticleScreen, scope: 'account' },
    { name: 'FirstSteps', component: FirstStepsScreen },
    { name: 'Diagnostics', component: DiagnosticsScreen, scope: 'account' },
    { name: 'Privacy', component: PrivacyScreen, scope: 'account' },
    { name: 'FarmExport', component: FarmExportScreen, isAllowed: canExportFarm },
    { name: 'DeleteAccount', component: DeleteAccountScreen, scope: 'account' },
  ],
  moreItems: [
    {
      section: 'farm',
      label: t('support.export.title'),
      description: t('support.export.description'),
      icon: 'download-outline',
      routeName: 'FarmExport',
    },
    {
      section: 'help',
      label: t('support.title'),
      description: t('support.description'),
      icon: 'help-buoy-outline',
      routeName: 'Support',
    },
    {
      section: 'help',
      label: t('support.privacy.title'),
      description: t('support.privacy.description'),
      icon: 'shield-checkmark-outline',
      routeName: 'Privacy',
    },
  ],
};
