import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { buildPost, buildUser } from '@guzhi/dev/fakeServer/factories';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '../../navigation/navigationRef';
import { renderScreen } from '../../test/renderApp';

const PHOTO = {
  type: 'image',
  uri: 'file:///picker/room.jpg',
  name: 'room.jpg',
  mimeType: 'image/jpeg',
  width: 1600,
  height: 1200,
  byteCount: 300_000,
  durationMs: null,
};

const renderComposer = async (options) => {
  const result = await renderScreen('ComposePost', options);
  await screen.findByLabelText('Text');
  return result;
};

const reopenComposer = async () => {
  await act(async () => navigationRef.navigate('ComposePost'));
  await screen.findByLabelText('Text');
};

const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const pressByLabel = async (label) => fireEvent.press(await screen.findByLabelText(label));

const publishPost = async () => {
  await pressByLabel('Publish');
  await screen.findByText('Posted');
};

describe('Compose Post', () => {
  it('shows the published post in the Forum tab', async () => {
    await renderComposer();
    typeText('Text', 'Any badminton clubs?');

    await publishPost();

    expect(navigationRef.getCurrentRoute().name).toBe('Forum');
    expect(await screen.findByText('Any badminton clubs?')).toBeOnTheScreen();
  });

  it('rejects a blank body without a request', async () => {
    const { server } = await renderComposer();
    typeText('Text', '\u3000 ');

    await pressByLabel('Publish');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
    expect(server.findRequests('POST /posts')).toEqual([]);
  });

  it('publishes suggested, confirmed and unconfirmed tags', async () => {
    const server = createFakeServer({ records: { posts: [buildPost({ tags: ['housing'] })] } });
    await renderComposer({ server });
    typeText('Text', 'Room wanted');
    await pressByLabel('Add tag housing');
    typeText('Tags', 'ＵｏｆＴ，');
    typeText('Tags', '#留学');

    await publishPost();

    expect(server.records.posts[0].tags).toEqual(['housing', 'uoft', '留学']);
  });

  it.each([
    ['a,b,c,d,e,f,', 'Choose at most 5.'],
    [`${'a'.repeat(21)},`, 'Use at most 20 characters.'],
  ])('shows the exceeded limit for the tags "%s"', async (text, expectedMessage) => {
    await renderComposer();

    typeText('Tags', text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('sends an edit made after a lost response as an update', async () => {
    const { server } = await renderComposer();
    server.failNext('POST /posts', 'lost_response');
    typeText('Text', 'Room wanted');
    await pressByLabel('Publish');
    await screen.findByText(/took too long/);

    typeText('Text', 'Room wanted from May');
    await publishPost();

    expect(server.records.posts.map((post) => post.body)).toEqual(['Room wanted from May']);
  });

  it('loads the full body for editing, not the preview', async () => {
    const user = buildUser();
    const post = buildPost({ author: user, body: 'The full body', bodyPreview: 'The full…' });
    const server = createFakeServer({ user, records: { posts: [post] } });
    await renderComposer({ server, params: { id: post.id } });

    typeText('Title', 'New title');
    await pressByLabel('Save');

    await screen.findByText('Post updated');
    expect(server.records.posts).toMatchObject([{ title: 'New title', body: 'The full body' }]);
  });
});

describe('Compose Post draft', () => {
  it('restores text, tags and media after a restart', async () => {
    const { server, adapters, unmount } = await renderComposer();
    adapters.mediaPicker.pickImages.mockResolvedValue([PHOTO]);
    typeText('Text', 'Room for rent');
    typeText('Tags', 'housing,');
    await pressByLabel('Add photos');
    await screen.findByLabelText(/^Remove photo/);

    unmount();
    await renderComposer({ server, adapters });
    await publishPost();

    expect(server.records.posts).toMatchObject([
      { body: 'Room for rent', tags: ['housing'], mediaCount: 1 },
    ]);
  });

  it('opens empty after publishing', async () => {
    await renderComposer();
    typeText('Text', 'Room for rent');
    await publishPost();

    await reopenComposer();

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('');
  });

  it('empties the form when the user discards the restored draft', async () => {
    await renderComposer();
    typeText('Text', 'Room for rent');
    await pressByLabel('Back');
    await reopenComposer();

    await pressByLabel('Start over');
    await pressByLabel('Discard draft');

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('');
  });
});
