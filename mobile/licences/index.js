// The app's version, and the packages that it ships with their licences. This runs in Node: Metro
// bundles what it exports in its place (see ../catalogueTransformer.js), and Jest just runs it.
const { existsSync, readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const APP = path.join(__dirname, '..');
const read = (...parts) => readFileSync(path.join(...parts), 'utf8');

// Expo, React Native and Sentry list their build tools as dependencies. None of these is shipped.
const TOOLS = [
  /^@expo\/(cli|config|config-plugins|env|fingerprint|image-utils|local-build-cache-provider|metro|metro-config|plist|prebuild-config|schema-utils|spawn-async)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@babel\/(?!runtime$)|babel-(plugin|preset|jest)|^(@types|@jest)\/|^jest-|^metro-(?!runtime)/,
  /^(@sentry\/cli|expo-modules-autolinking|hermes-compiler|react-devtools-core)$/,
  /^(commander|glob|node-fetch|cross-fetch|resolve-from|tinyglobby|ws|xcode|yargs)$/,
];

/** Where Node would find the package from `folder`. */
function locate(name, folder) {
  const found = path.join(folder, 'node_modules', name);
  if (existsSync(found)) return found;
  if (path.dirname(folder) === folder) throw new Error(`${name} is not installed. Run npm ci.`);
  return locate(name, path.dirname(folder));
}

function gather(folder, found) {
  const manifest = JSON.parse(read(folder, 'package.json'));
  found.set(folder, manifest);
  for (const name of Object.keys(manifest.dependencies ?? {})) {
    if (TOOLS.some((tool) => tool.test(name))) continue;
    const next = locate(name, folder);
    if (!found.has(next)) gather(next, found);
  }
  return found;
}

const noticesIn = (folder) =>
  readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|notice|copying)/i.test(entry.name))
    .map((entry) => read(folder, entry.name).trim())
    .join('\n\n');

/** Licence files are wrapped for a terminal, which on a phone would leave every second line short. */
const unwrapped = (text) =>
  text
    .split(/\r?\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/\s+/g, ' ')
        .replace(/[-=*]{4,}/g, '')
        .trim(),
    )
    .filter(Boolean)
    .join('\n\n');

// Many packages share a text, which is then carried once.
const texts = [];
const placeOf = (text) => (texts.includes(text) ? texts.indexOf(text) : texts.push(text) - 1);

// The shared rules use zod, which the server's package declares for them.
const shipped = gather(locate('zod', APP), gather(APP, new Map()));

const packages = new Map();
for (const [folder, { name, version, license, author }] of shipped) {
  if (name.startsWith('@left-leaning-dating/')) continue;
  const text = unwrapped(noticesIn(folder)) || [license, author?.name ?? author].join('\n').trim();
  packages.set(`${name} ${version}`, { name, version, licence: license, text: placeOf(text) });
}

module.exports = {
  version: JSON.parse(read(APP, 'app.json')).expo.version,
  packages: [...packages.values()].sort((a, b) => a.name.localeCompare(b.name, 'en')),
  texts,
};
