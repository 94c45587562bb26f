import { buildArticle } from '@guzhi/dev/fakeServer/articleFactories';
import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { buildPost } from '@guzhi/dev/fakeServer/factories';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { navigationRef } from '../../navigation/navigationRef';
import { renderApp } from '../../test/renderApp';
import { pressButton } from '../../test/sessionSteps';

const post = buildPost();

const createServer = () => createFakeServer({ records: { posts: [post] } });

test('shows the newest posts from one request', async () => {
  const { server } = await renderApp({ server: createServer() });

  await screen.findByText(post.body);

  expect(server.findRequests('GET /cities/:id/home')).toHaveLength(1);
  expect(server.findRequests('GET /posts')).toHaveLength(0);
});

test('opens Compose from the empty-city prompt', async () => {
  await renderApp();

  await pressButton('Write the first post');

  expect(navigationRef.getCurrentRoute().name).toBe('ComposePost');
});

test('shows the article in a city without posts', async () => {
  const article = buildArticle();
  await renderApp({ server: createFakeServer({ records: { articles: [article] } }) });

  expect(await screen.findByText(article.titleEn)).toBeOnTheScreen();
});

test('loads the posts on a retry after a timeout', async () => {
  const server = createServer();
  server.failNext('GET /cities/:id/home', 'timeout');
  await renderApp({ server });

  await pressButton('Try again');

  expect(await screen.findByText(post.body)).toBeOnTheScreen();
});

test('selects a tab on a press', async () => {
  await renderApp();

  await fireEventAsync.press(await screen.findByRole('tab', { name: 'Forum' }));

  expect(screen.getByRole('tab', { name: 'Forum' })).toBeSelected();
});
