const { findMissingFirebaseFiles } = require('./firebaseFiles');

const HTTPS_URL = { pattern: /^https:\/\/\S+$/, description: 'an https:// URL' };
const GOOGLE_CLIENT_ID = {
  pattern: /^[\w-]+\.apps\.googleusercontent\.com$/,
  description: 'an OAuth client id (….apps.googleusercontent.com)',
};

const RELEASE_VARIABLES = {
  EXPO_PUBLIC_API_URL: {
    pattern: /^https:\/\/[^\s/]+\/?$/,
    description: 'an https:// URL with no path',
  },
  // A secret token (sk.…) could be extracted from the installed app.
  MAPBOX_ACCESS_TOKEN: { pattern: /^pk\.\S+$/, description: 'a public token (pk.…)' },
  GOOGLE_WEB_CLIENT_ID: GOOGLE_CLIENT_ID,
  GOOGLE_IOS_CLIENT_ID: GOOGLE_CLIENT_ID,
  APP_STORE_URL: HTTPS_URL,
  PLAY_STORE_URL: HTTPS_URL,
};

const assertReleaseSettings = (env, missingFileNames) => {
  const problems = [
    ...Object.entries(RELEASE_VARIABLES)
      .filter(([name, { pattern }]) => !pattern.test(env[name] ?? ''))
      .map(([name, { description }]) => `${name} must be ${description}`),
    ...missingFileNames.map((fileName) => `mobile/${fileName} must exist`),
  ];
  if (problems.length > 0) {
    throw new Error(['Invalid release configuration:', ...problems].join('\n- '));
  }
};

/** Reads the settings that docs/phone-builds.md lists. A release needs all of them. */
const readBuildSettings = (env, projectRoot) => {
  const variant = env.APP_VARIANT || 'development';
  if (!['development', 'release'].includes(variant)) {
    throw new Error(`APP_VARIANT (${variant}) must be development or release`);
  }
  const isRelease = variant === 'release';
  const missingFileNames = findMissingFirebaseFiles(projectRoot);
  if (isRelease) assertReleaseSettings(env, missingFileNames);

  return {
    isRelease,
    hasFirebaseFiles: missingFileNames.length === 0,
    apiUrl: env.EXPO_PUBLIC_API_URL?.replace(/\/$/, ''),
    mapboxAccessToken: env.MAPBOX_ACCESS_TOKEN,
    googleWebClientId: env.GOOGLE_WEB_CLIENT_ID,
    googleIosClientId: env.GOOGLE_IOS_CLIENT_ID,
    appStoreUrl: env.APP_STORE_URL,
    playStoreUrl: env.PLAY_STORE_URL,
  };
};

module.exports = { readBuildSettings };
