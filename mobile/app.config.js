const { FIREBASE_FILES } = require('./appConfig/firebaseFiles');
const { listPlugins } = require('./appConfig/listPlugins');
const locales = require('./appConfig/locales.json');
const privacyManifest = require('./appConfig/privacyManifest');
const { readBuildSettings } = require('./appConfig/readBuildSettings');
const { version } = require('./package.json');

const RELEASE_APP_ID = 'com.guzhi.app';

// Both stores need a higher number for every upload.
const BUILD_NUMBER = 1;

// From constants/theme.js, which is an ES module and so cannot be required here.
const COLORS = { primary: '#50c878', background: '#0a0a0a', backgroundTop: '#083028' };

const APPEARANCE_PLUGINS = [
  [
    'expo-splash-screen',
    { image: './assets/splash-icon.png', imageWidth: 240, backgroundColor: COLORS.backgroundTop },
  ],
  ['expo-notifications', { icon: './assets/notification-icon.png', color: COLORS.primary }],
];

// Expo's template and the libraries' manifests declare these.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_CALENDAR',
  'android.permission.WRITE_CALENDAR',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.c2dm.permission.RECEIVE',
];

const createShareLinkFilter = (host) => ({
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: [{ scheme: 'https', host, pathPrefix: '/share/' }],
});

module.exports = ({ projectRoot }) => {
  const settings = readBuildSettings(process.env, projectRoot);
  const { isRelease, hasFirebaseFiles, apiUrl } = settings;
  // With its own id, a build that skipped the release checks cannot be uploaded to the stores.
  const appId = isRelease ? RELEASE_APP_ID : `${RELEASE_APP_ID}.dev`;
  // Both systems verify a link claim over HTTPS only.
  const linkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];

  return {
    name: isRelease ? 'Guzhi' : 'Guzhi Dev',
    slug: 'guzhi',
    scheme: 'guzhi',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    primaryColor: COLORS.primary,
    backgroundColor: COLORS.background,
    icon: './assets/icon.png',
    locales,
    ios: {
      bundleIdentifier: appId,
      buildNumber: String(BUILD_NUMBER),
      appStoreUrl: settings.appStoreUrl,
      usesAppleSignIn: true,
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
      googleServicesFile: hasFirebaseFiles ? FIREBASE_FILES.ios : undefined,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleLocalizations: Object.keys(locales) },
      privacyManifests: privacyManifest,
    },
    android: {
      package: appId,
      versionCode: BUILD_NUMBER,
      playStoreUrl: settings.playStoreUrl,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: COLORS.backgroundTop,
      },
      intentFilters: linkHosts.map(createShareLinkFilter),
      googleServicesFile: hasFirebaseFiles ? FIREBASE_FILES.android : undefined,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [...APPEARANCE_PLUGINS, ...listPlugins(settings)],
    extra: {
      apiUrl,
      mapboxAccessToken: settings.mapboxAccessToken,
      googleWebClientId: settings.googleWebClientId,
      googleIosClientId: settings.googleIosClientId,
      isCrashReportingEnabled: hasFirebaseFiles,
    },
  };
};
