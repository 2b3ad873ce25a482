// What the phone projects ask of the system. `expo prebuild` writes them without any vendor SDK.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { promisify } from 'node:util';

const root = path.resolve(import.meta.dirname, '..');
const modules = path.join(root, 'node_modules');
// Prebuild rewrites package.json, so it works on a copy.
const project = mkdtempSync(path.join(tmpdir(), 'lld-prebuild-'));
const read = (...parts) => readFileSync(path.resolve(project, ...parts), 'utf8');

before(async () => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(root, 'mobile', name), path.join(project, name), { recursive: true });
  }
  symlinkSync(modules, path.join(project, 'node_modules'));
  await promisify(execFile)(
    process.execPath,
    [path.join(modules, 'expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: project,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
});

after(() => rmSync(project, { recursive: true, force: true }));

const MANIFEST = 'src/main/AndroidManifest.xml';

const permissionsIn = (manifest) =>
  [...manifest.matchAll(/<uses-permission[^>]*android\.permission\.(\w+)[^>]*>/g)].map(
    ([tag, name]) => ({
      name,
      removed: tag.includes('tools:node="remove"'),
    }),
  );

test('Android gets only the permissions in use, with approximate location and no backup', () => {
  const manifest = read('android/app', MANIFEST);
  // Gradle merges in each library's manifest, a library's libraries too, less what the app's own removes.
  const libraries = Object.keys(JSON.parse(read(root, 'package-lock.json')).packages)
    .map((folder) => path.join(root, folder, 'android', MANIFEST))
    .filter((file) => existsSync(file));
  const all = [manifest, ...libraries.map((file) => read(file))].flatMap(permissionsIn);
  const removed = all.filter((it) => it.removed).map(({ name }) => name);
  const asked = new Set(all.map(({ name }) => name).filter((name) => !removed.includes(name)));

  assert.deepEqual([...asked].sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    // Unused, but on Android 14 expo-screen-capture needs it to load at all.
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
  assert.match(manifest, /android:allowBackup="false"/);
  // From Android 12, that leaves on the transfer to a new phone, which these rules must narrow.
  const [, rules] = /dataExtractionRules="@xml\/(\w+)"/.exec(manifest);
  const [, transfer] = read(
    modules,
    `expo-secure-store/android/src/main/res/xml/${rules}.xml`,
  ).split('<device-transfer>');
  assert.deepEqual(transfer.match(/(?<=<include domain=")\w+/g), ['sharedpref']);
  assert.match(transfer, /<exclude domain="sharedpref" path="SecureStore"/);
  assert.doesNotMatch(manifest, /<service(?![^>]*tools:node="remove")/);
  assert.match(
    read('android/app/src/main/res/values/strings.xml'),
    /user_interface_style.*>automatic</,
  );
});

test('on Android, only a debug build speaks plain HTTP, and Back reaches the app', () => {
  const manifest = read('android/app', MANIFEST);
  assert.doesNotMatch(manifest, /usesCleartextTraffic/);
  assert.match(read('android/app/src/debug/AndroidManifest.xml'), /usesCleartextTraffic="true"/);
  assert.match(manifest, /enableOnBackInvokedCallback="false"/);
});

/** The text of each file under a project's folder whose path matches. */
const filesOf = (platform, pattern) =>
  readdirSync(path.join(project, platform), { recursive: true })
    .filter((name) => pattern.test(name))
    .map((name) => read(platform, name));

test('neither project can use a push service: no Firebase starts, and the one entitlement is for the age signal', () => {
  const manifest = read('android/app', MANIFEST);
  const removed = [
    ...manifest.matchAll(/<[\w-]+ android:name="([\w.]+)"[^>]*tools:node="remove"/g),
  ].map(([, name]) => name);
  for (const name of [
    'com.google.firebase.provider.FirebaseInitProvider',
    'com.google.firebase.iid.FirebaseInstanceIdReceiver',
    'com.google.firebase.messaging.FirebaseMessagingService',
    'com.google.android.c2dm.permission.RECEIVE',
  ])
    assert.ok(removed.includes(name), name);
  const library = read(modules, 'expo-notifications/android', MANIFEST);
  for (const [, name] of library.matchAll(/<service\s+android:name="([\w.]+)"/g))
    assert.ok(removed.includes(`expo.modules.notifications${name}`), name);
  assert.deepEqual(filesOf('android', /google-services/), []);
  assert.doesNotMatch(filesOf('android', /\.gradle$/).join(), /google-services|firebase/i);

  const [entitlements] = filesOf('ios', /\.entitlements$/);
  assert.deepEqual(entitlements.match(/(?<=<key>)[^<]+/g), [
    'com.apple.developer.declared-age-range',
  ]);
});

test('iOS asks for photos, the microphone, a rough location and Face ID, each with its true reason', () => {
  const [plist] = filesOf('ios', /Info\.plist$/);
  const reasons = Object.fromEntries(
    [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g)].map((found) =>
      found.slice(1),
    ),
  );

  assert.deepEqual(Object.keys(reasons).sort(), [
    'Camera',
    'FaceID',
    'LocationWhenInUse',
    'Microphone',
    'Motion',
    'PhotoLibrary',
  ]);
  assert.match(reasons.LocationWhenInUse, /distance.*rounded/);
  // Apple's upload check wants these two for code that libraries link and the app never calls.
  assert.match(reasons.Camera, /never uses the camera/);
  assert.match(reasons.Motion, /never reads your motion/);
  assert.match(reasons.FaceID, /lock/);
  assert.match(reasons.Microphone, /voice clip/);
  assert.match(reasons.PhotoLibrary, /photos for your profile/);
  assert.match(plist, /NSLocationDefaultAccuracyReduced<\/key>\s*<true\/>/);
  assert.match(plist, /UIUserInterfaceStyle<\/key>\s*<string>Automatic/);
  const [, modes] = /UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/s.exec(plist);
  assert.deepEqual(modes.match(/(?<=<string>)[\w-]+/g).sort(), ['fetch', 'processing']);
  assert.match(plist, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
  assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(plist, /NSAllowsLocalNetworking<\/key>\s*<true\/>/);
});

test('both projects name their languages, and iOS asks for each permission in each', () => {
  assert.match(read('android/app/src/main/res/xml/locales_config.xml'), /"en".*"pt-BR".*"es"/s);
  const [plist] = filesOf('ios', /\/Info\.plist$/);
  const asked = plist.match(/NS\w+UsageDescription/g).filter((name) => !/LocalNetwork/.test(name));
  const [portuguese] = filesOf('ios', /pt-BR\.lproj\/InfoPlist\.strings$/);
  assert.deepEqual(portuguese.match(/NS\w+UsageDescription/g).sort(), asked.sort());
  assert.match(portuguese, /O microfone só fica ligado/);
});

test('iOS starts through a scene, as an app built for iOS 27 must', () => {
  const [plist] = filesOf('ios', /\/Info\.plist$/);
  assert.match(plist, /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/);
  const [delegate] = filesOf('ios', /AppDelegate\.swift$/);
  assert.match(delegate, /ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(delegate, /UIWindow\(frame/);
});

test('Android sends no "not responding" report, which would pass by the scrubber', () => {
  assert.match(read('android/app', MANIFEST), /"io\.sentry\.anr\.enable" android:value="false"/);
});

test('both projects hold the plain icon, and Android gives it a plain name', () => {
  const [alias] = /<activity-alias[^>]*>/.exec(read('android/app', MANIFEST));
  assert.match(alias, /android:name="\.MainActivityPlain"/);
  assert.match(alias, /android:enabled="false"/);
  assert.match(alias, /android:label="Agenda"/);
  assert.match(filesOf('android', /ic_launcher_plain\.xml$/)[0], /<monochrome/);
  assert.match(filesOf('ios', /project\.pbxproj$/)[0], /ALTERNATE_APPICON_NAMES = \(\s*Plain/);
  assert.equal(filesOf('ios', /Plain\.appiconset\/Contents\.json$/).length, 1);
});

test("what is painted before the app runs has the theme's ground, light and dark", () => {
  const [light, dark] = read(root, 'mobile/src/theme.js').match(/(?<=page: ')#\w+/g);
  const splashIn = (folder) =>
    /splashscreen_background">(#\w+)/.exec(
      read('android/app/src/main/res', folder, 'colors.xml'),
    )[1];
  assert.deepEqual([splashIn('values'), splashIn('values-night')], [light, dark]);
  assert.match(filesOf('ios', /SplashScreenBackground\.colorset\/Contents\.json$/)[0], /"dark"/);
  assert.ok(read(root, 'mobile/public/index.html').includes(`light-dark(${light}, ${dark})`));
});
