import { randomUUID } from 'node:crypto';

import { findSignInCode } from '@guzhi/dev/smtpCatcher.js';
import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { createTestUser } from '../../../test/factories.js';
import { startTestServer } from '../../../test/testServer.js';
import { signInCodes } from '../../db/tables/auth.js';
import { users } from '../../db/tables/users.js';
import { DAY_MS, MINUTE_MS } from '../../time.js';

const server = await startTestServer();

const createEmail = () => `${randomUUID()}@example.com`;
const sendCodeRequest = (email, fields) =>
  server.anonymousApi.post('/auth/code', { email, ...fields });
const submitCode = (email, code) => server.anonymousApi.post('/auth/email', { email, code });

const requestCode = async (email, fields) => {
  await sendCodeRequest(email, fields);
  return findSignInCode(server.mails, email);
};

const submitWrongCodes = (email, code, guessCount) => {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: guessCount }, () => submitCode(email, wrongCode)));
};

describe('POST /auth/code', () => {
  it.each([
    ['zh', 'simplified', '验证码'],
    ['zh', 'traditional', '驗證碼'],
    ['en', 'traditional', 'sign-in code'],
  ])(
    'sends the mail for language %s and %s script',
    async (language, chineseScript, expectedText) => {
      await sendCodeRequest(createEmail(), { language, chineseScript });

      expect(server.mails.at(-1).text).toContain(expectedText);
    },
  );

  it("defaults to the account's language", async () => {
    const user = await createTestUser(server, { language: 'en' });

    await sendCodeRequest(user.email);

    expect(server.mails.at(-1).subject).toContain('sign-in code');
  });

  it('stores neither the code nor the address in plain text', async () => {
    const email = createEmail();
    const code = await requestCode(email);

    const storedText = JSON.stringify(await server.db.select().from(signInCodes));

    expect(storedText).not.toMatch(new RegExp(`${code}|${email}`));
  });

  it.each(['mei', 'mei@example.com, li@example.com', 'mei@example.com\r\nBcc: li@example.com'])(
    'returns a field error for the address %j',
    async (email) => {
      const { body } = await sendCodeRequest(email);

      expect(body.error.fields).toEqual({ email: { code: 'invalid_email' } });
    },
  );

  it('returns 429 with Retry-After for a second code within a minute', async () => {
    const email = createEmail();
    await sendCodeRequest(email);

    const { status, headers } = await sendCodeRequest(email);

    expect(status).toBe(429);
    expect(Number(headers.get('retry-after'))).toSatisfy((seconds) => seconds > 0 && seconds <= 60);
  });

  it('returns 429 for the 11th code to one address in a day', async () => {
    const email = createEmail();
    const statuses = [];

    for (let index = 0; index < 11; index += 1) {
      statuses.push((await sendCodeRequest(email)).status);
      server.clock.advanceTime(MINUTE_MS);
    }

    expect(statuses).toEqual([...Array(10).fill(204), 429]);
  });

  it('returns 503 when SMTP fails, and accepts an immediate retry', async () => {
    const email = createEmail();
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('connection refused'));
    vi.spyOn(server.logger, 'error').mockReturnValueOnce();

    const failure = await sendCodeRequest(email);
    const retry = await sendCodeRequest(email);

    expect([failure.body.error.code, retry.status]).toEqual(['mail_unavailable', 204]);
  });
});

describe('POST /auth/email', () => {
  it('creates a user who is not onboarded, in the language of the code request', async () => {
    const email = createEmail();

    const { body } = await submitCode(email, await requestCode(email, { language: 'en' }));

    expect(body.user).toMatchObject({ email, language: 'en', displayName: null, cityId: null });
  });

  it('accepts null for the optional fields of the code request', async () => {
    const email = createEmail();
    const code = await requestCode(email, { language: null, chineseScript: null });

    expect((await submitCode(email, code)).status).toBe(200);
  });

  it("takes a new user's createdAt from the clock", async () => {
    server.clock.advanceTime(DAY_MS);
    const startTime = server.clock.now();
    const email = createEmail();

    await submitCode(email, await requestCode(email));

    const [{ createdAt }] = await server.db.select().from(users).where(eq(users.email, email));
    expect(createdAt.getTime()).toBeGreaterThan(startTime.getTime());
  });

  it('normalizes a full-width address and code', async () => {
    const user = await createTestUser(server, { email: 'mei@example.com' });
    await sendCodeRequest('ＭＥＩ@example。com');
    const code = findSignInCode(server.mails, user.email);
    const typedCode = code.replace(/\d/g, (digit) => `${'０１２３４５６７８９'[digit]} `);

    const { body } = await submitCode(' Mei＠Example.com ', typedCode);

    expect(body.user.id).toBe(user.id);
  });

  it('accepts a code once among simultaneous requests', async () => {
    const email = createEmail();
    const code = await requestCode(email);

    const responses = await Promise.all([1, 2, 3].map(() => submitCode(email, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i simultaneous wrong guesses, returns %i for the code', async (count, expected) => {
    const email = createEmail();
    const code = await requestCode(email);

    await submitWrongCodes(email, code, count);

    expect((await submitCode(email, code)).status).toBe(expected);
  });

  it('refuses a code after 10 minutes', async () => {
    const email = createEmail();
    const code = await requestCode(email);

    server.clock.advanceTime(10 * MINUTE_MS);

    expect((await submitCode(email, code)).body.error.code).toBe('invalid_code');
  });

  it('refuses the code of another address', async () => {
    const code = await requestCode(createEmail());

    expect((await submitCode(createEmail(), code)).body.error.code).toBe('invalid_code');
  });
});
