import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError } from './ApiError';
import { createDraftController } from './createDraftController';

const PAYLOAD = { body: '请问哪里可以换驾照？' };
const TIMEOUT_ERROR = new ApiError({ code: 'timeout' });
const RATE_LIMIT_ERROR = new ApiError({ code: 'rate_limited', status: 429 });

const createController = (overrides) =>
  createDraftController({
    userId: 'author',
    kind: 'post:new',
    onStorageError: jest.fn(),
    ...overrides,
  });

let controller;

beforeEach(() => {
  jest.useFakeTimers();
  controller = createController();
  controller.save(PAYLOAD);
});

afterEach(() => jest.clearAllTimers());

describe('storage', () => {
  test('writes a saved payload after the delay', async () => {
    await jest.runAllTimersAsync();

    expect(await createController().load()).toEqual(PAYLOAD);
  });

  test('flush writes before the delay has passed', async () => {
    controller.flush();

    expect(await createController().load()).toEqual(PAYLOAD);
  });

  test("does not load another account's draft", async () => {
    controller.flush();

    expect(await createController({ userId: 'viewer' }).load()).toBeNull();
  });

  test('clear cancels a pending write', async () => {
    await controller.clear();
    await jest.runAllTimersAsync();

    expect(await createController().load()).toBeNull();
  });

  test.each([
    ['another format version', JSON.stringify({ version: 2, payload: PAYLOAD })],
    ['invalid JSON', '{"version":'],
  ])('loads null from a draft with %s', async (_description, json) => {
    await AsyncStorage.setItem('guzhi.draft.author.post:new', json);

    expect(await createController().load()).toBeNull();
  });
});

describe('submit', () => {
  let requests;

  beforeEach(() => {
    requests = { create: jest.fn(async () => 'created'), update: jest.fn(async () => 'updated') };
  });

  const submitWithFailure = async (error) => {
    requests.create.mockRejectedValueOnce(error);
    await expect(controller.submit(requests)).rejects.toBe(error);
  };

  const countDistinctKeys = () =>
    new Set(requests.create.mock.calls.map(([{ headers }]) => headers['Idempotency-Key'])).size;

  test('sends no update after a first attempt', async () => {
    expect(await controller.submit(requests)).toBe('created');
  });

  test('deletes the draft on success', async () => {
    await controller.submit(requests);

    expect(await createController().load()).toBeNull();
  });

  test('keeps the draft on failure', async () => {
    await submitWithFailure(TIMEOUT_ERROR);

    expect(await createController().load()).toEqual(PAYLOAD);
  });

  test('reuses the key after a timeout and a restart', async () => {
    await submitWithFailure(TIMEOUT_ERROR);
    const restartedController = createController();
    await restartedController.load();

    await restartedController.submit(requests);

    expect(countDistinctKeys()).toBe(1);
  });

  test('sends an update when an earlier attempt timed out', async () => {
    await submitWithFailure(TIMEOUT_ERROR);

    expect(await controller.submit(requests)).toBe('updated');
  });

  test('sends no update when the earlier attempt was refused', async () => {
    await submitWithFailure(RATE_LIMIT_ERROR);

    expect(await controller.submit(requests)).toBe('created');
  });

  test('keeps the key of a timed-out attempt when a later one is refused', async () => {
    await submitWithFailure(TIMEOUT_ERROR);
    await submitWithFailure(RATE_LIMIT_ERROR);

    await controller.submit(requests);

    expect(countDistinctKeys()).toBe(1);
  });

  test('creates again with a new key when a retry returns 404', async () => {
    await submitWithFailure(TIMEOUT_ERROR);
    requests.create.mockRejectedValueOnce(new ApiError({ code: 'not_found', status: 404 }));

    await controller.submit(requests);

    expect(countDistinctKeys()).toBe(2);
  });

  test('sends one key for two concurrent calls', async () => {
    await Promise.all([controller.submit(requests), controller.submit(requests)]);

    expect(countDistinctKeys()).toBe(1);
  });

  test('uses a new key for the next resource', async () => {
    await controller.submit(requests);
    await controller.submit(requests);

    expect(countDistinctKeys()).toBe(2);
  });

  test('publishes when the device storage is full', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

    expect(await controller.submit(requests)).toBe('created');
  });
});
