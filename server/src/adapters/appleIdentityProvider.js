import { createPrivateKey, hash } from 'node:crypto';

import { SignJWT } from 'jose';

import { ApiError } from '../http/ApiError.js';
import { createIdTokenVerifier } from './idTokenVerifier.js';

const APPLE_URL = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 5000;

const parsePrivateKey = (privateKey) => {
  try {
    return createPrivateKey(privateKey);
  } catch (cause) {
    throw new Error('APPLE_PRIVATE_KEY must be the PEM text of a .p8 key', { cause });
  }
};

export const createAppleIdentityProvider = (settings, logger) => {
  const { clientId, teamId, keyId, baseUrl = APPLE_URL } = settings;
  const privateKey = parsePrivateKey(settings.privateKey);
  const verifyIdToken = createIdTokenVerifier({
    jwksUrl: `${baseUrl}/auth/keys`,
    issuer: APPLE_URL,
    audience: clientId,
  });

  const signClientSecret = () =>
    new SignJWT({ iss: teamId, sub: clientId, aud: APPLE_URL })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);

  const postForm = async (path, fields) => {
    const credentials = { client_id: clientId, client_secret: await signClientSecret() };
    const response = await fetch(`${baseUrl}${path}`, {
      method: 'POST',
      body: new URLSearchParams({ ...credentials, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Apple answered ${path} with status ${response.status}`);
    return response;
  };

  // The refresh token serves only for revocation, so a failed exchange does not fail the sign-in.
  const exchangeAuthorizationCode = async (code) => {
    try {
      const response = await postForm('/auth/token', { code, grant_type: 'authorization_code' });
      return (await response.json()).refresh_token;
    } catch (error) {
      logger.warn({ error }, 'Apple authorization code exchange failed');
      return undefined;
    }
  };

  return {
    verifyIdentity: async ({ idToken, nonce, authorizationCode }) => {
      const claims = await verifyIdToken(idToken);
      // The app gives Apple only the hash, so a leaked token is useless without the nonce.
      if (claims.nonce !== (nonce && hash('sha256', nonce))) {
        throw new ApiError('invalid_id_token', 'the nonce claim of idToken must be SHA-256(nonce)');
      }
      return {
        subject: claims.sub,
        verifiedEmail: String(claims.email_verified) === 'true' ? claims.email : undefined,
        refreshToken: authorizationCode && (await exchangeAuthorizationCode(authorizationCode)),
      };
    },
    revokeRefreshToken: (token) =>
      postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' }),
  };
};
