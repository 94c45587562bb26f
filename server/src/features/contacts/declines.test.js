import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { describe, expect, it } from 'vitest';

import { listAllItems } from '../../../test/lists.js';
import { createTestContactRequest, createTestMembers } from '../../../test/peopleFactories.js';
import { startTestServer } from '../../../test/testServer.js';
import { runTransaction } from '../../db/transaction.js';
import { endContactExchange } from './contactService.js';

const server = await startTestServer();

const createDeclinedRequest = async () => {
  const [sender, recipient] = await createTestMembers(server, 2);
  const request = await createTestContactRequest(sender, recipient);
  await requireSuccess(recipient.api.post(`/contacts/${request.id}/decline`));
  return { sender, recipient, request };
};

describe('a declined request', () => {
  it('is unchanged for its sender', async () => {
    const { sender, request } = await createDeclinedRequest();

    expect(await listAllItems(sender, '/contacts?state=sent')).toEqual([request]);
  });

  it('does not notify its sender', async () => {
    const { sender } = await createDeclinedRequest();

    expect(await listAllItems(sender, '/notifications')).toEqual([]);
  });

  it('returns 404 to a later acceptance', async () => {
    const { recipient, request } = await createDeclinedRequest();

    const { status } = await recipient.api.post(`/contacts/${request.id}/accept`, {
      phone: '4165550123',
    });

    expect(status).toBe(404);
  });

  it('becomes an exchange when its recipient sends a request', async () => {
    const { sender, recipient } = await createDeclinedRequest();

    expect((await createTestContactRequest(recipient, sender)).state).toBe('accepted');
  });
});

describe.each([
  ['no other step', () => {}],
  [
    'a withdrawal',
    ({ sender, request }) => requireSuccess(sender.api.delete(`/contacts/${request.id}`)),
  ],
  [
    'endContactExchange',
    ({ sender, recipient }) =>
      runTransaction(server, (tx) => endContactExchange(tx, [sender.id, recipient.id])),
  ],
])('a request that is sent again after a decline and %s', async (_, runStep) => {
  const fixture = await createDeclinedRequest();
  const { sender, recipient, request } = fixture;
  await runStep(fixture);
  const repeatedRequest = await createTestContactRequest(sender, recipient);

  it('appears to its sender as the first one did', () => {
    expect(repeatedRequest).toEqual({ ...request, updatedAt: expect.any(String) });
  });

  it('is not listed for its recipient', async () => {
    expect(await listAllItems(recipient, '/contacts?state=received')).toEqual([]);
  });

  it('does not notify its recipient', async () => {
    expect(await listAllItems(recipient, '/notifications')).toEqual([]);
  });
});
