import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../app/config.js';
import { backUp, changeSecret } from '../commands/storage.js';
import { installationOf, RELEASES } from './releases/fixtures.js';
import { clientOf, ok } from './support/client.js';
import { scratchFolder } from './support/processes.js';
import { ENGINES, startWorld } from './support/world.js';

const REFUSAL = /SERVER_SECRET is not the one.*run the change-secret command/;

for (const { engine, skip } of ENGINES) {
  test(
    `another secret is refused until it is changed on purpose (${engine})`,
    { skip },
    async (t) => {
      const [release] = RELEASES;
      const { now, people } = release.facts;
      const { env, drop } = await installationOf(release, engine);
      const other = { ...env, SERVER_SECRET: 'another secret, long enough' };

      await assert.rejects(startWorld({ env: other, now }), REFUSAL);
      await (await startWorld({ env, now })).stop();
      await assert.rejects(startWorld({ env: other, now }), REFUSAL);
      if (engine === 'sqlite')
        await assert.rejects(backUp(readConfig(other), scratchFolder()), REFUSAL);

      assert.match(await changeSecret(readConfig(other)), /Accounts carried over: 7\./);
      await assert.rejects(startWorld({ env, now }), REFUSAL);
      const world = await startWorld({ env: other, now });
      t.after(() => world.stop().then(drop));
      await ok(
        clientOf(world.url, people.suspended.token).delete('/account', { confirm: 'DELETE' }),
      );
      assert.equal((await world.signIn(people.suspended.email)).status, 'blocked');
    },
  );
}
