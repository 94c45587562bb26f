import { randomUUID } from 'node:crypto';

import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { createTestEvent } from '@guzhi/server/test/eventFactories.js';
import { createTestPost } from '@guzhi/server/test/factories.js';
import { drawImage } from '@guzhi/server/test/mediaFactories.js';
import { createTestMembers } from '@guzhi/server/test/peopleFactories.js';
import { createTestPlace } from '@guzhi/server/test/placeFactories.js';

const WRITER_COUNT = 12;

const uploadBody = new FormData();
uploadBody.append('file', new Blob([await drawImage().jpeg().toBuffer()]));

const listWrites = (writer, writerIndex, { post, place, event }) => {
  const rsvpPath = `/events/${event.id}/rsvp`;
  const newPost = {
    cityId: writer.cityId,
    body: 'Test post',
    tags: ['shared', `tag${writerIndex % 3}`],
  };
  const review = { rating: 1 + (writerIndex % 5), text: 'Test review text' };
  const writes = [
    { type: 'rsvp', method: 'PUT', path: rsvpPath },
    { type: 'post', method: 'POST', path: '/posts', body: newPost },
    {
      type: 'reply',
      method: 'POST',
      path: `/posts/${post.id}/replies`,
      body: { body: 'Test reply' },
    },
    { type: 'review', method: 'PUT', path: `/places/${place.id}/reviews/me`, body: review },
    { type: 'profile', method: 'PATCH', path: '/me', body: { school: 'Test school' } },
    { type: 'upload', method: 'POST', path: '/media', body: uploadBody },
  ];
  // Each writer starts at another type, so that every type is in flight at the kill.
  const startIndex = writerIndex % writes.length;
  const cancellations =
    writerIndex % 2 === 0 ? [{ type: 'cancellation', method: 'DELETE', path: rsvpPath }] : [];
  return [...writes.slice(startIndex), ...writes.slice(0, startIndex), ...cancellations];
};

/**
 * Writes to the same rows through both processes, and kills `server` after `killThreshold` of its
 * responses. A write that gets no response is repeated on `otherServer`. Resolves to the
 * acknowledged writes.
 */
export const killDuringWrites = async ({ server, otherServer, killThreshold }) => {
  const [host, ...writers] = await createTestMembers(server, WRITER_COUNT + 1);
  const targets = {
    post: await createTestPost(host, { body: 'Target post' }),
    place: await createTestPlace(host),
    event: await createTestEvent(server, host, { capacity: 2 }),
  };
  const acknowledgedWrites = [];
  let responseCount = 0;

  const sendWrite = async (firstServer, writer, { type, method, path, body }) => {
    const headers = { 'idempotency-key': randomUUID() };
    const sendTo = ({ getApi }) => getApi(writer).sendRequest(method, path, body, headers);
    const firstResponse = await sendTo(firstServer).catch(() => null);
    const result = await requireSuccess(firstResponse ?? sendTo(otherServer));
    const rsvpKey = `${targets.event.id}:${writer.id}`;
    acknowledgedWrites.push({ type, result, rsvpKey, wasRetried: !firstResponse });
    if (firstServer !== server) return;

    responseCount += 1;
    if (responseCount === killThreshold) await server.kill('SIGKILL');
  };

  await Promise.all(
    writers.map(async (writer, index) => {
      const firstServer = index < WRITER_COUNT / 2 ? server : otherServer;
      for (const write of listWrites(writer, index, targets)) {
        await sendWrite(firstServer, writer, write);
      }
    }),
  );
  return acknowledgedWrites;
};
