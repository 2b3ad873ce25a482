import { SECOND } from '@left-leaning-dating/rules';
import { AppError } from '../errors.js';
import { workerPool } from './workerPool.js';

// A small damaged file can claim millions of samples. In a bounded thread that costs one refusal;
// in the main one it would stop the server. The thread leaves when idle, so nothing needs closing.
const pool = workerPool({
  filename: new URL('./voiceWorker.js', import.meta.url).href,
  workers: 1,
  timeoutMs: 15 * SECOND,
  idleTimeout: 10 * SECOND,
  resourceLimits: { maxOldGenerationSizeMb: 64 },
});

/** Copies only the sound into a fresh file, so no tag is left, and measures it in whole seconds. */
export async function cleanVoice(bytes) {
  const { clip, refusal } = await pool
    .run(() => bytes)
    .catch(() => {
      throw new AppError('invalid', 'voice.errors.damaged');
    });
  if (refusal) throw new AppError(refusal.code, refusal.phrase);
  return { ...clip, bytes: Buffer.from(clip.bytes) };
}
