import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { createTestPost, createTestUser } from '../../../test/factories.js';
import {
  fetchFile,
  getFileStatus,
  getStrongestChannel,
  listStoredKeys,
  uploadFile,
} from '../../../test/mediaFactories.js';
import { startTestServer } from '../../../test/testServer.js';
import {
  addRotationFlag,
  createTestVideo,
  encodeVideo,
  probeStreams,
} from '../../../test/videoFactories.js';
import { DAY_MS } from '../../time.js';

const IPHONE_HDR_OPTIONS = {
  codec: 'libx265',
  pixelFormat: 'yuv420p10le',
  extraArguments: '-color_trc arib-std-b67 -color_primaries bt2020 -colorspace bt2020nc'.split(' '),
};

const server = await startTestServer();
const author = await createTestUser(server);
const hevcBytes = await encodeVideo({ codec: 'libx265' });

const downloadBytes = async (url) => (await fetchFile(server, url)).bytes;

const publishVideo = async (bytes) => {
  const upload = await requireSuccess(uploadFile(author, bytes));
  return { upload, post: await createTestPost(author, { mediaIds: [upload.id] }) };
};

const getVideoAfterJobs = async (post) => {
  await server.runDueJobs();
  return (await requireSuccess(author.api.get(`/posts/${post.id}`))).media[0];
};

describe('upload', () => {
  test('remuxes a QuickTime file to fast-start MP4', async () => {
    const { headers, bytes } = await fetchFile(server, (await createTestVideo(author)).url);

    expect(headers['content-type']).toBe('video/mp4');
    expect(bytes.toString('latin1').match(/ftypisom|moov|mdat/g)).toEqual([
      'ftypisom',
      'moov',
      'mdat',
    ]);
  });

  test('accepts a few frames over 3 minutes', async () => {
    const video = await createTestVideo(author, { durationSec: 180.25, frameRate: 4 });

    expect(video).toMatchObject({ type: 'video', durationSec: 180, width: 320, height: 180 });
  });

  test('returns video_too_long for 181 seconds', async () => {
    const { status, body } = await uploadFile(author, await encodeVideo({ durationSec: 181 }));

    expect([status, body.error.code]).toEqual([400, 'video_too_long']);
  });

  test('accepts a video with the name and MIME type of an image', async () => {
    const { body } = await uploadFile(author, await encodeVideo(), {
      name: 'photo.jpg',
      type: 'image/jpeg',
    });

    expect(body.type).toBe('video');
  });

  test('returns 415 for a codec outside the allow-list', async () => {
    const bytes = await encodeVideo({ codec: 'mjpeg', pixelFormat: 'yuvj420p' });

    expect((await uploadFile(author, bytes)).status).toBe(415);
  });

  test('returns invalid_media for a file with only sound', async () => {
    const bytes = await encodeVideo({ audioCodec: 'aac', extraArguments: ['-vn'] });

    expect((await uploadFile(author, bytes)).body.error.code).toBe('invalid_media');
  });

  test.each([
    ['last', []],
    ['first', ['-movflags', '+faststart']],
  ])('returns invalid_media for a truncated file whose index is %s', async (_, extraArguments) => {
    const bytes = await encodeVideo({ durationSec: 5, audioCodec: 'aac', extraArguments });

    const { body } = await uploadFile(author, bytes.subarray(0, bytes.length / 2));

    expect(body.error.code).toBe('invalid_media');
  });

  test.each([
    ['a location atom', '-metadata location=+43.6532-079.3832/'],
    [
      "Apple's location key",
      '-movflags use_metadata_tags -metadata com.apple.quicktime.location.ISO6709=+43.6532-079.3832/',
    ],
  ])('removes %s', async (_, locationArguments) => {
    const bytes = await encodeVideo({ extraArguments: locationArguments.split(' ') });

    const { url } = await requireSuccess(uploadFile(author, bytes));

    // In MP4, ffmpeg would write the location as a binary `loci` atom.
    const locationPattern = /43\.6532|loci/;
    expect(bytes.toString('latin1')).toMatch(locationPattern);
    expect((await downloadBytes(url)).toString('latin1')).not.toMatch(locationPattern);
  });

  test('removes data tracks', async () => {
    const bytes = await encodeVideo({
      frameRate: 25,
      extraArguments: ['-timecode', '01:00:00:00'],
    });

    const { url } = await requireSuccess(uploadFile(author, bytes));

    expect(await probeStreams(bytes)).toMatchObject([{}, { codec_type: 'data' }]);
    expect(await probeStreams(await downloadBytes(url))).toMatchObject([{ codec_type: 'video' }]);
  });

  test.each(['aac', 'pcm_s16le'])('keeps %s sound as AAC', async (audioCodec) => {
    const { url } = await createTestVideo(author, { audioCodec });

    expect(await probeStreams(await downloadBytes(url))).toMatchObject([{}, { codec_name: 'aac' }]);
  });

  test('gives a rotated video upright dimensions, thumbnail and playback', async () => {
    const video = await requireSuccess(uploadFile(author, addRotationFlag(await encodeVideo())));

    const thumbnail = await downloadBytes(video.thumbUrl);
    const [stream] = await probeStreams(await downloadBytes(video.url));
    expect(video).toMatchObject({ width: 180, height: 320 });
    expect(await getStrongestChannel(thumbnail, { left: 170, top: 10 })).toBe('red');
    expect(await getStrongestChannel(thumbnail, { left: 10, top: 310 })).toBe('blue');
    expect(stream.side_data_list).toMatchObject([{ rotation: -90 }]);
  });
});

