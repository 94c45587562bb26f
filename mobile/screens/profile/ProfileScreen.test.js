import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { buildPost } from '@guzhi/dev/fakeServer/factories';
import { buildMember } from '@guzhi/dev/fakeServer/peopleFactories';
import { buildPlace, buildReview } from '@guzhi/dev/fakeServer/placeFactories';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { createPendingTransport } from '../../test/createPendingTransport';
import { renderScreen } from '../../test/renderApp';
import { fillField, pressButton } from '../../test/sessionSteps';

const MEMBER = buildMember({ interests: ['hiking'], industry: 'law', school: 'York University' });

const renderProfile = (records) =>
  renderScreen('Profile', { server: createFakeServer({ records }), params: { id: MEMBER.id } });

const openEditProfile = async (user) => {
  const server = createFakeServer({ user, records: { members: [MEMBER] } });
  const { adapters } = await renderScreen('Profile', { server, params: { id: server.user.id } });
  await pressButton('Edit profile');
  return { server, adapters };
};

describe('Profile', () => {
  it("opens from a post's author", async () => {
    const records = { members: [MEMBER], posts: [buildPost({ author: MEMBER })] };
    await renderScreen('Forum', { server: createFakeServer({ records }) });

    await fireEventAsync.press(await screen.findByRole('link', { name: /Listed Member/ }));

    expect(await screen.findByText('York University')).toBeOnTheScreen();
  });

  it('shows its own skeleton while it loads', async () => {
    const server = createFakeServer();
    const transport = createPendingTransport(server, `/users/${MEMBER.id}`);

    await renderScreen('Profile', { server, adapters: { transport }, params: { id: MEMBER.id } });

    expect(await screen.findByTestId('profile-skeleton')).toBeOnTheScreen();
  });

  it("lists the member's posts", async () => {
    await renderProfile({
      members: [MEMBER],
      posts: [buildPost({ author: MEMBER, body: 'Room for rent' })],
    });

    expect(await screen.findByText('Room for rent')).toBeOnTheScreen();
  });

  it('opens the forum from an own profile without posts', async () => {
    const server = createFakeServer();
    await renderScreen('Profile', { server, params: { id: server.user.id } });

    await pressButton('Visit the forum');

    expect(await screen.findByRole('tab', { name: 'Forum' })).toBeSelected();
  });

  it("lists the member's reviews on the second tab", async () => {
    const place = buildPlace();
    const review = buildReview({ place, author: MEMBER });
    await renderProfile({ members: [MEMBER], places: [place], reviews: [review] });

    await fireEventAsync.press(await screen.findByRole('tab', { name: 'Reviews' }));

    expect(await screen.findByText(review.text)).toBeOnTheScreen();
  });

  it('has no contact button for a member who is not in People', async () => {
    await renderProfile({ members: [{ ...MEMBER, isInPeople: false }] });
    await screen.findByText('York University');

    expect(screen.queryByText('Swap contacts')).not.toBeOnTheScreen();
  });

  it('shows "Content unavailable" for a 404', async () => {
    await renderProfile({ members: [] });

    expect(await screen.findByText('Content unavailable')).toBeOnTheScreen();
  });
});

describe('Edit Profile', () => {
  it('returns to the profile with the saved name', async () => {
    await openEditProfile();
    await fillField('Display name', '小梅');

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: '小梅' })).toBeOnTheScreen();
  });

  it('fills the school from a suggestion', async () => {
    await openEditProfile();
    await fillField('School', 'York');

    await pressButton('York University');

    expect(screen.getByLabelText('School')).toHaveDisplayValue('York University');
  });

  it('requests no position from a member who had already opted in', async () => {
    const { adapters } = await openEditProfile({ visibleInPeople: true });

    await pressButton('Save');
    await screen.findByText('Profile saved');

    expect(adapters.location.getCurrentPosition).not.toHaveBeenCalledWith({
      shouldRequestPermission: true,
    });
  });
});
