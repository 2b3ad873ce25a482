import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { appFingerprint } from './build.js';
import { packagesAreCurrent } from './install.js';

function checkout(t) {
  const root = mkdtempSync(join(tmpdir(), 'lld-checkout-'));
  t.after(() => rmSync(root, { recursive: true }));
  const write = (path, content) => {
    mkdirSync(dirname(join(root, path)), { recursive: true });
    writeFileSync(join(root, path), JSON.stringify(content));
  };
  return { root, write };
}

test('packages are installed again only when one is missing or at another version', (t) => {
  const { root, write } = checkout(t);
  const locked = {
    '': { version: '1.0.0' },
    'node_modules/a': { version: '2.0.0' },
    'node_modules/for-another-system': { version: '1.0.0', optional: true },
  };
  write('package-lock.json', { packages: locked });
  const currentWith = (packages) => {
    write('node_modules/.package-lock.json', { packages });
    return packagesAreCurrent(root);
  };
  assert.equal(packagesAreCurrent(root), false);
  assert.equal(currentWith({}), false);
  assert.equal(currentWith({ 'node_modules/a': { version: '1.9.0' } }), false);
  assert.equal(currentWith({ 'node_modules/a': { version: '2.0.0' } }), true);
});

test('the app is built again for a change of source or setting, not for a test or a build', (t) => {
  const { root, write } = checkout(t);
  const sources = ['package-lock.json', 'mobile/App.js', 'rules/age.js'];
  for (const path of sources) write(path, 1);
  const first = appFingerprint(root, {});

  write('mobile/App.test.js', 1);
  write('mobile/dist/web/index.html', 1);
  assert.equal(appFingerprint(root, { PORT: '4000' }), first);

  const seen = new Set([first, appFingerprint(root, { EXPO_PUBLIC_SERVER_URL: 'elsewhere' })]);
  for (const path of sources) {
    write(path, 2);
    seen.add(appFingerprint(root, {}));
  }
  assert.equal(seen.size, 5);
});
