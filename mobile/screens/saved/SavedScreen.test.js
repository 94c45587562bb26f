import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { buildPost } from '@guzhi/dev/fakeServer/factories';
import { buildReply } from '@guzhi/dev/fakeServer/forumFactories';
import { buildPlace } from '@guzhi/dev/fakeServer/placeFactories';
import { buildSavedItem } from '@guzhi/dev/fakeServer/savedItemFactories';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { sortByPriority } from '../../services/cachePriority';
import {
  createQueryClient,
  CURRENT_USER_QUERY_KEY,
  SAVED_ITEMS_QUERY_KEY,
} from '../../services/queryClient';
import { waitUntilStored } from '../../test/deviceStorage';
import { renderApp, renderScreen } from '../../test/renderApp';
import { pressButton } from '../../test/sessionSteps';
import { forumKeys } from '../forum/hooks/postCache';

const post = buildPost({ title: 'Tax guide', body: 'File by April 30' });
const place = buildPlace({ nameEn: 'Finch Dental' });
const savedPost = buildSavedItem('post', post);

const createServer = (savedItems = []) =>
  createFakeServer({
    records: {
      posts: [post],
      replies: [buildReply({ postId: post.id, body: 'Keep your receipts' })],
      places: [place],
      savedItems,
    },
  });

/** Opens the post on a transport that delays every PUT until `resolveSaves` is called. */
const renderWithDeferredSaves = async () => {
  const server = createServer();
  let resolveSaves;
  const deferred = new Promise((resolve) => {
    resolveSaves = resolve;
  });
  const axiosAdapter = async (config) => {
    if (config.method === 'put') await deferred;
    return server.transport.axiosAdapter(config);
  };
  const adapters = { transport: { ...server.transport, axiosAdapter } };
  await renderScreen('PostDetail', { server, adapters, params: { id: post.id } });
  return { server, resolveSaves: () => act(async () => resolveSaves()) };
};

describe('save button', () => {
  test('shows the saved state before the server responds', async () => {
    const { resolveSaves } = await renderWithDeferredSaves();

    await pressButton('Add to Saved');

    expect(await screen.findByLabelText('Remove from Saved')).toBeOnTheScreen();
    await resolveSaves();
  });

  test('sends only the first and the last of four rapid taps', async () => {
    const { server, resolveSaves } = await renderWithDeferredSaves();

    for (const label of ['Add to', 'Remove from', 'Add to', 'Remove from'])
      await pressButton(`${label} Saved`);
    await resolveSaves();

    const listWrites = () =>
      server.requests
        .filter(({ path }) => path.startsWith('/me/saved/'))
        .map(({ method }) => method);
    await waitFor(() => expect(listWrites()).toEqual(['PUT', 'DELETE']));
    expect(await screen.findByLabelText('Add to Saved')).toBeOnTheScreen();
  });

  test('reverts and shows the error when the server refuses', async () => {
    const server = createServer();
    await renderScreen('PostDetail', { server, params: { id: post.id } });
    server.failNext('PUT /me/saved/:type/:id', 'too_many_saved_items');

    await pressButton('Add to Saved');

    expect(await screen.findByText(/Your saved list is full/)).toBeOnTheScreen();
    expect(await screen.findByLabelText('Add to Saved')).toBeOnTheScreen();
  });
});

describe('Saved', () => {
  test('filters by type', async () => {
    await renderScreen('Saved', {
      server: createServer([savedPost, buildSavedItem('place', place)]),
    });

    await fireEventAsync.press(await screen.findByRole('radio', { name: 'Places' }));

    expect(await screen.findByText('Finch Dental')).toBeOnTheScreen();
    expect(screen.queryByText('Tax guide')).toBeNull();
  });

  test('removes an unavailable item', async () => {
    await renderScreen('Saved', {
      server: createServer([{ ...savedPost, isAvailable: false, title: undefined }]),
    });

    await pressButton('Remove from Saved');

    expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  });

  test('opens a never-visited post and its replies after an offline restart', async () => {
    const server = createServer([savedPost]);
    const { unmount } = await renderApp({ server });
    await waitUntilStored('Keep your receipts');
    unmount();
    const requestCount = server.requests.length;
    const subscribe = (setOnline) => {
      setOnline(false);
      return () => {};
    };

    await renderScreen('Saved', { server, adapters: { network: { subscribe } } });
    await pressButton(/Tax guide/);

    expect(await screen.findByText('Keep your receipts')).toBeOnTheScreen();
    expect(server.requests).toHaveLength(requestCount);
  });

  test("persists a saved item's detail before newer queries", () => {
    const queryClient = createQueryClient();
    queryClient.setQueryData(forumKeys.post('unsaved'), {}, { updatedAt: 4 });
    queryClient.setQueryData(forumKeys.post(post.id), post, { updatedAt: 3 });
    queryClient.setQueryData(SAVED_ITEMS_QUERY_KEY, [savedPost], { updatedAt: 2 });
    queryClient.setQueryData(CURRENT_USER_QUERY_KEY, {}, { updatedAt: 1 });

    const queries = sortByPriority(queryClient.getQueryCache().getAll());

    expect(queries.map(({ state }) => state.dataUpdatedAt)).toEqual([1, 2, 3, 4]);
  });
});
