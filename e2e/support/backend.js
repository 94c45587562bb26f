// Test data on the run's server, for acceptance tests and browser tests alike.

import { randomUUID } from 'node:crypto';

import { createApiClient, requireSuccess } from '@guzhi/dev/apiClient.js';

const getDevTools = () => createApiClient(process.env.E2E_DEV_TOOLS_URL);

export const getApiUrl = () => process.env.E2E_API_URL;

export const createEmail = () => `${randomUUID()}@example.com`;

/** An empty city with the name, position and time zone of a real one. */
export const createCity = (nameEn = 'Toronto') =>
  requireSuccess(getDevTools().post('/cities', { nameEn }));

/** Resolves to the `/me` fields, `token` and `api`. A new account is not onboarded. */
export const createSession = async ({ email = createEmail(), role } = {}) => {
  const { token, user } = await requireSuccess(getDevTools().post('/logins', { email, role }));
  return { ...user, token, api: createApiClient(getApiUrl(), token) };
};

/** An onboarded user with a session. Without `cityId`, it gets a new empty city. */
export const createUser = async ({ role, cityId, ...profile } = {}) => {
  const { token, api } = await createSession({ role });
  const user = await requireSuccess(
    api.patch('/me', {
      displayName: 'Test user',
      language: 'en',
      cityId: cityId ?? (await createCity()).id,
      ...profile,
    }),
  );
  return { ...user, token, api };
};

/** The mail that `email` has received so far, oldest first. */
export const getMails = async (email) => {
  const mails = await requireSuccess(getDevTools().get('/mails'));
  return mails.filter((mail) => mail.to === email);
};
