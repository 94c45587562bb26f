import { NOTIFICATION_KIND_BY_TYPE } from '@guzhi/contract/notifications';
import { describe, expect, it, vi } from 'vitest';

import { cancelTestRsvp, createEventFixture } from '../../../test/eventFactories.js';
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

  it("has the event's local time, venue and link", async () => {
    const { event, attendees } = await createEventFixture(server, {
      attendeeCount: 2,
      capacity: 1,
    });
    await cancelTestRsvp(attendees[0], event);

    const [{ text }] = await collectMails(attendees[1]);

    expect(text).toMatch(new RegExp(`19:00.*${event.venue}.*/share/event/${event.id}`, 's'));
  });

  it('is not sent when its switch is off', async () => {
    const attendee = await createCancelledEvent((api) =>
      api.patch('/me/notification-settings', { cancellations: { email: false } }),
    );

    expect(await collectMails(attendee)).toEqual([]);
  });

  it('is retried after an SMTP failure', async () => {
    const attendee = await createCancelledEvent();
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('connection refused'));
    vi.spyOn(server.logger, 'error').mockReturnValueOnce();

    expect(await collectMails(attendee)).toHaveLength(0);
    expect(await collectMails(attendee, MINUTE_MS)).toHaveLength(1);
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

  it('returns 403 when the kind is altered', async () => {
    const { path } = await createUnsubscribePath();

    const { status } = await server.anonymousApi.post(path.replace('cancellations', 'replies'));

    expect(status).toBe(403);
  });
});
