const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_FILES = { ios: 'GoogleService-Info.plist', android: 'google-services.json' };

const findMissingFirebaseFiles = (projectRoot) =>
  Object.values(FIREBASE_FILES).filter((fileName) => !existsSync(path.join(projectRoot, fileName)));

module.exports = { FIREBASE_FILES, findMissingFirebaseFiles };
