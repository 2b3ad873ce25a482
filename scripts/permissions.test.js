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
  // Gradle merges in each library's manifest, less what the app's own removes.
  const libraries = Object.keys(JSON.parse(read('package.json')).dependencies)
    .map((name) => path.join(modules, name, 'android', MANIFEST))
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

test('neither project can use a push service: no Firebase starts, and there is no entitlement', () => {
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
  assert.doesNotMatch(entitlements, /aps-environment/);
});

test('iOS asks for photos, the microphone, a rough location and Face ID, each with its true reason', () => {
  const [plist] = filesOf('ios', /Info\.plist$/);
  const reasons = Object.fromEntries(
    [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g)].map((found) =>
      found.slice(1),
    ),
  );

  assert.deepEqual(Object.keys(reasons).sort(), [
    'FaceID',
    'LocationWhenInUse',
    'Microphone',
    'PhotoLibrary',
  ]);
  assert.match(reasons.LocationWhenInUse, /distance.*rounded/);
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
