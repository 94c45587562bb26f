import { formatDate, formatDateTime } from '../../utils/dates';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const WEEK_MS = 7 * DAY_MS;
const DEFAULT_DURATION_MS = 2 * HOUR_MS;
const DEFAULT_START_TIME = '19:00';

// Wall-clock arithmetic runs in UTC, where no clock change can shift an hour.
const parseWallClock = (wallClock) => Date.parse(`${wallClock}:00Z`);
const formatWallClock = (timeMs) => new Date(timeMs).toISOString().slice(0, 16);
const getDatePart = (wallClock) => wallClock.slice(0, 10);

const getCityOffsetMs = ({ startLocal, startAt }) =>
  parseWallClock(startLocal) - Date.parse(startAt);

const getDeviceOffsetMs = (date) => -date.getTimezoneOffset() * MINUTE_MS;

export const isInOtherTimeZone = (event) =>
  getCityOffsetMs(event) !== getDeviceOffsetMs(new Date(event.startAt));

export const hasEventStarted = (event) => Date.parse(event.startAt) <= Date.now();

export const formatEventTimes = ({ startLocal, endLocal }, t, now = new Date()) => {
  const isSameDay = getDatePart(startLocal) === getDatePart(endLocal);
  const endText = isSameDay ? formatDate(endLocal, t, 'time') : formatDateTime(endLocal, t, now);
  return `${formatDateTime(startLocal, t, now)} – ${endText}`;
};

/** Tomorrow evening, by the phone's date. */
export const suggestStartLocal = (now = new Date()) => {
  const tomorrow = formatWallClock(now.getTime() + getDeviceOffsetMs(now) + DAY_MS);
  return `${getDatePart(tomorrow)}T${DEFAULT_START_TIME}`;
};

/** The `endLocal` that keeps the duration when the start moves to `nextStartLocal`. */
export const shiftEndLocal = ({ startLocal, endLocal }, nextStartLocal) => {
  const hasDuration = startLocal !== '' && endLocal > startLocal;
  const durationMs = hasDuration
    ? parseWallClock(endLocal) - parseWallClock(startLocal)
    : DEFAULT_DURATION_MS;
  return formatWallClock(parseWallClock(nextStartLocal) + durationMs);
};

/** The same weekday and hours one week later, or as many weeks as it takes to pass `now`. */
export const getNextWeekTimes = (event, now = new Date()) => {
  const elapsedWeekCount = Math.floor((now - Date.parse(event.startAt)) / WEEK_MS);
  const shiftMs = Math.max(1, elapsedWeekCount + 1) * WEEK_MS;
  return {
    startLocal: formatWallClock(parseWallClock(event.startLocal) + shiftMs),
    endLocal: formatWallClock(parseWallClock(event.endLocal) + shiftMs),
  };
};
