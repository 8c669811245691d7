import { createInstance } from 'i18next';

import * as featureTexts from './pt-BR';

const errors = Object.fromEntries(
  Object.values(featureTexts).flatMap((texts) =>
    'errors' in texts ? Object.entries<string>(texts.errors) : [],
  ),
);

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof featureTexts };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'pt-BR',
  resources: { 'pt-BR': { translation: { ...featureTexts, errors } } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** For code outside React. Components get the same function from `useTranslation`. */
export const t = i18n.getFixedT('pt-BR');
