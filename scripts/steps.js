// These scripts run before anything is installed, so they import only from Node itself.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism, constants, setPriority } from 'node:os';
import { resolve } from 'node:path';

export const ROOT = resolve(import.meta.dirname, '..');
export const CORES = Math.min(availableParallelism(), 4);
const SIGN_OF_LIFE_MS = 15_000;

export const secondsSince = (start) => Math.round((Date.now() - start) / 1000);

/** npm as a command line. Going through Node spares Windows a shell. */
export function npm(...args) {
  const cli = process.env.npm_execpath;
  return cli?.endsWith('npm-cli.js') ? [process.execPath, cli, ...args] : ['npm', ...args];
}

/**
 * Runs a program to its end. Its output is collected, unless `stdio` sends it elsewhere.
 * In the `background` it gets only the processor time that nothing else wants.
 */
export async function execute([program, ...args], { env, background, ...options } = {}) {
  const child = spawn(program, args, {
    cwd: ROOT,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { ...process.env, ...env },
    ...options,
  });
  if (background && child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (text) => (output += text));
  const [code] = await once(child, 'close');
  return { ok: code === 0, output };
}

/**
 * A slow step, with progress on stderr, since `npm pack` keeps stdout for the tarball's name.
 * The program's own output is shown only if it fails.
 */
export async function step(title, command, { advice = '', ...options } = {}) {
  const start = Date.now();
  console.error(`${title}...`);
  const ticker = setInterval(
    () => options.background || console.error(`  ${title}: ${secondsSince(start)} s so far`),
    SIGN_OF_LIFE_MS,
  );
  const { ok, output } = await execute(command, options).finally(() => clearInterval(ticker));
  if (!ok) throw new Error(`${output}\n${title} failed. ${advice}`.trim());
  console.error(`  ${title}: done in ${secondsSince(start)} s`);
}

export function giveUp(error) {
  console.error(error.message);
  process.exit(1);
}