describe('transcoding', () => {
  test('leaves H.264 at 720p under its key', async () => {
    const { upload, post } = await publishVideo(await encodeVideo({ width: 720, height: 1280 }));

    expect((await getVideoAfterJobs(post)).url).toBe(upload.url);
  });

  test('reduces rotated 1080p to upright 720p', async () => {
    const { post } = await publishVideo(
      addRotationFlag(await encodeVideo({ width: 1920, height: 1080 })),
    );

    const video = await getVideoAfterJobs(post);

    const [stream] = await probeStreams(await downloadBytes(video.url));
    expect(video).toMatchObject({ width: 720, height: 1280 });
    expect(stream).toMatchObject({ width: 720, height: 1280 });
    expect(stream.side_data_list).toBeUndefined();
  });

  test('converts 10-bit HDR HEVC to 8-bit SDR H.264', async () => {
    const { post } = await publishVideo(await encodeVideo(IPHONE_HDR_OPTIONS));

    const { url } = await getVideoAfterJobs(post);

    expect(await probeStreams(await downloadBytes(url))).toMatchObject([
      { codec_name: 'h264', pix_fmt: 'yuv420p', color_transfer: 'bt709' },
    ]);
  });

  test('serves the original unchanged 6 days after transcoding', async () => {
    const { upload, post } = await publishVideo(hevcBytes);
    const originalBytes = await downloadBytes(upload.url);
    await getVideoAfterJobs(post);

    server.clock.advanceTime(6 * DAY_MS);
    await server.runDueJobs();

    expect(await downloadBytes(upload.url)).toEqual(originalBytes);
  });

  test('deletes only the original 7 days after transcoding', async () => {
    const { upload, post } = await publishVideo(hevcBytes);
    const video = await getVideoAfterJobs(post);

    server.clock.advanceTime(7 * DAY_MS);
    await server.runDueJobs();

    expect(await getFileStatus(server, upload.url)).toBe(404);
    expect(await getFileStatus(server, video.url)).toBe(200);
  });

  test('deletes the original and the transcoded file with their post', async () => {
    const expectedKeys = await listStoredKeys(server);
    const { post } = await publishVideo(hevcBytes);
    await server.runDueJobs();

    await requireSuccess(author.api.delete(`/posts/${post.id}`));
    await server.runDueJobs();

    expect(await listStoredKeys(server)).toEqual(expectedKeys);
  });

  test('leaves no file when the post is deleted during transcoding', async () => {
    const expectedKeys = await listStoredKeys(server);
    const { post } = await publishVideo(hevcBytes);
    const { transcodeVideo } = server.videoProcessor;
    const transcodeSpy = vi.spyOn(server.videoProcessor, 'transcodeVideo');
    onTestFinished(() => transcodeSpy.mockRestore());
    transcodeSpy.mockImplementation(async (...args) => {
      await requireSuccess(author.api.delete(`/posts/${post.id}`));
      await transcodeVideo(...args);
    });

    await server.runDueJobs();

    expect(await listStoredKeys(server)).toEqual(expectedKeys);
  });
});
