import { signInAsync } from 'expo-apple-authentication';

import { appleSignIn } from './appleSignIn';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
  formatFullName: ({ familyName, givenName }) => `${familyName}${givenName}`,
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => 'nonce',
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
}));

const CREDENTIAL = {
  identityToken: 'id-token',
  authorizationCode: 'code',
  fullName: { familyName: null, givenName: null },
};

beforeEach(() => signInAsync.mockResolvedValue(CREDENTIAL));

test('returns the ID token, authorization code and raw nonce', async () => {
  expect(await appleSignIn.signIn()).toEqual({
    idToken: 'id-token',
    authorizationCode: 'code',
    nonce: 'nonce',
  });
});

test('sends Apple the digest of the nonce', async () => {
  await appleSignIn.signIn();

  expect(signInAsync.mock.lastCall[0].nonce).toBe('SHA-256(nonce)');
});

test('returns the formatted name at the first sign-in', async () => {
  signInAsync.mockResolvedValue({ ...CREDENTIAL, fullName: { familyName: '陈', givenName: '美' } });

  expect(await appleSignIn.signIn()).toMatchObject({ displayName: '陈美' });
});

test('returns null when the user cancels', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

  expect(await appleSignIn.signIn()).toBeNull();
});

test('rejects on any other failure', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });

  await expect(appleSignIn.signIn()).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
});
