import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { screen, userEvent } from '@testing-library/react-native';

import { createCity, createUser } from '../support/backend.js';
import { fillField, launchApp, openTab, pressButton } from './support/app.js';

const selectOption = async (name) => userEvent.press(await screen.findByRole('radio', { name }));

const createPlace = ({ api, cityId }) =>
  requireSuccess(
    api.post('/places', {
      cityId,
      nameEn: 'Golden Dragon',
      category: 'restaurant',
      address: '280 Spadina Ave',
      lat: 43.6525,
      lng: -79.398,
    }),
  );

const createReview = ({ api }, place, rating) =>
  requireSuccess(
    api.put(`/places/${place.id}/reviews/me`, { rating, text: 'Fresh shrimp dumplings' }),
  );

const openPlace = async (user) => {
  await launchApp({ user });
  await openTab('Places');
  await pressButton(/Golden Dragon/);
};

test('check 2: a place added by address shows its coordinates on the map and 0 reviews', async () => {
  const city = await createCity('Washington');
  await launchApp({ user: await createUser({ cityId: city.id }) });
  await openTab('Places');
  await screen.findByText('No places yet');

  await pressButton('Add a place');
  await fillField('English name', 'Anacostia Tea House');
  await selectOption('Restaurant');
  await fillField('Address', '1745 T Street Southeast');
  await pressButton('Add place');

  await screen.findByRole('heading', { name: 'Anacostia Tea House' });
  expect(screen.getByText('0 reviews')).toBeOnTheScreen();
  expect(screen.getByTestId('map-pin').props.position).toEqual({
    lat: expect.closeTo(38.86703, 4),
    lng: expect.closeTo(-76.97923, 4),
  });
});

test('check 3: a review rated 3 after reviews rated 4 and 5 gives 4.0 with 3 reviews', async () => {
  const viewer = await createUser();
  const place = await createPlace(viewer);
  await createReview(await createUser({ cityId: viewer.cityId }), place, 4);
  await createReview(await createUser({ cityId: viewer.cityId }), place, 5);
  await openPlace(viewer);

  await pressButton('Write review');
  await selectOption('3 stars');
  await fillField('Your review', 'Good food, slow service');
  await pressButton('Publish review');

  await screen.findByRole('button', { name: 'Edit your review' });
  expect(screen.getByText('3 reviews')).toBeOnTheScreen();
  // Under the name, and beside the rating bars.
  expect(screen.getAllByText('4.0')).toHaveLength(2);
});

test('check 4: Write Review loads the existing review and creates no second one', async () => {
  const author = await createUser();
  const place = await createPlace(author);
  const review = await createReview(author, place, 4);
  await openPlace(author);

  await pressButton('Edit your review');
  expect(await screen.findByLabelText('Your review')).toHaveDisplayValue(review.text);
  expect(screen.getByRole('radio', { name: '4 stars' })).toBeChecked();
  await fillField('Your review', 'Even better the second time');
  await pressButton('Save');

  await screen.findByText('Even better the second time');
  const { items } = await requireSuccess(author.api.get(`/places/${place.id}/reviews`));
  expect(items).toMatchObject([{ id: review.id, text: 'Even better the second time' }]);
});
