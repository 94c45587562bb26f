import { normalizeTag } from '@guzhi/contract/tags';

// "#" separates only where it starts a tag, so that "c#" stays whole.
const TAG_BOUNDARY = /[,，、]|(?=[#＃][^\s,，、#＃])/;

export const endsWithSeparator = (text) => /[,，、]$/.test(text);

/** Splits typed text into normalized tags. */
export const parseTags = (text) => text.split(TAG_BOUNDARY).map(normalizeTag).filter(Boolean);

export const mergeTags = (tags, addedTags) => [...new Set([...tags, ...addedTags])];
