import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import { createGoogleSignIn } from './googleSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const googleSignIn = createGoogleSignIn({ googleWebClientId: 'web', googleIosClientId: 'ios' });

beforeEach(() => {
  jest.clearAllMocks();
  GoogleSignin.hasPlayServices.mockResolvedValue(true);
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'id-token' } });
});

test('is available with client ids', async () => {
  expect(await googleSignIn.isAvailable()).toBe(true);
});

test('is unavailable without client ids', async () => {
  expect(await createGoogleSignIn({}).isAvailable()).toBe(false);
});

test('needs Play services on Android only', async () => {
  GoogleSignin.hasPlayServices.mockRejectedValue({ code: 'PLAY_SERVICES_NOT_AVAILABLE' });

  expect(await googleSignIn.isAvailable()).toBe(Platform.select({ ios: true, android: false }));
});

test('returns the ID token', async () => {
  expect(await googleSignIn.signIn()).toEqual({ idToken: 'id-token' });
});

test("ends the library's own session after sign-in", async () => {
  await googleSignIn.signIn();

  expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
});

test('returns null when the user cancels', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await googleSignIn.signIn()).toBeNull();
});
