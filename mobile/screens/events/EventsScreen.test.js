import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { buildEvent } from '@guzhi/dev/fakeServer/eventFactories';
import { act, screen } from '@testing-library/react-native';

import { renderApp, renderScreen } from '../../test/renderApp';
import { pressButton } from '../../test/sessionSteps';

it('marks waitlisted, cancelled and hosted events under Going', async () => {
  const server = createFakeServer();
  server.records.events.push(
    buildEvent({ title: 'Hike', rsvpState: 'waitlist', waitlistPosition: 2 }),
    buildEvent({ title: 'Dinner', rsvpState: 'going', status: 'cancelled' }),
    buildEvent({ title: 'Karaoke', host: server.user }),
  );

  await renderScreen('Events', { server, params: { listName: 'going' } });

  expect(await screen.findByRole('button', { name: /Hike/ })).toHaveTextContent(/Waitlist #2/);
  expect(screen.getByRole('button', { name: /Dinner/ })).toHaveTextContent(/Cancelled/);
  expect(screen.getByRole('button', { name: /Karaoke/ })).toHaveTextContent(/Hosting/);
});

it('reloads the list after a reconnect', async () => {
  const { server } = await renderScreen('Events');
  await screen.findByText('Nothing planned yet');
  server.records.events.push(buildEvent({ title: 'Hike' }));

  await act(async () => server.socket.disconnect().connect());

  expect(await screen.findByText('Hike')).toBeOnTheScreen();
});

it('opens Event Detail from what its Home card knew while offline', async () => {
  const server = createFakeServer({ records: { events: [buildEvent()] } });
  const { adapters } = await renderApp({ server });
  await screen.findByText('Saturday badminton');
  act(() => adapters.network.setOnline(false));

  await pressButton(/Saturday badminton/);

  expect(await screen.findByRole('heading', { name: 'Saturday badminton' })).toBeOnTheScreen();
});
