import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { buildPickedImage } from '@guzhi/dev/fakeServer/mediaFactories';
import { buildPlace } from '@guzhi/dev/fakeServer/placeFactories';
import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { navigationRef } from '../../navigation/navigationRef';
import { renderScreen } from '../../test/renderApp';
import { fillField } from '../../test/sessionSteps';

const ADDRESSES = [
  { address: '1 Main St', lat: 43.61, lng: -79.41, geocodeId: 'address-id', precision: 'address' },
  { address: 'Main St', lat: 43.62, lng: -79.42, geocodeId: 'street-id', precision: 'street' },
  { address: '9 Unknown Rd M5T', lat: 43.64, lng: -79.44, geocodeId: 'm5t', precision: 'postcode' },
];
const MANUAL_PIN = { lat: 43.63, lng: -79.43 };

const pressByLabel = async (label) => fireEventAsync.press(await screen.findByLabelText(label));

const reopenScreen = async (routeName, params) => {
  await pressByLabel('Back');
  await screen.findByText('Draft saved');
  await act(async () => navigationRef.navigate(routeName, params));
};

describe('Add Place', () => {
  const fillForm = async (address, { records, adapters } = {}) => {
    const server = createFakeServer({ records: { addresses: ADDRESSES, ...records } });
    await renderScreen('PlaceForm', { server, adapters });
    await fillField('Chinese name', '安禾牙科');
    await pressByLabel('Service');
    await fillField('Address', address);
    return server;
  };

  const setManualPin = async () => {
    await pressByLabel('Set the pin on the map');
    fireEvent(screen.getByTestId('map'), 'pinChange', MANUAL_PIN);
    await pressByLabel('Confirm pin');
  };

  const submitPlace = async (server) => {
    await pressByLabel('Add place');
    await screen.findByLabelText('Write review');
    return server.records.places[0];
  };

  it('marks the name, the category and the address as required at once', async () => {
    await renderScreen('PlaceForm');

    await pressByLabel('Add place');

    expect(await screen.findAllByText('This is required.')).toHaveLength(3);
  });

  it('uses a match of precision address without confirmation', async () => {
    const server = await fillForm('1 Main St');

    expect(await submitPlace(server)).toMatchObject({
      nameEn: null,
      lat: 43.61,
      geocodeId: 'address-id',
    });
  });

  it('requires confirmation of a match of precision street', async () => {
    const server = await fillForm('Main St');

    await pressByLabel('Add place');
    await screen.findByText('43.62000, -79.42000');
    expect(server.records.places).toEqual([]);
    await pressByLabel('Confirm pin');

    expect(await submitPlace(server)).toMatchObject({ lat: 43.62, geocodeId: 'street-id' });
  });

  it('requires a manual pin for an unknown address', async () => {
    const server = await fillForm('9 Unknown Rd');

    await pressByLabel('Add place');
    expect(await screen.findByLabelText('Confirm pin')).toBeDisabled();
    fireEvent(screen.getByTestId('map'), 'pinChange', MANUAL_PIN);
    await pressByLabel('Confirm pin');

    expect(await submitPlace(server)).toMatchObject({ ...MANUAL_PIN, geocodeId: null });
  });

  it("pins the device's position when the map is unavailable", async () => {
    const location = { getCurrentPosition: async () => ({ status: 'granted', ...MANUAL_PIN }) };
    const server = await fillForm('9 Unknown Rd', { adapters: { location } });
    await pressByLabel('Add place');
    fireEvent(await screen.findByTestId('map'), 'unavailable');

    await pressByLabel('Use my location');
    await screen.findByText('43.63000, -79.43000');
    await pressByLabel('Confirm pin');

    expect(await submitPlace(server)).toMatchObject(MANUAL_PIN);
  });

  it('suggests a postcode when there is neither a match nor a map', async () => {
    await fillForm('9 Unknown Rd');
    await pressByLabel('Add place');

    fireEvent(await screen.findByTestId('map'), 'unavailable');

    expect(await screen.findByText(/go back and add the postcode/)).toBeOnTheScreen();
  });

  it('prefers an earlier manual pin to the centre of its postcode', async () => {
    await fillForm('9 Unknown Rd');
    await setManualPin();

    await fillField('Address', '9 Unknown Rd M5T');
    await pressByLabel('Add place');

    expect(await screen.findByText('43.63000, -79.43000')).toBeOnTheScreen();
  });

  it('opens the duplicate that the user selects', async () => {
    const place = buildPlace();
    await fillForm('1 Main St', { records: { places: [place], duplicatePlaces: [place] } });
    await pressByLabel('Add place');
    await screen.findByText('Is it this one?');

    fireEvent.press(screen.getByText('Golden Dragon'));

    await screen.findByLabelText('Write review');
    expect(navigationRef.getCurrentRoute().params).toEqual({ id: place.id });
  });

  it('adds the place when the user rejects the duplicates', async () => {
    const server = await fillForm('1 Main St', { records: { duplicatePlaces: [buildPlace()] } });
    await pressByLabel('Add place');

    await pressByLabel('No, add a new place');

    await screen.findByLabelText('Write review');
    expect(server.records.places).toMatchObject([{ nameZh: '安禾牙科' }]);
  });

  it('creates one place when a lost response is retried', async () => {
    const server = await fillForm('1 Main St');
    server.failNext('POST /places', 'lost_response');
    await pressByLabel('Add place');
    await screen.findByText(/took too long/);

    await submitPlace(server);

    expect(server.records.places).toHaveLength(1);
  });

  it('restores a draft with its manual pin', async () => {
    const server = await fillForm('9 Unknown Rd');
    await setManualPin();

    await reopenScreen('PlaceForm');

    expect(await submitPlace(server)).toMatchObject({
      nameZh: '安禾牙科',
      category: 'service',
      ...MANUAL_PIN,
    });
  });
});

