import * as z from 'zod';

import { citySchema } from './cities.js';
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
  timestampSchema,
} from './common.js';
import { contactSchema } from './contacts.js';
import { MAX_LENGTH } from './limits.js';
import { createOptionalTextSchema } from './text.js';
import { INDUSTRIES, INTERESTS, profileShape, userSummarySchema } from './users.js';

/** The cell of every member who gave no position, or one far from their city. */
export const CITY_CENTER_CELL_ID = 0;

/** A position further than this from the centre of a city is outside it. */
export const MAX_CITY_DISTANCE_M = 100_000;

/** Keeps the address of a request under the 8 KB that proxies accept by default. */
export const MAX_CELL_ID_COUNT = 500;

const schoolQuerySchema = createOptionalTextSchema({ max: MAX_LENGTH.school });

const cellIdListSchema = z
  .string()
  .transform((text) => text.split(',').map(Number))
  .pipe(z.array(z.int32().nonnegative()).max(MAX_CELL_ID_COUNT))
  .describe(`1 to ${MAX_CELL_ID_COUNT} cell ids, separated by commas`);

export const positionSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });

export const peopleFilterSchema = z.object({
  cityId: idSchema,
  interest: z.enum(INTERESTS).optional(),
  industry: z.enum(INDUSTRIES).optional(),
  school: schoolQuerySchema,
});

export const peopleQuerySchema = pageQuerySchema.extend({
  ...peopleFilterSchema.shape,
  cellId: cellIdListSchema.optional(),
});

/** The coordinates are the centre of the member's cell, or of the city when `isApproximate`. */
export const memberSchema = z
  .object({
    ...userSummarySchema.shape,
    ...profileShape,
    approxLat: z.number(),
    approxLng: z.number(),
    isApproximate: z.boolean(),
  })
  .meta({ id: 'Member' });

export const cellListSchema = z.object({
  items: z.array(
    z.object({ id: z.int(), lat: z.number(), lng: z.number(), count: z.int().positive() }),
  ),
});

export const schoolSearchSchema = pageQuerySchema.extend({
  cityId: idSchema,
  q: schoolQuerySchema,
});

export const schoolSchema = z.object({ name: z.string() });

/** `contact` is the viewer's request or exchange with this user. */
export const profileSchema = z
  .object({
    ...userSummarySchema.shape,
    ...profileShape,
    cityId: idSchema,
    city: citySchema,
    isInPeople: z.boolean(),
    isHidden: z.boolean(),
    contact: contactSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Profile' });
