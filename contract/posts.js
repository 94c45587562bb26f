import * as z from 'zod';

import { citySummarySchema } from './cities.js';
import { idSchema, pageQuerySchema, timestampSchema } from './common.js';
import { MAX_LENGTH } from './limits.js';
import { linkPreviewSchema } from './links.js';
import { createOptionalListSchema } from './lists.js';
import { mediaIdsSchema, mediaSchema } from './media.js';
import { tagListSchema, tagSchema } from './tags.js';
import { createOptionalTextSchema, createTextSchema } from './text.js';
import { userSummarySchema } from './users.js';

export const createPostSchema = z.object({
  cityId: idSchema,
  title: createOptionalTextSchema({ max: MAX_LENGTH.title }),
  body: createTextSchema({ max: MAX_LENGTH.postBody }),
  tags: createOptionalListSchema(tagListSchema),
  mediaIds: createOptionalListSchema(mediaIdsSchema),
  placeId: idSchema.nullish(),
});

export const updatePostSchema = createPostSchema
  .omit({ cityId: true })
  .extend({ isResolved: z.boolean(), pinnedReplyId: idSchema.nullable() })
  .partial();

export const postQuerySchema = pageQuerySchema
  .extend({ cityId: idSchema.optional(), tag: tagSchema.optional(), authorId: idSchema.optional() })
  .refine((query) => query.cityId || query.authorId, {
    path: ['cityId'],
    params: { code: 'required' },
  });

export const updateReplySchema = z.object({ body: createTextSchema({ max: MAX_LENGTH.reply }) });

export const createReplySchema = updateReplySchema.extend({ parentId: idSchema.nullish() });

/** A removed reply that still has children has status `deleted`, and no `author` or `body`. */
export const replySchema = z
  .object({
    id: idSchema,
    postId: idSchema,
    parentId: idSchema.nullable(),
    authorId: idSchema.nullable(),
    author: userSummarySchema.nullable(),
    body: z.string().nullable(),
    linkPreviews: z.array(linkPreviewSchema),
    status: z.enum(['visible', 'hidden', 'deleted']),
    hasScamWarning: z.boolean(),
    createdAt: timestampSchema,
    editedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Reply' });

const postShape = {
  id: idSchema,
  cityId: idSchema,
  authorId: idSchema,
  author: userSummarySchema,
  title: z.string().nullable(),
  media: z.array(mediaSchema),
  tags: z.array(z.string()),
  replyCount: z.int(),
  isResolved: z.boolean(),
  hasScamWarning: z.boolean(),
  status: z.enum(['visible', 'hidden']),
  createdAt: timestampSchema,
};

/** A card's `media` holds only the first file; `mediaCount` counts them all. */
export const postCardSchema = z
  .object({ ...postShape, bodyPreview: z.string(), mediaCount: z.int() })
  .meta({ id: 'PostCard' });

export const postSchema = z
  .object({
    ...postShape,
    body: z.string(),
    city: citySummarySchema,
    placeId: idSchema.nullable(),
    place: z
      .object({ id: idSchema, nameZh: z.string().nullable(), nameEn: z.string().nullable() })
      .nullable(),
    linkPreviews: z.array(linkPreviewSchema),
    pinnedReply: replySchema.nullable(),
    editedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Post' });
