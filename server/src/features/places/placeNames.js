import { foldText } from '../../text/foldText.js';
import { listPinyinSyllables } from '../../text/pinyin.js';

const NON_ALPHANUMERIC = /[^\p{L}\p{N}]/gu;

/** Folds a name and drops its spaces and punctuation. */
export const compactName = (name) => foldText(name).replace(NON_ALPHANUMERIC, '');

export const convertToPinyin = (text) => listPinyinSyllables(text).join('');
