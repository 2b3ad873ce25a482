import { accessSync, constants } from 'node:fs';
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
