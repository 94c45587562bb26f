import axios from 'axios';
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createNetwork } from './network';

// jest-expo mocks only the native module, so NetInfo's JavaScript runs.
jest.spyOn(NativeModules.RNCNetInfo, 'getCurrentState').mockResolvedValue({ isConnected: true });

const sendProbe = jest.spyOn(axios, 'head');
const listener = jest.fn();
let unsubscribe;

const emitNativeState = (state) => {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  return jest.advanceTimersByTimeAsync(0);
};

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  sendProbe.mockResolvedValue({ status: 200 });
  unsubscribe = createNetwork({ apiUrl: 'https://guzhi.example' }).subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => unsubscribe());

test("reports online when the API's /health answers", () => {
  expect(sendProbe).toHaveBeenCalledWith('https://guzhi.example/health', expect.anything());
  expect(listener).toHaveBeenLastCalledWith(true);
});

test("never reports offline when only Android's own probe fails", async () => {
  await emitNativeState({ isConnected: true, isInternetReachable: false });

  expect(listener).not.toHaveBeenCalledWith(false);
});

test('reports offline when the connection ends', async () => {
  await emitNativeState({ isConnected: false });

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('ignores a probe that answers after the connection ended', async () => {
  await Promise.all([
    emitNativeState({ isConnected: true }),
    emitNativeState({ isConnected: false }),
  ]);

  expect(listener).toHaveBeenLastCalledWith(false);
});

describe('after a failed probe', () => {
  beforeEach(async () => {
    sendProbe.mockRejectedValueOnce(new Error('Network Error'));
    await jest.advanceTimersByTimeAsync(60_000);
  });

  test('reports offline', () => {
    expect(listener).toHaveBeenLastCalledWith(false);
  });

  test('reports online when the retry 5 s later succeeds', async () => {
    await jest.advanceTimersByTimeAsync(5000);

    expect(listener).toHaveBeenLastCalledWith(true);
  });
});

test('stops probing after unsubscribe', async () => {
  sendProbe.mockClear();

  unsubscribe();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sendProbe).not.toHaveBeenCalled();
});
