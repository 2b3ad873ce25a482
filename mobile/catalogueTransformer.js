// A language has one catalogue for app, server and website. The app's copy leaves out the sections
// that only the server words. The list of licences is also worked out here, as the app is built.
const { unstable_transformerPath: expoTransformer } = require('expo/metro-config');
const { sections } = require('../rules/languages/serverOnly.json');

const upstream = require(expoTransformer);
const CATALOGUE = /rules[\\/]languages[\\/].*\.json$/;
const LICENCES = /^licences[\\/]index\.js$/;
const serverOnly = new RegExp(sections);

function forApp(source) {
  const kept = Object.entries(JSON.parse(source)).filter(([name]) => !serverOnly.test(name));
  return Buffer.from(JSON.stringify(Object.fromEntries(kept)));
}

function bundled(file, source) {
  if (LICENCES.test(file))
    return Buffer.from(`module.exports = ${JSON.stringify(require('./licences'))};`);
  return CATALOGUE.test(file) ? forApp(source) : source;
}

module.exports = {
  ...upstream,
  transform: (config, root, file, source, options) =>
    upstream.transform(config, root, file, bundled(file, source), options),
};
