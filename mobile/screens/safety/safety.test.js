import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { buildPost } from '@guzhi/dev/fakeServer/factories';
import { buildBlock, buildLoggedAction } from '@guzhi/dev/fakeServer/safetyFactories';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import ContentMenu from '../../components/ContentMenu';
import { navigationRef } from '../../navigation/navigationRef';
import { readDeviceStorage, waitUntilStored } from '../../test/deviceStorage';
import { renderScreen, renderWithProviders } from '../../test/renderApp';
import { fillField, pressButton } from '../../test/sessionSteps';

const getRouteNames = () => navigationRef.getRootState().routes.map((route) => route.name);

const openPost = async (fields) => {
  const post = buildPost(fields);
  const server = createFakeServer({ records: { posts: [post] } });
  await renderScreen('PostDetail', { server, params: { id: post.id } });
  await screen.findByText(post.body);
  return { server, post };
};

describe('ContentMenu', () => {
  test('offers no report or block on own content', async () => {
    const server = createFakeServer();
    const target = { type: 'post', authorId: server.user.id };
    await renderWithProviders(<ContentMenu target={target} ownActions={[{ label: 'Edit' }]} />, {
      server,
    });

    await pressButton('More options');

    await screen.findByText('Edit');
    expect(screen.queryByText(/Report|Block/)).toBeNull();
  });

  test('offers a report but no block on a place', async () => {
    await renderWithProviders(<ContentMenu target={{ type: 'place', authorId: 'other-user' }} />);

    await pressButton('More options');

    await screen.findByText('Report');
    expect(screen.queryByText(/Block|Moderate/)).toBeNull();
  });
});

describe('Report', () => {
  const openReport = async () => {
    const fixture = await openPost();
    await pressButton('More options');
    await pressButton('Report');
    return fixture;
  };

  const selectReason = async () => fireEventAsync.press(await screen.findByText('Harassment'));

  test('requires a reason', async () => {
    await openReport();

    await pressButton('Send report');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  test('keeps the reason and note for a retry after a failure', async () => {
    const { server, post } = await openReport();
    await selectReason();
    await fillField('Anything to add', 'Test note');
    server.failNext('POST /reports', 'timeout');
    await pressButton('Send report');
    await screen.findByText('That took too long. Please try again.');

    await pressButton('Send report');

    await waitFor(() => expect(getRouteNames()).toEqual(['Tabs', 'PostDetail']));
    expect(server.records.reports).toMatchObject([
      { targetId: post.id, reason: 'harassment', note: 'Test note' },
    ]);
  });

  test('states the delay after a 429', async () => {
    const { server } = await openReport();
    await selectReason();
    server.failNext('POST /reports', 'rate_limited');

    await pressButton('Send report');

    expect(await screen.findByText(/Try again in 30 seconds/)).toBeOnTheScreen();
  });

  test('also blocks the author when the switch is on', async () => {
    const { server, post } = await openReport();
    await selectReason();
    await fireEventAsync(screen.getByLabelText('Also block this member'), 'valueChange', true);

    await pressButton('Send report');

    await waitFor(() => expect(getRouteNames()).toEqual(['Tabs']));
    expect(server.records.blocks).toMatchObject([{ blockedId: post.authorId }]);
  });
});

describe('blocks', () => {
  const blockAuthor = async () => {
    await pressButton('More options');
    await pressButton('Block this member');
    await pressButton('Block');
  };

  test("a block closes the author's post", async () => {
    await openPost();

    await blockAuthor();

    await waitFor(() => expect(getRouteNames()).toEqual(['Tabs']));
  });

  test('a block removes the post from the persisted cache even when the reload fails', async () => {
    const { server, post } = await openPost();
    await waitUntilStored(post.body);
    server.failNext('GET /cities/:id/home', 'timeout');
    server.failNext('GET /posts/:id', 'timeout');

    await blockAuthor();

    await waitFor(async () => expect(await readDeviceStorage()).not.toContain(post.body));
  });

  test('an unblock removes the member from the list', async () => {
    const server = createFakeServer({ records: { blocks: [buildBlock()] } });
    await renderScreen('BlockedUsers', { server });

    await pressButton('Unblock Blocked Member');

    expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
  });
});

describe('decisions', () => {
  const BANNER_TEXT = 'Account suspended: Harassment. You can still read.';

  const suspendUser = (server) => {
    server.user.status = 'suspended';
    server.records.decisions.push(buildLoggedAction({ action: 'suspend', reason: 'harassment' }));
  };

  test('hidden content leads its author to the reason', async () => {
    const { server } = await openPost({ status: 'hidden' });
    server.records.decisions.push(buildLoggedAction({ note: 'No advertising' }));

    await pressButton('Details');

    expect(await screen.findByText('No advertising')).toBeOnTheScreen();
  });

  test('the banner gives the reason as soon as a suspension is announced', async () => {
    const { server } = await renderScreen('BlockedUsers');
    suspendUser(server);

    act(() => server.socket.receive('notification:created', { type: 'account_suspended' }));

    expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  test('a suspended member can appeal once from the banner', async () => {
    const server = createFakeServer();
    suspendUser(server);
    await renderScreen('BlockedUsers', { server });

    await pressButton('Appeal');
    await pressButton('Appeal this decision');
    await fillField('Why is this a mistake?', 'Test appeal');
    await pressButton('Send appeal');

    expect(await screen.findByText('Appeal under review')).toBeOnTheScreen();
    expect(screen.queryByText('Appeal this decision')).toBeNull();
  });
});
