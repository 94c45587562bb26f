import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

/** Returns toneless syllables, with ü as v. A run of other characters is one element. */
export const listPinyinSyllables = (text) =>
  // Loaded on first use: the dictionary takes 9 MB of heap, and only writing a place needs it.
  require('pinyin-pro').pinyin(text, {
    type: 'array',
    toneType: 'none',
    nonZh: 'consecutive',
    v: true,
  });
