// Tells both systems which languages the app has, and gives iOS its permission texts in each.
const { LANGUAGES, DEFAULT_LANGUAGE } = require('@left-leaning-dating/rules');
const { withPlugins } = require('expo/config-plugins');

function permissionTexts(language) {
  const { permissions } = require(`@left-leaning-dating/rules/languages/${language}.json`);
  return {
    NSPhotoLibraryUsageDescription: permissions.photos,
    NSMicrophoneUsageDescription: permissions.microphone,
    NSLocationWhenInUseUsageDescription: permissions.location,
    NSFaceIDUsageDescription: permissions.faceId,
    // Never asked for. Apple refuses an upload without them, since two libraries link those APIs.
    NSCameraUsageDescription: permissions.camera,
    NSMotionUsageDescription: permissions.motion,
  };
}

module.exports = (config) => {
  Object.assign(config.ios.infoPlist, permissionTexts(DEFAULT_LANGUAGE));
  config.locales = Object.fromEntries(
    LANGUAGES.map((language) => [language, { ios: permissionTexts(language) }]),
  );
  return withPlugins(config, [['expo-localization', { supportedLocales: LANGUAGES }]]);
};
