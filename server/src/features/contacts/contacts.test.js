import { describe, expect, it } from 'vitest';

import { createTestBlock, createTestUser } from '../../../test/factories.js';
import { listAllItems } from '../../../test/lists.js';
import {
  createTestContact,
  createTestContactRequest,
  createTestMembers,
  sendContactRequest,
} from '../../../test/peopleFactories.js';
import { startTestServer } from '../../../test/testServer.js';
import { runTransaction } from '../../db/transaction.js';
import { updateUser } from '../users/userQueries.js';
import { findPairRow } from './contactQueries.js';
import { deleteUserContacts } from './contactService.js';

const server = await startTestServer();

const listContacts = (user, state) => listAllItems(user, `/contacts?state=${state}`);
const listNotifications = (user) => listAllItems(user, '/notifications');

describe('POST /contacts', () => {
  it('shows the recipient the note and no details', async () => {
    const [sender, recipient] = await createTestMembers(server, 2);

    await createTestContactRequest(sender, recipient, { note: '一起打球？' });

    expect(await listContacts(recipient, 'received')).toMatchObject([
      { user: { id: sender.id }, note: '一起打球？', details: null },
    ]);
  });

  it('mails the recipient', async () => {
    const [sender, recipient] = await createTestMembers(server, 2);
    await createTestContactRequest(sender, recipient);

    await server.runDueJobs();

    expect(server.mails.filter((mail) => mail.to === recipient.email)).toMatchObject([
      { subject: 'Test user 想在故知和你交换联系方式' },
    ]);
  });

  it('notifies once for concurrent repeats', async () => {
    const [sender, recipient] = await createTestMembers(server, 2);

    await Promise.all([1, 2, 3].map(() => createTestContactRequest(sender, recipient)));

    expect(await listNotifications(recipient)).toMatchObject([
      { type: 'contact_requested', actor: { id: sender.id } },
    ]);
  });

  it('turns two crossing requests into one exchange', async () => {
    const [firstMember, secondMember] = await createTestMembers(server, 2);

    await Promise.all([
      createTestContactRequest(firstMember, secondMember),
      createTestContactRequest(secondMember, firstMember, { wechatId: 'second_wechat' }),
    ]);

    expect(await listContacts(firstMember, 'accepted')).toMatchObject([
      { details: { wechatId: 'second_wechat' } },
    ]);
  });

  it('returns 404 for a recipient who is not in People', async () => {
    const [sender] = await createTestMembers(server, 1);

    expect((await sendContactRequest(sender, await createTestUser(server))).status).toBe(404);
  });

  it('returns 404 for a recipient who blocked the sender', async () => {
    const [sender, recipient] = await createTestMembers(server, 2);
    await createTestBlock(server, recipient, sender);

    expect((await sendContactRequest(sender, recipient)).status).toBe(404);
  });

  it('returns 400 for a request to oneself', async () => {
    const [sender] = await createTestMembers(server, 1);

    expect((await sendContactRequest(sender, sender)).status).toBe(400);
  });

  it.each([
    [{ wechatId: ' ' }, { wechatId: { code: 'contact_required' } }],
    [{ wechatId: '小梅的微信' }, { wechatId: { code: 'invalid_wechat_id' } }],
    [{ wechatId: '', phone: 'call me' }, { phone: { code: 'invalid_phone' } }],
    [{ note: '\u3000' }, { note: { code: 'required' } }],
  ])('refuses %j with %j', async (fields, expectedFields) => {
    const [sender, recipient] = await createTestMembers(server, 2);

    const { body } = await sendContactRequest(sender, recipient, fields);

    expect(body.error.fields).toEqual(expectedFields);
  });

  it('returns 429 for one of 11 concurrent requests', async () => {
    const [sender, ...recipients] = await createTestMembers(server, 12);

    const responses = await Promise.all(
      recipients.map((recipient) => sendContactRequest(sender, recipient)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([...Array(10).fill(201), 429]);
  });

  it('hides the request of a sender who is then suspended', async () => {
    const [sender, recipient] = await createTestMembers(server, 2);
    await createTestContactRequest(sender, recipient);

    await updateUser(server.db, sender.id, { status: 'suspended' });

    expect(await listContacts(recipient, 'received')).toEqual([]);
  });
});

describe('an accepted request', async () => {
  const [sender, recipient, otherMember] = await createTestMembers(server, 3);
  const { id } = await createTestContactRequest(sender, recipient, {
    wechatId: ' Ｍei＿２０２６ ',
  });
  await recipient.api.post(`/contacts/${id}/accept`, { phone: '（４１６）555-0123' });

  it("shows the recipient the sender's normalized details", async () => {
    expect(await listContacts(recipient, 'accepted')).toMatchObject([
      { details: { wechatId: 'Mei_2026', phone: null } },
    ]);
  });

  it("shows the sender the recipient's normalized details on the profile", async () => {
    const { body } = await sender.api.get(`/users/${recipient.id}`);

    expect(body.contact.details).toEqual({ wechatId: null, phone: '4165550123' });
  });

  it('shows another member nothing', async () => {
    expect((await otherMember.api.get(`/users/${recipient.id}`)).body.contact).toBeNull();
  });

  it('notifies the sender once when the acceptance is repeated', async () => {
    await recipient.api.post(`/contacts/${id}/accept`, { phone: '4165550123' });

    expect(await listNotifications(sender)).toMatchObject([{ type: 'contact_accepted' }]);
  });

  it("supplies a member's own details to GET /me/contact-details", async () => {
    expect((await sender.api.get('/me/contact-details')).body).toEqual({
      wechatId: 'Mei_2026',
      phone: null,
    });
  });
});

describe('a pending request', async () => {
  const [sender, recipient, otherMember] = await createTestMembers(server, 3);
  const { id } = await createTestContactRequest(sender, recipient);

  it.each([
    [403, 'its sender', 'post', '/accept', sender],
    [403, 'its sender', 'post', '/decline', sender],
    [403, 'its recipient', 'delete', '', recipient],
    [404, 'another member', 'post', '/accept', otherMember],
    [404, 'another member', 'post', '/decline', otherMember],
    [404, 'another member', 'delete', '', otherMember],
  ])('returns %i to %s for %s /contacts/:id%s', async (expectedStatus, _, method, action, user) => {
    const { status } = await user.api[method](
      `/contacts/${id}${action}`,
      method === 'post' ? { phone: '4165550123' } : undefined,
    );

    expect(status).toBe(expectedStatus);
  });
});

describe('ending an exchange', () => {
  it.each([
    ['sender', 0],
    ['recipient', 1],
  ])('erases the note and details when the %s withdraws', async (_, memberIndex) => {
    const members = await createTestMembers(server, 2);
    const { id } = await createTestContact(...members);

    await members[memberIndex].api.delete(`/contacts/${id}`);

    expect(
      await findPairRow(
        server.db,
        members.map((member) => member.id),
      ),
    ).toMatchObject({
      state: 'withdrawn',
      note: null,
      senderDetails: null,
      recipientDetails: null,
    });
  });

  it('removes the notification of a withdrawn request', async () => {
    const [sender, recipient] = await createTestMembers(server, 2);
    const { id } = await createTestContactRequest(sender, recipient);

    await sender.api.delete(`/contacts/${id}`);

    expect(await listNotifications(recipient)).toEqual([]);
  });

  it('allows a new request in the other direction', async () => {
    const [sender, recipient] = await createTestMembers(server, 2);
    await sender.api.delete(`/contacts/${(await createTestContact(sender, recipient)).id}`);

    await createTestContactRequest(recipient, sender);

    expect(await listContacts(sender, 'received')).toMatchObject([
      { user: { id: recipient.id }, details: null },
    ]);
  });

  it('leaves no row after deleteUserContacts', async () => {
    const [sender, recipient] = await createTestMembers(server, 2);
    await createTestContact(sender, recipient);

    await runTransaction(server, (tx) => deleteUserContacts(tx, recipient.id));

    expect(await findPairRow(server.db, [sender.id, recipient.id])).toBeUndefined();
  });
});
