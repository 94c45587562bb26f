import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';
import { AxiosError } from 'axios';

import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => ({ isCrashlyticsCollectionEnabled: true })),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

const createEnabledReporter = () => createCrashReporter({ isCrashReportingEnabled: true });

const getRecordedError = (thrownValue) => {
  createEnabledReporter().recordError(thrownValue);
  return recordError.mock.lastCall[1];
};

beforeEach(() => jest.clearAllMocks());

test('does not start Crashlytics in a build without Firebase files', () => {
  createCrashReporter({ isCrashReportingEnabled: false }).recordError(new Error('failure'));

  expect(getCrashlytics).not.toHaveBeenCalled();
});

test.each([
  ['user-1', 'user-1'],
  [null, ''],
])('passes user id %p to Crashlytics as %p', (userId, expectedId) => {
  createEnabledReporter().setUserId(userId);

  expect(setUserId).toHaveBeenCalledWith(expect.anything(), expectedId);
});

test('keeps only the name and code of an axios error', () => {
  const requestConfig = { headers: { Authorization: 'Bearer token' }, data: '求推荐牙医' };

  const recordedError = getRecordedError(
    new AxiosError('Network Error', 'ERR_NETWORK', requestConfig),
  );

  expect(recordedError.message).toBe('AxiosError ERR_NETWORK');
  expect(Object.keys(recordedError)).toEqual([]);
});

test('keeps the stack frames, without message lines that resemble a frame', () => {
  const error = new TypeError('Meet me\n at 280 Spadina Ave');
  error.stack = `TypeError: ${error.message}\n    at render (main.jsbundle:1:20)`;

  expect(getRecordedError(error).stack).toBe('TypeError\n    at render (main.jsbundle:1:20)');
});

test('records only the type of a thrown string', () => {
  expect(getRecordedError('mei@example.com').message).toBe('Thrown value of type string');
});

test('redacts an uncaught error before the global handler receives it', () => {
  const crashlyticsHandler = jest.fn();
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  createEnabledReporter();

  ErrorUtils.getGlobalHandler()(new RangeError('mei@example.com'), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('RangeError'), true);
});
