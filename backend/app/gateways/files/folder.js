import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { fileStore } from './store.js';

const partialOf = (path) => `${path}.partial`;

function nullIfMissing(error) {
  if (error.code === 'ENOENT') return null;
  throw error;
}

/** A file's name is durable only once its folder is synced. Windows has no such call. */
async function syncFolder(folder) {
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

async function makeFolder(folder) {
  const firstMade = await mkdir(folder, { recursive: true, mode: 0o700 });
  if (!firstMade) return;
  for (let made = folder; made.length >= firstMade.length; made = dirname(made)) {
    await syncFolder(dirname(made));
  }
}

/** Media as files under `dir`, each named by its key. A file appears whole or not at all. */
export const folderFiles = (dir) =>
  fileStore({
    async put(key, bytes) {
      const path = resolve(dir, key);
      await makeFolder(dirname(path));
      try {
        await writeFile(partialOf(path), bytes, { mode: 0o600, flush: true });
        await rename(partialOf(path), path);
      } catch (error) {
        await rm(partialOf(path), { force: true });
        throw error;
      }
      await syncFolder(dirname(path));
    },

    get: (key) => readFile(resolve(dir, key)).catch(nullIfMissing),

    async remove(key) {
      const path = resolve(dir, key);
      await Promise.all([path, partialOf(path)].map((file) => rm(file, { force: true })));
      await syncFolder(dirname(path)).catch(nullIfMissing);
    },
  });
