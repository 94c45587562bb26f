import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { describe, expect, it, vi } from 'vitest';

import { createTestUsers } from '../../../test/factories.js';
import { createTestImage, getFileStatus } from '../../../test/mediaFactories.js';
import {
  applyTestAction,
  createTestModerator,
  createTestReports,
  createTestTarget,
  findQueueItem,
} from '../../../test/moderationFactories.js';
import { startTestServer } from '../../../test/testServer.js';
import { createTestVideo } from '../../../test/videoFactories.js';
import { DAY_MS, MINUTE_MS } from '../../time.js';
import { deleteExpiredUploads } from '../media/mediaAttachments.js';
import { transcodeVideo } from '../media/transcodeService.js';
import { deleteExpiredReportMedia } from './reportService.js';

const server = await startTestServer();
const moderator = await createTestModerator(server);

const createPostWithMedia = async (createMedia = createTestImage) => {
  const [author, viewer] = await createTestUsers(server, 2);
  const upload = await createMedia(author);
  const target = await createTestTarget(server, author, 'post', { mediaIds: [upload.id] });
  return { author, viewer, upload, target, path: `/posts/${target.id}` };
};

const getPostMedia = async (user, path) => (await requireSuccess(user.api.get(path))).media[0];

const getFileStatuses = (urls) => Promise.all(urls.map((url) => getFileStatus(server, url)));

describe.each([
  ['edits', (author, path) => author.api.patch(path, { body: 'Edited', mediaIds: [] })],
  ['deletes', (author, path) => author.api.delete(path)],
])('when the author %s a reported post', (_, changePost) => {
  const createChangedPost = async () => {
    const fixture = await createPostWithMedia();
    await createTestReports([fixture.viewer], fixture.target);
    await requireSuccess(changePost(fixture.author, fixture.path));
    await server.runDueJobs();
    const [reportedVersion] = (await findQueueItem(moderator, fixture.target)).reportedVersions;
    return { ...fixture, reportedVersion, retainedUrl: reportedVersion.media[0].url };
  };

  const runCleanupAfter = async (durationMs) => {
    server.clock.advanceTime(durationMs);
    await deleteExpiredReportMedia(server);
    await deleteExpiredUploads(server);
    await server.runDueJobs();
  };

  it('the queue shows the reported text', async () => {
    expect((await createChangedPost()).reportedVersion.text).toBe('Test post');
  });

  it("the photo is served only at the queue's URL", async () => {
    const { upload, retainedUrl } = await createChangedPost();

    expect(await getFileStatuses([upload.url, retainedUrl])).toEqual([404, 200]);
  });

  it('the photo is deleted when the report is resolved', async () => {
    const { target, retainedUrl } = await createChangedPost();

    await applyTestAction(moderator, target, 'dismiss');
    await server.runDueJobs();

    expect(await getFileStatus(server, retainedUrl)).toBe(404);
  });

  it('the photo of an open report is deleted after 30 days', async () => {
    const { retainedUrl } = await createChangedPost();

    await runCleanupAfter(29 * DAY_MS);
    expect(await getFileStatus(server, retainedUrl)).toBe(200);

    await runCleanupAfter(DAY_MS);
    expect(await getFileStatus(server, retainedUrl)).toBe(404);
  });
});

describe("a moderator's hide", () => {
  it.each([
    ['hide', {}],
    ['suspend', { hideScope: 'all' }],
  ])('by %s ends the URLs that members were given', async (action, fields) => {
    const { upload, target } = await createPostWithMedia();

    await applyTestAction(moderator, target, action, fields);

    expect(await getFileStatuses([upload.url, upload.thumbUrl])).toEqual([404, 404]);
  });

  it('leaves the author and moderators working URLs', async () => {
    const { author, target, path } = await createPostWithMedia();

    await applyTestAction(moderator, target, 'hide');

    const { body: item } = await moderator.api.get(`/moderation/targets/post/${target.id}`);
    const { thumbUrl } = await getPostMedia(author, path);
    expect(await getFileStatuses([item.content.media[0].url, thumbUrl])).toEqual([200, 200]);
  });

  it('gives members working URLs after a restore', async () => {
    const { viewer, target, path } = await createPostWithMedia();
    await createTestReports([viewer], target);
    await applyTestAction(moderator, target, 'hide');

    await applyTestAction(moderator, target, 'restore');
    server.clock.advanceTime(2 * DAY_MS);
    await server.runDueJobs();

    expect(await getFileStatus(server, (await getPostMedia(viewer, path)).url)).toBe(200);
  });

  it("ends the URL of a transcoded video's original", async () => {
    const { viewer, upload, target, path } = await createPostWithMedia(createTestVideo);
    await transcodeVideo(server, { mediaId: upload.id });
    const urls = [upload.url, (await getPostMedia(viewer, path)).url];
    expect(await getFileStatuses([...new Set(urls)])).toEqual([200, 200]);

    await applyTestAction(moderator, target, 'hide');

    expect(await getFileStatuses(urls)).toEqual([404, 404]);
  });

  it('ends the URLs by a job when storage fails during the request', async () => {
    const { upload, target } = await createPostWithMedia();
    vi.spyOn(server.storage, 'openReadStream').mockRejectedValueOnce(new Error('storage failed'));
    vi.spyOn(server.logger, 'error').mockImplementationOnce(() => {});
    await applyTestAction(moderator, target, 'hide');
    expect(await getFileStatus(server, upload.url)).toBe(200);

    server.clock.advanceTime(MINUTE_MS);
    await server.runDueJobs();

    expect(await getFileStatus(server, upload.url)).toBe(404);
  });
});
