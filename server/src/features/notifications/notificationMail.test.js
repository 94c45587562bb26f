import { MAX_LENGTH } from '@guzhi/contract/limits';
import { NOTIFICATION_KIND_BY_TYPE } from '@guzhi/contract/notifications';
import { describe, expect, it, vi } from 'vitest';

import { cancelTestRsvp, createEventFixture, hideTestEvent } from '../../../test/eventFactories.js';
import { createTestPost, createTestReply, createTestUsers } from '../../../test/factories.js';
import { startTestServer } from '../../../test/testServer.js';
import { getTranslator } from '../../text/translator.js';
import { HOUR_MS, MINUTE_MS } from '../../time.js';

const server = await startTestServer();

const collectMails = async (user, elapsedMs = 0) => {
  server.clock.advanceTime(elapsedMs);
  await server.runDueJobs();
  return server.mails.filter((mail) => mail.to === user.email);
};

const failNextMail = (beforeFailure) => {
  vi.spyOn(server.logger, 'error').mockReturnValueOnce();
  vi.spyOn(server.mailer, 'sendMail').mockImplementationOnce(async () => {
    await beforeFailure?.();
    throw new Error('connection refused');
  });
};

const createCancelledEvent = async (updateAttendee) => {
  const fixture = await createEventFixture(server, { attendeeCount: 1, title: '羽毛球' });
  const [attendee] = fixture.attendees;
  await updateAttendee?.(attendee.api);
  await fixture.host.api.post(`${fixture.path}/cancel`);
  return attendee;
};

it.each(Object.entries(NOTIFICATION_KIND_BY_TYPE))('has mail text for %s (%s)', (type, kind) => {
  const t = getTranslator({ language: 'en' });

  const texts = [t(`notificationMail.headlines.${type}`), t(`notificationMail.kinds.${kind}`)];

  expect(texts.join()).not.toContain('notificationMail.');
});

describe('event mail', () => {
  it.each([
    ['zh', '「羽毛球」已取消'],
    ['en', '“羽毛球” has been cancelled'],
  ])('is written in language %s', async (language, subject) => {
    const attendee = await createCancelledEvent((api) => api.patch('/me', { language }));

    expect(await collectMails(attendee)).toMatchObject([{ subject }]);
  });

  it("has the event's local times, venue and link", async () => {
    const { event, attendees } = await createEventFixture(server, {
      attendeeCount: 2,
      capacity: 1,
    });
    await cancelTestRsvp(attendees[0], event);

    const [{ text }] = await collectMails(attendees[1]);

    expect(text).toMatch(new RegExp(`19:00.*21:00.*${event.venue}.*/share/event/${event.id}`, 's'));
  });

  it('has the whole text of an announcement', async () => {
    const { path, host, attendees } = await createEventFixture(server, { attendeeCount: 1 });
    const text = '场'.repeat(MAX_LENGTH.note);

    await host.api.post(`${path}/announcements`, { text });

    expect((await collectMails(attendees[0]))[0].text).toContain(text);
  });

  it("names an event that the deletion of its host's account cancelled", async () => {
    const { host, attendees } = await createEventFixture(server, { attendeeCount: 1 });
    await attendees[0].api.patch('/me', { language: 'en' });

    await host.api.delete('/me');

    expect(await collectMails(attendees[0])).toMatchObject([
      { subject: '“Test event” has been cancelled' },
    ]);
  });

  it('is not sent when its switch is off', async () => {
    const attendee = await createCancelledEvent((api) =>
      api.patch('/me/notification-settings', { cancellations: { email: false } }),
    );

    expect(await collectMails(attendee)).toEqual([]);
  });

  it('is retried after an SMTP failure', async () => {
    const attendee = await createCancelledEvent();
    failNextMail();

    expect(await collectMails(attendee)).toHaveLength(0);
    expect(await collectMails(attendee, MINUTE_MS)).toHaveLength(1);
  });
});

