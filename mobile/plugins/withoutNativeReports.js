// Sentry's Android SDK writes "not responding" reports itself, past the scrubber in gateways/crash.js.
// `enableNativeCrashHandling: false` removes its old detector only, not the one of Android 11 and later.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

module.exports = (config) =>
  withAndroidManifest(config, (android) => {
    const application = getMainApplicationOrThrow(android.modResults);
    addMetaDataItemToMainApplication(application, 'io.sentry.anr.enable', 'false');
    return android;
  });
