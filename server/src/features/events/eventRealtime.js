import { ACTIVE_RSVP_STATES, eventSubscriptionSchema } from '@guzhi/contract/events';

import { ApiError } from '../../http/ApiError.js';
import { parseInput } from '../../http/requestInput.js';
import { getUserRoom } from '../../realtime/rooms.js';
import { requireEventAccess } from './eventAccess.js';
import { selectHostBlocks } from './eventQueries.js';
import { listAttendeeIds } from './rsvpQueries.js';

export const MAX_EVENT_SUBSCRIPTIONS = 20;

const EVENT_ROOM_PREFIX = 'event:';

const getEventRoom = (eventId) => `${EVENT_ROOM_PREFIX}${eventId}`;

// Visibility can change after a subscription, so each broadcast applies it again.
const selectAudience = async ({ db, io }, event) => {
  const [{ blockedUserIds }] = await selectHostBlocks(db, { eventId: event.id });
  const viewerRooms = event.isHidden
    ? (await listAttendeeIds(db, event.id, ACTIVE_RSVP_STATES)).map(getUserRoom)
    : getEventRoom(event.id);
  return io.to(getUserRoom(event.hostId)).to(viewerRooms).except(blockedUserIds.map(getUserRoom));
};

export const emitRsvpChanged = async (tx, event, { goingCount, waitlistCount }) => {
  const audience = await selectAudience(tx, event);
  const payload = { eventId: event.id, going: goingCount, waitlist: waitlistCount };
  tx.runAfterCommit(() => audience.emit('rsvp:changed', payload));
};

/** `userIds` must not be empty, because Socket.IO sends to everyone when it gets no room. */
export const emitRsvpPromoted = (tx, event, userIds) => {
  const audience = tx.io.to(userIds.map(getUserRoom));
  tx.runAfterCommit(() => audience.emit('rsvp:promoted', { eventId: event.id }));
};

export const emitEventCancelled = async (tx, event, attendeeIds) => {
  const audience = (await selectAudience(tx, event)).to(attendeeIds.map(getUserRoom));
  tx.runAfterCommit(() => audience.emit('event:cancelled', { eventId: event.id }));
};

const subscribeToEvent = async (context, socket, eventId) => {
  await requireEventAccess(context.db, socket.data.viewer, eventId);
  socket.join(getEventRoom(eventId));
  // `socket.rooms` is in order of joining, so the oldest subscription is the one to end.
  const eventRooms = [...socket.rooms].filter((room) => room.startsWith(EVENT_ROOM_PREFIX));
  if (eventRooms.length > MAX_EVENT_SUBSCRIPTIONS) socket.leave(eventRooms[0]);
};

/** The optional acknowledgement gets `{}`, or `{error}` with an API error code. */
const createSubscriptionListener = (context, handleEventId) => async (payload, acknowledge) => {
  let result = {};
  try {
    await handleEventId(parseInput(eventSubscriptionSchema, payload).eventId);
  } catch (error) {
    const isExpected = error instanceof ApiError;
    if (!isExpected) context.logger.error({ error }, 'event subscription failed');
    result = { error: isExpected ? error.code : 'internal_error' };
  }
  if (typeof acknowledge === 'function') acknowledge(result);
};

export const addEventSubscriptionListeners = (context, socket) => {
  socket.on(
    'event:subscribe',
    createSubscriptionListener(context, (eventId) => subscribeToEvent(context, socket, eventId)),
  );
  socket.on(
    'event:unsubscribe',
    createSubscriptionListener(context, (eventId) => socket.leave(getEventRoom(eventId))),
  );
};
