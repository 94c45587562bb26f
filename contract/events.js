import * as z from 'zod';

import { citySchema, citySummarySchema } from './cities.js';
import {
  idParamsSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
  timestampSchema,
} from './common.js';
import { MAX_EVENT_CAPACITY, MAX_LENGTH } from './limits.js';
import { linkPreviewSchema } from './links.js';
import { mediaSchema } from './media.js';
import { createTextSchema } from './text.js';
import { userSummarySchema } from './users.js';

/** A user with one of these states is an attendee. */
export const ACTIVE_RSVP_STATES = ['going', 'waitlist'];
export const RSVP_STATES = [...ACTIVE_RSVP_STATES, 'cancelled', 'removed'];

export const isActiveRsvpState = (rsvpState) => ACTIVE_RSVP_STATES.includes(rsvpState);

export const isEventFull = ({ capacity, goingCount }) =>
  capacity !== null && goingCount >= capacity;

/** The RSVP that the next sign-up for `event` gets. */
export const getNextRsvp = (event) =>
  isEventFull(event)
    ? { state: 'waitlist', waitlistPosition: event.waitlistCount + 1 }
    : { state: 'going', waitlistPosition: null };

const MAX_NUMBER_TEXT_LENGTH = 20;

/** Converts typed text such as `２０` to a number, and blank text to null. */
const parseNumberText = (value) => {
  if (typeof value !== 'string' || value.length > MAX_NUMBER_TEXT_LENGTH) return value;
  const text = value.normalize('NFKC').trim();
  if (text === '') return null;
  return /^-?\d+(\.\d+)?$/.test(text) ? Number(text) : value;
};

const capacitySchema = z.preprocess(
  parseNumberText,
  z
    .number()
    .min(1)
    .max(MAX_EVENT_CAPACITY)
    .refine(Number.isInteger, { params: { code: 'not_integer' } })
    .nullable(),
);

const wallClockSchema = z.iso
  .datetime({ local: true, precision: -1 })
  .regex(/^2\d{3}-\d\d-\d\dT\d\d:\d\d$/)
  .describe("Wall-clock time in the event's city, such as 2027-01-15T19:00");

const editableShape = {
  title: createTextSchema({ max: MAX_LENGTH.title }),
  description: createTextSchema({ max: MAX_LENGTH.description }),
  startLocal: wallClockSchema,
  endLocal: wallClockSchema,
  venue: createTextSchema({ max: MAX_LENGTH.address }),
  lat: latitudeSchema,
  lng: longitudeSchema,
  capacity: capacitySchema.optional(),
  coverId: idSchema.nullish(),
};

export const createEventSchema = z.object({ cityId: idSchema, ...editableShape });

export const updateEventSchema = z.object(editableShape).partial();

export const eventQuerySchema = pageQuerySchema
  .extend({
    cityId: idSchema.optional(),
    going: z.stringbool().optional().describe('Only events that the viewer attends or hosts'),
    ended: z.stringbool().optional().describe('With going: ended events, latest first'),
  })
  .refine((query) => query.cityId || query.going, {
    path: ['cityId'],
    params: { code: 'required' },
  })
  .refine((query) => query.going || !query.ended, {
    path: ['going'],
    params: { code: 'required' },
  });

export const attendeeQuerySchema = pageQuerySchema.extend({
  state: z.enum(ACTIVE_RSVP_STATES).default('going'),
});

export const attendeeParamsSchema = idParamsSchema.extend({ userId: idSchema });

export const createAnnouncementSchema = z.object({
  text: createTextSchema({ max: MAX_LENGTH.note }),
});

/** The payload of the socket messages `event:subscribe` and `event:unsubscribe`. */
export const eventSubscriptionSchema = z.object({ eventId: idSchema });

const eventCardShape = {
  id: idSchema,
  cityId: idSchema,
  city: citySummarySchema,
  hostId: idSchema,
  host: userSummarySchema,
  title: z.string(),
  startLocal: wallClockSchema,
  endLocal: wallClockSchema,
  startAt: timestampSchema,
  endAt: timestampSchema,
  timeZone: z.string(),
  venue: z.string(),
  lat: z.number(),
  lng: z.number(),
  cover: mediaSchema.nullable(),
  coverUrl: z.string().nullable(),
  capacity: z.int().nullable(),
  goingCount: z.int(),
  waitlistCount: z.int(),
  rsvpState: z.enum(RSVP_STATES).nullable(),
  waitlistPosition: z.int().nullable(),
  status: z.enum(['scheduled', 'cancelled', 'ended']),
  isHidden: z.boolean(),
};

export const eventCardSchema = z.object(eventCardShape).meta({ id: 'EventCard' });

export const eventSchema = z
  .object({
    ...eventCardShape,
    city: citySchema,
    description: z.string(),
    linkPreviews: z.array(linkPreviewSchema),
  })
  .meta({ id: 'Event' });

export const rsvpSchema = z
  .object({ state: z.enum(ACTIVE_RSVP_STATES), waitlistPosition: z.int().nullable() })
  .meta({ id: 'Rsvp' });

export const attendeeSchema = z
  .object({ ...userSummarySchema.shape, state: z.enum(ACTIVE_RSVP_STATES) })
  .meta({ id: 'Attendee' });

export const announcementSchema = z
  .object({ id: idSchema, eventId: idSchema, text: z.string(), createdAt: timestampSchema })
  .meta({ id: 'Announcement' });
