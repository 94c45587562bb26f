/**
 * Each name is in its own language, so that a reader finds it whatever the interface shows. English
 * leaves `chineseScript` unchanged, because an article can still be read in Chinese.
 */
export const INTERFACE_LANGUAGES = {
  'zh-Hans': {
    name: '简体中文',
    shortName: '简体',
    locale: { language: 'zh', chineseScript: 'simplified' },
  },
  'zh-Hant': {
    name: '繁體中文',
    shortName: '繁體',
    locale: { language: 'zh', chineseScript: 'traditional' },
  },
  en: { name: 'English', shortName: 'English', locale: { language: 'en' } },
};
