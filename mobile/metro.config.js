const { getDefaultConfig } = require('expo/metro-config');
const { packages, version } = require('./licences');

const config = getDefaultConfig(__dirname);

// Settings and the licences are written into the code, and Metro's cache would keep those of an earlier build.
config.cacheVersion = JSON.stringify([
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
  version,
  packages,
]);

config.transformerPath = require.resolve('./catalogueTransformer');

module.exports = config;
