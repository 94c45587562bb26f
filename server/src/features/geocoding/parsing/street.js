import { DIRECTIONS, NAME_WORDS, STREET_TYPES } from './streetWords.js';

const normalizeWord = (word) =>
  STREET_TYPES.get(word) ??
  DIRECTIONS.get(word) ??
  NAME_WORDS.get(word) ??
  word.replace(/^(\d+)(?:st|nd|rd|th)$/, '$1').replace(/strasse$/, 'str');

/** Splits folded text into words. A change between Han and another script also ends a word. */
export const splitWords = (text) =>
  text.replace(/['’`]/g, '').match(/\p{Script=Han}+|(?:(?!\p{Script=Han})[\p{L}\p{N}])+/gu) ?? [];

const normalizeWords = (words) =>
  words
    .map(normalizeWord)
    .join(' ')
    .replace(/^the /, '')
    .replace(/\b([ns]) ([ew])\b/, '$1$2')
    .split(' ');

/**
 * Returns `{name, type, direction}`, the same for `W 15th Av` and `15 Avenue West`. A missing part
 * is empty. The name has no spaces, so `La Salle` equals `LaSalle`.
 */
export const parseStreet = (streetWords) => {
  const words = normalizeWords(streetWords);
  const removeWord = (index, vocabulary) =>
    words.length > 1 && vocabulary.has(words.at(index)) ? words.splice(index, 1)[0] : '';

  const trailingDirection = removeWord(-1, DIRECTIONS);
  const type = removeWord(-1, STREET_TYPES);
  const direction = trailingDirection || removeWord(0, DIRECTIONS);
  return { name: words.join(''), type, direction };
};
