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

describe('formatEventTimes', () => {
  it('includes the end date of an event that passes midnight', () => {
    const event = { ...EVENT, endLocal: '2027-03-14T01:00' };

    expect(formatEventTimes(event, i18n.t, new Date('2027-03-01'))).toBe(
      'Sat, Mar 13 · 7:00\u00a0PM – Sun, Mar 14 · 1:00\u00a0AM',
    );
  });

  it('includes the year of an event in another year', () => {
    expect(formatEventTimes(EVENT, i18n.t, new Date('2028-03-01'))).toBe(
      'Sat, Mar 13, 2027 · 7:00\u00a0PM – 9:00\u00a0PM',
    );
  });
});
