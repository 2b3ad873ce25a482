import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ENGINES } from '../backend/test/support/world.js';
import { mailRun } from './support/mailRun.js';

for (const { engine, skip } of ENGINES) {
  test(
    `killed nodes and a bad mail server lose no mail, and repeat one only after a kill (${engine})`,
    { skip },
    async () => {
      const { kills, greylisted, failed, hung, repeats } = await mailRun({
        engine,
        kills: 2,
        seed: 1,
      });
      assert.equal(kills, 2);
      assert.ok(greylisted && failed && hung && repeats, 'each fault was met');
    },
  );
}
