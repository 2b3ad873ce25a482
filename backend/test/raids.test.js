import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { ok, outcome } from './support/client.js';
import { distinctPicture } from './support/pictures.js';
import { approvingChecker } from './support/scene.js';
import { moderatorIn, postInRoom, RAID_TEXT, reportCard } from './support/staff.js';
import { photosOf, uploadChecked } from './support/uploads.js';
import { onBothEngines } from './support/world.js';

const statusOf = async (member) => (await ok(member.get('/account'))).status;
const idsOf = (items) => items.map((it) => it.targetUserId ?? it.id).sort();

onBothEngines('raids', { gateways: { checker: approvingChecker } }, (world) => {
  let staff;
  beforeEach(async () => (staff = await moderatorIn(world)));

  const groupOf = async (id) => (await ok(staff.get(`/moderation/cases/${id}/group`))).items;
  const together = async (items, ruling) => {
    const cases = items.map(({ id, reportCount, sharedIds }) => ({
      id,
      reportCount,
      contentIds: sharedIds,
    }));
    return (await ok(staff.post('/moderation/decisions', { ...ruling, cases }))).items;
  };
  const textsIn = async (roomId) =>
    (await ok(staff.get(`/rooms/${roomId}/messages`))).items.map(({ text }) => text);

  test('cases with one text form one row, and each is decided, told and reversed by itself', async () => {
    const [reporter, stranger, ...raiders] = await world.members(6);
    await postInRoom(staff, 'books');
    const spellings = [RAID_TEXT, RAID_TEXT.toUpperCase(), `${RAID_TEXT}!!`, `\u200b${RAID_TEXT}`];
    const posted = [];
    for (const [at, raider] of [...raiders, stranger, staff].entries())
      posted.push([
        raider,
        ...(await postInRoom(raider, 'books', [...spellings, 'Hi', RAID_TEXT][at])),
      ]);
    await Promise.all(
      posted.map(([author, { id }]) =>
        reportCard(reporter, author, { context: 'room', refId: id }),
      ),
    );
    const rows = (await ok(staff.get('/moderation/cases?grouped=true'))).items;
    assert.deepEqual(rows.map((row) => row.groupSize).sort(), [1, 4]);
    assert.equal((await staff.queue()).length, 5);
    assert.deepEqual(await Promise.all(raiders.map(statusOf)), Array(4).fill('active'));

    const group = await groupOf(rows.find((row) => row.groupSize > 1).id);
    assert.deepEqual(idsOf(group), idsOf(raiders));
    const [spared, changed, ...rest] = raiders;
    await reportCard(reporter, changed, { reason: 'underage' });
    const chosen = group.filter(({ targetUserId }) => targetUserId !== spared.id);
    const reader = await stranger.socket();
    const outcomes = await together(chosen, { action: 'suspend', reason: 'spam' });
    await reader.flush();
    assert.equal(reader.frames.filter(({ topics }) => topics?.includes('messages')).length, 1);
    assert.deepEqual(outcomes.map(({ error }) => error?.code ?? 'ok').sort(), [
      'case_changed',
      'ok',
      'ok',
    ]);
    const statuses = () => Promise.all(raiders.map(statusOf));
    assert.deepEqual(await statuses(), ['active', 'active', 'suspended', 'suspended']);
    assert.match((await ok(rest[0].get('/account'))).suspension.note, /advertising/);

    const { decision } = outcomes.find((it) => it.decision?.targetUserId === rest[0].id);
    await ok(staff.reverse(decision.id));
    assert.deepEqual(await statuses(), ['active', 'active', 'active', 'suspended']);
    assert.equal((await textsIn('books')).length, 5);
  });

  test('a moderator gathers everyone who posted a text, in any room, once', async () => {
    const [one, two, other] = await world.members(3);
    await postInRoom(staff, 'work');
    const [{ id: refId }] = await postInRoom(one, 'work', 'Buy coin', 'Hello');
    await postInRoom(two, 'climate', 'buy  COIN');
    await postInRoom(other, 'work', 'Buy coins');
    const gather = () => ok(staff.post('/moderation/posts/copies', { context: 'room', refId }));
    assert.deepEqual(await gather(), await gather());
    const group = await groupOf((await gather()).id);
    assert.deepEqual(idsOf(group), idsOf([one, two]));
    assert.ok(group.every(({ reportCount }) => reportCount === 1));
    await together(group, { action: 'remove' });
    assert.deepEqual(await textsIn('work'), ['Hello', 'Buy coins']);
  });

  test('a decision on the spot is logged once and reversible, and leaves unseen reports open', async () => {
    const [reporter, spammer] = await world.members(2);
    const [own] = await postInRoom(staff, 'food', 'Welcome');
    const [spam] = await postInRoom(spammer, 'food', 'Spam');
    await reportCard(reporter, spammer, { reason: 'underage' });
    const onTheSpot = (refId, action, clientId) =>
      staff.post('/moderation/posts/decision', { context: 'room', refId, action, clientId });
    assert.equal(await outcome(onTheSpot(own.id, 'remove')), 'invalid');
    assert.equal(await outcome(onTheSpot('missing', 'remove')), 'not_found');

    const [removal, again] = await Promise.all(
      [1, 2].map(() => ok(onTheSpot(spam.id, 'remove', 'tap'))),
    );
    assert.equal(again.id, removal.id);
    assert.deepEqual(await textsIn('food'), ['Welcome']);
    const { reports, history } = await staff.caseAbout(spammer);
    assert.deepEqual([reports.length, idsOf(history)], [1, [spammer.id]]);
    await ok(staff.reverse(removal.id));
    assert.deepEqual(await textsIn('food'), ['Welcome', 'Spam']);
    await ok(onTheSpot(spam.id, 'suspend'));
    assert.equal(await statusOf(spammer), 'suspended');
    assert.equal(await outcome(onTheSpot(spam.id, 'suspend')), 'already_decided');
  });

  test('copies of one member’s photo are grouped, and show staff whose it is', async () => {
    const picture = await distinctPicture(7);
    const [owner, ...copiers] = await world.members(3, { photo: false });
    for (const member of [owner, ...copiers]) await uploadChecked(world, member, picture);
    const { id, resembles } = await staff.caseAbout(copiers[0]);
    assert.equal(resembles.name, owner.displayName);
    assert.equal((await world.visitor.get(resembles.url)).status, 200);
    const group = await groupOf(id);
    assert.deepEqual(idsOf(group), idsOf(copiers));

    await together(group, { action: 'remove' });
    const statuses = [owner, ...copiers].map(async (it) => (await photosOf(it))[0].status);
    assert.deepEqual(await Promise.all(statuses), ['approved', 'rejected', 'rejected']);
  });
});
