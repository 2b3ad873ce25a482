import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import {
  distinctPicture,
  facePicture,
  plainPicture,
  qrPicture,
} from '../../../test/support/pictures.js';
import { DEFAULT_THRESHOLDS } from '../../services/media/photoVerdict.js';
import { createPhotoChecker } from './checker.js';

const support = (name) => new URL(`../../../test/support/${name}`, import.meta.url).href;

// Every test of the real models also shows that they work with no network.
const checker = createPhotoChecker({ workerUrl: support('offlineWorker.js') });
after(() => checker.close());

const [black, grey, white] = await Promise.all(
  ['black', 'grey', 'white'].map((colour) => plainPicture({ colour })),
);

function faultyChecker(t, options) {
  const faulty = createPhotoChecker({ workerUrl: support('faultyWorker.js'), ...options });
  t.after(() => faulty.close());
  return faulty.inspect;
}

test('a harmless picture gets low scores, no age and no QR code', async () => {
  await checker.warm();
  const { explicit, suggestive, ...rest } = await checker.inspect(await distinctPicture());
  assert.ok(explicit > 0 && explicit < DEFAULT_THRESHOLDS.hold);
  assert.ok(suggestive > 0 && suggestive < DEFAULT_THRESHOLDS.suggestive);
  assert.deepEqual(rest, { youngestAge: null, qrCode: false });
});

test('a QR code is found, also tilted or in negative', async () => {
  const picture = await qrPicture();
  for (const variant of [sharp(picture), sharp(picture).rotate(30), sharp(picture).negate()]) {
    assert.equal((await checker.inspect(await variant.jpeg().toBuffer())).qrCode, true);
  }
});

test('a face gets an age, which the next picture does not inherit', async () => {
  assert.ok((await checker.inspect(await facePicture())).youngestAge > 0);
  assert.equal((await checker.inspect(await distinctPicture())).youngestAge, null);
});

test('a picture of one pixel is checked like any other', async () => {
  const signals = await checker.inspect(await plainPicture({ width: 1, height: 1 }));
  assert.ok(signals.explicit < DEFAULT_THRESHOLDS.hold);
});

test('bytes that are no picture fail the check', () =>
  assert.rejects(checker.inspect(Buffer.from('no picture')), /unsupported image format/));

test('a stuck worker fails its photo, and is replaced for the photos that wait', async (t) => {
  const inspect = faultyChecker(t, { timeoutMs: 2000 });
  const firstThread = await inspect(grey);
  const stuck = assert.rejects(inspect(black), { name: 'AbortError' });
  const [nextThread] = await Promise.all([inspect(grey), stuck]);
  assert.notEqual(nextThread, firstThread);
});

test('a worker that dies fails its photo, and is replaced', async (t) => {
  const inspect = faultyChecker(t);
  const firstThread = await inspect(grey);
  await assert.rejects(inspect(white), /exited/);
  assert.notEqual(await inspect(grey), firstThread);
});

test('a closed checker starts no worker', async () => {
  const closed = createPhotoChecker();
  await closed.close();
  await assert.rejects(closed.warm(), /closed/);
});
