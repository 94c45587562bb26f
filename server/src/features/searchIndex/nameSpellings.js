import { foldText } from '../../text/foldText.js';
import { listPinyinSyllables } from '../../text/pinyin.js';

// Words match by prefix, so 海底捞 needs "haidilao", "dilao" and "lao". "hdl" is its initials.
const listPinyinSpellings = (hanText) => {
  const syllables = listPinyinSyllables(hanText);
  const suffixes = syllables.map((_, index) => syllables.slice(index).join(''));
  return [...suffixes, syllables.map(([initial]) => initial).join('')];
};

/** How people type a place's name: as written, without apostrophes or spaces, and in pinyin. */
export const listNameSpellings = (name) => {
  const hanRuns = foldText(name).match(/\p{sc=Han}+/gu) ?? [];
  const shortenedNames = [name.replace(/['’]/g, ''), name.replace(/[^\p{L}\p{N}]/gu, '')];
  return [...new Set([name, ...shortenedNames, ...hanRuns.flatMap(listPinyinSpellings)])];
};
