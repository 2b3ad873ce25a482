// A language has one catalogue for app, server and website. The app's copy leaves out the sections
// that only the server words.
const { unstable_transformerPath: expoTransformer } = require('expo/metro-config');
const { sections } = require('../rules/languages/serverOnly.json');

const upstream = require(expoTransformer);
const CATALOGUE = /rules[\\/]languages[\\/].*\.json$/;
const serverOnly = new RegExp(sections);

function forApp(source) {
  const kept = Object.entries(JSON.parse(source)).filter(([name]) => !serverOnly.test(name));
  return Buffer.from(JSON.stringify(Object.fromEntries(kept)));
}

module.exports = {
  ...upstream,
  transform: (config, root, file, source, options) =>
    upstream.transform(config, root, file, CATALOGUE.test(file) ? forApp(source) : source, options),
};
