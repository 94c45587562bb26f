import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { buildPost } from '@guzhi/dev/fakeServer/factories';
import { buildPlace } from '@guzhi/dev/fakeServer/placeFactories';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { readDeviceStorage, waitUntilStored } from '../../test/deviceStorage';
import { renderScreen } from '../../test/renderApp';
import { fillField, pressButton, signOut } from '../../test/sessionSteps';

const FIELD_LABEL = 'Search Toronto';

const buildMatch = (source) => ({
  titles: [],
  snippet: { source, text: '推荐北约克的牙医诊所', highlights: [{ start: 6, end: 8 }] },
});

const renderWithResults = (routeName = 'Search') => {
  const post = buildPost({ title: 'Toothache' });
  const place = buildPlace({ nameEn: 'Finch Dental' });
  const searchResults = [
    { ...post, type: 'post', match: buildMatch('reply') },
    { ...place, type: 'place', match: buildMatch('review') },
  ];
  return renderScreen(routeName, {
    server: createFakeServer({ records: { posts: [post], places: [place], searchResults } }),
  });
};

const submitSearch = async (text) => {
  await fillField(FIELD_LABEL, text);
  await fireEventAsync(screen.getByLabelText(FIELD_LABEL), 'submitEditing');
};

const listSentTexts = (server) => server.findRequests('GET /search').map(({ query }) => query.q);

test('highlights the match in the snippet of a reply', async () => {
  await renderWithResults();

  await submitSearch('牙医');

  expect(await screen.findByText('Reply: 推荐北约克的牙医诊所')).toBeOnTheScreen();
  expect(screen.getByTestId('highlight')).toHaveTextContent('牙医');
});

test('sends no request for blank text', async () => {
  const { server } = await renderWithResults();

  await submitSearch(' 　');
  await submitSearch(' 牙医 ');

  await screen.findByTestId('highlight');
  expect(listSentTexts(server)).toEqual(['牙医']);
});

test('sends the first 50 graphemes of a longer text', async () => {
  const { server } = await renderWithResults();

  await submitSearch('𠮷'.repeat(60));

  await screen.findByText('No posts found');
  expect(listSentTexts(server)).toEqual(['𠮷'.repeat(50)]);
});

test('repeats the search for the selected tab', async () => {
  await renderWithResults();
  await submitSearch('牙医');

  await fireEventAsync.press(screen.getByRole('tab', { name: 'Places' }));

  expect(await screen.findByText(/^Review: /)).toBeOnTheScreen();
});

test("keeps a place's snippet after its detail has loaded", async () => {
  const { server } = await renderWithResults('Places');
  await pressButton('Search');
  await submitSearch('牙医');

  await pressButton(/Finch Dental/);
  await waitFor(() => expect(server.findRequests('GET /places/:id')).toHaveLength(1));
  await pressButton('Back');

  expect(await screen.findByText(/^Review: /)).toBeOnTheScreen();
});

test('opens the composer with the text as title when nothing matches', async () => {
  await renderWithResults();
  await submitSearch('钢琴调音');

  await pressButton('Ask the forum');

  expect(await screen.findByLabelText(/^Title/)).toHaveDisplayValue('钢琴调音');
});

test('records a recent search when a result is opened', async () => {
  await renderWithResults();
  await fillField(FIELD_LABEL, '牙医');

  await pressButton(/Toothache/);
  await pressButton('Back');
  await pressButton('Clear');

  expect(await screen.findByRole('button', { name: '牙医' })).toBeOnTheScreen();
});

test('clears the recent searches', async () => {
  await renderWithResults();
  await submitSearch('牙医');
  await pressButton('Clear');

  await pressButton('Clear recent searches');

  await waitFor(() => expect(screen.queryByText('Recent searches')).toBeNull());
});

test('deletes the stored recent searches at sign-out', async () => {
  await renderWithResults();
  await submitSearch('钢琴调音');
  await waitUntilStored('钢琴调音');

  await pressButton('Back');
  await signOut();

  await waitFor(async () => expect(await readDeviceStorage()).not.toContain('钢琴调音'));
});
