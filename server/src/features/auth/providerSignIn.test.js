import { hash, randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { generateKeyPair, jwtVerify } from 'jose';
import { describe, expect, it } from 'vitest';

import { createTestUser } from '../../../test/factories.js';
import { startTestIdentityProviders } from '../../../test/identityProviders.js';
import { startTestServer } from '../../../test/testServer.js';
import { identities } from '../../db/tables/auth.js';

const { identityProviders, createIdToken, appleRequests, applePublicKey } =
  await startTestIdentityProviders();
const server = await startTestServer({ adapters: { identityProviders } });

const signIn = async (provider, claims, fields) =>
  server.anonymousApi.post(`/auth/${provider}`, {
    idToken: await createIdToken(provider, claims),
    ...fields,
  });

describe.each(['apple', 'google'])('POST /auth/%s', (provider) => {
  it('returns one user for simultaneous first sign-ins of one subject', async () => {
    const sub = randomUUID();

    const responses = await Promise.all([1, 2, 3].map(() => signIn(provider, { sub })));

    expect(new Set(responses.map(({ body }) => body.user.id)).size).toBe(1);
  });

  it.each([
    ['issuer', { iss: 'https://other.example' }],
    ['audience', { aud: 'other-app' }],
    ['expiry', { exp: 1 }],
  ])('refuses a token with the wrong %s', async (_, claims) => {
    expect((await signIn(provider, claims)).body.error.code).toBe('invalid_id_token');
  });

  it('refuses a token with the wrong signature', async () => {
    const { privateKey } = await generateKeyPair('RS256');
    const idToken = await createIdToken(provider, {}, privateKey);

    expect((await signIn(provider, {}, { idToken })).body.error.code).toBe('invalid_id_token');
  });
});

describe('account linking by e-mail', () => {
  it.each([
    ['apple', 'example.com', { email_verified: 'true' }, true],
    ['apple', 'example.com', { email_verified: 'false' }, false],
    ['google', 'gmail.com', { email_verified: true }, true],
    ['google', 'gmail.com', { email_verified: false }, false],
    ['google', 'example.com', { email_verified: true, hd: 'example.com' }, true],
    ['google', 'example.com', { email_verified: true }, false],
  ])('%s, %s, %j: isLinked is %s', async (provider, domain, claims, isLinked) => {
    const user = await createTestUser(server, { email: `${randomUUID()}@${domain}` });

    const { body } = await signIn(provider, { ...claims, email: user.email.toUpperCase() });

    expect(body.user.id === user.id).toBe(isLinked);
  });
});

describe('Google', () => {
  it('accepts the issuer without a scheme', async () => {
    expect((await signIn('google', { iss: 'accounts.google.com' })).status).toBe(200);
  });
});

describe('Apple', () => {
  it.each([
    ['expected-nonce', 200],
    ['other-nonce', 400],
    [undefined, 400],
  ])('with nonce %s, returns %i', async (nonce, expectedStatus) => {
    const claims = { nonce: hash('sha256', 'expected-nonce') };

    expect((await signIn('apple', claims, { nonce })).status).toBe(expectedStatus);
  });

  it('accepts null for every optional field', async () => {
    const fields = {
      nonce: null,
      authorizationCode: null,
      displayName: null,
      language: null,
      chineseScript: null,
    };

    expect((await signIn('apple', {}, fields)).status).toBe(200);
  });

  it('keeps the name of the first sign-in', async () => {
    const sub = randomUUID();
    await signIn('apple', { sub }, { displayName: '林小梅' });

    expect((await signIn('apple', { sub })).body.user.displayName).toBe('林小梅');
  });

  it('stores the refresh token of the authorization code', async () => {
    const sub = randomUUID();

    await signIn('apple', { sub }, { authorizationCode: 'code-1' });

    const [identity] = await server.db.select().from(identities).where(eq(identities.subject, sub));
    expect(identity.refreshToken).toBe('refresh-code-1');
  });

  it("signs the client secret with the team's key", async () => {
    await signIn('apple', {}, { authorizationCode: 'code-2' });

    const { payload } = await jwtVerify(appleRequests.at(-1).fields.client_secret, applePublicKey);

    expect(payload).toMatchObject({
      iss: 'TEAM',
      sub: 'app.guzhi',
      aud: 'https://appleid.apple.com',
    });
  });
});
