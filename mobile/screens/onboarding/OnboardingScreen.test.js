import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { NEW_USER_FIELDS, VANCOUVER } from '@guzhi/dev/fakeServer/factories';
import { buildPickedImage } from '@guzhi/dev/fakeServer/mediaFactories';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderApp } from '../../test/renderApp';
import { fillField, fillRequiredProfile, pressButton } from '../../test/sessionSteps';

const REQUIRED_PROFILE = { displayName: '小梅', cityName: 'Vancouver' };

const renderOnboarding = (user) =>
  renderApp({ server: createFakeServer({ user: { ...NEW_USER_FIELDS, ...user } }) });

const submitProfile = async () => {
  await pressButton('Get started');
  await screen.findByRole('tab', { name: 'Home' });
};

test('requires a name and a city', async () => {
  await renderOnboarding();
  await fillField('Display name', '\u3000 ');

  await pressButton('Get started');

  expect(await screen.findAllByText('This is required.')).toHaveLength(2);
});

test('saves a name and a city with visibleInPeople off', async () => {
  const { server } = await renderOnboarding();
  await fillRequiredProfile(REQUIRED_PROFILE);

  await submitProfile();

  expect(server.findRequests('PATCH /me')[0].body).toMatchObject({
    displayName: '小梅',
    cityId: VANCOUVER.id,
    visibleInPeople: false,
  });
});

test('saves the optional fields', async () => {
  const { server } = await renderOnboarding();
  await fillRequiredProfile(REQUIRED_PROFILE);
  await fireEventAsync.press(screen.getByText('Hiking'));
  await fireEventAsync.press(screen.getByText('Pets'));
  await fireEventAsync.press(screen.getByText('Finance'));
  await fillField('School', 'UBC');
  await fireEventAsync(screen.getByLabelText('Appear in People'), 'valueChange', true);

  await submitProfile();

  expect(server.user).toMatchObject({
    interests: ['hiking', 'pets'],
    industry: 'finance',
    school: 'UBC',
    visibleInPeople: true,
  });
});

test('saves the uploaded avatar', async () => {
  const { server, adapters } = await renderOnboarding();
  await fillRequiredProfile(REQUIRED_PROFILE);
  adapters.mediaPicker.pickImages.mockResolvedValue([buildPickedImage()]);
  await pressButton('Add profile photo');

  await submitProfile();

  expect(server.user.avatarId).toBe(server.records.media[0].id);
});

test('starts with the name that the identity provider gave', async () => {
  await renderOnboarding({ displayName: 'Mei Chen' });

  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Mei Chen');
});

test('keeps the values for a retry after a timeout', async () => {
  const { server } = await renderOnboarding();
  await fillRequiredProfile(REQUIRED_PROFILE);
  server.failNext('PATCH /me', 'timeout');
  await pressButton('Get started');
  await screen.findByText('That took too long. Please try again.');

  await submitProfile();

  expect(server.user).toMatchObject({ displayName: '小梅', cityId: VANCOUVER.id });
});

test('signs out to Welcome', async () => {
  await renderOnboarding();

  await pressButton('Sign out');

  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
});
