import { buildImage } from './mediaFactories.js';
import { createId } from './records.js';

const SAVED_AT = '2027-01-05T12:00:00.000Z';

/** Valid as both an article and its card. */
export const buildArticle = ({ cover = buildImage(), ...fields } = {}) => ({
  id: createId(),
  cityId: null,
  city: null,
  titleZh: '过冬指南',
  titleZhHant: '過冬指南',
  titleEn: 'Winter guide',
  excerptZh: '记得买雪靴。',
  excerptZhHant: '記得買雪靴。',
  excerptEn: 'Buy snow boots.',
  bodyZh: '记得买雪靴。',
  bodyZhHant: '記得買雪靴。',
  bodyEn: 'Buy snow boots.',
  cover,
  coverUrl: cover?.url ?? null,
  images: [],
  linkPreviews: [],
  status: 'published',
  version: 1,
  publishedAt: SAVED_AT,
  updatedAt: SAVED_AT,
  ...fields,
});

export const buildDraft = (fields) =>
  buildArticle({ status: 'draft', publishedAt: null, ...fields });
