import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getLocaleTag } from '@guzhi/contract/common';
import { createInstance } from 'i18next';

const LOCALES_DIRECTORY = path.join(import.meta.dirname, '../locales');

const readSections = (localeTag) => {
  const directory = path.join(LOCALES_DIRECTORY, localeTag);
  return Object.fromEntries(
    readdirSync(directory).map((fileName) => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    ]),
  );
};

const i18n = createInstance();
await i18n.init({
  resources: Object.fromEntries(
    readdirSync(LOCALES_DIRECTORY).map((tag) => [tag, { translation: readSections(tag) }]),
  ),
  fallbackLng: 'en',
  // Mail is plain text, and pages escape through Hono's html template.
  interpolation: { escapeValue: false },
});

/** Returns `t` for mail and pages. `reader` has `language` and `chineseScript`. */
export const getTranslator = (reader) => i18n.getFixedT(getLocaleTag(reader));
