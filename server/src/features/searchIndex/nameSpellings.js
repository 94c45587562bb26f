import { foldText } from '../../text/foldText.js';
import { listPinyinSyllables } from '../../text/pinyin.js';

// Words match by prefix, so 海底捞 needs "haidilao", "dilao" and "lao". "hdl" is its initials.
const listPinyinSpellings = (hanText) => {
  const syllables = listPinyinSyllables(hanText);
  const suffixes = syllables.map((_, index) => syllables.slice(index).join(''));
  return [...suffixes, syllables.map(([initial]) => initial).join('')];
};

/** The ways in which people type a place's name: as written, without apostrophes, and in pinyin. */
export const listNameSpellings = (name) => {
  const hanRuns = foldText(name).match(/\p{sc=Han}+/gu) ?? [];
  return [...new Set([name, name.replace(/['’]/g, ''), ...hanRuns.flatMap(listPinyinSpellings)])];
};
