// Node's and PostgreSQL's zone data can be stale; this library ships its own.
import moment from 'moment-timezone';

import { createInputError } from '../../http/ApiError.js';

const WALL_CLOCK_FORMAT = 'YYYY-MM-DDTHH:mm';

/** A time that a clock change repeats means its first occurrence. A skipped time is refused. */
const convertToInstant = (fieldName, wallClock, timeZone) => {
  const zonedTime = moment.tz(wallClock, WALL_CLOCK_FORMAT, timeZone);
  if (zonedTime.format(WALL_CLOCK_FORMAT) !== wallClock) {
    throw createInputError({ [fieldName]: { code: 'nonexistent_time' } });
  }
  return zonedTime.toDate();
};

export const deriveInstants = ({ startLocal, endLocal }, timeZone) => {
  const startAt = convertToInstant('startLocal', startLocal, timeZone);
  const endAt = convertToInstant('endLocal', endLocal, timeZone);
  if (endAt <= startAt) throw createInputError({ endLocal: { code: 'before_start' } });
  return { startAt, endAt };
};

export const requireFutureInstant = (fieldName, instant, now) => {
  if (instant <= now) throw createInputError({ [fieldName]: { code: 'in_the_past' } });
};

export const getEventStatus = ({ status, endAt }, now) =>
  status === 'scheduled' && endAt <= now ? 'ended' : status;

export const isEventUpcoming = ({ status, startAt }, now) =>
  status === 'scheduled' && startAt > now;
