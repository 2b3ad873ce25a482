// A second icon that says nothing of the app. On Android it is an alias, which can have its own name.
const { AndroidConfig, withAndroidManifest, withPlugins } = require('expo/config-plugins');
const { icon, name, ground } = require('../assets/plain.json');

const PLAIN = {
  name: icon,
  ios: './assets/plainIcon.png',
  android: {
    foregroundImage: './assets/plainAdaptiveIcon.png',
    monochromeImage: './assets/plainAdaptiveIcon.png',
    backgroundColor: ground,
  },
};

function nameAlias(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  const alias = application['activity-alias'].find(({ $ }) => $['android:name'].endsWith(icon));
  alias.$['android:label'] = name;
  return config;
}

// The change that is asked for first is made last, when the library has added the alias.
module.exports = (config) =>
  withPlugins(withAndroidManifest(config, nameAlias), [['expo-alternate-app-icons', [PLAIN]]]);
