import * as z from 'zod';

import { citySummarySchema } from './cities.js';
import {
  createPageSchema,
  idSchema,
  LANGUAGES,
  pageQuerySchema,
  timestampSchema,
} from './common.js';
import { addFieldIssue } from './fieldErrors.js';
import { MAX_LENGTH } from './limits.js';
import { linkPreviewSchema } from './links.js';
import { isMarkdownTooComplex } from './markdownComplexity.js';
import { mediaSchema } from './media.js';
import { createTextSchema } from './text.js';

export const ARTICLE_STATUSES = ['draft', 'published'];
export const ARTICLE_TEXT_FIELDS = ['titleZh', 'bodyZh', 'titleEn', 'bodyEn'];

export const MAX_BODY_IMAGE_COUNT = 30;
/** The cover, the images of both bodies, and those that a draft no longer names. */
export const MAX_ARTICLE_MEDIA_COUNT = 100;

const statusSchema = z.enum(ARTICLE_STATUSES);
const titleSchema = createTextSchema({ min: 0, max: MAX_LENGTH.title });
const bodySchema = createTextSchema({ min: 0, max: MAX_LENGTH.articleBody }).superRefine(
  (body, refinementContext) => {
    if (isMarkdownTooComplex(body)) {
      addFieldIssue(refinementContext, { code: 'markdown_too_complex' });
    }
  },
);

/** A draft may leave any field empty. */
export const articleTextSchema = z.object({
  titleZh: titleSchema,
  bodyZh: bodySchema,
  titleEn: titleSchema,
  bodyEn: bodySchema,
});

const REQUIRED_FIELDS = [...ARTICLE_TEXT_FIELDS, 'coverId'];

/** The names of the empty fields that a published article must have. */
export const findMissingFields = (article) => REQUIRED_FIELDS.filter((name) => !article[name]);

/** A null `cityId` means all cities. */
export const createArticleSchema = articleTextSchema
  .extend({ cityId: idSchema.nullable(), coverId: idSchema.nullable(), status: statusSchema })
  .partial();

/** `version` is the version that the edit is based on. Without it, the last save wins. */
export const updateArticleSchema = createArticleSchema.extend({ version: z.int32().optional() });

export const articleQuerySchema = pageQuerySchema.extend({ cityId: idSchema });

export const deskQuerySchema = pageQuerySchema.extend({ status: statusSchema });

export const previewRequestSchema = z.object({ body: bodySchema, language: z.enum(LANGUAGES) });

const cardShape = {
  id: idSchema,
  cityId: idSchema.nullable(),
  city: citySummarySchema.nullable(),
  titleZh: z.string(),
  titleZhHant: z.string(),
  titleEn: z.string(),
  excerptZh: z.string(),
  excerptZhHant: z.string(),
  excerptEn: z.string(),
  cover: mediaSchema.nullable(),
  coverUrl: z.string().nullable(),
  status: statusSchema,
  publishedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
};

export const articleCardSchema = z.object(cardShape).meta({ id: 'ArticleCard' });

/** `images` are the uploads that the bodies name. A preview's `language` is that of its body. */
export const articleSchema = z
  .object({
    ...cardShape,
    bodyZh: z.string(),
    bodyZhHant: z.string(),
    bodyEn: z.string(),
    images: z.array(mediaSchema),
    linkPreviews: z.array(linkPreviewSchema.extend({ language: z.enum(LANGUAGES) })),
    version: z.int(),
  })
  .meta({ id: 'Article' });

export const previewResultSchema = z.object({ linkPreviews: articleSchema.shape.linkPreviews });

const deskCardSchema = z
  .object({ ...cardShape, missingFields: z.array(z.enum(REQUIRED_FIELDS)) })
  .meta({ id: 'DeskCard' });

export const deskPageSchema = createPageSchema(deskCardSchema).extend({
  counts: z.record(statusSchema, z.int()),
});
