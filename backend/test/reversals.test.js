import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY } from '@left-leaning-dating/rules';
import { ok, outcome } from './support/client.js';
import { couple } from './support/couple.js';
import { distinctPicture } from './support/pictures.js';
import { approvingChecker } from './support/scene.js';
import { moderatorIn, reportCard } from './support/staff.js';
import { tablesHolding } from './support/tables.js';
import { HARMLESS_SIGNALS, photosOf, uploadChecked } from './support/uploads.js';
import { onBothEngines } from './support/world.js';

const checker = { ...approvingChecker };
const noticesOf = async (member) =>
  (await ok(member.get('/account'))).notices.map(({ kind, content }) => `${kind} ${content}`);
const appeal = (member) => ok(member.post('/account/appeal', { text: 'Not me.' }));

let pictures = 0;

onBothEngines('reversals and appeals', { gateways: { checker } }, (world) => {
  let staff;
  beforeEach(async () => (staff = await moderatorIn(world)));

  async function ownerOfHeldPhoto(t) {
    const signals = { ...HARMLESS_SIGNALS, qrCode: true };
    t.mock.method(checker, 'inspect', async () => signals, { times: 1 });
    const owner = await world.member({ photo: false });
    await uploadChecked(world, owner, distinctPicture(++pictures, { width: 240, height: 300 }));
    return owner;
  }

  async function suspend(target) {
    await reportCard(staff, target);
    return staff.ruleOn(target, { action: 'suspend' });
  }

  test('a held photo is held again, and back in the queue, when its suspension is lifted on appeal', async (t) => {
    const owner = await ownerOfHeldPhoto(t);
    const suspension = await staff.ruleOn(owner, { action: 'suspend' });
    await appeal(owner);
    const [{ id: appealId }] = await staff.casesAbout(owner);
    const grant = await ok(staff.reverse(suspension.id));

    const [photo] = await photosOf(owner);
    assert.deepEqual([photo.status, photo.held], ['pending', true]);
    assert.deepEqual((await ok(owner.get('/profile/card?mode=dating'))).photos, []);
    assert.deepEqual(
      (await staff.casesAbout(owner)).map(({ kind, reasons }) => [kind, reasons]),
      [['photo', ['qr_code']]],
    );
    assert.deepEqual(await noticesOf(owner), ['held photo', 'granted appeal']);

    assert.deepEqual([grant.caseId, grant.reversedAction], [appealId, 'suspend']);
    assert.equal((await staff.read(appealId)).text, 'Not me.');
    const { records } = await ok(owner.get('/account/export'));
    assert.deepEqual(
      records.appeals.map(({ text, status }) => [text, status]),
      [['Not me.', 'granted']],
    );
  });

  test('a second look keeps the flag, and an approval takes the place of the removal’s notice', async (t) => {
    const owner = await ownerOfHeldPhoto(t);
    const removal = await staff.ruleOn(owner, { action: 'remove' });
    assert.deepEqual(await noticesOf(owner), ['removed photo']);
    await ok(owner.post(`/photos/${(await photosOf(owner))[0].id}/review`));
    const { reasons, secondLook } = await staff.caseAbout(owner);
    assert.deepEqual([reasons.includes('qr_code'), secondLook], [true, true]);

    await staff.ruleOn(owner, { action: 'dismiss' });
    assert.deepEqual(await noticesOf(owner), ['approved photo']);
    const told = (await ok(owner.get('/notifications'))).items.map(({ kind }) => kind);
    assert.ok(told.includes('notice'));
    await ok(staff.reverse(removal.id));
    assert.equal((await photosOf(owner))[0].status, 'approved');
  });

  for (const order of ['first', 'last']) {
    test(`what two decisions removed stays down until both are reversed, the ${order} one first`, async () => {
      const { a, b, matchId } = await couple(world, [{}, { bio: 'Rude bio' }]);
      const { message } = await b.say('Rude words');
      const report = () => reportCard(a, b, { context: 'conversation', refId: matchId });
      const contentIds = [message.id, b.photoId, 'bio'];
      await report();
      const dismissal = await staff.ruleOn(b, { action: 'dismiss' });
      await report();
      const removals = [await staff.ruleOn(b, { action: 'remove', contentIds })];
      await ok(staff.reverse(dismissal.id));
      removals.push(await staff.ruleOn(b, { action: 'remove', contentIds }));

      const shown = async () => {
        const { photos, profile } = await ok(b.get('/account'));
        return [(await a.history()).items[0].text, photos[0].status, profile.bio];
      };
      if (order === 'last') removals.reverse();
      await ok(staff.reverse(removals[0].id));
      assert.deepEqual(await shown(), ['', 'rejected', '']);
      await ok(staff.reverse(removals[1].id));
      assert.deepEqual(await shown(), ['Rude words', 'approved', 'Rude bio']);
      assert.doesNotMatch(String(await noticesOf(b)), /removed/);
    });
  }

  test('an idea that was removed with other items comes back only by a reversal', async () => {
    const [author, reader] = await world.members(2);
    const { id } = await ok(author.post('/ideas', { title: 'Buy my coins', text: 'Cheap.' }));
    await ok(reader.post('/reports', { context: 'idea', refId: id, reason: 'other', note: '' }));
    const removal = await staff.ruleOn(author, { action: 'remove', contentIds: [id, 'bio'] });
    const onBoard = async () => (await ok(reader.get('/ideas'))).items.some((it) => it.id === id);

    const answer = await outcome(staff.patch(`/ideas/${id}`, { status: 'planned' }));
    assert.deepEqual([answer, await onBoard()], ['already_decided', false]);
    await ok(staff.reverse(removal.id));
    assert.equal(await onBoard(), true);
  });

  test('an appeal says how many suspensions stand, and granting one leaves the other to appeal', async () => {
    const target = await world.member();
    const [earlier] = [await suspend(target), await suspend(target)];
    await appeal(target);
    assert.equal((await staff.caseAbout(target)).suspensions, 2);
    assert.equal((await ok(staff.reverse(earlier.id))).targetStatus, 'suspended');
    assert.equal(await outcome(target.get('/matches')), 'suspended');
    await appeal(target);
    assert.equal((await staff.caseAbout(target)).suspensions, 1);
  });

  test('an appeal keeps its evidence while it is open, and for 90 days after', async () => {
    const target = await world.member({ bio: 'An old threat' });
    await suspend(target);
    await ok(target.get('/account'));
    await appeal(target);
    await world.ctx.db.update('profiles', { userId: target.id }, { bio: '' });
    const later = async (days) => {
      world.clock.advance(days * DAY);
      await world.runJobs();
      staff = await moderatorIn(world);
    };
    await later(120);
    const { content, reports } = await staff.caseAbout(target);
    assert.equal(reports[0].profile.bio, 'An old threat');
    assert.equal((await world.visitor.get(content[0].url)).status, 200);

    const { caseId } = await staff.ruleOn(target, { action: 'dismiss' });
    await later(89);
    assert.equal((await staff.read(caseId)).evidenceErased, false);
    await later(1);
    assert.deepEqual(await tablesHolding(world.ctx, 'An old threat'), []);
  });
});
