import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getLocaleTag } from '@guzhi/contract/common';
import { createInstance } from 'i18next';

const LOCALES_DIRECTORY = path.join(import.meta.dirname, '../../../mobile/locales');

const readSections = (directory) =>
  Object.fromEntries(
    readdirSync(directory)
      .filter((fileName) => fileName.endsWith('.json'))
      .map((fileName) => [
        path.basename(fileName, '.json'),
        JSON.parse(readFileSync(path.join(directory, fileName))),
      ]),
  );

/** Resolves to the app's own `t`, so that one test finds its labels in every language. */
export const createTranslator = (locale) => {
  const localeTag = getLocaleTag(locale);
  const translation = readSections(path.join(LOCALES_DIRECTORY, localeTag));
  return createInstance().init({
    lng: localeTag,
    resources: { [localeTag]: { translation } },
    interpolation: { escapeValue: false },
  });
};
