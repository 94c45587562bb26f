import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { createUser } from '../support/backend.js';
import { launchApp, openTab, pressButton } from './support/app.js';

const createPost = (author, body) =>
  requireSuccess(author.api.post('/posts', { cityId: author.cityId, body }));

// Screens that are mounted but not in front count too.
const queryEveryScreen = (text) => screen.queryAllByText(text, { includeHiddenElements: true });

test("check 9: a blocked user's posts, replies and profile no longer appear", async () => {
  const viewer = await createUser();
  const blockedUser = await createUser({
    cityId: viewer.cityId,
    displayName: 'User B',
    visibleInPeople: true,
  });
  const ownPost = await createPost(viewer, 'Post by the viewer');
  await createPost(blockedUser, 'Post by User B');
  await requireSuccess(
    blockedUser.api.post(`/posts/${ownPost.id}/replies`, { body: 'Reply by User B' }),
  );
  await launchApp({ user: viewer });
  await openTab('People');
  await screen.findByText('User B');
  await openTab('Forum');
  await pressButton(/Post by the viewer/);
  await screen.findByText('Reply by User B');
  await pressButton('Back');

  await pressButton(/Post by User B/);
  await pressButton('More options');
  await pressButton('Block this member');
  await pressButton('Block');

  await waitFor(() => expect(queryEveryScreen(/User B/).length).toBe(0));
  await pressButton(/Post by the viewer/);
  await screen.findByText('No replies yet');
  await pressButton('Back');
  await openTab('People');
  expect(queryEveryScreen(/User B/)).toHaveLength(0);
  expect((await viewer.api.get(`/users/${blockedUser.id}`)).status).toBe(404);
});

test('check 10: a post with three reporters leaves the feed and enters the Moderation Queue', async () => {
  const author = await createUser();
  const { cityId } = author;
  const [viewer, ...earlierReporters] = await Promise.all(
    [1, 2, 3].map(() => createUser({ cityId })),
  );
  const post = await createPost(author, 'Reported post');
  for (const reporter of earlierReporters) {
    await requireSuccess(
      reporter.api.post('/reports', { targetType: 'post', targetId: post.id, reason: 'scam' }),
    );
  }
  const { unmount } = await launchApp({ user: viewer });
  await openTab('Forum');
  await pressButton(/Reported post/);

  await pressButton('More options');
  await pressButton('Report');
  await userEvent.press(await screen.findByRole('radio', { name: /Scam or fraud/ }));
  await pressButton('Send report');

  await waitFor(() => expect(queryEveryScreen(/Reported post/).length).toBe(0));
  unmount();
  await launchApp({ user: await createUser({ cityId, role: 'moderator' }) });
  await pressButton('Account');
  await pressButton(/Moderation Queue/);
  // The queue spans all cities, so it also has the item of the other platform's run.
  const queueItem = within(await screen.findByTestId(`queue-item-${post.id}`));
  expect(queueItem.getByText('Reported post')).toBeOnTheScreen();
  expect(queueItem.getByText('Scam or fraud × 3')).toBeOnTheScreen();
});
