import { accessSync, constants } from 'node:fs';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

/** The full path of a program on PATH or in one of `folders`, or null. */
export function findProgram(name, folders = []) {
  const candidates = [...(process.env.PATH ?? '').split(delimiter), ...folders];
  return candidates.map((folder) => join(folder, name)).find(isRunnable) ?? null;
}

function isRunnable(path) {
  try {
    accessSync(path, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

/** For programs that cannot be told to take port 0, or that must come back on the same port. */
export async function freePort() {
  const probe = createServer();
  await new Promise((resolve) => probe.listen(0, '127.0.0.1', resolve));
  const { port } = probe.address();
  await new Promise((resolve) => probe.close(resolve));
  return port;
}

/** Asks `check` again until it gives something truthy without throwing. */
export async function eventually(what, check, seconds = 60) {
  const deadline = Date.now() + seconds * 1000;
  let cause;
  while (Date.now() < deadline) {
    try {
      const result = await check();
      if (result) return result;
    } catch (error) {
      cause = error;
    }
    await pause(50);
  }
  throw new Error(`Gave up after ${seconds} s of waiting until ${what}.`, { cause });
}
