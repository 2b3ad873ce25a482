import assert from 'node:assert/strict';
import { createCipheriv } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import {
  assertBareJpeg,
  badPictures,
  differenceOf,
  distinctPicture,
  gpsPicture,
  plainPicture,
} from '../../../test/support/pictures.js';
import { AppError } from '../../errors.js';
import { cleanPhoto } from './clean.js';

const sizeOf = async (jpeg) => {
  const { width, height } = await sharp(jpeg).metadata();
  return [width, height];
};

for (const format of ['jpeg', 'png', 'webp', 'avif']) {
  test(`a ${format} picture from a camera becomes an upright JPEG with no metadata`, async () => {
    const upload = await gpsPicture(1, { format });
    assert.ok((await sharp(upload).metadata()).exif);
    for (const jpeg of Object.values(await cleanPhoto(upload))) {
      assertBareJpeg(jpeg);
      assert.ok((await differenceOf(jpeg, await distinctPicture(1))) < 10);
    }
  });
}

test('a large picture is limited to 1600 pixels, and a small one is not enlarged', async () => {
  const large = await cleanPhoto(await plainPicture({ width: 4000, height: 3000 }));
  assert.deepEqual(await sizeOf(large.full), [1600, 1200]);
  for (const [width, height] of [
    [32, 32],
    [32, 400],
  ]) {
    const { full, thumb } = await cleanPhoto(await plainPicture({ width, height }));
    assert.deepEqual(
      [await sizeOf(full), await sizeOf(thumb)],
      [
        [width, height],
        [width, height],
      ],
    );
  }
});

test("a phone's 50 megapixel photo is taken, and so is a JPEG that lacks only its end marker", async () => {
  const { full } = await cleanPhoto(await plainPicture({ width: 8160, height: 6144 }));
  assert.deepEqual(await sizeOf(full), [1600, 1205]);
  for (const progressive of [false, true]) {
    const whole = await sharp(await distinctPicture())
      .jpeg({ progressive })
      .toBuffer();
    assert.ok((await differenceOf((await cleanPhoto(whole.subarray(0, -2))).full, whole)) < 2);
  }
});

test('a detailed picture is scaled to under 200 kB, and its thumbnail to under 25 kB', async () => {
  const raw = { width: 150, height: 200, channels: 1 };
  const noise = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16));
  const upload = await sharp(noise.update(Buffer.alloc(raw.width * raw.height)), { raw })
    .resize(1200, 1600)
    .linear(0.6, 50)
    .jpeg({ quality: 90 })
    .toBuffer();
  const { full, thumb } = await cleanPhoto(upload);
  const [, height] = await sizeOf(full);
  assert.ok(height >= 1000 && height < 1600, `${height} pixels high`);
  assert.ok(
    full.length < 200_000 && thumb.length < 25_000,
    `${full.length} and ${thumb.length} bytes`,
  );
});

test('transparency turns white, and grey, CMYK and 16-bit pictures keep their look', async () => {
  const clear = await plainPicture({ colour: '#0000', format: 'png' });
  const white = await plainPicture({ colour: '#fff' });
  assert.ok((await differenceOf((await cleanPhoto(clear)).full, white)) < 1);

  const grey = await sharp(await distinctPicture())
    .greyscale()
    .jpeg()
    .toBuffer();
  for (const [space, format] of [
    ['b-w', 'jpeg'],
    ['cmyk', 'jpeg'],
    ['rgb16', 'png'],
    ['grey16', 'png'],
  ]) {
    const { full } = await cleanPhoto(
      await sharp(grey).toColourspace(space).toFormat(format).toBuffer(),
    );
    assert.ok((await differenceOf(full, grey)) < 15, space);
  }
});

test('each kind of bad file is refused with a message that names the cause', async () => {
  for (const { bytes, code, message } of await badPictures()) {
    await assert.rejects(cleanPhoto(bytes), { code, message });
  }
});

test('a picture with damaged bytes is either cleaned or refused with a typed error', async () => {
  const formats = ['jpeg', 'png', 'webp'];
  const pictures = await Promise.all(
    formats.map((format) => distinctPicture(1, { format, width: 32, height: 32 })),
  );
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 });
  const property = fc.asyncProperty(
    fc.constantFrom(...pictures),
    damage,
    async (picture, edits) => {
      const bytes = Buffer.from(picture);
      for (const [at, value] of edits) bytes[at % bytes.length] = value;
      await cleanPhoto(bytes).then(
        ({ full }) => assertBareJpeg(full),
        (error) => assert.ok(error instanceof AppError, error),
      );
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 150 });
});
