import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import {
  alteredCopies,
  croppedCopies,
  distinctPicture,
  plainPicture,
} from '../../../test/support/pictures.js';
import { DEFAULT_THRESHOLDS } from '../../services/media/photoVerdict.js';
import { HASH_BYTES, REGIONS, columnsOf } from './fingerprintKeys.js';
import { likeness } from './likeness.js';

/** As the server finds a stored picture: by a key first, then by its distance. */
async function isFound(stored, picture) {
  const { keys, compare } = await likeness.search(picture);
  const [[distance]] = await compare([[stored.fingerprint]]);
  const keyed = keys.middle.includes(stored.middleKey) || keys.square.includes(stored.squareKey);
  return keyed && distance <= DEFAULT_THRESHOLDS.same;
}

test('a mirrored, resized, recompressed or cropped copy counts as the same picture', async () => {
  for (const seed of [1, 2]) {
    const picture = await distinctPicture(seed);
    const stored = await likeness.columns(picture);
    for (const [name, copy] of [
      ...(await alteredCopies(picture)),
      ...(await croppedCopies(picture)),
    ])
      assert.ok(await isFound(stored, copy), name);
  }
});

test('the whole picture is found from a stored crop of it', async () => {
  const picture = await distinctPicture(3);
  for (const [name, copy] of await croppedCopies(picture))
    assert.ok(await isFound(await likeness.columns(copy), picture), name);
});

test("a fingerprint of the first release, which has no square, still finds its picture's copies", async () => {
  const picture = await distinctPicture(4);
  const bytes = Buffer.from((await likeness.columns(picture)).fingerprint, 'base64');
  const stored = columnsOf(bytes.toString('base64', 0, REGIONS.square * HASH_BYTES));
  assert.equal(stored.squareKey, null);
  for (const [name, copy] of await alteredCopies(picture))
    assert.ok(await isFound(stored, copy), name);
});

test('unrelated pictures are not close', async () => {
  const [picture, ...others] = await Promise.all(
    Array.from({ length: 30 }, (_, seed) => distinctPicture(seed)),
  );
  const stored = await Promise.all(others.map(likeness.columns));
  const { compare } = await likeness.search(picture);
  const [distances] = await compare([stored.map(({ fingerprint }) => fingerprint)]);
  assert.ok(Math.min(...distances) > 2 * DEFAULT_THRESHOLDS.close);
});

test('a flat picture or a plain gradient has no fingerprint, and no key to match by', async () => {
  const gradient = sharp(Buffer.of(0, 255), { raw: { width: 1, height: 2, channels: 1 } })
    .resize(300, 400, { fit: 'fill' })
    .jpeg();
  for (const picture of [await plainPicture(), await gradient.toBuffer()]) {
    const { columns, keys } = await likeness.search(picture);
    assert.deepEqual([columns, keys], [columnsOf(null), {}]);
  }
});
