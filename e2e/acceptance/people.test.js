import { screen } from '@testing-library/react-native';

import { createUser } from '../support/backend.js';
import { launchApp, openTab } from './support/app.js';

test('check 12: with location denied, People centres the map on the city under a notice', async () => {
  const viewer = await createUser();
  await createUser({ cityId: viewer.cityId, displayName: 'Listed Member', visibleInPeople: true });
  const location = { getCurrentPosition: async () => ({ status: 'denied' }) };
  await launchApp({ user: viewer, adapters: { location } });

  await openTab('People');

  expect(await screen.findByText(/Approximate location/)).toBeOnTheScreen();
  expect(screen.getByTestId('map').props.center).toEqual({
    lat: viewer.city.lat,
    lng: viewer.city.lng,
  });
  expect(await screen.findByText('Listed Member')).toBeOnTheScreen();
});
