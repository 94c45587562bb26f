import { createPageSchema, idParamsSchema, pageQuerySchema } from '@guzhi/contract/common';
import {
  announcementSchema,
  attendeeParamsSchema,
  attendeeQuerySchema,
  attendeeSchema,
  createAnnouncementSchema,
  createEventSchema,
  eventCardSchema,
  eventQuerySchema,
  eventSchema,
  rsvpSchema,
  updateEventSchema,
} from '@guzhi/contract/events';

import { createAnnouncement, listAnnouncements } from './announcementService.js';
import { cancelEvent, createEvent, updateEvent } from './eventService.js';
import { getEvent, listAttendees, listEvents } from './eventViews.js';
import { cancelRsvp, createRsvp, removeAttendee } from './rsvpService.js';

export const eventRoutes = [
  {
    method: 'get',
    path: '/events',
    summary: "List a city's upcoming events, or those that the viewer attends or hosts",
    query: eventQuerySchema,
    response: createPageSchema(eventCardSchema),
    handle: (context, { viewer, query }) => listEvents(context, viewer, query),
  },
  {
    method: 'post',
    path: '/events',
    summary: 'Create an event',
    isIdempotent: true,
    body: createEventSchema,
    status: 201,
    response: eventSchema,
    handle: (context, { viewer, body, idempotencyKey }) =>
      createEvent(context, viewer, body, idempotencyKey),
  },
  {
    method: 'get',
    path: '/events/:id',
    summary: 'Read an event',
    params: idParamsSchema,
    response: eventSchema,
    handle: (context, { viewer, params }) => getEvent(context, viewer, params.id),
  },
  {
    method: 'patch',
    path: '/events/:id',
    summary: 'Edit an own event',
    params: idParamsSchema,
    body: updateEventSchema,
    response: eventSchema,
    handle: (context, { viewer, params, body }) => updateEvent(context, viewer, params.id, body),
  },
  {
    method: 'post',
    path: '/events/:id/cancel',
    summary: 'Cancel an own event and notify its attendees',
    params: idParamsSchema,
    response: eventSchema,
    handle: (context, { viewer, params }) => cancelEvent(context, viewer, params.id),
  },
  {
    method: 'put',
    path: '/events/:id/rsvp',
    summary: 'Sign up for an event, or join its waitlist when it is full',
    params: idParamsSchema,
    response: rsvpSchema,
    handle: (context, { viewer, params }) => createRsvp(context, viewer, params.id),
  },
  {
    method: 'delete',
    path: '/events/:id/rsvp',
    summary: 'Cancel an RSVP or leave the waitlist',
    allowsSuspended: true,
    params: idParamsSchema,
    handle: (context, { viewer, params }) => cancelRsvp(context, viewer, params.id),
  },
  {
    method: 'get',
    path: '/events/:id/attendees',
    summary: 'List who is going in sign-up order, or the waitlist of an own event',
    params: idParamsSchema,
    query: attendeeQuerySchema,
    response: createPageSchema(attendeeSchema),
    handle: (context, { viewer, params, query }) =>
      listAttendees(context, viewer, params.id, query),
  },
  {
    method: 'delete',
    path: '/events/:id/attendees/:userId',
    summary: 'Remove an attendee from an own event; they cannot sign up again',
    params: attendeeParamsSchema,
    handle: (context, { viewer, params }) =>
      removeAttendee(context, viewer, params.id, params.userId),
  },
  {
    method: 'get',
    path: '/events/:id/announcements',
    summary: 'List the announcements of an event that the viewer attends or hosts, newest first',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(announcementSchema),
    handle: (context, { viewer, params, query }) =>
      listAnnouncements(context, viewer, params.id, query),
  },
  {
    method: 'post',
    path: '/events/:id/announcements',
    summary: 'Send an announcement to the attendees of an own event',
    isIdempotent: true,
    params: idParamsSchema,
    body: createAnnouncementSchema,
    status: 201,
    response: announcementSchema,
    handle: (context, { viewer, params, body, idempotencyKey }) =>
      createAnnouncement(context, viewer, { ...body, eventId: params.id }, idempotencyKey),
  },
];
