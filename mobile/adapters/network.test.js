import { NativeModules } from 'react-native';

import { createNetwork } from './network';

// jest-expo mocks only the native module, so NetInfo's own reachability check runs.
const getCurrentState = jest.spyOn(NativeModules.RNCNetInfo, 'getCurrentState');

const listener = jest.fn();
let unsubscribe;

const subscribeToNetwork = async ({ nativeState, healthStatus }) => {
  getCurrentState.mockResolvedValue({ type: 'cellular', ...nativeState });
  global.fetch = jest.fn(async () => ({ status: healthStatus }));
  unsubscribe = createNetwork({ apiUrl: 'https://guzhi.example' }).subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
};

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  unsubscribe();
  listener.mockClear();
  jest.clearAllTimers();
});

test("probes the API's /health", async () => {
  await subscribeToNetwork({ nativeState: { isConnected: true }, healthStatus: 200 });

  expect(fetch).toHaveBeenCalledWith('https://guzhi.example/health', expect.anything());
});

test("never reports offline when only the system's own probe fails", async () => {
  await subscribeToNetwork({
    nativeState: { isConnected: true, isInternetReachable: false },
    healthStatus: 200,
  });

  expect(listener).toHaveBeenCalledWith(true);
  expect(listener).not.toHaveBeenCalledWith(false);
});

test('reports offline when /health returns 503', async () => {
  await subscribeToNetwork({ nativeState: { isConnected: true }, healthStatus: 503 });

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('reports offline without a connection', async () => {
  await subscribeToNetwork({ nativeState: { isConnected: false } });

  expect(listener).toHaveBeenLastCalledWith(false);
});
