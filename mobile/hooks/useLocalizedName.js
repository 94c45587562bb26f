import { getLocaleTag } from '@guzhi/contract/common';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getCurrentLocale } from '../locales/i18n';

// A place has no ZhHant field: its name stays as the member typed it.
const FIELD_SUFFIXES = {
  en: ['En', 'Zh'],
  'zh-Hans': ['Zh', 'En'],
  'zh-Hant': ['ZhHant', 'Zh', 'En'],
};

/**
 * Returns `getLocalizedName(record, field = 'name')`, which reads `<field>Zh`, `<field>ZhHant` or
 * `<field>En` and falls back to another. `language` overrides the interface language.
 */
export const useLocalizedName = (language) => {
  const { i18n } = useTranslation();
  const localeTag = language ? getLocaleTag({ ...getCurrentLocale(), language }) : i18n.language;
  const suffixes = FIELD_SUFFIXES[localeTag];

  return useCallback(
    (record, field = 'name') =>
      suffixes.map((suffix) => record[field + suffix]).find(Boolean) ?? '',
    [suffixes],
  );
};
