import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { NEW_USER_FIELDS, TORONTO } from '@guzhi/dev/fakeServer/factories';
import { buildMember } from '@guzhi/dev/fakeServer/peopleFactories';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { renderApp, renderScreen } from '../../test/renderApp';
import { fillRequiredProfile, pressButton } from '../../test/sessionSteps';

const POSITION = { lat: 43.677, lng: -79.4 };
const HIKER = buildMember({ displayName: 'Hiker', interests: ['hiking'], cellId: 1 });
const LAWYER = buildMember({ displayName: 'Lawyer', industry: 'law', school: 'UBC', cellId: 2 });

const createLocationAdapter = (position) => ({
  getCurrentPosition: async () => ({ status: 'granted', ...position }),
});

const renderPeople = async ({ user, position, members = [HIKER, LAWYER] } = {}) => {
  const server = createFakeServer({ user, records: { members } });
  const adapters = position && { location: createLocationAdapter(position) };
  await renderScreen('People', { server, adapters });
  await screen.findByText('Hiker');
  return server;
};

const expectListedNames = (expectedNames) =>
  waitFor(() => {
    const names = screen.queryAllByText(/^(Hiker|Lawyer)$/).map((text) => text.props.children);
    expect(names).toEqual(expectedNames);
  });

const setVisibility = async (isVisible) =>
  fireEventAsync(await screen.findByLabelText('Appear in People'), 'valueChange', isVisible);

const getSentPositions = (server) =>
  server.findRequests('PUT /me/location').map((request) => request.body);

describe('the list', () => {
  it.each([
    ['Interest', 'Hiking', 'Hiker'],
    ['Industry', 'Law', 'Lawyer'],
    ['School', 'UBC', 'Lawyer'],
  ])('is filtered by %s', async (filterLabel, optionLabel, expectedName) => {
    await renderPeople();
    await pressButton(filterLabel);

    await fireEventAsync.press(await screen.findByLabelText(optionLabel));

    await expectListedNames([expectedName]);
  });

  it('is limited to a tapped cell', async () => {
    await renderPeople();

    await fireEventAsync.press((await screen.findAllByRole('button', { name: '1' }))[1]);

    await expectListedNames(['Lawyer']);
  });

  it('shows a distance in whole kilometres', async () => {
    await renderPeople({ position: POSITION, members: [HIKER] });

    expect(await screen.findByText('About 3 km')).toBeOnTheScreen();
  });

  it('stays under a notice when the map is unavailable', async () => {
    await renderPeople();

    await fireEventAsync(screen.getByTestId('map'), 'unavailable');

    expect(screen.getByText(/The map can't load/)).toBeOnTheScreen();
    await expectListedNames(['Hiker', 'Lawyer']);
  });
});

describe('the map', () => {
  it.each([
    ['a position in the city', POSITION, POSITION],
    ['the city for a position outside it', { lat: 31.23, lng: 121.47 }, TORONTO],
  ])('centres on %s', async (_, position, { lat, lng }) => {
    await renderPeople({ position });

    expect(screen.getByTestId('map').props.center).toEqual({ lat, lng });
  });
});

describe('the position', () => {
  it('is not sent by opening People', async () => {
    const server = await renderPeople({ user: { visibleInPeople: true }, position: POSITION });

    expect(getSentPositions(server)).toEqual([]);
  });

  it('is sent on accepting the invitation', async () => {
    const server = await renderPeople({ position: POSITION });

    await pressButton('Join');

    await waitFor(() => expect(getSentPositions(server)).toEqual([POSITION]));
  });

  it('is sent on opting in during Onboarding', async () => {
    const server = createFakeServer({ user: NEW_USER_FIELDS });
    await renderApp({ server, adapters: { location: createLocationAdapter(POSITION) } });
    await fillRequiredProfile({ displayName: '小梅', cityName: 'Toronto' });
    await setVisibility(true);

    await pressButton('Get started');

    await waitFor(() => expect(getSentPositions(server)).toEqual([POSITION]));
  });

  it('is sent on "Update my location"', async () => {
    const server = await renderPeople({ user: { visibleInPeople: true }, position: POSITION });
    await pressButton('My visibility');

    await pressButton(/Update my location/);

    await waitFor(() => expect(getSentPositions(server)).toEqual([POSITION]));
  });
});

describe('visibility', () => {
  it('is switched on without location permission', async () => {
    const server = await renderPeople();

    await pressButton('Join');

    expect(await screen.findByText(/you appear at the city centre/)).toBeOnTheScreen();
    expect(server.user.visibleInPeople).toBe(true);
  });

  it('can be switched off by a suspended member', async () => {
    const server = await renderPeople({ user: { visibleInPeople: true, status: 'suspended' } });
    await pressButton('My visibility');

    await setVisibility(false);

    await waitFor(() => expect(server.user.visibleInPeople).toBe(false));
  });
});
