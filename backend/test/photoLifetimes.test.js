// What staff are shown of a photo, and how long its files are kept. The checker's scores come from the test.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@left-leaning-dating/rules';
import { ok, outcome } from './support/client.js';
import { opusInMp4 } from './support/clips.js';
import { croppedCopies, distinctPicture, plainPicture, voiceClip } from './support/pictures.js';
import { moderatorIn, reportCard } from './support/staff.js';
import { HARMLESS_SIGNALS, photosOf, storedFiles, uploadChecked } from './support/uploads.js';
import { onBothEngines } from './support/world.js';

let scores = {};
const checker = { inspect: async () => ({ ...HARMLESS_SIGNALS, ...scores }), close() {} };

onBothEngines('the life of a photo', { gateways: { checker } }, (world) => {
  const newMember = () => world.member({ photo: false });
  const isStored = ({ id }) => storedFiles(world).includes(id);

  async function scored(member, given) {
    scores = given;
    return uploadChecked(world, member, plainPicture()).finally(() => (scores = {}));
  }

  /** The members look in on the way, so that their sessions last. */
  async function daysPass(days, ...members) {
    for (let left = days; left > 0; left -= 60) {
      world.clock.advance(Math.min(left, 60) * DAY);
      await Promise.all(members.map(photosOf));
    }
    await world.runJobs();
  }

  test("another member's photo is held, also cropped, and the first owner's is never touched", async () => {
    const [owner, copier, moderator] = await Promise.all([
      newMember(),
      newMember(),
      moderatorIn(world),
    ]);
    const picture = await distinctPicture(11);
    const original = await uploadChecked(world, owner, picture);
    const [[, square]] = await croppedCopies(picture);
    assert.equal((await uploadChecked(world, copier, square)).held, true);
    const { id, reasons } = await moderator.caseAbout(copier);
    assert.deepEqual(reasons, ['another_member']);
    const { resembles } = await ok(moderator.get(`/moderation/cases/${id}`));
    assert.deepEqual(
      [resembles.name, resembles.url.includes(original.id)],
      [owner.displayName, true],
    );

    await moderator.ruleOn(copier, { action: 'dismiss' });
    assert.equal((await uploadChecked(world, owner, square)).status, 'approved');
    assert.deepEqual((await photosOf(owner))[0], original);
  });

  test('a face that may be under 18 reaches staff, also if the photo is rejected or deleted', async () => {
    const [rejected, deleter, moderator] = await Promise.all([
      newMember(),
      newMember(),
      moderatorIn(world),
    ]);
    assert.equal((await scored(rejected, { explicit: 0.95, youngestAge: 15 })).reason, 'explicit');
    const held = await scored(deleter, { youngestAge: 15 });
    await ok(deleter.delete(`/media/${held.id}`));
    await world.runJobs();
    for (const member of [rejected, deleter])
      assert.equal((await moderator.caseAbout(member)).underage, true);
    assert.ok(isStored(held));
    await moderator.ruleOn(rejected, { action: 'dismiss' });
    assert.equal((await photosOf(rejected))[0].status, 'rejected');
  });

  test('a rejected photo is erased after 30 days, unless a second look is waiting', async () => {
    const member = await newMember();
    const [left, asked] = [
      await scored(member, { explicit: 1 }),
      await scored(member, { explicit: 1 }),
    ];
    await daysPass(29, member);
    assert.ok(isStored(left));
    await ok(member.post(`/photos/${asked.id}/review`));
    await daysPass(2, member);
    assert.deepEqual([isStored(left), isStored(asked)], [false, true]);
    assert.deepEqual(
      (await photosOf(member)).map(({ id, order }) => [id, order]),
      [[asked.id, 0]],
    );
    assert.equal(await outcome(member.post(`/photos/${left.id}/review`)), 'not_found');
  });

  test('a removed photo is kept for as long as a reversal needs it, and is still known afterwards', async () => {
    const [owner, moderator] = await Promise.all([newMember(), moderatorIn(world)]);
    const picture = await distinctPicture(12);
    const photos = [await uploadChecked(world, owner, picture), await scored(owner, {})];
    const decisions = [];
    for (const { id } of photos) {
      await reportCard(await newMember(), owner);
      decisions.push(await moderator.ruleOn(owner, { action: 'remove', contentIds: [id] }));
    }
    await daysPass(89, owner, moderator);
    assert.deepEqual(photos.map(isStored), [true, true]);
    await ok(moderator.reverse(decisions[1].id));
    await daysPass(311, owner, moderator);
    assert.deepEqual(photos.map(isStored), [false, true]);
    assert.equal((await uploadChecked(world, owner, picture)).reason, 'removed_before');
  });

  test("a file that cannot be deleted holds up no other, and no request works off others' files", async (t) => {
    const members = await world.members(3);
    const [stuck, behind, later] = members.map(({ photoId }) => ({ id: photoId }));
    const { remove } = world.ctx.files;
    let refused = [stuck.id, behind.id];
    t.mock.method(world.ctx.files, 'remove', (key) =>
      refused.includes(key) ? Promise.reject(new Error('EPERM')) : remove(key),
    );
    const deletePhoto = (member) => ok(member.delete(`/media/${member.photoId}`));
    await deletePhoto(members[0]);
    await deletePhoto(members[1]);
    refused = [stuck.id];
    await deletePhoto(members[2]);
    assert.deepEqual([stuck, behind, later].map(isStored), [true, true, false]);
    await world.runJobs();
    assert.deepEqual([stuck, behind].map(isStored), [true, false]);
    refused = [];
    await world.runJobs();
    assert.equal(isStored(stuck), false);
  });

  test("the first release's media is refreshed: a photo gains its square, and Opus becomes MP3", async () => {
    const member = await newMember();
    const { db, files } = world.ctx;
    const photo = await uploadChecked(world, member, distinctPicture(13));
    const squareKey = async () =>
      (await db.one`select square_key from media where id = ${photo.id}`).squareKey;
    const before = await squareKey();
    await db.update('media', { id: photo.id }, { squareKey: null, refreshAt: 0 });
    const clip = await ok(member.upload(await voiceClip(), 'voice'));
    await files.put(clip.id, await opusInMp4());
    await db.update('media', { id: clip.id }, { refreshAt: 0 });

    await world.runJobs();
    assert.equal(await squareKey(), before);
    const served = await fetch(world.url + clip.url);
    assert.equal(served.headers.get('content-type'), 'audio/mpeg');
    assert.equal(Buffer.from(await served.arrayBuffer())[0], 0xff);
  });
});
