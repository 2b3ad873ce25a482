// The server and its commands as an operator runs them: in processes of their own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { eventually } from './programs.js';

const ROOT = path.resolve(import.meta.dirname, '../../..');
const BIN = path.join(ROOT, 'bin/left-leaning-dating.js');
export const SERVE = path.join(ROOT, 'backend/serve.js');

const children = new Set();
const folders = [];
process.on('exit', () => {
  for (const child of children) child.kill('SIGKILL');
  for (const folder of folders) rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
});

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

/** An empty folder that lasts as long as this process. */
export function scratchFolder() {
  folders.push(mkdtempSync(path.join(tmpdir(), 'lld-scratch-')));
  return folders.at(-1);
}

/** It gets only the settings given and a folder of its own, so no `.env` leads it to real data. */
export function launch(command, settings, cwd = scratchFolder()) {
  const child = spawn(command[0], command.slice(1), {
    cwd,
    env: { PATH: process.env.PATH, ...settings },
  });
  children.add(child);
  const run = { pid: child.pid, stdout: '', stderr: '', code: undefined };
  for (const name of ['stdout', 'stderr']) child[name].on('data', (text) => (run[name] += text));
  run.ended = once(child, 'close').then(([code, signal]) => {
    children.delete(child);
    run.code = code ?? signal;
    return run;
  });
  run.stop = (signal = 'SIGKILL') => {
    child.kill(signal);
    return run.ended;
  };
  return run;
}

/** Gives `{code, stdout, stderr}`. */
export const admin = (settings, ...words) =>
  launch([process.execPath, BIN, ...words], settings).ended;

/** Waits until a launched server prints its address, and adds that as `url`. */
export async function listening(run) {
  const address = () => /http:\/\/(127\.0\.0\.1|localhost):\d+/.exec(run.stdout)?.[0];
  await eventually('the server starts', () => address() || run.code !== undefined, 120);
  if (run.code !== undefined) throw new Error(`The server ended with ${run.code}: ${run.stderr}`);
  return Object.assign(run, { url: address() });
}

export const startNode = (settings, script = SERVE) =>
  listening(launch([process.execPath, script], settings));
