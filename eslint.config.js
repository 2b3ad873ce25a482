import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const root = import.meta.dirname;
const TESTS = ['**/*.test.js', '**/test/**'];

// Expo's config declares every browser global, which would hide a `document` that crashes a phone.
const noBrowser = Object.fromEntries(Object.keys(globals.browser).map((name) => [name, 'off']));
const only = (available) => ({ globals: { ...noBrowser, ...available } });

const onPhones = Object.fromEntries(
  `AbortController Blob FormData URL URLSearchParams WebSocket XMLHttpRequest Headers Request Response
   TextDecoder TextEncoder cancelAnimationFrame requestAnimationFrame clearInterval clearTimeout
   setInterval setTimeout queueMicrotask structuredClone console fetch performance`
    .split(/\s+/)
    .map((name) => [name, 'readonly']),
);

/** Code under `target` may import, of all that lies under `area`, only `allowed`. */
const arrow = (target, area, allowed) => ({
  target,
  from: area,
  except: allowed.map((path) => `./${path}`),
  message: `${target} may import from ${area} only: ${allowed.join(', ') || 'nothing'}.`,
});
const apart = (target, from) => ({ target, from, message: `${target} stands apart from these.` });

const src = 'mobile/src';
const features = readdirSync(`${root}/${src}/components`, { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && entry.name !== 'common')
  .map((entry) => `components/${entry.name}`);

/** Each folder of `area` may import only those before it. */
const layers = (area, folders) =>
  folders.map((folder, at) => arrow(`${area}/${folder}`, area, folders.slice(0, at + 1)));

const zones = [
  apart('rules', ['backend', 'mobile', 'website']),
  apart('mobile', ['backend', 'website']),
  apart('backend', ['mobile', 'e2e', 'bench', 'faults']),

  ...features.map((feature) =>
    arrow(`${src}/${feature}`, src, [
      feature,
      'components/common',
      'store',
      'gateways',
      'language',
      'deviceSettings.js',
      'theme.js',
      'env.js',
    ]),
  ),
  arrow(`${src}/components/common`, src, [
    'components/common',
    'language',
    'deviceSettings.js',
    'theme.js',
  ]),
  arrow(`${src}/store`, src, ['store', 'gateways', 'language', 'env.js']),
  arrow(`${src}/gateways`, src, ['gateways', 'language', 'env.js']),
  arrow(`${src}/language`, src, ['language', 'deviceSettings.js']),

  ...layers(`${src}/store`, ['session', 'api', 'chats', 'outbox', 'device', 'hooks']),

  ...layers('backend/app/services', [
    'common',
    'notifications',
    'entry',
    'members',
    'media',
    'chats',
    'deck',
    'safety',
    'ideas',
    'moderation',
    'profile',
    'operator',
  ]),
  // A released migration must not change when the app does.
  apart('backend/migrations', ['backend/app', 'rules']),
  apart('backend/app/routes', ['backend/app/models', 'backend/app/gateways']),
  apart('backend/app/services', ['backend/app/routes', 'backend/app/gateways']),
  apart('backend/app/models', ['backend/app/routes', 'backend/app/services']),
  apart('backend/app/gateways', ['backend/app/routes', 'backend/app/services']),
];

const SENTENCE = "/\\b[A-Z][a-z']*,? [a-z']+|[a-z]{2} [a-z]+ [a-z]{2}/";
const SHOWN =
  '/^(text|title|hint|spoken|placeholder|message|aria-label|accessibilityHint|.*[lL]abel)$/';
const WORD = '/^[A-Z][a-z]/';
const literalWords = [
  'JSXText[value=/[A-Za-z]/]',
  `:matches(Literal[value=${SENTENCE}], TemplateElement[value.raw=${SENTENCE}]):not(NewExpression *, CallExpression[callee.object.name=console] *)`,
  `:matches(JSXAttribute[name.name=${SHOWN}], Property[key.name=${SHOWN}]) > Literal[value=${WORD}]`,
  `JSXAttribute[name.name=${SHOWN}] ConditionalExpression > Literal[value=${WORD}]`,
].map((selector) => ({ selector, message: 'Put these words in the catalogue, and call t(key).' }));

const wordedTooEarly = {
  selector: 'CallExpression[callee.name=t]:not(:function CallExpression)',
  message: 'No catalogue is loaded yet. Keep the key, and call t while drawing.',
};

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'data/', '.demo-data/', 'mobile/{android,ios}/']),
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: 'latest', ...only(globals.node) },
    settings: {
      // This resolver is the one that understands a package's `exports`. It checks no types.
      'import/resolver': { typescript: true },
      'import/ignore': ['node_modules/(?!@left-leaning-dating/)'],
    },
    rules: {
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-extraneous-dependencies': 'error',
      'import/no-restricted-paths': ['error', { basePath: root, zones }],
    },
  },
  {
    // The installed package has no development dependencies.
    files: ['backend/**', 'bin/**'],
    ignores: TESTS,
    rules: { 'import/no-extraneous-dependencies': ['error', { devDependencies: false }] },
  },
  {
    // The root package declares what the bundled rules need, and the tools that draw the assets.
    files: ['rules/**', 'mobile/assets/**'],
    rules: { 'import/no-extraneous-dependencies': ['error', { packageDir: root }] },
  },
  {
    // Only Metro needs each setting to be spelled out in full.
    ignores: ['mobile/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['mobile/*.js', 'mobile/src/**', 'rules/**'],
    ignores: [...TESTS, '**/*.config.js', 'mobile/catalogueTransformer.js'],
    languageOptions: only({
      ...Object.fromEntries(Object.keys(globals.node).map((name) => [name, 'off'])),
      ...onPhones,
      process: 'readonly',
      require: 'readonly',
    }),
  },
  {
    files: ['mobile/App.js', 'mobile/src/**'],
    // Crash reports are read by the operator.
    ignores: [...TESTS, `${src}/gateways/crash.js`],
    rules: { 'no-restricted-syntax': ['error', ...literalWords, wordedTooEarly] },
  },
  { files: ['**/*.web.js', 'website/public/**'], languageOptions: { globals: globals.browser } },
  {
    // These hand functions to a page, where they run in the browser.
    files: ['e2e/**', 'bench/**', 'scripts/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: TESTS,
    languageOptions: { globals: globals.node },
    rules: { 'import/no-restricted-paths': 'off', 'import/no-extraneous-dependencies': 'off' },
  },
  {
    files: TESTS.map((pattern) => `mobile/${pattern}`),
    languageOptions: { globals: globals.jest },
  },
]);
