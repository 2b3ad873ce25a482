import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { postgresPrograms } from '../backend/test/support/postgres.js';
import { killRun } from './support/killRun.js';

// Together, since each ends by waiting for the lease of a photo check to run out.
describe('nodes killed under swipes, messages and uploads', { concurrency: 2 }, () => {
  for (const engine of ['sqlite', 'postgres']) {
    const skip = engine === 'postgres' && !postgresPrograms() && 'PostgreSQL is not installed';
    test(`lose and repeat nothing that they acknowledged (${engine})`, { skip }, async () => {
      const { repeats } = await killRun({ engine, kills: 3, seed: 1 });
      assert.ok(repeats > 0, 'the faults cut some requests short');
    });
  }
});
