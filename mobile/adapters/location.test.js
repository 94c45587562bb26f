import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const requestPosition = () => location.getCurrentPosition({ shouldRequestPermission: true });

beforeEach(() => {
  jest.useFakeTimers();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    status: 'undetermined',
    canAskAgain: true,
  });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 43.65, longitude: -79.38 },
  });
});

test('returns the position once permission is granted', async () => {
  expect(await requestPosition()).toEqual({ status: 'granted', lat: 43.65, lng: -79.38 });
});

test('prefers a recent cached position', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2 } });

  expect(await requestPosition()).toEqual({ status: 'granted', lat: 1, lng: 2 });
});

test('does not prompt when shouldRequestPermission is false', async () => {
  const result = await location.getCurrentPosition({ shouldRequestPermission: false });

  expect(result).toEqual({ status: 'undetermined' });
});

test('returns denied when the user refuses the prompt', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect(await requestPosition()).toEqual({ status: 'denied' });
});

test('does not prompt after a permanent refusal', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    status: 'denied',
    canAskAgain: false,
  });

  expect(await requestPosition()).toEqual({ status: 'denied' });
});

test('returns unavailable when location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await requestPosition()).toEqual({ status: 'unavailable' });
});

test('returns unavailable when the location provider fails', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));

  expect(await requestPosition()).toEqual({ status: 'unavailable' });
});

test('returns unavailable after 10 s without a position', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const resultPromise = requestPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await resultPromise).toEqual({ status: 'unavailable' });
});
