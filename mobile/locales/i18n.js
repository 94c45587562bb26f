// Hermes lacks Intl.PluralRules, which i18next needs to choose a plural form.
import 'intl-pluralrules';

import { getLocaleTag } from '@guzhi/contract/common';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './en';
import zhHans from './zh-Hans';
import zhHant from './zh-Hant';

const CHINESE_TAG = /^(zh|yue)\b/;
const TRADITIONAL_TAG = /^(zh|yue)-(Hant|TW|HK|MO)\b/;

export const getDeviceLocale = () => {
  const [{ languageTag }] = getLocales();
  return {
    language: CHINESE_TAG.test(languageTag) ? 'zh' : 'en',
    chineseScript: TRADITIONAL_TAG.test(languageTag) ? 'traditional' : 'simplified',
  };
};

// i18next's own language tag loses the script while the language is English.
let currentLocale = getDeviceLocale();

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {
    en: { translation: en },
    'zh-Hans': { translation: zhHans },
    'zh-Hant': { translation: zhHant },
  },
  lng: getLocaleTag(currentLocale),
  fallbackLng: 'en',
  interpolation: { escapeValue: false },
  initAsync: false,
});

export const getCurrentLocale = () => currentLocale;

export const applyLocale = ({ language, chineseScript }) => {
  currentLocale = { language, chineseScript };
  return i18n.changeLanguage(getLocaleTag(currentLocale));
};

export default i18n;
