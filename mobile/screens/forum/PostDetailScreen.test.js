import { DEFAULT_PAGE_SIZE } from '@guzhi/contract/limits';
import { buildAppLink, buildShareUrl } from '@guzhi/contract/links';
import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { buildPost, buildUser } from '@guzhi/dev/fakeServer/factories';
import { buildReply } from '@guzhi/dev/fakeServer/forumFactories';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { navigationRef } from '../../navigation/navigationRef';
import { createPendingTransport } from '../../test/createPendingTransport';
import { renderScreen } from '../../test/renderApp';
import { fillField, pressButton } from '../../test/sessionSteps';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const viewer = buildUser();

const renderPost = async (postFields = {}, replyFields = []) => {
  const post = buildPost({ replyCount: replyFields.length, ...postFields });
  const replies = replyFields.map((fields) => buildReply({ postId: post.id, ...fields }));
  const server = createFakeServer({ user: viewer, records: { posts: [post], replies } });
  const { adapters } = await renderScreen('PostDetail', { server, params: { id: post.id } });
  await screen.findByLabelText('Your reply');
  return { post, replies, server, adapters };
};

const pressByText = async (text) => fireEventAsync.press(await screen.findByText(text));

const sendReply = async (body) => {
  await fillField('Your reply', body);
  await pressButton('Send');
};

describe('Post Detail', () => {
  test('shows its own skeleton while it loads', async () => {
    const post = buildPost();
    const server = createFakeServer({ records: { posts: [post] } });
    // Home would cache the post's card, which replaces the skeleton.
    server.failNext('GET /cities/:id/home', 'timeout');
    const transport = createPendingTransport(server, `/posts/${post.id}`);

    await renderScreen('PostDetail', { server, adapters: { transport }, params: { id: post.id } });

    expect(await screen.findByTestId('post-detail-skeleton')).toBeOnTheScreen();
  });
});

