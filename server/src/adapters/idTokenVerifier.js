import { createRemoteJWKSet, errors, jwtVerify } from 'jose';

import { ApiError } from '../http/ApiError.js';

// jose reports an unreachable or broken key set with these codes; the token itself may be valid.
const KEY_SET_ERROR_CODES = [
  errors.JOSEError.code,
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code,
];

/** Returns `(idToken) => claims`, which checks the signature, `exp`, `iss` and `aud`. */
export const createIdTokenVerifier = ({ jwksUrl, issuer, audience }) => {
  const keySet = createRemoteJWKSet(new URL(jwksUrl));
  const options = { issuer, audience, algorithms: ['RS256'], requiredClaims: ['sub', 'exp'] };

  return async (idToken) => {
    try {
      return (await jwtVerify(idToken, keySet, options)).payload;
    } catch (error) {
      if (error instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(error.code)) {
        throw new ApiError('invalid_id_token', `idToken is invalid: ${error.message}`);
      }
      throw new ApiError('provider_unavailable', `the key set at ${jwksUrl} is unavailable`);
    }
  };
};
