import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { convertInterfaceText } from './convertInterfaceText.js';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');

/** Each has one subdirectory for each locale tag. */
export const LOCALE_DIRECTORIES = [
  'mobile/locales',
  'server/src/locales',
  'server/src/features/legal/pages',
];

/** Returns `{fileName, text}` for each file of one locale. */
export const readLocaleFiles = (localeDirectory, localeTag) => {
  const directory = path.join(ROOT_DIRECTORY, localeDirectory, localeTag);
  return readdirSync(directory).map((fileName) => ({
    fileName,
    text: readFileSync(path.join(directory, fileName), 'utf8'),
  }));
};

export const buildTraditionalFiles = (localeDirectory) =>
  readLocaleFiles(localeDirectory, 'zh-Hans').map(({ fileName, text }) => ({
    fileName,
    text: convertInterfaceText(text),
  }));

export const writeTraditionalFiles = (localeDirectory) => {
  const files = buildTraditionalFiles(localeDirectory);
  const outputDirectory = path.join(ROOT_DIRECTORY, localeDirectory, 'zh-Hant');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory);
  for (const { fileName, text } of files) writeFileSync(path.join(outputDirectory, fileName), text);
};
