import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { buildPlace, buildReview } from '@guzhi/dev/fakeServer/placeFactories';
import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { readDeviceStorage, waitUntilStored } from '../../test/deviceStorage';
import { renderScreen, renderWithProviders } from '../../test/renderApp';
import { openDirections } from '../../utils/directions';
import PlacePickerField from './components/PlacePickerField';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

// 500 m north of buildPlace's position.
const DEVICE_POSITION = { status: 'granted', lat: 43.657, lng: -79.398 };

const pressText = async (text) => fireEventAsync.press(await screen.findByText(text));
const pressByLabel = async (label) => fireEvent.press(await screen.findByLabelText(label));

describe('Places tab', () => {
  const renderPlaces = async (adapters) => {
    const places = [
      buildPlace(),
      buildPlace({ nameZh: '安禾牙科', nameEn: null, category: 'service', lat: 43.8 }),
    ];
    const result = await renderScreen('Places', {
      server: createFakeServer({ records: { places } }),
      adapters,
    });
    await screen.findByText('Golden Dragon');
    return result;
  };

  const createLocationAdapter = () => ({
    getCurrentPosition: jest.fn(async ({ shouldRequestPermission }) =>
      shouldRequestPermission ? DEVICE_POSITION : { status: 'undetermined' },
    ),
  });

  const waitForListQuery = (server, expectedQuery) =>
    waitFor(() =>
      expect(server.findRequests('GET /places').at(-1).query).toMatchObject(expectedQuery),
    );

  it('falls back to the Chinese name', async () => {
    await renderPlaces();

    expect(screen.getByText('安禾牙科')).toBeOnTheScreen();
  });

  it('requests the selected category and service language', async () => {
    const { server } = await renderPlaces();

    await pressByLabel('Service');
    await pressText('Language');
    await pressText('Cantonese');

    await waitForListQuery(server, { category: 'service', serviceLanguage: 'cantonese' });
  });

  it('labels distances from the city centre as approximate when permission is denied', async () => {
    await renderPlaces();

    expect(await screen.findByText(/Approximate distances/)).toBeOnTheScreen();
    expect(screen.getByText('~5.6 km')).toBeOnTheScreen();
  });

  it('requests permission only when the user sorts by distance', async () => {
    const location = createLocationAdapter();
    const { server } = await renderPlaces({ location });
    expect(location.getCurrentPosition).not.toHaveBeenCalledWith({ shouldRequestPermission: true });

    await pressText('Nearest');

    await waitForListQuery(server, { sort: 'distance', lat: '43.657', lng: '-79.398' });
    expect(await screen.findByText('500 m')).toBeOnTheScreen();
  });

  it("keeps the device's position out of the persisted cache", async () => {
    await renderPlaces({ location: createLocationAdapter() });
    await pressText('Nearest');
    await pressText('500 m');

    await waitUntilStored('ratingCounts');

    expect(await readDeviceStorage()).not.toContain('"lat":43.657');
  });

  it('opens a place from its map marker', async () => {
    await renderPlaces();

    await pressByLabel('Show map');
    await pressByLabel('Golden Dragon');
    await pressText('280 Spadina Ave');

    expect(await screen.findByLabelText('Write review')).toBeOnTheScreen();
  });

  it('shows the list under a notice when the map is unavailable', async () => {
    await renderPlaces();
    await pressByLabel('Show map');

    fireEvent(await screen.findByTestId('map'), 'unavailable');

    expect(await screen.findByText(/The map can't load/)).toBeOnTheScreen();
    expect(await screen.findByText('Golden Dragon')).toBeOnTheScreen();
  });
});

describe('Place Detail', () => {
  const renderDetail = async (place, server = createFakeServer()) => {
    server.records.places.push(place);
    await renderScreen('PlaceDetail', { server, params: { id: place.id } });
  };

  it.each([
    ['Website', 'https://example.com/'],
    ['Call', 'tel:4165550123,12'],
    ['Directions', 'https://maps.apple.com/?daddr=43.6525,-79.398&q=Golden%20Dragon'],
  ])('opens the URL of the %s action', async (label, expectedUrl) => {
    await renderDetail(buildPlace({ website: 'https://example.com/', phone: '4165550123,12' }));

    await pressText(label);

    expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('copies the address', async () => {
    await renderDetail(buildPlace());

    await pressText('Copy address');

    await screen.findByText('Copied');
    expect(setStringAsync).toHaveBeenCalledWith('280 Spadina Ave');
  });

  it('labels each rating bar with its review count', async () => {
    await renderDetail(
      buildPlace({ ratingAvg: 3.7, ratingCount: 3, ratingCounts: [1, 0, 0, 0, 2] }),
    );

    expect(await screen.findByLabelText('5 stars, 2 reviews')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 star, 1 review')).toBeOnTheScreen();
  });

  it('deletes the own review after a confirmation', async () => {
    const place = buildPlace();
    const server = createFakeServer();
    server.records.reviews.push(buildReview({ place, author: server.user }));
    await renderDetail(place, server);

    await pressByLabel("Options for Test Member's review");
    await pressText('Delete review');
    await pressByLabel('Delete');

    expect(await screen.findByText(/Be the first to say/)).toBeOnTheScreen();
  });
});

describe('openDirections', () => {
  it('opens a geo: URI without parentheses in its label on Android', () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');

    openDirections({ lat: 43.6525, lng: -79.398, name: 'T&T(North)' });
    platform.restore();

    expect(openURL).toHaveBeenLastCalledWith(
      'geo:43.6525,-79.398?q=43.6525,-79.398(T%26T%20North%20)',
    );
  });
});

describe('PlacePickerField', () => {
  it('reports the place that the user finds by name', async () => {
    const { id, cityId } = buildPlace();
    const names = { nameZh: null, nameEn: 'Maple Dental' };
    const titles = [{ text: names.nameEn, highlights: [{ start: 0, end: 5 }] }];
    const result = buildPlace({ id, ...names, type: 'place', match: { titles, snippet: null } });
    const server = createFakeServer({
      records: { places: [buildPlace()], searchResults: [result] },
    });
    const onChange = jest.fn();
    await renderWithProviders(
      <PlacePickerField
        cityId={cityId}
        place={null}
        onChange={onChange}
        label="Location"
        placeholder="Choose"
      />,
      { server },
    );

    await pressText('Choose');
    await screen.findByText('Golden Dragon');
    fireEvent.changeText(screen.getByLabelText('Search by name or pinyin'), 'Maple');
    await waitFor(() => expect(screen.queryByText('Golden Dragon')).not.toBeOnTheScreen());
    await pressText('Maple Dental');

    expect(onChange).toHaveBeenCalledWith({ id, ...names });
  });
});
