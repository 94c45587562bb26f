// Writes every zh-Hant directory from the zh-Hans directory beside it.
import { LOCALE_DIRECTORIES, writeTraditionalFiles } from './localeFiles.js';

for (const localeDirectory of LOCALE_DIRECTORIES) {
  writeTraditionalFiles(localeDirectory);
  console.log(`Wrote ${localeDirectory}/zh-Hant`);
}
