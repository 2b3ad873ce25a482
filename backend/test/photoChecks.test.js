import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE } from '@left-leaning-dating/rules';
import { AppError } from '../app/errors.js';
import { createPhotoChecker } from '../app/gateways/photos/checker.js';
import { ok, outcome } from './support/client.js';
import {
  alteredCopies,
  distinctPicture,
  facePicture,
  plainPicture,
  qrPicture,
} from './support/pictures.js';
import { moderatorIn, reportCard } from './support/staff.js';
import { tablesHolding } from './support/tables.js';
import {
  HARMLESS_SIGNALS,
  linkStatuses,
  photosOf,
  storedFiles,
  uploadChecked,
} from './support/uploads.js';
import { onBothEngines } from './support/world.js';

// The real models, loaded once for every server in this file.
const models = createPhotoChecker();
const checker = { inspect: models.inspect, close() {} };
after(() => models.close());

const verdictOf = ({ status, held, reason }) => (held ? 'held' : (reason ?? status));

/** Makes the next check wait. Resolves, once it has begun, to a function that lets it finish. */
const stallNextCheck = (t) =>
  new Promise((begun) => {
    const stalled = () => new Promise((finish) => begun(() => finish(HARMLESS_SIGNALS)));
    t.mock.method(checker, 'inspect', stalled, { times: 1 });
  });

onBothEngines('photo checks', { gateways: { checker } }, (world) => {
  const newMember = () => world.member({ photo: false });
  const cardPhotos = async (member) => (await ok(member.get('/profile/card?mode=dating'))).photos;
  const verdictOn = async (member, picture) =>
    verdictOf(await uploadChecked(world, member, picture));

  /** Has staff remove a new member's picture, or suspend them over it. */
  async function ruledOn(picture, action) {
    const [owner, moderator] = await Promise.all([newMember(), moderatorIn(world)]);
    const photo = await uploadChecked(world, owner, picture);
    const links = [photo.url, photo.thumbUrl, (await cardPhotos(owner))[0].url];
    await reportCard(await newMember(), owner);
    const contentIds = action === 'remove' ? [photo.id] : [];
    return {
      owner,
      moderator,
      links,
      decision: await moderator.ruleOn(owner, { action, contentIds }),
    };
  }

  test("a second look at a rejected photo shows staff all of the checker's flags", async (t) => {
    const signals = { ...HARMLESS_SIGNALS, explicit: 0.95, youngestAge: 15 };
    t.mock.method(checker, 'inspect', async () => signals, { times: 1 });
    const [member, moderator] = await Promise.all([newMember(), moderatorIn(world)]);
    const photo = await uploadChecked(world, member, await plainPicture());
    assert.equal(photo.reason, 'explicit');
    await ok(member.post(`/photos/${photo.id}/review`));
    const { reasons, underage } = await moderator.caseAbout(member);
    assert.deepEqual([reasons, underage], [['explicit', 'looks_underage'], true]);
  });

  test('a harmless photo is pending, then approved over the socket, and the deck opens', async () => {
    const member = await newMember();
    const socket = await member.socket();
    const { id, status } = await ok(member.upload(await distinctPicture(1)));
    assert.equal(status, 'pending');
    const { photo } = await socket.next('photo.status');
    assert.deepEqual([photo.id, photo.status], [id, 'approved']);
    assert.notEqual((await ok(member.get('/deck?mode=dating'))).state, 'photo_needed');
  });

  test('a QR code is held, off the card, until a moderator approves it', async () => {
    const [member, moderator] = await Promise.all([newMember(), moderatorIn(world)]);
    assert.equal(await verdictOn(member, qrPicture(2)), 'held');
    assert.deepEqual(await cardPhotos(member), []);
    assert.deepEqual((await moderator.caseAbout(member)).reasons, ['qr_code']);
    await moderator.ruleOn(member, { action: 'dismiss' });
    assert.equal((await cardPhotos(member)).length, 1);
  });

  test('a removed picture gives 404, and is rejected in any disguise until the removal is reversed', async () => {
    const picture = await distinctPicture(3);
    const { owner, moderator, links, decision } = await ruledOn(picture, 'remove');
    assert.deepEqual(await linkStatuses(world, ...links), [404, 404, 404]);

    const other = await newMember();
    for (const [name, copy] of await alteredCopies(picture)) {
      assert.equal(await verdictOn(other, copy), 'removed_before', name);
    }
    await ok(moderator.reverse(decision.id));
    assert.equal(await verdictOn(owner, picture), 'approved');
  });

  test("a suspended account's picture is held when it comes back", async () => {
    const picture = await distinctPicture(4);
    const { moderator } = await ruledOn(picture, 'suspend');
    const other = await newMember();
    assert.equal(await verdictOn(other, picture), 'held');
    assert.deepEqual((await moderator.caseAbout(other)).reasons, ['suspended_account']);
  });

  test('two failures are tried again; a third holds the photo for staff', async (t) => {
    const [member, moderator] = await Promise.all([newMember(), moderatorIn(world)]);
    const failing = (times) =>
      t.mock.method(checker, 'inspect', () => Promise.reject(new Error('The worker died.')), {
        times,
      });
    failing(2);
    assert.equal(await verdictOn(member, plainPicture()), 'approved');
    failing(3);
    assert.equal(await verdictOn(member, plainPicture()), 'held');
    assert.deepEqual((await moderator.caseAbout(member)).reasons, ['check_failed']);
  });

  test('a media store that is down delays a check, and costs it no attempt', async (t) => {
    const member = await newMember();
    const outage = t.mock.method(world.ctx.files, 'get', () =>
      Promise.reject(new AppError('unavailable', 'Down.')),
    );
    assert.equal(await verdictOn(member, plainPicture()), 'pending');
    const later = async () => {
      world.clock.advance(MINUTE);
      await world.runJobs();
      return verdictOf((await photosOf(member))[0]);
    };
    for (let round = 0; round < 4; round += 1) assert.equal(await later(), 'pending');
    outage.mock.restore();
    assert.equal(await later(), 'approved');
  });

  test('a photo deleted during its check stays deleted', async (t) => {
    const member = await newMember();
    const before = storedFiles(world);
    const [finish, { id, url }] = await Promise.all([
      stallNextCheck(t),
      ok(member.upload(await plainPicture())),
    ]);
    await ok(member.delete(`/media/${id}`));
    finish();
    await world.runJobs();
    assert.deepEqual(
      [await photosOf(member), await linkStatuses(world, url), storedFiles(world)],
      [[], [404], before],
    );
  });

  test('a restart during a check finishes it, and takes up the photo that was waiting', async (t) => {
    const member = await newMember();
    const picture = await plainPicture();
    const [finish] = await Promise.all([
      stallNextCheck(t),
      ok(member.upload(picture)),
      ok(member.upload(picture)),
    ]);
    const halting = world.ctx.photoChecks.stop();
    finish();
    await halting;
    assert.deepEqual((await photosOf(member)).map(verdictOf).sort(), ['approved', 'pending']);
    await world.restart();
    await world.runJobs();
    assert.deepEqual((await photosOf(member)).map(verdictOf), ['approved', 'approved']);
  });

  test('a check that died with its node is taken up when its lease ends', async (t) => {
    const member = await newMember();
    const [finish] = await Promise.all([
      stallNextCheck(t),
      ok(member.upload(await plainPicture())),
    ]);
    // A node that is killed writes nothing more, which leaves its lease standing.
    const dead = ['transaction', 'run'].map((name) =>
      t.mock.method(world.ctx.db, name, () => Promise.reject(new Error('Killed.'))),
    );
    finish();
    await world.halt();
    for (const method of dead) method.mock.restore();
    await world.start();
    assert.equal(verdictOf((await photosOf(member))[0]), 'pending');
    world.clock.advance(MINUTE);
    await world.runJobs();
    assert.equal(verdictOf((await photosOf(member))[0]), 'approved');
  });
});

