import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { buildPost } from '@guzhi/dev/fakeServer/factories';
import { buildImage } from '@guzhi/dev/fakeServer/mediaFactories';
import { buildLoggedAction, buildQueueItem } from '@guzhi/dev/fakeServer/safetyFactories';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderScreen } from '../../test/renderApp';
import { fillField, pressButton } from '../../test/sessionSteps';

const createModeratorServer = (records) =>
  createFakeServer({ user: { role: 'moderator' }, records });

const openQueue = async (item, records) => {
  const server = createModeratorServer({ queueItems: [item], ...records });
  await renderScreen('ModerationQueue', { server });
  return server;
};

const getSentAction = (server) => server.findRequests('POST /moderation/actions')[0].body;

test("shows a deleted post as reported, with its photo, reasons and the author's record", async () => {
  const reportedVersions = [{ title: null, text: 'Original text', media: [buildImage()] }];

  await openQueue(buildQueueItem({ content: null, reportedVersions }));

  expect(await screen.findByText('Original text')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /View photo/ })).toBeOnTheScreen();
  expect(screen.getByText('Spam or advertising × 2')).toBeOnTheScreen();
  expect(screen.getByText('Reported 4× · Hidden 1× · Suspended 0×')).toBeOnTheScreen();
});

test("dismisses in one tap, with the item's version", async () => {
  const server = await openQueue(buildQueueItem({ version: 2 }));

  await pressButton('Dismiss');

  await screen.findByText('All caught up');
  expect(getSentAction(server)).toMatchObject({ action: 'dismiss', version: 2 });
});

test("suspends with the reporters' reason, a note and all content hidden", async () => {
  const server = await openQueue(buildQueueItem());
  await pressButton('Suspend');

  await fireEventAsync.press(await screen.findByRole('radio', { name: 'All their content' }));
  await fillField('Note to the author', 'Test note');
  await pressButton('Suspend account');

  await screen.findByText('All caught up');
  expect(getSentAction(server)).toMatchObject({
    action: 'suspend',
    reason: 'spam',
    note: 'Test note',
    hideScope: 'all',
  });
});

test('tells the moderator when another one acted first', async () => {
  const server = await openQueue(buildQueueItem());
  server.failNext('POST /moderation/actions', 'already_resolved');

  await pressButton('Dismiss');

  expect(await screen.findByText('Another moderator has just handled this.')).toBeOnTheScreen();
});

test('reverses a hide from the log', async () => {
  const item = buildQueueItem({ hiddenBy: 'moderator', allowedActions: ['restore'] });
  const server = await openQueue(item, {
    moderationLog: [buildLoggedAction({ targetId: item.targetId })],
  });
  await fireEventAsync.press(await screen.findByRole('tab', { name: 'Log' }));
  await pressButton(/Other Moderator/);

  await pressButton('Restore');
  await pressButton('Restore content');

  await screen.findByText('Content restored');
  expect(getSentAction(server)).toMatchObject({ action: 'restore', targetId: item.targetId });
});

test("hides an unreported post from the post's menu", async () => {
  const post = buildPost();
  const server = createModeratorServer({
    posts: [post],
    queueItems: [buildQueueItem({ targetId: post.id, reasons: [], defaultReason: 'other' })],
  });
  await renderScreen('PostDetail', { server, params: { id: post.id } });
  await pressButton('More options');
  await pressButton('Moderate');

  await pressButton('Hide');
  await pressButton('Hide content');

  await screen.findByText('Content hidden');
  expect(getSentAction(server)).toMatchObject({
    action: 'hide',
    targetId: post.id,
    reason: 'other',
  });
});
