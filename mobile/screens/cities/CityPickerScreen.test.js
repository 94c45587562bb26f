import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../test/renderApp';
import { pressButton } from '../../test/sessionSteps';

const VANCOUVER_ROW = 'Vancouver, British Columbia · Canada';

const searchCities = (text) =>
  fireEvent.changeText(screen.getByPlaceholderText('City name or pinyin'), text);

test('marks the current city', async () => {
  await renderScreen('CityPicker');

  expect(await screen.findByLabelText('Toronto, Ontario · Canada, current city')).toBeOnTheScreen();
});

test('names the region and the country in Chinese', async () => {
  await renderScreen('CityPicker', { server: createFakeServer({ user: { language: 'zh' } }) });

  expect(await screen.findByText('安大略省 · 加拿大')).toBeOnTheScreen();
});

test('lists only the cities that the search returns', async () => {
  await renderScreen('CityPicker');
  await screen.findByText('Toronto');

  searchCities('温哥华');

  await waitFor(() => expect(screen.queryByText('Toronto')).not.toBeOnTheScreen());
  expect(screen.getByText('Vancouver')).toBeOnTheScreen();
});

test('shows the empty state for text longer than the search limit', async () => {
  await renderScreen('CityPicker');

  searchCities('x'.repeat(200));

  expect(await screen.findByText('No city found')).toBeOnTheScreen();
});

test('returns to Home in the selected city', async () => {
  await renderScreen('CityPicker');

  await pressButton(VANCOUVER_ROW);

  expect(await screen.findByRole('button', { name: 'Vancouver, change city' })).toBeOnTheScreen();
});

test('stays open when PATCH /me fails', async () => {
  const { server } = await renderScreen('CityPicker');
  server.failNext('PATCH /me', 'timeout');

  await pressButton(VANCOUVER_ROW);

  await screen.findByText('That took too long. Please try again.');
  expect(screen.getByText('Choose a city')).toBeOnTheScreen();
});

test('requests nearby cities with a position rounded to two decimals', async () => {
  const { server, adapters } = await renderScreen('CityPicker');
  const position = { status: 'granted', lat: 49.282729, lng: -123.120738 };
  adapters.location.getCurrentPosition.mockResolvedValue(position);

  await pressButton('Use my location');

  await screen.findByText('Near you');
  expect(server.findRequests('GET /cities').at(-1).query).toEqual({ lat: '49.28', lng: '-123.12' });
});

test('suggests a search when the location permission is denied', async () => {
  await renderScreen('CityPicker');

  await pressButton('Use my location');

  expect(await screen.findByText(/can't use your location/)).toBeOnTheScreen();
});
