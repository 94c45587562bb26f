import * as AppleAuthentication from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import AppleSignInButton from './AppleSignInButton';

const { FULL_NAME, EMAIL } = AppleAuthentication.AppleAuthenticationScope;

// Apple sends the name at the first sign-in only. Its formatter puts a Chinese family name first.
const formatDisplayName = (fullName) =>
  fullName?.givenName || fullName?.familyName
    ? AppleAuthentication.formatFullName(fullName)
    : undefined;

const signIn = async () => {
  // The ID token carries only the digest, so the token alone is not enough to sign in.
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode, fullName } = await AppleAuthentication.signInAsync({
      requestedScopes: [FULL_NAME, EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    return {
      idToken: identityToken,
      nonce,
      authorizationCode,
      displayName: formatDisplayName(fullName),
    };
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
};

export const appleSignIn = {
  isAvailable: AppleAuthentication.isAvailableAsync,
  signIn,
  Button: AppleSignInButton,
};
