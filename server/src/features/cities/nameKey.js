import { foldText } from '../../text/foldText.js';

// Unicode does not decompose these letters, so `foldText` keeps them.
const LETTER_REPLACEMENTS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

/** `foldText` for geographic names, which people type on an English keyboard. */
export const foldName = (name) =>
  foldText(name).replace(/[ßæœøłđı]/g, (letter) => LETTER_REPLACEMENTS[letter]);

/** The matching key of a geographic name: folded, with only its letters and digits. */
export const getNameKey = (name) => foldName(name).replace(/[^\p{L}\p{N}]/gu, '');
