import * as z from 'zod';

import { citySchema } from './cities.js';
import { CHINESE_SCRIPTS, idSchema, LANGUAGES, timestampSchema } from './common.js';
import { MAX_LENGTH } from './limits.js';
import { createOptionalTextSchema, createTextSchema } from './text.js';

export const ROLES = ['member', 'editor', 'moderator'];
export const USER_STATUSES = ['active', 'suspended', 'deleted'];

export const INTERESTS = [
  'food',
  'cooking',
  'hiking',
  'badminton',
  'fitness',
  'skiing',
  'travel',
  'photography',
  'music',
  'movies',
  'reading',
  'boardGames',
  'gaming',
  'parenting',
  'pets',
  'gardening',
  'investing',
  'volunteering',
];

export const INDUSTRIES = [
  'student',
  'technology',
  'finance',
  'healthcare',
  'education',
  'engineering',
  'law',
  'realEstate',
  'hospitality',
  'trade',
  'arts',
  'publicService',
  'retired',
  'other',
];

/** How another user appears. `displayName` is null once the account is deleted. */
export const userSummarySchema = z
  .object({ id: idSchema, displayName: z.string().nullable(), avatarUrl: z.string().nullable() })
  .meta({ id: 'UserSummary' });

export const profileShape = {
  interests: z.array(z.enum(INTERESTS)),
  industry: z.enum(INDUSTRIES).nullable(),
  school: z.string().nullable(),
};

/**
 * `displayName` and `cityId` are null until onboarding is complete. `approxLat` and `approxLng` are
 * the centre of the stored grid cell, or null without one.
 */
export const meSchema = z
  .object({
    ...userSummarySchema.shape,
    ...profileShape,
    authId: z.string(),
    email: z.string().nullable(),
    avatarId: idSchema.nullable(),
    cityId: idSchema.nullable(),
    city: citySchema.nullable(),
    language: z.enum(LANGUAGES),
    chineseScript: z.enum(CHINESE_SCRIPTS),
    visibleInPeople: z.boolean(),
    approxLat: z.number().nullable(),
    approxLng: z.number().nullable(),
    role: z.enum(ROLES),
    status: z.enum(USER_STATUSES),
    pushToken: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Me' });

export const profileFormSchema = z.object({
  displayName: createTextSchema({ max: MAX_LENGTH.displayName }),
  cityId: idSchema,
  avatarId: idSchema.nullish(),
  interests: profileShape.interests
    .nullable()
    .transform((interests) => [...new Set(interests)])
    .optional(),
  industry: profileShape.industry.optional(),
  school: createOptionalTextSchema({ max: MAX_LENGTH.school, isIndexed: true }),
  visibleInPeople: z.boolean().optional(),
});

export const updateMeSchema = profileFormSchema
  .extend({
    language: z.enum(LANGUAGES),
    chineseScript: z.enum(CHINESE_SCRIPTS),
    pushToken: createOptionalTextSchema({ max: 200 }),
  })
  .partial();

export const isOnboarded = (user) => Boolean(user.displayName && user.cityId);
