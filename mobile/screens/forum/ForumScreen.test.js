import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { buildPost, buildUser } from '@guzhi/dev/fakeServer/factories';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../navigation/navigationRef';
import { renderScreen } from '../../test/renderApp';

const renderForum = (posts, user) =>
  renderScreen('Forum', { server: createFakeServer({ user, records: { posts } }) });

describe('Forum', () => {
  it('shows the author, preview, tags and reply count on a card', async () => {
    await renderForum([buildPost({ body: 'Room for rent', tags: ['housing'], replyCount: 3 })]);

    expect(await screen.findByText('Room for rent')).toBeOnTheScreen();
    expect(screen.getByText('Test Author')).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: '#housing' })).toBeOnTheScreen();
    expect(screen.getByLabelText('3 replies')).toBeOnTheScreen();
  });

  it('names an author with a null displayName "Deleted user"', async () => {
    await renderForum([buildPost({ author: buildUser({ displayName: null }) })]);

    expect(await screen.findByText('Deleted user')).toBeOnTheScreen();
  });

  it('filters the feed by the selected tag', async () => {
    await renderForum([
      buildPost({ body: 'Room for rent', tags: ['housing'] }),
      buildPost({ body: 'Best dim sum?', tags: ['food'] }),
    ]);

    fireEvent.press(await screen.findByLabelText('#food'));

    expect(await screen.findByText('Best dim sum?')).toBeOnTheScreen();
    expect(screen.queryByText('Room for rent')).not.toBeOnTheScreen();
  });

  it('loads the feed on retry after a timeout', async () => {
    const server = createFakeServer({ records: { posts: [buildPost({ body: 'Room for rent' })] } });
    server.failNext('GET /posts', 'timeout');
    await renderScreen('Forum', { server });

    fireEvent.press(await screen.findByText('Try again'));

    expect(await screen.findByText('Room for rent')).toBeOnTheScreen();
  });

  it('keeps the feed under a banner while offline', async () => {
    const { adapters } = await renderForum([buildPost({ body: 'Room for rent' })]);
    await screen.findByText('Room for rent');

    act(() => adapters.network.setOnline(false));

    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
    expect(screen.getByText('Room for rent')).toBeOnTheScreen();
  });

  it('enables composing again on reconnect', async () => {
    const { adapters } = await renderForum([]);
    act(() => adapters.network.setOnline(false));
    expect(screen.getByLabelText('Write a post')).toBeDisabled();

    act(() => adapters.network.setOnline(true));

    await waitFor(() => expect(screen.getByLabelText('Write a post')).toBeEnabled());
  });

  it('shows a suspended user the reason instead of the composer', async () => {
    await renderForum([], { status: 'suspended' });

    fireEvent.press(screen.getByLabelText('Write a post'));

    expect(await screen.findByText(/while your account is suspended/)).toBeOnTheScreen();
    expect(navigationRef.getCurrentRoute().name).toBe('Forum');
  });
});
