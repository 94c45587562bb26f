import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { buildPickedVideo } from '@guzhi/dev/fakeServer/mediaFactories';

import { createManualUploads } from '../test/createManualUploads';
import { configureClient } from './client';
import { uploadMedia } from './mediaApi';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const startUpload = async () => {
  const server = createFakeServer();
  const { transport, uploadRequests } = createManualUploads(server);
  configureClient({ transport, token: server.token });

  const options = { signal: new AbortController().signal, onProgress: () => {} };
  const filePart = transport.createFilePart(buildPickedVideo());
  const outcome = uploadMedia(filePart, options).catch((error) => error);
  await jest.advanceTimersByTimeAsync(0);
  return { outcome, request: uploadRequests[0] };
};

it('completes a 20-minute upload that keeps making progress', async () => {
  const { outcome, request } = await startUpload();

  for (let percent = 1; percent <= 100; percent += 1) {
    jest.advanceTimersByTime(12_000);
    request.reportProgress(percent / 100);
  }
  request.complete();

  expect(await outcome).toMatchObject({ type: 'video' });
});

it("disables axios's timeout, which on Android covers the whole request", async () => {
  const { request } = await startUpload();

  expect(request.timeout).toBe(0);
});

it('times out after 15 s without progress', async () => {
  const { outcome, request } = await startUpload();

  request.reportProgress(0.5);
  jest.advanceTimersByTime(15_000);

  expect(await outcome).toMatchObject({ code: 'timeout' });
});

it('allows the server 60 s after the last byte', async () => {
  const { outcome, request } = await startUpload();
  request.reportProgress(1);

  jest.advanceTimersByTime(59_000);
  expect(request.signal.aborted).toBe(false);

  jest.advanceTimersByTime(1000);
  expect(await outcome).toMatchObject({ code: 'timeout' });
});
