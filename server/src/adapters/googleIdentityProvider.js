import { createIdTokenVerifier } from './idTokenVerifier.js';

const JWKS_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

// Any other address was verified once, and may have changed owner since.
const isGoogleAuthoritative = ({ email, email_verified: isVerified, hd: hostedDomain }) =>
  isVerified === true && Boolean(hostedDomain || /@gmail\.com$/i.test(email));

export const createGoogleIdentityProvider = ({ clientIds, jwksUrl = JWKS_URL }) => {
  const verifyIdToken = createIdTokenVerifier({ jwksUrl, issuer: ISSUERS, audience: clientIds });
  return {
    verifyIdentity: async ({ idToken }) => {
      const claims = await verifyIdToken(idToken);
      return {
        subject: claims.sub,
        verifiedEmail: isGoogleAuthoritative(claims) ? claims.email : undefined,
      };
    },
  };
};
