import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@left-leaning-dating/rules';
import { strFromU8, unzipSync } from 'fflate';
import { HISTORY, OWNED } from '../app/models/erasure.js';
import { RECORDS } from '../app/models/exportRecords.js';
import { SLICE } from '../app/services/common/slices.js';
import { ok } from './support/client.js';
import { approvingChecker, setScene } from './support/scene.js';
import { tablesHolding } from './support/tables.js';
import { onBothEngines } from './support/world.js';

const LONG = 2 * SLICE + 50;
const many = (make) => Array.from({ length: LONG }, (_, n) => make(String(n).padStart(4, '0'), n));

onBothEngines("a member's data", { gateways: { checker: approvingChecker } }, (world) => {
  async function heavyMember() {
    const [member, partner] = await world.members(2);
    const matchId = await world.match(member, partner);
    const { db } = world.ctx;
    const row = (n) => ({ id: member.id + n, clientId: n });
    const said = (n, seq) => ({ ...row(n), senderId: member.id, seq, text: n, sentAt: 1 });
    await db.insert(
      'messages',
      many((n, at) => ({ ...said(n, at + 1), matchId, kind: 'text' })),
    );
    await db.insert(
      'roomMessages',
      many((n, at) => ({ ...said(n, at), roomId: member.id })),
    );
    const pass = { fromId: member.id, mode: 'dating', action: 'pass', undone: 0, createdAt: 1 };
    await db.insert(
      'swipes',
      many((n) => ({ ...row(n), ...pass, toId: n })),
    );
    return member;
  }

  test('every table that names a member is in the export or in the erasure', async () => {
    await setScene(world);
    const naming = new Set();
    for (const { id } of await world.ctx.db.all`select id from users`) {
      for (const table of await tablesHolding(world.ctx, id)) naming.add(table);
    }
    const exported = ['media', ...Object.values(RECORDS).map(({ table }) => table)];
    const covered = new Set([...exported, ...[...OWNED, ...HISTORY].map(([table]) => table)]);
    assert.ok(naming.size > 30);
    assert.deepEqual(
      [...naming].filter((table) => !covered.has(table)),
      [],
    );
  });

  test('the ZIP holds the same data as the JSON, and the files themselves', async () => {
    const { member } = await setScene(world);
    const { 'my-data.json': json, ...files } = unzipSync(
      await ok(member.get('/account/export.zip')),
    );
    const data = await ok(member.get('/account/export'));
    assert.deepEqual(JSON.parse(strFromU8(json)), data);
    assert.equal(data.emailHash, undefined);
    assert.equal(Object.keys(files).length, 3);
    for (const { id, url } of [...data.photos, data.voice]) {
      const name = Object.keys(files).find((name) => name.includes(id));
      assert.match(name, /^(photo-\w+\.jpg|voice-\w+\.(m4a|mp3))$/);
      assert.deepEqual(Buffer.from(files[name]), await ok(member.get(url)));
    }
  });

  test('a long history is exported whole and in order', async () => {
    const { records } = await ok((await heavyMember()).get('/account/export'));
    for (const name of ['messages', 'roomMessages']) {
      assert.deepEqual(
        records[name].map(({ text }) => text),
        many((n) => n),
      );
    }
    assert.equal(new Set(records.swipes.map(({ toId }) => toId)).size, LONG + 1);
  });

  test('an erasure that an outage cuts short is finished later', async (t) => {
    const member = await heavyMember();
    t.mock.method(world.ctx.db, 'run', () => Promise.reject(new Error('Outage')));
    await ok(member.delete('/account', { confirm: 'DELETE' }));
    t.mock.restoreAll();
    assert.ok((await tablesHolding(world.ctx, member.id)).includes('swipes'));
    world.clock.advance(2 * MINUTE);
    await world.runJobs();
    assert.deepEqual(await tablesHolding(world.ctx, member.id), [
      'matches',
      'messages',
      'room_messages',
      'users',
    ]);
  });
});
