// Installs the package outside the checkout and runs it there. With PACKAGE_FULL=1 it also installs
// from a git URL, and lets npm build SQLite's driver each time, which takes some minutes.
import assert from 'node:assert/strict';
import { cpSync, existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { clientOf, ok } from '../backend/test/support/client.js';
import { distinctPicture, voiceClip } from '../backend/test/support/pictures.js';
import { launch, listening, scratchFolder } from '../backend/test/support/processes.js';
import { eventually } from '../backend/test/support/programs.js';
import { filesUnder, WEB_BUILD } from '../scripts/build.js';
import { execute, npm, ROOT } from '../scripts/steps.js';

const FULL = Boolean(process.env.PACKAGE_FULL);
const DRIVER = 'node_modules/better-sqlite3/build/Release/better_sqlite3.node';

async function run(command, cwd) {
  const { ok, output } = await execute(command, { cwd });
  assert.ok(ok, output);
}

const SOURCES = {
  'a tarball': async () => {
    const folder = scratchFolder();
    await run(npm('pack', '--pack-destination', folder), ROOT);
    return path.join(folder, readdirSync(folder)[0]);
  },
  ...(FULL && { 'a git URL': () => `git+${pathToFileURL(ROOT)}` }),
};

async function install(source, folder) {
  const manifest = { private: true, allowScripts: { 'better-sqlite3': true } };
  writeFileSync(path.join(folder, 'package.json'), JSON.stringify(manifest));
  const flags = [
    '--prefer-offline',
    '--no-audit',
    '--no-fund',
    ...(FULL ? [] : ['--ignore-scripts']),
  ];
  await run(npm('install', ...flags, source), folder);
  if (!FULL) cpSync(path.join(ROOT, DRIVER), path.join(folder, DRIVER));
}

for (const [name, sourceOf] of Object.entries(SOURCES)) {
  describe(`the package, installed from ${name}`, () => {
    const folder = scratchFolder();
    const installed = path.join(folder, 'node_modules/left-leaning-dating');
    const command = (...words) =>
      launch(
        [path.join(folder, 'node_modules/.bin/left-leaning-dating'), ...words],
        { PORT: 0 },
        folder,
      );
    async function started(t, word) {
      const server = await listening(command(word));
      t.after(() => server.stop());
      return { server, visitor: clientOf(server.url) };
    }
    before(async () => install(await sourceOf(), folder));

    test("holds no tests and needs none of the phone app's tools", () => {
      assert.deepEqual(
        filesUnder(installed).filter((file) =>
          /\.test\.js$|\/test\//.test(file.slice(installed.length)),
        ),
        [],
      );
      assert.ok(!existsSync(path.join(folder, 'node_modules/expo')));
    });

    test('runs the demo, with the whole web app and the website', async (t) => {
      const { server, visitor } = await started(t, 'demo');
      // npm leaves some names out of a package unasked, and Expo's assets have odd ones.
      const files = (root) => readdirSync(root, { recursive: true }).length;
      assert.equal(files(path.join(installed, 'mobile/dist/web')), files(WEB_BUILD));
      const page = String(await ok(visitor.get('/')));
      const [, address] = /<script src="(\/_expo[^"]+)"/.exec(page);
      const script = await fetch(server.url + address);
      assert.equal(script.headers.get('content-encoding'), 'gzip');
      assert.match(script.headers.get('cache-control'), /immutable/);
      assert.equal(await script.text(), readFileSync(path.join(WEB_BUILD, address), 'utf8'));
      await ok(visitor.get('/site/'));

      const { code, accounts } = (await ok(visitor.get('/config'))).demo;
      await ok(visitor.post('/auth/code', { email: accounts[0].email }));
      assert.equal(
        (await ok(visitor.post('/auth/verify', { email: accounts[0].email, code }))).status,
        'member',
      );
      assert.ok(
        !existsSync(path.join(folder, 'data')),
        'the demo keeps out of the real data folder',
      );
    });

    test('runs the server, checks a photo and promotes a member', async (t) => {
      const { server, visitor } = await started(t, 'serve');
      const email = 'first@example.org';
      await ok(visitor.post('/auth/code', { email }));
      const [, code] = await eventually('the code is printed', () =>
        /code is (\d{6})/.exec(server.stdout),
      );
      const gate = clientOf(
        server.url,
        (await ok(visitor.post('/auth/verify', { email, code }))).token,
      );
      const declaration = { birthDate: '1990-01-01', timeZone: 'UTC', acceptTerms: true };
      const member = clientOf(
        server.url,
        (await ok(gate.post('/auth/birthdate', declaration))).token,
      );
      const account = () => ok(member.get('/account'));

      await ok(member.upload(await voiceClip(2), 'voice'));
      await ok(member.upload(await distinctPicture()));
      await eventually(
        'the photo is approved',
        async () => (await account()).photos[0].status === 'approved',
      );
      assert.equal((await command('promote', email).ended).code, 0);
      assert.equal((await account()).role, 'moderator');
    });
  });
}