// With these, the real models find a harmless picture explicit and any face too young.
const STRICT = { PHOTO_REJECT_SCORE: 1e-9 };
const WARY = { PHOTO_HOLD_AGE: 120 };

onBothEngines('with the reject score lowered', { env: STRICT, gateways: { checker } }, (world) => {
  test('a photo is rejected with its reason, and a person can be asked once to look again', async () => {
    const [member, moderator] = await Promise.all([
      world.member({ photo: false }),
      moderatorIn(world),
    ]);
    const { id, url } = await ok(member.upload(await distinctPicture(5)));
    await world.runJobs();
    const [photo] = await photosOf(member);
    assert.deepEqual([photo.status, photo.reason, photo.url], ['rejected', 'explicit', null]);
    assert.deepEqual(await linkStatuses(world, url), [404]);
    assert.equal((await ok(member.get('/deck?mode=dating'))).state, 'photo_needed');

    assert.equal(verdictOf(await ok(member.post(`/photos/${id}/review`))), 'held');
    await moderator.ruleOn(member, { action: 'remove' });
    assert.equal(verdictOf((await photosOf(member))[0]), 'removed');
    assert.equal(await outcome(member.post(`/photos/${id}/review`)), 'already_decided');
  });
});

onBothEngines('with the age raised', { env: WARY, gateways: { checker } }, (world) => {
  test('a face is held as underage, and its estimated age is not kept', async (t) => {
    const [member, moderator] = await Promise.all([
      world.member({ photo: false }),
      moderatorIn(world),
    ]);
    const inspect = t.mock.method(checker, 'inspect');
    assert.equal(verdictOf(await uploadChecked(world, member, facePicture())), 'held');
    const { reasons, underage } = await moderator.caseAbout(member);
    assert.deepEqual([reasons, underage], [['looks_underage'], true]);
    const { youngestAge } = await inspect.mock.calls[0].result;
    assert.deepEqual(await tablesHolding(world.ctx, youngestAge.toFixed(1)), []);
  });
});
