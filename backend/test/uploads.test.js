import assert from 'node:assert/strict';
import http from 'node:http';
import { test } from 'node:test';
import { DAY, LIMITS } from '@left-leaning-dating/rules';
import { AppError } from '../app/errors.js';
import { ok, outcome } from './support/client.js';
import {
  METADATA_MARK,
  assertBareJpeg,
  badPictures,
  gpsPicture,
  plainPicture,
  voiceClip,
} from './support/pictures.js';
import { eventually } from './support/programs.js';
import {
  HARMLESS_SIGNALS,
  linkStatuses,
  photosOf,
  storedFiles,
  uploadChecked,
} from './support/uploads.js';
import { onBothEngines } from './support/world.js';

// These tests end where the check begins; photoChecks.test.js runs the real one.
const checker = { inspect: async () => HARMLESS_SIGNALS, close() {} };
const picture = await plainPicture();

function formWith(field, bytes, name, type) {
  const form = new FormData();
  form.append(field, new Blob([bytes], { type }), name);
  return form;
}

onBothEngines('uploads', { gateways: { checker } }, (world) => {
  const newMember = () => world.member({ photo: false });
  const profileOf = async (member) => (await ok(member.get('/account'))).profile;

  /** Runs `attempts` as a new member, and fails if they leave a photo, a clip or a file behind. */
  async function leavingNothing(attempts) {
    const member = await newMember();
    const before = storedFiles(world);
    await attempts(member);
    assert.deepEqual([await photosOf(member), (await profileOf(member)).voiceId], [[], null]);
    assert.deepEqual(storedFiles(world), before);
  }

  test('no stored file of a photo with a GPS position has any metadata', async () => {
    const before = storedFiles(world);
    await uploadChecked(world, await newMember(), gpsPicture());
    const added = storedFiles(world).filter((key) => !before.includes(key));
    assert.equal(added.length, 2);
    for (const key of added) assertBareJpeg(await world.ctx.files.get(key));
  });

  test('a picture is read by its content, whatever its name and type say', async () => {
    const form = formWith(
      'file',
      await plainPicture({ format: 'png' }),
      '../photo.txt',
      'text/plain',
    );
    const { url } = await ok((await newMember()).post('/media?kind=photo', form));
    assertBareJpeg(await ok(world.visitor.get(url)));
  });

  test('empty, truncated, mislabelled, oversized and huge-pixel uploads get typed errors', () =>
    leavingNothing(async (member) => {
      const oversized = [1, 200_000].map((over) => ({
        bytes: Buffer.alloc(LIMITS.uploadBytes + over),
        code: 'too_large',
        message: /15 MB/,
      }));
      for (const { bytes, code, message } of [...(await badPictures()), ...oversized]) {
        const { body } = await member.post(
          '/media?kind=photo',
          formWith('file', bytes, 'photo.jpg', 'image/jpeg'),
        );
        assert.equal(body.error.code, code);
        assert.match(body.error.message, message);
      }
    }));

  test('a request with no file, or a form that breaks off, is invalid', () =>
    leavingNothing(async (member) => {
      for (const body of [
        undefined,
        { file: 'x' },
        new FormData(),
        formWith('image', picture, 'a.jpg'),
      ]) {
        assert.equal(await outcome(member.post('/media?kind=photo', body)), 'invalid');
      }
      assert.equal(await outcome(member.upload(picture, 'video')), 'invalid');
      const whole = new Response(formWith('file', picture, 'a.jpg'));
      const response = await fetch(`${world.url}/media?kind=photo`, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${member.token}`,
          'content-type': whole.headers.get('content-type'),
        },
        body: (await whole.arrayBuffer()).slice(0, -200),
      });
      assert.equal((await response.json()).error.code, 'invalid');
    }));

  test('a store that fails between a photo and its thumbnail gives 503', (t) =>
    leavingNothing(async (member) => {
      const { put } = world.ctx.files;
      t.mock.method(world.ctx.files, 'put', (key, bytes) =>
        key.endsWith('thumb')
          ? Promise.reject(new AppError('unavailable', 'Full.'))
          : put(key, bytes),
      );
      assert.equal((await member.upload(picture)).status, 503);
    }));

  test('parallel uploads cannot pass six photos, and a deletion frees a place', async () => {
    const member = await newMember();
    const before = storedFiles(world).length;
    const outcomes = await Promise.all(
      Array.from({ length: 12 }, () => outcome(member.upload(picture))),
    );
    assert.deepEqual(outcomes.sort(), [...Array(6).fill('ok'), ...Array(6).fill('photo_limit')]);
    assert.equal(storedFiles(world).length, before + 12);

    await ok(member.delete(`/media/${(await photosOf(member))[2].id}`));
    const added = await uploadChecked(world, member, picture);
    const photos = await photosOf(member);
    assert.deepEqual(
      photos.map(({ order, status }) => [order, status]),
      [0, 1, 2, 3, 4, 5].map((order) => [order, 'approved']),
    );
    assert.equal(photos.at(-1).id, added.id);
  });

  test('uploads that were abandoned halfway do not hold up the next', async () => {
    const member = await newMember();
    const form = new Response(formWith('file', picture, 'a.jpg'));
    const headers = {
      authorization: `Bearer ${member.token}`,
      'content-type': form.headers.get('content-type'),
    };
    const half = Buffer.from(await form.arrayBuffer()).subarray(0, -200);
    const stalled = Array.from({ length: 2 * LIMITS.photos }, () =>
      http.request(`${world.url}/media?kind=photo`, { method: 'POST', headers }),
    );
    for (const request of stalled) request.on('error', () => {}).write(half);
    const begun = () => world.ctx.db.one`select used from counters where subject = ${member.id}`;
    await eventually('six are being read', async () => (await begun()).used === LIMITS.photos);
    for (const request of stalled) request.destroy();
    await ok(member.upload(picture));
    assert.equal((await photosOf(member)).length, 1);
  });

  test('an upload repeated under its clientId is stored once, also in the last free place', async () => {
    const [member, other] = [await newMember(), await newMember()];
    const send = (who, clientId) =>
      ok(who.post(`/media?kind=photo&clientId=${clientId}`, formWith('file', picture, 'photo')));
    const before = storedFiles(world).length;
    const atOnce = await Promise.all([1, 2, 3].map(() => send(member, 'a')));
    const { id } = atOnce[0];
    assert.deepEqual(
      atOnce.map((it) => it.id),
      [id, id, id],
    );
    assert.equal(storedFiles(world).length, before + 2);
    assert.notEqual((await send(other, 'a')).id, id);

    for (const clientId of 'bcdef') await send(member, clientId);
    assert.equal((await send(member, 'f')).id, (await photosOf(member))[5].id);
  });

  test('reordering changes the main photo, and must name every photo', async () => {
    const member = await world.member();
    const ids = [(await uploadChecked(world, member, picture)).id, member.photoId];
    assert.equal(await outcome(member.put('/photos/order', { ids: [ids[0], ids[0]] })), 'invalid');
    await ok(member.put('/photos/order', { ids }));
    const card = await ok(member.get('/profile/card?mode=dating'));
    assert.deepEqual(
      card.photos.map(({ id }) => id),
      ids,
    );
  });

  test('only its owner can delete a photo, and then its files and links are gone', () =>
    leavingNothing(async (member) => {
      const { id, url, thumbUrl } = await uploadChecked(world, member, picture);
      assert.equal(await outcome((await newMember()).delete(`/media/${id}`)), 'not_found');
      assert.deepEqual(await linkStatuses(world, url, thumbUrl), [200, 200]);
      await ok(member.delete(`/media/${id}`));
      assert.deepEqual(await linkStatuses(world, url, thumbUrl), [404, 404]);
    }));

  test('a link opens only as it was signed, and for under two days', async () => {
    const { url } = await uploadChecked(world, await newMember(), picture);
    const altered = [
      url.split('?')[0],
      url.slice(0, -1),
      url.replace('owner', 'staff'),
      url.replace('until=', 'until=1'),
    ];
    assert.deepEqual(await linkStatuses(world, url, ...altered), [200, 404, 404, 404, 404]);
    world.clock.advance(2 * DAY);
    assert.deepEqual(await linkStatuses(world, url), [404]);
  });

  test('a clip of 45 seconds and an empty one are refused, though each claims 10', () =>
    leavingNothing(async (member) => {
      for (const kind of ['m4a', 'webm']) {
        for (const [seconds, message] of [
          [45, /at most 30 seconds/],
          [0, /empty/],
        ]) {
          const { status, body } = await member.upload(
            await voiceClip(seconds, { kind, claimedSeconds: 10 }),
            'voice',
          );
          assert.equal(status, 400);
          assert.match(body.error.message, message);
        }
      }
      assert.equal(await outcome(member.upload(picture, 'voice')), 'unsupported_media');
    }));

  test('a clip reaches the card measured and without tags, and plays in ranges', async () => {
    const member = await world.member();
    await ok(member.upload(await voiceClip(12, { artist: METADATA_MARK }), 'voice'));
    const { voiceUrl, voiceSeconds } = await ok(member.get('/profile/card?mode=dating'));
    assert.equal(voiceSeconds, 12);
    assert.ok(!(await ok(world.visitor.get(voiceUrl))).includes(METADATA_MARK));
    const part = await fetch(world.url + voiceUrl, { headers: { range: 'bytes=4-7' } });
    assert.deepEqual(
      [part.status, part.headers.get('content-type'), await part.text()],
      [206, 'audio/mp4', 'ftyp'],
    );
  });

  test('of clips sent at once one remains, and a refused clip does not replace it', () =>
    leavingNothing(async (member) => {
      const clip = await voiceClip();
      const sent = await Promise.all([1, 2, 3].map(() => ok(member.upload(clip, 'voice'))));
      assert.equal(await outcome(member.upload(Buffer.alloc(0), 'voice')), 'invalid');
      assert.deepEqual(
        (await linkStatuses(world, ...sent.map(({ url }) => url))).sort(),
        [200, 404, 404],
      );
      await ok(member.delete(`/media/${(await profileOf(member)).voiceId}`));
    }));
});
