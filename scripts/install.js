import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { execute, npm, ROOT, step } from './steps.js';

const packagesIn = (path) => JSON.parse(readFileSync(path, 'utf8')).packages;

/** Compares the lockfile with npm's record of node_modules, so an install by hand counts too. */
export function packagesAreCurrent(root) {
  const record = join(root, 'node_modules/.package-lock.json');
  if (!existsSync(record)) return false;
  const installed = packagesIn(record);
  return Object.entries(packagesIn(join(root, 'package-lock.json'))).every(
    ([path, { version, optional }]) =>
      !path.includes('node_modules/') ||
      (path in installed ? installed[path].version === version : optional),
  );
}

export async function installPackages() {
  // Several dependencies require() an ES module.
  if (!process.features.require_module) {
    throw new Error(`This needs Node 20.19, 22.13 or later, and ${process.version} is running.`);
  }
  if (packagesAreCurrent(ROOT)) return;
  const verb = existsSync(join(ROOT, 'node_modules')) ? ['install', '--no-save'] : ['ci'];
  // The one install script that matters is SQLite's, which then runs beside the web build.
  await step(
    'Installing packages',
    npm(...verb, '--ignore-scripts', '--include=dev', '--no-audit', '--no-fund'),
  );
}

/** Also after a change of Node version, which leaves the driver unable to load. */
export async function prepareSqlite() {
  const probe = await execute([process.execPath, '-e', 'require("better-sqlite3")(":memory:")']);
  if (probe.ok) return;
  // If it has to be compiled, the running Node's own headers are the right ones and need no download.
  const home = resolve(process.execPath, '../..');
  const hasHeaders = existsSync(join(home, 'include/node/node.h'));
  await step('Setting up SQLite', npm('rebuild', 'better-sqlite3'), {
    env: { JOBS: 'max', ...(hasHeaders && { npm_config_nodedir: home }) },
    advice: 'Where it cannot download a ready-made driver, it needs python3, make and g++.',
  });
}
