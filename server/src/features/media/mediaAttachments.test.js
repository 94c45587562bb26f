import { randomUUID } from 'node:crypto';

import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { describe, expect, test } from 'vitest';

import { createTestPost, createTestUser } from '../../../test/factories.js';
import { createTestImage, fetchFile, getFileStatus } from '../../../test/mediaFactories.js';
import { startTestServer } from '../../../test/testServer.js';
import { createTestVideo } from '../../../test/videoFactories.js';
import { runTransaction } from '../../db/transaction.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { DAY_MS, HOUR_MS } from '../../time.js';
import { attachMedia } from './mediaAttachments.js';
import { createMediaKey, storeFiles } from './mediaFiles.js';

const server = await startTestServer();
const author = await createTestUser(server);
const otherUser = await createTestUser(server);

const getIds = (media) => media.map(({ id }) => id);

const createImages = (imageCount) =>
  Promise.all(Array.from({ length: imageCount }, () => createTestImage(author)));

const publishMedia = (media) => createTestPost(author, { mediaIds: getIds(media) });

const getPublishErrorCode = async (media) => {
  const post = { cityId: author.cityId, body: 'Test post', mediaIds: getIds(media) };
  return (await author.api.post('/posts', post)).body.error?.code;
};

const editPost = (post, changes) => requireSuccess(author.api.patch(`/posts/${post.id}`, changes));

const getStatusesAfterJobs = async ({ url, thumbUrl }) => {
  await enqueueJob(server.db, 'deleteExpiredUploads', {});
  await server.runDueJobs();
  return [await getFileStatus(server, url), await getFileStatus(server, thumbUrl)];
};

describe('attachment', () => {
  test('attaches 9 images in the given order', async () => {
    const images = (await createImages(9)).reverse();

    expect((await publishMedia(images)).media).toEqual(images);
  });

  test('reorders and adds images in one edit', async () => {
    const [first, second, added] = await createImages(3);
    const post = await publishMedia([first, second]);

    const { media } = await editPost(post, { mediaIds: getIds([second, added, first]) });

    expect(media).toEqual([second, added, first]);
  });

  test('keeps the media when an edit omits mediaIds', async () => {
    const images = await createImages(1);

    expect((await editPost(await publishMedia(images), { body: 'Edited' })).media).toEqual(images);
  });

  test("lets another editor keep the target's media", async () => {
    const images = [await createTestImage(author), await createTestImage(otherUser)];
    const { id } = await publishMedia([images[0]]);

    await runTransaction(server, (tx) =>
      attachMedia(tx, otherUser, { type: 'post', id }, getIds(images)),
    );

    expect((await author.api.get(`/posts/${id}`)).body.media).toEqual(images);
  });

  test('refuses an unknown id', async () => {
    expect(await getPublishErrorCode([{ id: randomUUID() }])).toBe('media_not_found');
  });

  test("refuses another user's upload", async () => {
    expect(await getPublishErrorCode([await createTestImage(otherUser)])).toBe('media_not_found');
  });

  test('gives an upload to only one of two concurrent posts', async () => {
    const images = await createImages(1);

    const codes = await Promise.all([getPublishErrorCode(images), getPublishErrorCode(images)]);

    expect(codes.sort()).toEqual(['media_not_found', undefined]);
  });

  test('refuses a repeated id', async () => {
    const [image] = await createImages(1);

    expect(await getPublishErrorCode([image, image])).toBe('invalid_input');
  });

  test('refuses a video beside an image', async () => {
    const media = [await createTestVideo(author), await createTestImage(author)];

    expect(await getPublishErrorCode(media)).toBe('invalid_input');
  });

  test('refuses a video as an avatar', async () => {
    const { id } = await createTestVideo(author);

    expect((await author.api.patch('/me', { avatarId: id })).status).toBe(400);
  });

  test('accepts an avatar before onboarding', async () => {
    const newUser = await createTestUser(server, { displayName: null, cityId: null });
    const { id, thumbUrl } = await createTestImage(newUser);

    expect((await newUser.api.patch('/me', { avatarId: id })).body.avatarUrl).toBe(thumbUrl);
  });
});

describe('deletion', () => {
  test('deletes only the files of the image that an edit removes', async () => {
    const [removed, retained] = await createImages(2);

    await editPost(await publishMedia([removed, retained]), { mediaIds: [retained.id] });

    expect(await getStatusesAfterJobs(removed)).toEqual([404, 404]);
    expect(await getStatusesAfterJobs(retained)).toEqual([200, 200]);
  });

  test('deletes the files of a deleted post', async () => {
    const post = await publishMedia(await createImages(1));

    await author.api.delete(`/posts/${post.id}`);

    expect(await getStatusesAfterJobs(post.media[0])).toEqual([404, 404]);
  });

  test('deletes the files of a removed avatar', async () => {
    const [avatar] = await createImages(1);
    await requireSuccess(author.api.patch('/me', { avatarId: avatar.id }));

    await author.api.patch('/me', { avatarId: null });

    expect(await getStatusesAfterJobs(avatar)).toEqual([404, 404]);
  });

  test('deletes a stored file a day after its transaction fails', async () => {
    const key = createMediaKey('image.jpg');
    const failTransaction = () => Promise.reject(new Error('connection lost'));
    await expect(
      storeFiles(server, { [key]: import.meta.filename }, failTransaction),
    ).rejects.toThrow('connection lost');

    server.clock.advanceTime(DAY_MS);
    await server.runDueJobs();

    expect(await server.storage.getByteCount(key)).toBeNull();
  });
});

describe('expiry', () => {
  test('refuses an upload that is a day old', async () => {
    const images = await createImages(1);

    server.clock.advanceTime(DAY_MS);

    expect(await getPublishErrorCode(images)).toBe('media_not_found');
  });

  test('deletes an unattached upload after 24 hours', async () => {
    const [image] = await createImages(1);

    server.clock.advanceTime(23 * HOUR_MS);
    expect(await getStatusesAfterJobs(image)).toEqual([200, 200]);

    server.clock.advanceTime(HOUR_MS);
    expect(await getStatusesAfterJobs(image)).toEqual([404, 404]);
  });

  test('does not expire attached media', async () => {
    const post = await publishMedia(await createImages(1));

    server.clock.advanceTime(2 * DAY_MS);

    expect(await getStatusesAfterJobs(post.media[0])).toEqual([200, 200]);
  });
});

describe('POST /media/:id/copy', () => {
  test("returns an upload that outlives its source's content", async () => {
    const post = await publishMedia(await createImages(1));
    const { bytes } = await fetchFile(server, post.media[0].url);

    const copy = await requireSuccess(author.api.post(`/media/${post.media[0].id}/copy`));
    await author.api.delete(`/posts/${post.id}`);
    await server.runDueJobs();

    expect((await publishMedia([copy])).media).toEqual([copy]);
    expect((await fetchFile(server, copy.url)).bytes).toEqual(bytes);
  });

  test("refuses another user's image", async () => {
    const { id } = await createTestImage(otherUser);

    expect((await author.api.post(`/media/${id}/copy`)).body.error.code).toBe('media_not_found');
  });
});
