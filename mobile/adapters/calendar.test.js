import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { calendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const DETAILS = {
  title: '周五羽毛球',
  timeZone: 'America/Toronto',
  location: '280 Spadina Ave',
  notes: '请自带球拍',
};
const EVENT = {
  ...DETAILS,
  startAt: '2027-01-15T19:00:00-05:00',
  endAt: '2027-01-15T21:00:00-05:00',
};

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

test("opens the system dialog with the event's times as dates", async () => {
  await calendar.addEvent(EVENT);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    ...DETAILS,
    startDate: new Date('2027-01-16T00:00:00Z'),
    endDate: new Date('2027-01-16T02:00:00Z'),
  });
});

test.each([
  { os: 'ios', version: '16.4', expectedCount: 1 },
  { os: 'ios', version: '17.0', expectedCount: 0 },
  { os: 'android', version: 34, expectedCount: 0 },
])(
  'makes $expectedCount permission requests on $os $version',
  async ({ os, version, expectedCount }) => {
    jest.replaceProperty(Platform, 'OS', os);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

    await calendar.addEvent(EVENT);

    expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
  },
);