describe('cancellation mail of a hidden event', () => {
  const cancelHiddenEvent = async () => {
    const { event, path, host, attendees } = await createEventFixture(server, {
      attendeeCount: 1,
      title: 'Hidden title',
      venue: 'Hidden venue',
      startLocal: '2099-01-17T19:00',
      endLocal: '2099-01-17T21:00',
    });
    await attendees[0].api.patch('/me', { language: 'en' });
    await hideTestEvent(server, event);
    await host.api.post(`${path}/cancel`);
    return (await collectMails(attendees[0]))[0];
  };

  it('names the event by its start', async () => {
    const { subject } = await cancelHiddenEvent();

    expect(subject).toMatch(/^“Event on Sat, Jan 17.*19:00” has been cancelled$/);
  });

  it("omits the host's text", async () => {
    const { text } = await cancelHiddenEvent();

    expect(text).not.toMatch(/Hidden (title|venue)/);
  });
});

describe('reply digest', () => {
  const createAnsweredPost = async () => {
    const [author, replier] = await createTestUsers(server, 2);
    const post = await createTestPost(author);
    const addReply = (body) => createTestReply(replier, post, { body });
    await addReply('First answer');
    return { author, addReply };
  };

  it('collects the replies of an hour in one mail', async () => {
    const { author, addReply } = await createAnsweredPost();
    await collectMails(author, 59 * MINUTE_MS);
    await addReply('Second answer');

    const mails = await collectMails(author, MINUTE_MS);

    expect(mails).toMatchObject([{ text: expect.stringMatching(/Second answer.*First answer/s) }]);
  });

  it('mails each reply once', async () => {
    const { author, addReply } = await createAnsweredPost();
    await collectMails(author, HOUR_MS);
    await addReply('Second answer');

    const [, secondMail] = await collectMails(author, HOUR_MS);

    expect(secondMail.text).not.toContain('First answer');
  });

  it('is retried after an SMTP failure', async () => {
    const { author } = await createAnsweredPost();
    failNextMail();
    await collectMails(author, HOUR_MS);

    const mails = await collectMails(author, MINUTE_MS);

    expect(mails).toMatchObject([{ text: expect.stringContaining('First answer') }]);
  });

  it('mails a reply that arrives during a digest in the next digest', async () => {
    const { author, addReply } = await createAnsweredPost();
    vi.spyOn(server.mailer, 'sendMail').mockImplementationOnce(() => addReply('Second answer'));
    await collectMails(author, HOUR_MS);

    const [{ text }] = await collectMails(author, HOUR_MS);

    expect(text.match(/\w+ answer/g)).toEqual(['Second answer']);
  });

  it('keeps the replies of a digest that fails after a new reply replaced its job', async () => {
    const { author, addReply } = await createAnsweredPost();
    failNextMail(() => addReply('Second answer'));
    await collectMails(author, HOUR_MS);

    const mails = await collectMails(author, HOUR_MS);

    expect(mails).toMatchObject([{ text: expect.stringMatching(/Second answer.*First answer/s) }]);
  });

  it('is not sent when the replies were read', async () => {
    const { author } = await createAnsweredPost();

    await author.api.post('/notifications/read');

    expect(await collectMails(author, HOUR_MS)).toEqual([]);
  });
});

describe('unsubscribe link', () => {
  const createUnsubscribePath = async () => {
    const attendee = await createCancelledEvent();
    const [{ text }] = await collectMails(attendee);
    return { attendee, path: text.match(/\/unsubscribe\?\S+/)[0] };
  };

  it.each([
    ['get', true],
    ['post', false],
  ])('after a %s request, the switch is %s', async (method, expectedValue) => {
    const { attendee, path } = await createUnsubscribePath();

    const { status } = await server.anonymousApi[method](path);

    const { body: settings } = await attendee.api.get('/me/notification-settings');
    expect([status, settings.cancellations.email]).toEqual([200, expectedValue]);
  });

  it.each([
    ['POST', 'an altered kind', (path) => path.replace('cancellations', 'replies')],
    ['GET', 'a truncated signature', (path) => path.slice(0, -5)],
    ['GET', 'a truncated userId', (path) => path.slice(0, 30)],
  ])('returns a 403 page for a %s request with %s', async (method, _, alterPath) => {
    const { path } = await createUnsubscribePath();

    const response = await fetch(server.baseUrl + alterPath(path), { method });

    expect(response.status).toBe(403);
    expect(await response.text()).toContain('<p>Copy the whole link');
  });
});
