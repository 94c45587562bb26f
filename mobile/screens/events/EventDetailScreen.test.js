import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { buildAttendee, buildEvent } from '@guzhi/dev/fakeServer/eventFactories';
import { focusManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../navigation/navigationRef';
import { renderScreen } from '../../test/renderApp';
import { fillField, pressButton } from '../../test/sessionSteps';

const renderEvent = async ({ isHost = false, user, ...fields } = {}) => {
  const server = createFakeServer({ user });
  const event = buildEvent({ ...fields, ...(isHost && { host: server.user }) });
  server.records.events.push(event);

  let pendingResume = null;
  const axiosAdapter = async (config) => {
    await pendingResume;
    return server.transport.axiosAdapter(config);
  };
  /** Holds every request until the returned function is called. */
  const pauseRequests = () => {
    let resumeRequests;
    pendingResume = new Promise((resolve) => {
      resumeRequests = resolve;
    });
    return () => act(async () => resumeRequests());
  };

  const { adapters } = await renderScreen('EventDetail', {
    server,
    params: { id: event.id },
    adapters: { transport: { ...server.transport, axiosAdapter } },
  });
  await screen.findByText(event.description);
  return { server, adapters, event, pauseRequests };
};

const listRsvpMethods = (server) =>
  server.requests.filter(({ path }) => path.endsWith('/rsvp')).map(({ method }) => method);

describe('the RSVP button', () => {
  it('shows the sign-up before the server answers', async () => {
    const { pauseRequests } = await renderEvent({ capacity: 8, goingCount: 3 });
    const resumeRequests = pauseRequests();

    await pressButton('Sign up');

    expect(await screen.findByText("You're going")).toBeOnTheScreen();
    expect(screen.getByText('4/8 going')).toBeOnTheScreen();
    await resumeRequests();
  });

  it('sends only the first and the last of rapid taps', async () => {
    const { server, pauseRequests } = await renderEvent();
    const resumeRequests = pauseRequests();

    for (const label of ['Sign up', 'Cancel', 'Sign up', 'Cancel']) await pressButton(label);
    await resumeRequests();

    await waitFor(() => expect(listRsvpMethods(server)).toEqual(['PUT', 'DELETE']));
    expect(await screen.findByRole('button', { name: 'Sign up' })).toBeOnTheScreen();
  });

  it('reverts and shows the reason when the sign-up fails', async () => {
    const { server } = await renderEvent();
    server.failNext('PUT /events/:id/rsvp', 'timeout');

    await pressButton('Sign up');

    expect(await screen.findByText('That took too long. Please try again.')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Sign up' })).toBeOnTheScreen();
  });

  it.each([
    ['that promotes another user', { capacity: 1, waitlistCount: 1 }, /next person waiting/],
    ['after startAt', { startAt: '2020-01-01T00:00:00.000Z' }, /won't be able to sign up again/],
  ])('asks before a cancellation %s', async (_, fields, expectedText) => {
    const { server } = await renderEvent({ goingCount: 1, rsvpState: 'going', ...fields });

    await pressButton('Cancel');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(listRsvpMethods(server)).toEqual([]);
  });

  it('lets a suspended user cancel', async () => {
    const { server } = await renderEvent({
      user: { status: 'suspended' },
      goingCount: 1,
      rsvpState: 'going',
    });

    await pressButton('Cancel');

    await waitFor(() => expect(listRsvpMethods(server)).toEqual(['DELETE']));
  });

  it.each([
    [{ startAt: '2020-01-01T00:00:00.000Z' }, 'Sign-up has closed.'],
    [{ rsvpState: 'removed' }, 'The host has removed you from this event.'],
  ])('is replaced by the reason for %j', async (fields, expectedText) => {
    await renderEvent(fields);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sign up' })).toBeNull();
  });
});

describe('realtime', () => {
  it('reloads the avatars after rsvp:changed', async () => {
    const { server, event } = await renderEvent();
    event.goingCount = 1;
    server.records.attendees.push(buildAttendee(event, { displayName: '林小满' }));

    act(() => server.socket.receive('rsvp:changed', { eventId: event.id, going: 1, waitlist: 0 }));

    expect(await screen.findByText('林', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('closes sign-up after event:cancelled', async () => {
    const { server, event } = await renderEvent();

    act(() => server.socket.receive('event:cancelled', { eventId: event.id }));

    expect(await screen.findByText('Cancelled. Sign-up is closed.')).toBeOnTheScreen();
  });

  it('subscribes again after a reconnect', async () => {
    const { server, event } = await renderEvent();
    const expectedMessage = { name: 'event:subscribe', payload: { eventId: event.id } };

    await act(async () => server.socket.disconnect().connect());

    expect(server.socket.sentMessages).toEqual([expectedMessage, expectedMessage]);
  });

  it('stays subscribed when the attendee list opens', async () => {
    const { server } = await renderEvent();

    await pressButton(/^Who's going/);
    await screen.findByText('People appear here in the order they sign up.');

    expect(server.socket.sentMessages.at(-1).name).toBe('event:subscribe');
  });

  it('unsubscribes when the screen closes', async () => {
    const { server } = await renderEvent();

    await pressButton('Back');

    expect(server.socket.sentMessages.at(-1).name).toBe('event:unsubscribe');
  });

  it('reloads announcements on return from the background', async () => {
    const { server, event } = await renderEvent({ goingCount: 1, rsvpState: 'going' });
    const announcement = {
      id: event.id,
      eventId: event.id,
      text: 'Court 3',
      createdAt: event.startAt,
    };
    server.records.announcements.push(announcement);

    await act(async () => {
      focusManager.setFocused(false);
      focusManager.setFocused(true);
    });

    expect(await screen.findByText('Court 3')).toBeOnTheScreen();
  });
});

it("adds an attendee's event to the calendar", async () => {
  const { adapters, event } = await renderEvent({ goingCount: 1, rsvpState: 'going' });
  const { title, startAt, endAt, timeZone, venue } = event;

  await pressButton('Add to calendar');

  expect(adapters.calendar.addEvent).toHaveBeenCalledWith(
    expect.objectContaining({ title, startAt, endAt, timeZone, location: venue }),
  );
});

it("opens an attendee's profile from the attendee list", async () => {
  const { server, event } = await renderEvent({ goingCount: 1 });
  const attendee = buildAttendee(event);
  server.records.attendees.push(attendee);

  await pressButton(/^Who's going/);
  await fireEventAsync.press(await screen.findByText(attendee.displayName));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Profile',
    params: { id: attendee.id },
  });
});

describe('the host', () => {
  it('sends an announcement, which appears on the event', async () => {
    await renderEvent({ isHost: true, goingCount: 2 });

    await pressButton('Announce');
    await fillField('Announcement', 'Court 3');
    await pressButton('Send');

    expect(await screen.findByText('Court 3')).toBeOnTheScreen();
  });

  it('removes a user from the waitlist', async () => {
    const { server, event } = await renderEvent({ isHost: true, waitlistCount: 1 });
    server.records.attendees.push(buildAttendee(event, { state: 'waitlist' }));

    await pressButton(/^Who's going/);
    await fireEventAsync.press(await screen.findByRole('tab', { name: 'Waitlist · 1' }));
    await pressButton('Remove Test Attendee');
    await pressButton('Remove from event');

    expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
  });

  it('cancels the event after a confirmation', async () => {
    await renderEvent({ isHost: true });

    for (const label of ['More options', 'Cancel event', 'Call it off']) await pressButton(label);

    expect(await screen.findByText('The host has cancelled this event.')).toBeOnTheScreen();
  });
});
