const path = require('node:path');
const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

// Expo's own fetch is native. With this set, tests keep Node's and can reach a real server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const ES_MODULES = 'p-limit|yocto-queue|immer|react-redux|@reduxjs';
const PACKAGES = path.join(__dirname, '../node_modules');
const SCRIPTS = '\\.[jt]sx?$';

function project(displayName, { watchPlugins: _, ...preset }, testPathIgnorePatterns = []) {
  const [transformer, options] = preset.transform[SCRIPTS];
  const [packages, ...otherIgnores] = preset.transformIgnorePatterns;
  const babel = {
    ...options,
    // As Metro builds for phones. It is also less work than the default, which rewrites classes.
    caller: { ...options.caller, engine: 'hermes' },
    overrides: [{ test: PACKAGES, sourceMaps: false, inputSourceMap: false }],
    presets: [require.resolve('expo/internal/babel-preset')],
    // Jest cannot run `import()`, which the lazy screens use.
    plugins: ['dynamic-import-node'],
  };
  return {
    ...preset,
    displayName,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testPathIgnorePatterns,
    transform: { ...preset.transform, [SCRIPTS]: [transformer, babel] },
    transformIgnorePatterns: [packages.replace('(?!(', `(?!(${ES_MODULES}|`), ...otherIgnores],
    moduleNameMapper: { ...preset.moduleNameMapper, '^ws$': require.resolve('ws') },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  };
}

module.exports = {
  testTimeout: 90_000,
  projects: [
    project('ios', getIOSPreset()),
    // The store has no code of its own for either platform, so its tests run once.
    project('android', getAndroidPreset(), ['<rootDir>/src/store/']),
  ],
};