describe('Edit Place', () => {
  const renderEditor = async () => {
    const place = buildPlace({ canEdit: true });
    await renderScreen('PlaceForm', {
      server: createFakeServer({ records: { places: [place] } }),
      params: { id: place.id },
    });
    return place;
  };

  it('keeps the pin when the address is unchanged', async () => {
    const place = await renderEditor();

    await fillField('Phone', '（416）555-0123');
    await pressByLabel('Save');

    await screen.findByText('Place updated');
    expect(place).toMatchObject({ phone: '4165550123', lat: 43.6525 });
  });

  it('requires confirmation of the pin when the address changes', async () => {
    await renderEditor();

    await fillField('Address', '9 Unknown Rd');
    await pressByLabel('Save');

    expect(await screen.findByLabelText('Confirm pin')).toBeOnTheScreen();
  });
});

describe('Write Review', () => {
  const place = buildPlace();
  const params = { placeId: place.id };
  const renderReviewForm = () =>
    renderScreen('WriteReview', {
      server: createFakeServer({ records: { places: [place] } }),
      params,
    });

  it('rejects a missing rating and five family emoji', async () => {
    await renderReviewForm();
    await fillField('Your review', '👨‍👩‍👧'.repeat(5));

    await pressByLabel('Publish review');

    expect(await screen.findByText('Write at least 10 characters.')).toBeOnTheScreen();
    expect(screen.getByText('5/2000')).toBeOnTheScreen();
    expect(screen.getByText('Tap a star to rate this place.')).toBeOnTheScreen();
  });

  it('publishes a review with its photo', async () => {
    const { server, adapters } = await renderReviewForm();
    adapters.mediaPicker.pickImages.mockResolvedValue([buildPickedImage()]);
    await pressByLabel('4 stars');
    await fillField('Your review', 'Fresh shrimp dumplings');
    await pressByLabel('Add photos');

    await pressByLabel('Publish review');

    await screen.findByText('Review saved');
    expect(server.records.reviews).toMatchObject([{ rating: 4, photos: [{ type: 'image' }] }]);
  });

  it('restores a draft with its rating', async () => {
    await renderReviewForm();
    await pressByLabel('2 stars');
    await fillField('Your review', 'Cold tea');

    await reopenScreen('WriteReview', params);

    expect(await screen.findByLabelText('Your review')).toHaveDisplayValue('Cold tea');
    expect(screen.getByLabelText('2 stars')).toBeChecked();
  });
});
