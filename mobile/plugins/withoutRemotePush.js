// expo-notifications is here for local notifications only, but it also links Firebase on Android and
// asks for Apple's push entitlement. List this before it in app.json: the first plugin has the last word.
const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

// The provider is what starts Firebase with the app. The others would receive its messages.
const REMOVED = {
  provider: ['com.google.firebase.provider.FirebaseInitProvider'],
  receiver: ['com.google.firebase.iid.FirebaseInstanceIdReceiver'],
  service: [
    'com.google.firebase.messaging.FirebaseMessagingService',
    'expo.modules.notifications.service.ExpoFirebaseMessagingService',
  ],
};

function removeFirebase(config) {
  const manifest = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  for (const [tag, names] of Object.entries(REMOVED)) {
    application[tag] = [
      ...(application[tag] ?? []).filter(({ $ }) => !names.includes($['android:name'])),
      ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
    ];
  }
  return config;
}

function removeEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

module.exports = (config) =>
  withEntitlementsPlist(withAndroidManifest(config, removeFirebase), removeEntitlement);
