import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { buildEvent } from '@guzhi/dev/fakeServer/eventFactories';
import { buildImage } from '@guzhi/dev/fakeServer/mediaFactories';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { navigationRef } from '../../navigation/navigationRef';
import { waitUntilStored } from '../../test/deviceStorage';
import { renderScreen } from '../../test/renderApp';
import { fillField, pressButton } from '../../test/sessionSteps';

const ADDRESS = {
  address: '280 Spadina Ave',
  lat: 43.65,
  lng: -79.4,
  geocodeId: 'address:1',
  precision: 'address',
};

const pickStart = async (wallClock) => {
  await pressButton(/^Starts/);
  await fireEventAsync(screen.getByTestId('date-time-picker'), 'confirm', wallClock);
};

/** `paramName` is `id` to edit a hosted event, or `copyFromId` to copy it. */
const renderSourceEventForm = async (paramName) => {
  const cover = buildImage();
  const server = createFakeServer({ records: { media: [cover] } });
  const event = buildEvent({ host: server.user, cover, capacity: 8, goingCount: 5 });
  server.records.events.push(event);
  await renderScreen('EventForm', { server, params: { [paramName]: event.id } });
  return server;
};

describe('the date dialog', () => {
  it('closes when another screen opens', async () => {
    await renderScreen('EventForm');
    await pressButton(/^Starts/);
    const dialog = screen.getByTestId('date-time-picker');

    await act(async () => navigationRef.navigate('Notifications'));

    expect(dialog).not.toBeOnTheScreen();
  });
});

describe('a new event', () => {
  it('is sent with wall-clock times, the geocoded pin and a normalized capacity', async () => {
    const server = createFakeServer({ records: { addresses: [ADDRESS] } });
    await renderScreen('EventForm', { server });

    await fillField('Title', '周六羽毛球');
    await pickStart('2099-01-17T19:00');
    await fillField('Venue', ADDRESS.address);
    await fillField('Description', '新手友好');
    await fillField('Capacity', '２０');
    await pressButton('Publish');

    await screen.findByText('Event published');
    expect(server.findRequests('POST /events')[0].body).toEqual({
      cityId: server.user.cityId,
      title: '周六羽毛球',
      description: '新手友好',
      startLocal: '2099-01-17T19:00',
      endLocal: '2099-01-17T21:00',
      venue: ADDRESS.address,
      lat: ADDRESS.lat,
      lng: ADDRESS.lng,
      capacity: 20,
      coverId: null,
    });
  });

  it('shows an error beside each of the five required fields', async () => {
    await renderScreen('EventForm');

    await pressButton('Publish');

    expect(await screen.findAllByText('This is required.')).toHaveLength(5);
  });

  it('is restored from its draft after a restart', async () => {
    const { server, unmount } = await renderScreen('EventForm');
    await fillField('Title', '周六羽毛球');
    await pickStart('2099-01-17T19:00');
    await waitUntilStored('2099-01-17T19:00');
    unmount();

    await renderScreen('EventForm', { server });

    expect(await screen.findByDisplayValue('周六羽毛球')).toBeOnTheScreen();
    expect(screen.getByText('Sat, Jan 17, 2099 · 7:00 PM')).toBeOnTheScreen();
  });
});

it('sends a null capacity when an edit clears the field', async () => {
  const server = await renderSourceEventForm('id');

  await fillField('Capacity', '');
  await pressButton('Save');

  await screen.findByText('Event updated');
  expect(server.findRequests('PATCH /events/:id')[0].body.capacity).toBeNull();
});

describe('a copy to next week', () => {
  it('is sent one week later with a copy of the cover', async () => {
    const server = await renderSourceEventForm('copyFromId');

    await pressButton('Publish');

    await screen.findByText('Event published');
    expect(server.findRequests('POST /events')[0].body).toMatchObject({
      startLocal: '2099-01-24T19:00',
      capacity: 8,
      coverId: server.records.media[1].id,
    });
  });

  it('is created once when the first response is lost', async () => {
    const server = await renderSourceEventForm('copyFromId');
    server.failNext('POST /events', 'lost_response');

    await pressButton('Publish');
    await screen.findByText('That took too long. Please try again.');
    await pressButton('Publish');

    await screen.findByText('Event published');
    expect(server.records.events).toHaveLength(2);
  });
});
