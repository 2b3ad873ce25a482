import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { CLOSE_CODES, DAY, DELETED_NAME } from '@left-leaning-dating/rules';
import { hashEmail } from '../app/services/common/hashes.js';
import { clientOf, ok, outcome } from './support/client.js';
import { couple } from './support/couple.js';
import { dealEarlier, swipeOn } from './support/members.js';
import { qrPicture, voiceClip } from './support/pictures.js';
import { moderatorIn, postInRoom } from './support/staff.js';
import { tablesHolding } from './support/tables.js';
import { onBothEngines, startWorld } from './support/world.js';

const LEAVER = {
  email: 'leaver@example.org',
  birthDate: '1983-09-23',
  timeZone: 'America/Boise',
  displayName: 'Quillon',
  genderLabel: 'Demigirl',
  bio: 'Keeps seventeen ferns',
};

onBothEngines('deleting an account', {}, (world) => {
  /** A member who has left a trace in every part of the product. */
  async function busyMember() {
    const { a: leaver, b: partner } = await couple(world, [LEAVER]);
    const [passed, admirer, blocked] = await world.members(3);
    await ok(leaver.put('/location', { lat: 43.61, lng: -116.21 }));
    await ok(leaver.put('/filters?mode=dating', { distanceKm: 437 }));
    await ok(leaver.put('/devices', { pushToken: 'leavers-phone', platform: 'ios' }));
    await dealEarlier(world, leaver, passed, 'dating');
    await ok(swipeOn(leaver, passed.id, 'pass'));
    await world.like(admirer, leaver);
    await world.like(leaver, admirer, 'friendship');
    await ok(leaver.post('/blocks', { userId: blocked.id }));
    await leaver.say('See you Sunday');
    for (const { link } of [leaver, partner])
      await link.ask({ type: 'room.join', roomId: 'books' });
    await leaver.link.ask({ type: 'message.send', roomId: 'books', text: 'Read Le Guin' });
    await ok(leaver.post('/ideas', { title: 'Fern swap', text: '' }));
    const idea = await ok(partner.post('/ideas', { title: 'Picnics', text: '' }));
    await ok(leaver.put(`/ideas/${idea.id}/vote`));
    const clip = await ok(leaver.upload(await voiceClip(2), 'voice'));
    const held = await ok(leaver.upload(await qrPicture(1)));
    assert.equal((await leaver.link.next('photo.status')).photo.held, true);
    return { leaver, partner, admirer, mediaIds: [leaver.photoId, clip.id, held.id] };
  }

  test('the export holds everything, and afterwards only what is meant to stay is left', async () => {
    const { leaver, partner, admirer, mediaIds } = await busyMember();
    const traces = [
      ...Object.values(LEAVER),
      '-116.21',
      '"distanceKm',
      'leavers-phone',
      'Fern swap',
    ];
    const exported = JSON.stringify(await ok(leaver.get('/account/export')));
    for (const trace of [...traces, ...mediaIds, 'See you Sunday', 'Read Le Guin'])
      assert.ok(exported.includes(trace), trace);
    const files = () =>
      readdirSync(world.ctx.config.mediaDir, { recursive: true }).filter((name) =>
        mediaIds.some((id) => name.includes(id)),
      );
    assert.equal(files().length, 5);

    assert.equal(await outcome(leaver.delete('/account', { confirm: 'yes' })), 'invalid');
    await ok(leaver.delete('/account', { confirm: 'DELETE' }));

    assert.equal(await leaver.link.closed, CLOSE_CODES.sessionEnded);
    assert.equal(await outcome(leaver.get('/account')), 'unauthorized');
    assert.deepEqual(files(), []);
    for (const trace of [...traces, ...mediaIds])
      assert.deepEqual(await tablesHolding(world.ctx, trace), [], trace);
    assert.deepEqual(await tablesHolding(world.ctx, leaver.id), [
      'concealments',
      'matches',
      'messages',
      'room_messages',
      'users',
    ]);

    const { state, person, lastMessage } = await partner.match();
    assert.deepEqual(
      [state, person.displayName, person.photoUrl, lastMessage.text],
      ['closed', DELETED_NAME, null, 'See you Sunday'],
    );
    assert.equal(
      (await ok(partner.get('/rooms/books/messages'))).items[0].senderName,
      DELETED_NAME,
    );
    assert.deepEqual((await ok(admirer.get('/likes?mode=friendship'))).items, []);
    assert.deepEqual(
      (await ok(partner.get('/ideas'))).items.map(({ title, votes }) => [title, votes]),
      [['Picnics', 0]],
    );
    assert.deepEqual(await (await moderatorIn(world)).queue(), []);

    const emailHash = hashEmail(world.ctx, LEAVER.email);
    assert.deepEqual(await tablesHolding(world.ctx, emailHash), ['counters', 'users']);
    world.clock.advance(90 * DAY);
    await world.runJobs();
    assert.deepEqual(await tablesHolding(world.ctx, emailHash), []);
  });

  test('room messages stay hidden from those whom the member blocked or hid from', async () => {
    const [leaver, boss, ex, other] = await world.members(4);
    await ok(leaver.post('/hidden-from', { email: boss.email }));
    await ok(leaver.post('/blocks', { userId: ex.id }));
    await postInRoom(leaver, 'work', 'We are organizing our warehouse');
    await ok(leaver.delete('/account', { confirm: 'DELETE' }));
    const readBy = async (member) => {
      await postInRoom(member, 'work');
      return (await ok(member.get('/rooms/work/messages'))).items.length;
    };
    assert.deepEqual(await Promise.all([boss, ex, other].map(readBy)), [0, 0, 1]);
  });

  test('a long conversation that both have left is erased whole, also after a crash', async () => {
    const { a, b } = await couple(world);
    for (let said = 0; said < 45; said++) await a.say('One of very many');
    await ok(a.delete('/account', { confirm: 'DELETE' }));
    const deleted = { status: 'deleted', deletedAt: world.clock.now() - DAY, erasing: 1 };
    await world.ctx.db.update('users', { id: b.id }, deleted);
    assert.deepEqual(await tablesHolding(world.ctx, 'One of very many'), ['messages']);
    await world.runJobs();
    assert.deepEqual(await tablesHolding(world.ctx, 'One of very many'), []);
    assert.ok(!(await tablesHolding(world.ctx, a.id)).includes('matches'));
  });

  test('edits that race a deletion leave nothing behind, and the person may sign up again', async () => {
    const member = await world.member();
    const edit = () => member.put('/filters?mode=dating', { ageMin: 77 });
    await Promise.all([
      edit(),
      edit(),
      ok(member.delete('/account', { confirm: 'DELETE' })),
      edit(),
      edit(),
    ]);
    assert.deepEqual(await tablesHolding(world.ctx, member.id), ['users']);
    assert.notEqual((await world.member({ email: member.email })).id, member.id);
  });
});

test("a deleted member's email, and a minor's, leave SQLite's files too", async (t) => {
  const world = await startWorld();
  t.after(() => world.stop());
  const { sqliteFile } = world.ctx.config;
  const onDisk = (email) =>
    [sqliteFile, `${sqliteFile}-wal`].some((file) => readFileSync(file).includes(email));

  const member = await world.member();
  assert.ok(onDisk(member.email));
  await ok(member.delete('/account', { confirm: 'DELETE' }));
  assert.ok(!onDisk(member.email));

  const minor = 'minor@example.org';
  const gate = clientOf(world.url, (await world.signIn(minor)).token);
  assert.ok(onDisk(minor));
  const birthDate = `${new Date().getFullYear() - 15}-01-01`;
  await ok(gate.post('/auth/birthdate', { birthDate, timeZone: 'UTC', acceptTerms: true }));
  await world.runJobs();
  assert.ok(!onDisk(minor));
});
