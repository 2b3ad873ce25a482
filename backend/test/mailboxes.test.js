import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../app/config.js';
import { openDatabase } from '../app/gateways/database/index.js';
import { unseenIds } from '../app/models/concealments.js';
import { hashAddress } from '../app/services/common/hashes.js';
import { mailboxOf } from '../app/services/common/mailbox.js';
import { liftHold } from '../app/services/operator/operator.js';
import { installationOf, RELEASES } from './releases/fixtures.js';
import { clientOf, ok } from './support/client.js';
import { moderatorIn, reportCard } from './support/staff.js';
import { ENGINES, onBothEngines, startWorld } from './support/world.js';

const MAILBOXES = [
  [
    'sam@example.org',
    'sam+2@example.org',
    'sam+a+b@example.org',
    'ｓａｍ@ｅｘａｍｐｌｅ.org',
    'sam＋2@example.org',
  ],
  ['kim.lee@gmail.com', 'kimlee+new@googlemail.com', 'k.i.m.lee@ｇｍａｉｌ.com'],
  ['kim.lee@example.org'],
  ['kimlee@example.org'],
  ['ana@exämple.org', 'ana@xn--exmple-cua.org'],
  ['jo@icloud.com', 'jo@me.com', 'jo@mac.com'],
  ['jo@proton.me', 'jo@protonmail.com', 'jo@pm.me'],
  ['jo@yandex.ru', 'jo@ya.ru', 'jo@yandex.com'],
  ['+1@example.org'],
  ['+2@example.org'],
];

test('spellings of one mailbox agree, and different mailboxes stay apart', () => {
  const read = MAILBOXES.map((spellings) => [...new Set(spellings.map(mailboxOf))]);
  assert.deepEqual(
    read.filter((mailboxes) => mailboxes.length > 1),
    [],
  );
  assert.equal(new Set(read.flat()).size, MAILBOXES.length);
});

const statusOf = async (world, email) => (await world.signIn(email)).status;

onBothEngines('the mailbox rule', {}, (world) => {
  test('a hold and a ban cover every spelling, also for an account that is open already', async () => {
    const [held, banned] = MAILBOXES;
    const gate = clientOf(world.url, (await world.signIn(held[1])).token);
    await ok(
      gate.post('/auth/birthdate', { birthDate: '2020-01-01', timeZone: 'UTC', acceptTerms: true }),
    );
    const target = await world.member({ email: banned[0] });
    const twin = await world.member({ email: 'kimlee+twin@gmail.com' });
    await reportCard(await world.member(), target);
    await (await moderatorIn(world)).ruleOn(target, { action: 'suspend' });
    for (const email of [...held, ...banned.slice(1)])
      assert.equal(await statusOf(world, email), 'blocked', email);
    assert.equal((await ok(twin.get('/account'))).status, 'suspended');
  });

  test('invisible marks and a curly apostrophe reach the same account, and mail goes to the address as given', async () => {
    const { id, email } = await world.member({ email: "o'neil+x@example.org" });
    for (const typed of [
      '\u200E o’neil+x@example.org\u200F',
      '\u202Ao‘neil+x@example.org\u202C\uFEFF',
    ]) {
      await ok(world.visitor.post('/auth/code', { email: typed }));
      assert.equal(world.mails.at(-1).to, email);
      const { token } = await ok(
        world.visitor.post('/auth/verify', { email: typed, code: world.codeFor(email) }),
      );
      assert.equal((await ok(clientOf(world.url, token).get('/account'))).id, id);
    }
  });
});

const release = RELEASES.find(({ version }) => version === '1.0.0');

async function storeAsFirstRelease(config) {
  const db = await openDatabase(config);
  const emailHash = (email) => hashAddress({ config }, email);
  const user = (id, email, status) => ({
    ...{ id, email: status === 'deleted' ? null : email, emailHash: emailHash(email), status },
    ...{
      role: 'member',
      birthDate: '1990-01-01',
      timeZone: 'UTC',
      createdAt: 0,
      termsAcceptedAt: 0,
    },
  });
  await db.insert('users', [
    user('living', 'a.b.c+x@gmail.com', 'suspended'),
    user('twin', 'abc+2@gmail.com', 'active'),
    user('curly', 'o’neil@example.org', 'active'),
    user('gone', 'pest+1@example.org', 'deleted'),
    user('left', 'twice@example.org', 'deleted'),
    user('rejoined', 'twice@example.org', 'active'),
  ]);
  for (const blockedId of ['gone', 'left'])
    await db.insert('blocks', { blockerId: 'curly', blockedId, createdAt: 0 });
  const bans = ['a.b.c+x@gmail.com', 'kim.lee@gmail.com', 'ana+1@exämple.org'];
  await db.insert(
    'bans',
    bans.map((email, at) => ({ decisionId: `d${at}`, emailHash: emailHash(email) })),
  );
  await db.insert('holds', [
    { emailHash: emailHash('sam+2@example.org'), expiresAt: Date.parse('2099-01-01T00:00:01Z') },
    { emailHash: 'chicago', expiresAt: Date.parse('2099-03-31T05:00Z') },
    { emailHash: 'tokyo', expiresAt: Date.parse('2099-03-31T15:00Z') },
  ]);
  await db.close();
}

for (const { engine, skip } of ENGINES) {
  test(
    `what 1.0.0 hashed as it was spelt still holds, and its holds lose their birthdays (${engine})`,
    { skip },
    async (t) => {
      const { env, drop } = await installationOf(release, engine);
      await storeAsFirstRelease(readConfig(env));
      const world = await startWorld({ env, now: release.facts.now });
      t.after(() => world.stop().then(drop));
      const { db } = world.ctx;

      const refused = [
        'abc@googlemail.com',
        'kimlee+new@googlemail.com',
        'ana+1@exämple.org',
        'ana@xn--exmple-cua.org',
        'sam+2@example.org',
        'sam@example.org',
      ];
      for (const email of refused) assert.equal(await statusOf(world, email), 'blocked', email);
      assert.deepEqual(await db.one`select status from users where id = 'twin'`, {
        status: 'suspended',
      });
      await liftHold(world.ctx, 'sam+3@example.org');
      assert.equal(await statusOf(world, 'sam+2@example.org'), 'new');
      assert.equal(await statusOf(world, "o'neil@example.org"), 'member');

      const back = await world.member({ email: 'pest+1@example.org' });
      for (const id of [back.id, 'rejoined']) assert.deepEqual(await unseenIds(db, id), ['curly']);

      const holds =
        await db.all`select expires_at from holds where email_hash in ('chicago', 'tokyo') order by email_hash`;
      assert.deepEqual(
        holds.map(({ expiresAt }) => expiresAt),
        [Date.parse('2099-04-01'), Date.parse('2099-05-01')],
      );
    },
  );
}
