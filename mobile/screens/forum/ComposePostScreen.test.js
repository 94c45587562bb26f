import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { buildPost, buildUser } from '@guzhi/dev/fakeServer/factories';
import { buildPickedImage } from '@guzhi/dev/fakeServer/mediaFactories';
import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '../../navigation/navigationRef';
import { renderScreen } from '../../test/renderApp';
import { fillField, pressButton } from '../../test/sessionSteps';

const renderComposer = async (options) => {
  const result = await renderScreen('ComposePost', options);
  await screen.findByLabelText('Text');
  return result;
};

const reopenComposer = async () => {
  await act(async () => navigationRef.navigate('ComposePost'));
  await screen.findByLabelText('Text');
};

const publishPost = async () => {
  await pressButton('Publish');
  await screen.findByText('Posted');
};

describe('Compose Post', () => {
  it('shows the published post in the Forum tab', async () => {
    await renderComposer();
    await fillField('Text', 'Any badminton clubs?');

    await publishPost();

    expect(navigationRef.getCurrentRoute().name).toBe('Forum');
    expect(await screen.findByText('Any badminton clubs?')).toBeOnTheScreen();
  });

  it('rejects a blank body without a request', async () => {
    const { server } = await renderComposer();
    await fillField('Text', '\u3000 ');

    await pressButton('Publish');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
    expect(server.findRequests('POST /posts')).toEqual([]);
  });

  it('publishes suggested, confirmed and unconfirmed tags', async () => {
    const server = createFakeServer({ records: { posts: [buildPost({ tags: ['housing'] })] } });
    await renderComposer({ server });
    await fillField('Text', 'Room wanted');
    await pressButton('Add tag housing');
    await fillField('Tags', 'ＵｏｆＴ，');
    await fillField('Tags', '#留学');

    await publishPost();

    expect(server.records.posts[0].tags).toEqual(['housing', 'uoft', '留学']);
  });

  it.each([
    ['a,b,c,d,e,f,', 'Choose at most 5.'],
    [`${'a'.repeat(21)},`, 'Use at most 20 characters.'],
  ])('shows the exceeded limit for the tags "%s"', async (text, expectedMessage) => {
    await renderComposer();

    await fillField('Tags', text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('sends an edit made after a lost response as an update', async () => {
    const { server } = await renderComposer();
    server.failNext('POST /posts', 'lost_response');
    await fillField('Text', 'Room wanted');
    await pressButton('Publish');
    await screen.findByText(/took too long/);

    await fillField('Text', 'Room wanted from May');
    await publishPost();

    expect(server.records.posts.map((post) => post.body)).toEqual(['Room wanted from May']);
  });

  it('creates a new post when the post of a lost response was deleted', async () => {
    const { server } = await renderComposer();
    server.failNext('POST /posts', 'lost_response');
    await fillField('Text', 'Room wanted');
    await pressButton('Publish');
    await screen.findByText(/took too long/);
    server.records.posts.pop();

    await publishPost();

    expect(server.records.posts.map((post) => post.body)).toEqual(['Room wanted']);
  });

  it('loads the full body for editing, not the preview', async () => {
    const user = buildUser();
    const post = buildPost({ author: user, body: 'The full body', bodyPreview: 'The full…' });
    const server = createFakeServer({ user, records: { posts: [post] } });
    await renderComposer({ server, params: { id: post.id } });

    await fillField('Title', 'New title');
    await pressButton('Save');

    await screen.findByText('Post updated');
    expect(server.records.posts).toMatchObject([{ title: 'New title', body: 'The full body' }]);
  });
});

describe('Compose Post draft', () => {
  it('restores text, tags and media after a restart', async () => {
    const { server, adapters, unmount } = await renderComposer();
    adapters.mediaPicker.pickImages.mockResolvedValue([buildPickedImage()]);
    await fillField('Text', 'Room for rent');
    await fillField('Tags', 'housing,');
    await pressButton('Add photos');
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
    await fillField('Text', 'Room for rent');
    await publishPost();

    await reopenComposer();

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('');
  });

  it('empties the form when the user discards the restored draft', async () => {
    await renderComposer();
    await fillField('Text', 'Room for rent');
    await pressButton('Back');
    await reopenComposer();

    await pressButton('Start over');
    await pressButton('Discard draft');

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('');
  });
});
