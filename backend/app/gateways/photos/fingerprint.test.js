import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { alteredCopies, distinctPicture, plainPicture } from '../../../test/support/pictures.js';
import { DEFAULT_THRESHOLDS } from '../../services/media/photoVerdict.js';
import { fingerprintDistance, fingerprintOf } from './fingerprint.js';
import { pixelsOf } from './pixels.js';

const printOf = async (picture) => fingerprintOf((await pixelsOf(await picture)).fingerprint.data);

test('a mirrored, resized, recompressed or cropped copy counts as the same picture', async () => {
  for (const seed of [1, 2, 3]) {
    const picture = await distinctPicture(seed);
    const original = await printOf(picture);
    for (const [name, copy] of await alteredCopies(picture)) {
      const altered = await printOf(copy);
      const distance = fingerprintDistance(original, altered);
      assert.ok(distance <= DEFAULT_THRESHOLDS.same, `${name}: ${distance}`);
      assert.equal(fingerprintDistance(altered, original), distance);
    }
  }
});

test('unrelated pictures are not close', async () => {
  const prints = await Promise.all(
    Array.from({ length: 20 }, (_, seed) => printOf(distinctPicture(seed))),
  );
  const distances = prints.flatMap((a, at) =>
    prints.slice(0, at).map((b) => fingerprintDistance(a, b)),
  );
  assert.ok(Math.min(...distances) > 2 * DEFAULT_THRESHOLDS.close);
});

test('a flat picture or a plain gradient has no fingerprint, and matches nothing', async () => {
  const gradient = sharp(Buffer.of(0, 255), { raw: { width: 1, height: 2, channels: 1 } })
    .resize(300, 400, { fit: 'fill' })
    .jpeg();
  assert.equal(await printOf(plainPicture()), null);
  assert.equal(await printOf(gradient.toBuffer()), null);
  assert.equal(fingerprintDistance(null, await printOf(distinctPicture())), Infinity);
  assert.equal(fingerprintDistance(null, null), Infinity);
});
