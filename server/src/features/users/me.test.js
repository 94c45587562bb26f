import { describe, expect, it } from 'vitest';

import { createTestUser, findCityByName } from '../../../test/factories.js';
import { startTestServer } from '../../../test/testServer.js';

const server = await startTestServer();

const createNewUser = () => createTestUser(server, { displayName: null, cityId: null });

describe('onboarding', () => {
  it('completes with only displayName and cityId', async () => {
    const user = await createNewUser();
    const { id: cityId } = await findCityByName(server, 'Auckland');

    const { body } = await user.api.patch('/me', { displayName: ' 小梅 ', cityId });

    expect(body).toMatchObject({
      displayName: '小梅',
      city: { nameZh: '奥克兰', timeZone: 'Pacific/Auckland' },
      visibleInPeople: false,
    });
  });

  it('completes for an account that starts suspended', async () => {
    const user = await createTestUser(server, { displayName: null, status: 'suspended' });

    expect((await user.api.patch('/me', { displayName: '小梅' })).status).toBe(200);
  });

  it('is required before a write', async () => {
    const user = await createNewUser();

    const { body } = await user.api.post('/posts', {});

    expect(body.error.code).toBe('onboarding_required');
  });
});

describe('PATCH /me', () => {
  it('returns a field error for a blank displayName', async () => {
    const user = await createTestUser(server);

    const { body } = await user.api.patch('/me', { displayName: '\u3000' });

    expect(body.error.fields).toEqual({ displayName: { code: 'required' } });
  });

  it('clears each optional profile field that is null', async () => {
    const user = await createTestUser(server, {
      interests: ['food'],
      industry: 'law',
      school: 'UBC',
    });

    const { body } = await user.api.patch('/me', { interests: null, industry: null, school: null });

    expect(body).toMatchObject({ interests: [], industry: null, school: null });
  });

  it('ignores role and email', async () => {
    const user = await createTestUser(server);

    const { body } = await user.api.patch('/me', { role: 'moderator', email: 'a@example.com' });

    expect(body).toMatchObject({ role: 'member', email: user.email });
  });

  it.each([
    [{ language: 'en' }, 200],
    [{ visibleInPeople: false }, 200],
    [{ visibleInPeople: true }, 403],
    [{ language: 'en', displayName: 'New name' }, 403],
  ])('answers %j from a suspended user with %i', async (changes, expectedStatus) => {
    const user = await createTestUser(server, { status: 'suspended' });

    expect((await user.api.patch('/me', changes)).status).toBe(expectedStatus);
  });
});
