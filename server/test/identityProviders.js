import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { startIdentityProviderServer } from '@guzhi/dev/identityProviderServer.js';
import { afterAll } from 'vitest';

import { createAppleIdentityProvider } from '../src/adapters/appleIdentityProvider.js';
import { createGoogleIdentityProvider } from '../src/adapters/googleIdentityProvider.js';
import { createLogger } from '../src/adapters/logger.js';

const VALID_CLAIMS = {
  apple: { iss: 'https://appleid.apple.com', aud: 'app.guzhi' },
  google: { iss: 'https://accounts.google.com', aud: 'google-client' },
};

/** The real Apple and Google adapters, pointed at a local stand-in until the end of the file. */
export const startTestIdentityProviders = async () => {
  const standIn = await startIdentityProviderServer();
  afterAll(() => standIn.stop());

  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const appleSettings = {
    baseUrl: standIn.url,
    clientId: VALID_CLAIMS.apple.aud,
    teamId: 'TEAM',
    keyId: 'KEY',
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  const googleSettings = {
    jwksUrl: `${standIn.url}/auth/keys`,
    clientIds: [VALID_CLAIMS.google.aud],
  };

  return {
    identityProviders: {
      apple: createAppleIdentityProvider(appleSettings, createLogger('silent')),
      google: createGoogleIdentityProvider(googleSettings),
    },
    applePublicKey: publicKey,
    appleRequests: standIn.formRequests,
    createIdToken: (provider, claims, key) =>
      standIn.signIdToken({ ...VALID_CLAIMS[provider], sub: randomUUID(), ...claims }, key),
  };
};
