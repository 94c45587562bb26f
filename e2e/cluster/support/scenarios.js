import { request as createRequest } from 'node:http';

import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { createEventFixture } from '@guzhi/server/test/eventFactories.js';
import { createTestPost } from '@guzhi/server/test/factories.js';
import { drawImage, uploadFile } from '@guzhi/server/test/mediaFactories.js';
import { createTestVideo } from '@guzhi/server/test/videoFactories.js';

export const SERVICE_UNAVAILABLE = {
  status: 503,
  body: { error: { code: 'service_unavailable' } },
};

/** Resolves to the response of each of `servers`. */
export const uploadImageToEach = async (servers, user) => {
  const bytes = await drawImage().jpeg().toBuffer();
  return Promise.all(servers.map(({ getApi }) => uploadFile({ api: getApi(user) }, bytes)));
};

/** Cancels an event, which enqueues one mail. Resolves to its recipient. */
export const enqueueTestMail = async (server) => {
  const { path, host, attendees } = await createEventFixture(server, { attendeeCount: 1 });
  await requireSuccess(host.api.post(`${path}/cancel`));
  return attendees[0];
};

/** Posts a video that needs transcoding, after which `getVideoUrl` differs from `originalUrl`. */
export const enqueueTestTranscoding = async (author) => {
  const video = await createTestVideo(author, { codec: 'mpeg4' });
  const post = await createTestPost(author, { mediaIds: [video.id] });
  const getVideoUrl = async () => (await author.api.get(`/posts/${post.id}`)).body.media[0].url;
  return { originalUrl: video.url, getVideoUrl };
};

/** Starts a POST whose body the caller writes. The server may reset it, so errors are ignored. */
export const openRequest = (server, user, path, headers) =>
  createRequest(`${server.baseUrl}${path}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${user.token}`, ...headers },
  }).on('error', () => {});

export const MULTIPART_SUFFIX = '\r\n--boundary--\r\n';

/** Sends `bytes` as the start of a file. The upload stalls until it ends with `MULTIPART_SUFFIX`. */
export const startUpload = async (server, user, bytes) => {
  const headers = { 'content-type': 'multipart/form-data; boundary=boundary' };
  const request = openRequest(server, user, '/media', headers);
  request.write('--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
  await new Promise((resolve) => request.write(bytes, resolve));
  return request;
};
