const { findMissingFirebaseFiles } = require('./appConfig/firebaseFiles');

const UNLINKED = { platforms: { ios: null, android: null } };

// Crashlytics adds an Xcode build phase that needs GoogleService-Info.plist.
module.exports = {
  dependencies:
    findMissingFirebaseFiles(__dirname).length > 0
      ? { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED }
      : {},
};
