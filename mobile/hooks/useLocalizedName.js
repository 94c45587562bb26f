import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

const FIELD_SUFFIXES = {
  en: ['En', 'Zh'],
  'zh-Hans': ['Zh', 'En'],
  'zh-Hant': ['ZhHant', 'Zh', 'En'],
};

const resolveLanguageTag = (language, interfaceTag) => {
  if (language === 'en') return 'en';
  return language === 'zh' && interfaceTag === 'en' ? 'zh-Hans' : interfaceTag;
};

/**
 * Returns `getLocalizedName(record, field = 'name')`, which reads `<field>Zh` or `<field>En` and
 * falls back to the other. `language` overrides the interface language.
 */
export const useLocalizedName = (language) => {
  const { i18n } = useTranslation();
  const suffixes = FIELD_SUFFIXES[resolveLanguageTag(language, i18n.language)];

  return useCallback(
    (record, field = 'name') =>
      suffixes.map((suffix) => record[field + suffix]).find(Boolean) ?? '',
    [suffixes],
  );
};
