// The documented Caddyfile and compose.yaml, read by the programs that they are for.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { reservePort } from '../backend/test/support/ports.js';
import { launch, scratchFolder } from '../backend/test/support/processes.js';
import { eventually, findProgram } from '../backend/test/support/programs.js';
import { ROOT } from './steps.js';

const needs = (program) => ({ skip: !findProgram(program) && `${program} is not installed` });

const manual = readFileSync(join(ROOT, 'docs/operating.md'), 'utf8');
const [caddyfile] = manual.match(/^\{\n\tlog[^`]*/m);

test("the manual's Caddyfile logs no visitor's address", needs('caddy'), async (t) => {
  const [home, port, nobody] = [scratchFolder(), await reservePort(), await reservePort()];
  const onLoopback = caddyfile
    .replace('{\n', '{\n\tadmin off\n\tdefault_bind 127.0.0.1\n')
    .replace('example.org', `http://localhost:${port}, http://127.0.0.1:${port}`)
    .replace('127.0.0.1:3000', `127.0.0.1:${nobody}`);
  writeFileSync(join(home, 'Caddyfile'), onLoopback);
  const caddy = launch([findProgram('caddy'), 'run'], { HOME: home }, home);
  t.after(() => caddy.stop());

  await eventually(
    'Caddy answers',
    async () => (await fetch(`http://127.0.0.1:${port}`)).status === 502,
  );
  await caddy.stop('SIGTERM');
  const logged = caddy.stderr.slice(caddy.stderr.indexOf('redirected default logger'));
  assert.doesNotMatch(logged, /127\.0\.0\.1|"logger":"http/);
});

test('Compose hands the server its secrets as written', needs('docker-compose'), () => {
  const cwd = scratchFolder();
  copyFileSync(join(ROOT, 'compose.yaml'), join(cwd, 'compose.yaml'));
  writeFileSync(
    join(cwd, '.env'),
    'DOMAIN=example.org\nPOSTGRES_PASSWORD=ab\nSERVER_SECRET=one$two#three\n',
  );
  const options = { cwd, stdio: 'pipe' };
  const { services, configs } = JSON.parse(
    execFileSync('docker-compose', ['config', '--format', 'json'], options),
  );
  // Its output doubles a $ that is meant as one.
  assert.equal(services.server.environment.SERVER_SECRET, 'one$$two#three');
  assert.match(configs.caddyfile.content, /log \{\s+include tls\s+\}/);
});
