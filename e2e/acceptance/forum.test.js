import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { fireEvent, screen } from '@testing-library/react-native';

import { createUser } from '../support/backend.js';
import { fillField, launchApp, openTab, pressButton } from './support/app.js';

const videoDirectory = mkdtempSync(path.join(tmpdir(), 'guzhi-videos-'));

afterAll(() => rmSync(videoDirectory, { recursive: true }));

/** Encodes a real video, and describes it as the media picker does. */
const createPickedVideo = (durationSec) => {
  const name = `${durationSec}.mp4`;
  const filePath = path.join(videoDirectory, name);
  const source = `testsrc=size=160x90:rate=1:duration=${durationSec},format=yuv420p`;
  execFileSync('ffmpeg', ['-y', '-v', 'error', '-f', 'lavfi', '-i', source, filePath]);
  return {
    type: 'video',
    uri: `file://${filePath}`,
    name,
    mimeType: 'video/mp4',
    width: 160,
    height: 90,
    byteCount: statSync(filePath).size,
    durationMs: durationSec * 1000,
  };
};

const startPost = async (user, body) => {
  const app = await launchApp({ user });
  await openTab('Forum');
  await pressButton('Write a post');
  await fillField('Text', body);
  return app;
};

const attachVideo = async ({ adapters }, video) => {
  adapters.mediaPicker.pickVideo.mockResolvedValue(video);
  await pressButton('Add video');
};

const getFeed = async (user) =>
  (await requireSuccess(user.api.get(`/posts?cityId=${user.cityId}`))).items;

test("a question in Chinese receives another member's answer", async () => {
  const question = '北约克有说普通话的牙医吗？';
  const answer = '有，Finch 站旁边的李医生。';
  const author = await createUser();
  const replier = await createUser({ cityId: author.cityId });

  const authorApp = await startPost(author, question);
  await pressButton('Publish');
  await screen.findByText(question);
  authorApp.unmount();

  const replierApp = await launchApp({ user: replier });
  await openTab('Forum');
  await pressButton(question);
  await fillField('Your reply', answer);
  await pressButton('Send');
  await screen.findByText(answer);
  replierApp.unmount();

  await launchApp({ user: author });
  await openTab('Forum');
  await pressButton('1 reply');
  expect(await screen.findByText(answer)).toBeOnTheScreen();
});

test('a double tap on Publish creates one post', async () => {
  const author = await createUser();
  await startPost(author, 'Room wanted');

  fireEvent.press(screen.getByLabelText('Publish'));
  fireEvent.press(screen.getByLabelText('Publish'));

  await screen.findByText('Posted');
  expect(await getFeed(author)).toHaveLength(1);
});

test('check 5: a published 2-minute video with 2 tags plays inline in the feed', async () => {
  const author = await createUser();
  const app = await startPost(author, 'Sunset at the lake');
  await attachVideo(app, createPickedVideo(120));
  await fillField('Tags', '摄影，Weekend');

  await pressButton('Publish');
  await pressButton('Play video');

  expect(await screen.findByTestId('video-view')).toHaveProp('isPlaying', true);
  expect(screen.getByRole('link', { name: '#摄影' })).toBeOnTheScreen();
  expect(await getFeed(author)).toMatchObject([
    { tags: ['摄影', 'weekend'], media: [{ type: 'video', durationSec: 120 }] },
  ]);
});

test('check 6: a 4-minute video is rejected with its length', async () => {
  const author = await createUser();
  const app = await startPost(author, 'The whole concert');

  await attachVideo(app, createPickedVideo(240));

  expect(await screen.findByText(/This video is 4:00 long.*up to 3 minutes/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Remove video')).not.toBeOnTheScreen();
  expect(await getFeed(author)).toEqual([]);
});

test('check 6: the server rejects a 4-minute video whose duration the picker omits', async () => {
  const author = await createUser();
  const app = await startPost(author, 'The whole concert');
  await attachVideo(app, { ...createPickedVideo(240), durationMs: null });
  await screen.findByText('Failed');

  await pressButton('Publish');

  await screen.findByRole('button', { name: 'Publish', busy: false });
  expect(screen.getAllByText('Videos can be up to 3 minutes long.')[0]).toBeOnTheScreen();
  expect(await getFeed(author)).toEqual([]);
});
