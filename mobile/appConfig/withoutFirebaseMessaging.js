const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** expo-notifications includes Firebase Messaging, which would register the phone at launch. */
const withoutFirebaseMessaging = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = getMainApplicationOrThrow(manifestConfig.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    return manifestConfig;
  });

module.exports = withoutFirebaseMessaging;
