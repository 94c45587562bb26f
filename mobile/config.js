import Constants from 'expo-constants';
import { Platform } from 'react-native';

const { version, extra = {}, ios, android } = Constants.expoConfig;

/** The build's settings. app.config.js reads them from the environment. */
const config = {
  apiUrl: extra.apiUrl,
  appVersion: version,
  storeUrl: Platform.select({ ios: ios?.appStoreUrl, android: android?.playStoreUrl }),
  mapboxAccessToken: extra.mapboxAccessToken,
  googleWebClientId: extra.googleWebClientId,
  googleIosClientId: extra.googleIosClientId,
  isCrashReportingEnabled: extra.isCrashReportingEnabled,
};

export default config;
