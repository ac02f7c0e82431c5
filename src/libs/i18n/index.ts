import { createInstance, type i18n } from 'i18next';

import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources;
  }
}

export const namespaces = Object.keys(resources) as (keyof typeof resources)[];

export function createI18n(): i18n {
  const instance = createInstance();
  instance.init({
    // Hermes has no Intl.PluralRules. For a language code without a region,
    // i18next then applies its built-in one/other rule, which suits English.
    lng: 'en',
    resources: { en: resources },
    ns: namespaces,
    defaultNS: 'common',
    initAsync: false,
    // React renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
