import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { formatCount, formatRupees } from '../utils/numbers';
import * as en from './en';
import * as hi from './hi';

export const RESOURCES = { en: { ...en }, hi: { ...hi } };
export const NAMESPACES = Object.keys(RESOURCES.en);
export const LANGUAGE_NAMES = { en: 'English', hi: 'हिन्दी' };
export const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

const i18n = createInstance();
i18n.use(initReactI18next).init({
  resources: RESOURCES,
  lng: 'en',
  fallbackLng: 'en',
  ns: NAMESPACES,
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});
i18n.services.formatter.add('rupees', formatRupees);
i18n.services.formatter.add('count', formatCount);

export default i18n;
