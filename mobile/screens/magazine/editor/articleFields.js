import { ARTICLE_TEXT_FIELDS } from '@guzhi/contract/articles';

export const FIELD_NAMES = [...ARTICLE_TEXT_FIELDS, 'city', 'cover'];

export const FIELDS_BY_LANGUAGE = {
  zh: { title: 'titleZh', body: 'bodyZh' },
  en: { title: 'titleEn', body: 'bodyEn' },
};

export const DRAFT_KIND_PREFIX = 'article:';

export const getDraftKind = (articleId) => `${DRAFT_KIND_PREFIX}${articleId ?? 'new'}`;

/** The article before its first save, which gives it an `id`. */
export const createBlankArticle = (city) => ({
  titleZh: '',
  bodyZh: '',
  titleEn: '',
  bodyEn: '',
  city,
  cover: null,
  images: [],
  status: 'draft',
});

export const pickFormFields = ({ titleZh, bodyZh, titleEn, bodyEn, city }) => ({
  titleZh,
  bodyZh,
  titleEn,
  bodyEn,
  city,
});

// The server trims text, and identifies a city or a cover by its id.
const normalizeValue = (value) => (typeof value === 'string' ? value.trim() : (value?.id ?? null));

const isFieldEqual = (name, first, second) =>
  normalizeValue(first[name]) === normalizeValue(second[name]);

export const findChangedFields = (base, edited) =>
  FIELD_NAMES.filter((name) => !isFieldEqual(name, base, edited));

/**
 * Sorts the fields that the server's `newer` article changed since `base` into those that can be
 * taken as they are, and those that `local` changed differently. `unconfirmed` is what a save sent
 * without getting a response: finding it on the server is no conflict.
 */
export const compareVersions = ({ base, local, newer, unconfirmed = local }) => {
  const remoteFields = findChangedFields(base, newer);
  const localFields = findChangedFields(base, local);
  return {
    incomingFields: remoteFields.filter((name) => !localFields.includes(name)),
    conflictingFields: remoteFields.filter(
      (name) =>
        localFields.includes(name) &&
        !isFieldEqual(name, newer, local) &&
        !isFieldEqual(name, newer, unconfirmed),
    ),
  };
};

/** The lines of `text` that `otherText` lacks. */
export const findUniqueLines = (text, otherText) => {
  const otherLines = new Set(otherText.split('\n').map((line) => line.trim()));
  return text.split('\n').filter((line) => line.trim() && !otherLines.has(line.trim()));
};

export const combineBodies = (localBody, newerBody) =>
  [localBody.trim(), ...findUniqueLines(newerBody, localBody)].join('\n\n');
