import { createPageSchema, pageQuerySchema } from '@guzhi/contract/common';
import {
  announcementSchema,
  attendeeQuerySchema,
  attendeeSchema,
  createAnnouncementSchema,
  createEventSchema,
  eventCardSchema,
  eventQuerySchema,
  eventSchema,
  isActiveRsvpState,
  rsvpSchema,
  updateEventSchema,
} from '@guzhi/contract/events';

import { buildEvent } from '../eventFactories.js';
import { createId, createPage, findRecord, removeRecord } from '../records.js';

const filterEvents = (events, { cityId, going, ended = false }, user) =>
  events
    .filter((event) => (event.status === 'ended') === ended)
    .filter((event) =>
      going
        ? event.hostId === user.id || isActiveRsvpState(event.rsvpState)
        : event.cityId === cityId,
    );

const filterByEvent = (records, eventId) => records.filter((record) => record.eventId === eventId);

const updateEvent = ({ params, records }, changes) =>
  Object.assign(findRecord(records.events, params.id), changes);

export default [
  {
    method: 'GET',
    path: '/events',
    query: eventQuerySchema,
    response: createPageSchema(eventCardSchema),
    handle: ({ query, user, records }) =>
      createPage(filterEvents(records.events, query, user), query),
  },
  {
    method: 'POST',
    path: '/events',
    body: createEventSchema,
    status: 201,
    response: eventSchema,
    handle: ({ body, user, records }) => {
      const event = buildEvent({ ...body, host: user });
      records.events.push(event);
      return event;
    },
  },
  {
    method: 'GET',
    path: '/events/:id',
    response: eventSchema,
    handle: ({ params, records }) => findRecord(records.events, params.id),
  },
  {
    method: 'PATCH',
    path: '/events/:id',
    body: updateEventSchema,
    response: eventSchema,
    handle: (request) => updateEvent(request, request.body),
  },
  {
    method: 'POST',
    path: '/events/:id/cancel',
    response: eventSchema,
    handle: (request) => updateEvent(request, { status: 'cancelled' }),
  },
  {
    method: 'PUT',
    path: '/events/:id/rsvp',
    response: rsvpSchema,
    handle: (request) => {
      updateEvent(request, { rsvpState: 'going', waitlistPosition: null });
      return { state: 'going', waitlistPosition: null };
    },
  },
  {
    method: 'DELETE',
    path: '/events/:id/rsvp',
    handle: (request) => updateEvent(request, { rsvpState: 'cancelled', waitlistPosition: null }),
  },
  {
    method: 'GET',
    path: '/events/:id/attendees',
    query: attendeeQuerySchema,
    response: createPageSchema(attendeeSchema),
    handle: ({ params, query, records }) =>
      createPage(
        filterByEvent(records.attendees, params.id).filter(({ state }) => state === query.state),
        query,
      ),
  },
  {
    method: 'DELETE',
    path: '/events/:id/attendees/:userId',
    handle: ({ params, records }) => removeRecord(records.attendees, params.userId),
  },
  {
    method: 'GET',
    path: '/events/:id/announcements',
    query: pageQuerySchema,
    response: createPageSchema(announcementSchema),
    handle: ({ params, query, records }) =>
      createPage(filterByEvent(records.announcements, params.id), query),
  },
  {
    method: 'POST',
    path: '/events/:id/announcements',
    body: createAnnouncementSchema,
    status: 201,
    response: announcementSchema,
    handle: ({ params, body, records }) => {
      const createdAt = new Date().toISOString();
      const announcement = { ...body, id: createId(), eventId: params.id, createdAt };
      records.announcements.unshift(announcement);
      return announcement;
    },
  },
];
