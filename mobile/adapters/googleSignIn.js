import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

export const createGoogleSignIn = ({ googleWebClientId, googleIosClientId }) => ({
  async isAvailable() {
    if (!googleWebClientId) return false;
    if (Platform.OS === 'ios') return Boolean(googleIosClientId);
    // Rejects without Play services, which phones sold in mainland China lack.
    return GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: false }).catch(() => false);
  },

  async signIn() {
    GoogleSignin.configure({ webClientId: googleWebClientId, iosClientId: googleIosClientId });
    const response = await GoogleSignin.signIn();
    if (response.type === 'cancelled') return null;
    // Otherwise Android reuses this account at the next sign-in, without showing the chooser.
    await GoogleSignin.signOut();
    return { idToken: response.data.idToken };
  },
});
