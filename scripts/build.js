import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, relative } from 'node:path';
import { gzipSync } from 'node:zlib';
import { CORES, ROOT, step } from './steps.js';

export const MOBILE = join(ROOT, 'mobile');
export const WEB_BUILD = join(MOBILE, 'dist/web');
const NOT_SOURCE = new Set(['node_modules', 'dist', '.expo', 'android', 'ios']);

export const mobileTool = (path) => createRequire(join(MOBILE, 'package.json')).resolve(path);

export function filesUnder(folder) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.has(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(path) : [path];
    })
    .sort();
}

/** Changes whenever anything that goes into the app does. */
export function appFingerprint(root, env) {
  const hash = createHash('sha256');
  const sources = ['mobile', 'rules'].flatMap((folder) => filesUnder(join(root, folder)));
  for (const path of [...sources, join(root, 'package-lock.json')]) {
    if (!path.endsWith('.test.js')) hash.update(relative(root, path)).update(readFileSync(path));
  }
  const settings = Object.entries(env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return hash.update(JSON.stringify(settings.sort())).digest('hex');
}

async function exportApp(title, folder, flags, { env, finish, ...options } = {}) {
  const stamp = `${folder}.stamp`;
  const fingerprint = appFingerprint(ROOT, process.env);
  const built = existsSync(join(folder, 'metadata.json')) && existsSync(stamp);
  if (built && readFileSync(stamp, 'utf8') === fingerprint) return;
  rmSync(stamp, { force: true });
  const expo = [process.execPath, mobileTool('expo/bin/cli')];
  // Left to itself, Metro uses one core of two.
  const workers = ['--max-workers', String(CORES)];
  await step(title, [...expo, 'export', '--output-dir', folder, ...workers, ...flags], {
    cwd: MOBILE,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production', ...env },
    ...options,
  });
  finish?.(folder);
  writeFileSync(stamp, fingerprint);
}

/** The server sends these copies to any browser that takes gzip. */
function compress(folder) {
  for (const name of readdirSync(folder, { recursive: true })) {
    const path = join(folder, name);
    if (/\.(js|ttf)$/.test(name)) writeFileSync(`${path}.gz`, gzipSync(readFileSync(path)));
  }
}

// Expo calls this experimental, so it is on only for the build that the browser tests run.
const TREE_SHAKING = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' };

export const buildWeb = () =>
  exportApp('Building the web app', WEB_BUILD, ['-p', 'web'], {
    env: TREE_SHAKING,
    finish: compress,
  });

export function buildPhones(options) {
  const flags = ['-p', 'ios', '-p', 'android'];
  // Hermes ships no compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch !== 'x64') flags.push('--no-bytecode');
  return exportApp('Bundling for iOS and Android', join(MOBILE, 'dist/phones'), flags, options);
}
