import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod';

import { addFieldIssue } from './fieldErrors.js';
import { MAX_GRAPHEME_CODE_POINTS, MAX_INDEXED_KEY_BYTES } from './limits.js';

export { countGraphemes, splitGraphemes };

// PostgreSQL stores neither U+0000 nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\p{Cs}]/u;
const BLANK_TEXT = /^[\s\p{Default_Ignorable_Code_Point}]*$/u;

const isOversizedGrapheme = (grapheme) =>
  grapheme.length > MAX_GRAPHEME_CODE_POINTS && [...grapheme].length > MAX_GRAPHEME_CODE_POINTS;

// NFKC can expand one code point to 18, so an indexed key has a byte limit of its own.
const isOversizedKey = (text) =>
  new TextEncoder().encode(text.normalize('NFKC')).length > MAX_INDEXED_KEY_BYTES;

const findTextError = (text, { min, max, isIndexed }) => {
  if (text === '') return min > 0 ? { code: 'required' } : null;
  if (UNSTORABLE_CHARACTER.test(text)) return { code: 'invalid_characters' };

  let graphemeCount = 0;
  for (const grapheme of splitGraphemes(text)) {
    graphemeCount += 1;
    if (graphemeCount > max) return { code: 'too_long', limit: max };
    if (isOversizedGrapheme(grapheme)) return { code: 'invalid_characters' };
  }
  if (graphemeCount < min) return { code: 'too_short', limit: min };
  if (isIndexed && isOversizedKey(text)) return { code: 'invalid_characters' };
  return null;
};

/** Trimmed text of `min` to `max` graphemes. Set `isIndexed` when the text becomes a btree key. */
export const createTextSchema = ({ min = 1, max, isIndexed = false }) =>
  z
    .string()
    .trim()
    .overwrite((text) => (BLANK_TEXT.test(text) ? '' : text))
    .superRefine((text, refinementContext) => {
      const fieldError = findTextError(text, { min, max, isIndexed });
      if (fieldError) addFieldIssue(refinementContext, fieldError);
    })
    .describe(`${min} to ${max} graphemes`);

/** Blank text becomes null, which clears the field in an update. */
export const createOptionalTextSchema = (options) =>
  createTextSchema({ ...options, min: 0 })
    .transform((text) => text || null)
    .nullish();

/** Text whose width and case carry no meaning. The length check runs before NFKC, which is slow. */
export const createNormalizedTextSchema = (options) =>
  createTextSchema(options).transform((text) => text.normalize('NFKC').toLowerCase());

export const truncateText = (text, maxGraphemeCount) => {
  const graphemes = [];
  for (const grapheme of splitGraphemes(text)) {
    if (graphemes.length === maxGraphemeCount) return `${graphemes.join('').trimEnd()}…`;
    graphemes.push(grapheme);
  }
  return text;
};