describe('Post Detail links', () => {
  const target = { type: 'post', id: buildPost().id };
  const url = buildAppLink(target);

  it('opens an external link without the Chinese text around it', async () => {
    await renderPost({ body: '详情见https://example.com/a，很好' });

    await pressByText('https://example.com/a');

    expect(openURL).toHaveBeenCalledWith('https://example.com/a');
  });

  it('opens the target of a preview card', async () => {
    await renderPost({
      body: url,
      linkPreviews: [{ ...target, url, isAvailable: true, title: 'Winter tyres' }],
    });

    await pressButton(/Winter tyres/);

    await waitFor(() => expect(navigationRef.getCurrentRoute().params).toEqual({ id: target.id }));
  });

  it('shows "Content unavailable" for a link to a missing target', async () => {
    await renderPost({ body: url, linkPreviews: [{ ...target, url, isAvailable: false }] });

    expect(await screen.findByText('Content unavailable')).toBeOnTheScreen();
  });

  it('passes the public link to the share sheet', async () => {
    const { post, adapters } = await renderPost({ title: 'Dentist?' });

    await pressButton('Share');
    await pressByText('Share to…');

    const expectedUrl = buildShareUrl(adapters.transport.apiUrl, { type: 'post', id: post.id });
    expect(adapters.shareSheet.shareLink).toHaveBeenCalledWith({
      title: 'Dentist?',
      url: expectedUrl,
    });
  });

  it('shares an untitled post without its body', async () => {
    const { adapters } = await renderPost({ title: null });

    await pressButton('Share');
    await pressByText('Share to…');

    expect(adapters.shareSheet.shareLink.mock.lastCall[0].title).toBe('A post on Guzhi');
  });

  it('shows no composer when the post returns 404', async () => {
    await renderScreen('PostDetail', { params: { id: target.id } });

    expect(await screen.findByText('Content unavailable')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your reply')).not.toBeOnTheScreen();
  });
});

describe('Post Detail replies', () => {
  it('appends a reply and empties the composer', async () => {
    await renderPost({}, [{ body: 'Answer 1' }]);

    await sendReply('Answer 2');

    await screen.findByText('2 replies');
    expect(screen.getByText('Answer 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('');
  });

  it('shows a new reply without loading the later pages', async () => {
    const { server } = await renderPost(
      {},
      Array(5 * DEFAULT_PAGE_SIZE).fill({ body: 'Old answer' }),
    );
    await screen.findAllByText('Old answer');

    await sendReply('New answer');

    expect(await screen.findByText('New answer')).toBeOnTheScreen();
    expect(server.findRequests('GET /posts/:id/replies')).toHaveLength(1);
  });

  it('sends parentId when the user answers a reply', async () => {
    const { replies } = await renderPost({}, [{ author: buildUser({ displayName: 'Lin' }) }]);

    await pressButton('Reply to Lin');
    await sendReply('Thank you');

    await screen.findByText('Thank you');
    expect(replies[1].parentId).toBe(replies[0].id);
  });

  it('reopens the keyboard on Reply when the composer already has focus', async () => {
    await renderPost({}, [{ author: buildUser({ displayName: 'Lin' }) }]);
    TextInput.prototype.isFocused.mockReturnValueOnce(true);

    await pressButton('Reply to Lin');

    expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('current');
  });

  it('keeps the typed text when sending fails', async () => {
    const { server } = await renderPost();
    server.failNext('POST /posts/:id/replies', 'timeout');

    await sendReply('Answer 1');

    expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('Answer 1');
  });

  it('stores one reply when a retry follows a lost response', async () => {
    const { server, replies } = await renderPost();
    server.failNext('POST /posts/:id/replies', 'lost_response');
    await sendReply('Answer 1');
    await screen.findByText(/took too long/);

    await sendReply('Answer 1, corrected');

    await screen.findByText('Answer 1, corrected');
    expect(replies.map((reply) => reply.body)).toEqual(['Answer 1, corrected']);
  });

  it('restores the typed text after the user backs out', async () => {
    const { post } = await renderPost();
    await fillField('Your reply', 'Half an answer');

    await pressButton('Back');
    await act(async () => navigationRef.navigate('PostDetail', { id: post.id }));

    expect(await screen.findByDisplayValue('Half an answer')).toBeOnTheScreen();
  });

  it('rejects a reply of 2,001 characters with the limit', async () => {
    await renderPost();

    await sendReply('好'.repeat(2001));

    expect(await screen.findByText('Use at most 2000 characters.')).toBeOnTheScreen();
  });

  it('shows a placeholder for a deleted reply', async () => {
    await renderPost({}, [{ status: 'deleted', body: null }]);

    expect(await screen.findByText('This reply was deleted.')).toBeOnTheScreen();
  });

  it('shows an edited reply on return to the post', async () => {
    await renderPost({}, [{ body: 'Answer 1', author: viewer }]);
    await pressButton(/^Options for/);
    await pressByText('Edit reply');

    await fireEventAsync.changeText(await screen.findByDisplayValue('Answer 1'), 'Answer 2');
    await pressButton('Save');

    expect(await screen.findByText('Answer 2')).toBeOnTheScreen();
  });

  it('asks before leaving an unsaved reply edit', async () => {
    await renderPost({}, [{ body: 'Answer 1', author: viewer }]);
    await pressButton(/^Options for/);
    await pressByText('Edit reply');

    await fireEventAsync.changeText(await screen.findByDisplayValue('Answer 1'), 'Answer 2');
    await pressButton('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('deletes a reply after confirmation', async () => {
    await renderPost({}, [{ author: viewer }]);
    await pressButton(/^Options for/);

    await pressByText('Delete reply');
    await pressButton('Delete');

    expect(await screen.findByText('No replies yet')).toBeOnTheScreen();
  });
});

describe('Post Detail author actions', () => {
  it('resolves the post when its author accepts an answer', async () => {
    await renderPost({ author: viewer }, [{}]);

    await pressButton(/^Options for/);
    await pressByText('Accept as the answer');

    expect(await screen.findByText('Accepted answer')).toBeOnTheScreen();
    expect(screen.getByText('Resolved')).toBeOnTheScreen();
  });

  it('removes a deleted post from Home', async () => {
    await renderPost({ author: viewer });
    await pressButton('More options');

    await pressByText('Delete post');
    await pressButton('Delete');

    expect(await screen.findByText('Be the first to post here')).toBeOnTheScreen();
  });

  it('offers no author actions to another user', async () => {
    await renderPost();

    await pressButton('More options');

    await screen.findByText('Copy text');
    expect(screen.queryByText(/Edit post|Delete post|Mark as resolved/)).not.toBeOnTheScreen();
  });
});
