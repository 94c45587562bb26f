import i18n from '../../locales/i18n';
import { formatEventTimes, getNextWeekTimes, isInOtherTimeZone, shiftEndLocal } from './eventTimes';

// The last Saturday before Toronto's clocks go forward.
const EVENT = {
  startLocal: '2027-03-13T19:00',
  endLocal: '2027-03-13T21:00',
  startAt: '2027-03-14T00:00:00.000Z',
};

afterEach(() => jest.restoreAllMocks());

describe('getNextWeekTimes', () => {
  it.each([
    ['before the event', '2027-03-01T00:00:00Z', '2027-03-20'],
    ['the day after', '2027-03-15T00:00:00Z', '2027-03-20'],
    ['after a skipped week', '2027-03-23T00:00:00Z', '2027-03-27'],
  ])('keeps the weekday and the wall-clock hours %s', (_, now, expectedDate) => {
    expect(getNextWeekTimes(EVENT, new Date(now))).toEqual({
      startLocal: `${expectedDate}T19:00`,
      endLocal: `${expectedDate}T21:00`,
    });
  });
});

describe('shiftEndLocal', () => {
  it('keeps the duration', () => {
    const times = { startLocal: '2027-03-13T19:00', endLocal: '2027-03-13T22:30' };

    expect(shiftEndLocal(times, '2027-03-31T23:00')).toBe('2027-04-01T02:30');
  });

  it('gives two hours to a form without times', () => {
    expect(shiftEndLocal({ startLocal: '', endLocal: '' }, EVENT.startLocal)).toBe(EVENT.endLocal);
  });
});

it.each([
  ['Toronto', 300, false],
  ['Shanghai', -480, true],
])("compares a Toronto event's offset with a phone in %s", (_, offsetMinutes, expectedResult) => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offsetMinutes);

  expect(isInOtherTimeZone(EVENT)).toBe(expectedResult);
});

it('formats the end date of an event that passes midnight', () => {
  expect(formatEventTimes({ ...EVENT, endLocal: '2027-03-14T01:00' }, i18n.t)).toBe(
    'Sat, Mar 13 · 7:00 PM – Sun, Mar 14 · 1:00 AM',
  );
});
