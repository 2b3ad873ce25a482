import { LIMITS, phrase } from '@left-leaning-dating/rules';
import pLimit from 'p-limit';
import { AppError } from '../../errors.js';
import { pictureFormat } from './format.js';
import { loadSharp } from './sharp.js';

// libvips also reads SVG, TIFF and more. Those never reach it.
const ACCEPTED = ['JPEG', 'PNG', 'WebP', 'AVIF'];

// A picture over its byte budget is scaled down once more, but never below `leastSide`.
const FULL = { side: LIMITS.photoSide, leastSide: 1000, quality: 78, budget: 195_000 };
const THUMB = { side: 420, leastSide: 280, quality: 72, budget: 24_000 };

// A plain JPEG or PNG is read a strip at a time. Any other picture is held whole while it is decoded,
// and so, nearly, is a PNG that is all width.
const MOST_PIXELS_HELD = 51_000_000;
const WIDEST_STRIP = { jpeg: Infinity, png: 20_000 };

const JPEG_END = Buffer.of(0xff, 0xd9);

// One at a time bounds the memory of big uploads, and is still several times faster than the checker.
const inTurn = pLimit(1);

function checkFormat(bytes) {
  if (bytes.length === 0) throw new AppError('invalid', 'photos.errors.empty');
  const format = pictureFormat(bytes);
  if (ACCEPTED.includes(format)) return format;
  const problem = format ? phrase('photos.errors.format', { format }) : 'photos.errors.notAPicture';
  throw new AppError('unsupported_media', problem);
}

const encode = (picture, side, quality) =>
  picture
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality, quantisationTable: 3 })
    .toBuffer({ resolveWithObject: true });

/** `source()` opens the picture anew for each pass: streaming it takes far less memory than holding it. */
async function encodeWithin(source, { side, leastSide, quality, budget }) {
  const { data, info } = await encode(source(), side, quality);
  const longSide = Math.max(info.width, info.height);
  if (data.length <= budget || longSide <= leastSide) return data;
  // Bytes fall a little more slowly than area does.
  const smaller = Math.floor(longSide * (budget / data.length) ** 0.62);
  return (await encode(source(), Math.max(leastSide, smaller), quality)).data;
}

function checkSize({ width, height, format, isProgressive }) {
  if (Math.min(width, height) < LIMITS.photoLeastSide)
    throw new AppError(
      'invalid',
      phrase('photos.errors.tooSmall', { least: LIMITS.photoLeastSide }),
    );
  const refuseOver = (most, key) => {
    if (width * height > most) throw new AppError('too_large', phrase(key, { most: most / 1e6 }));
  };
  refuseOver(LIMITS.photoPixels, 'photos.errors.tooLarge');
  if (isProgressive || width > (WIDEST_STRIP[format] ?? 0))
    refuseOver(MOST_PIXELS_HELD, 'photos.errors.tooLargeForFormat');
}

async function encodeUpload(sharp, bytes) {
  // The header alone gives the size, so a huge picture is refused before it takes any memory.
  const header = await sharp(bytes, { limitInputPixels: false }).metadata();
  checkSize(header);
  const from = (source, failOn) => {
    const options = { autoOrient: true, failOn, limitInputPixels: LIMITS.photoPixels };
    return encodeWithin(() => sharp(source, options).flatten({ background: 'white' }), FULL);
  };
  // Some cameras write files that draw warnings, so only real damage fails. Some leave out the end
  // marker: with one added, a picture that is whole draws no warning, and one that is cut short does.
  return from(bytes, 'error').catch((error) => {
    if (header.format !== 'jpeg') throw error;
    return from(Buffer.concat([bytes, JPEG_END]), 'warning');
  });
}

/** A fresh upright JPEG in sRGB and its thumbnail, with none of the upload's metadata. */
export async function cleanPhoto(bytes) {
  const format = checkFormat(bytes);
  const sharp = await loadSharp();
  return inTurn(async () => {
    const full = await encodeUpload(sharp, bytes).catch((error) => {
      if (error instanceof AppError) throw error;
      throw new AppError('invalid', phrase('photos.errors.damaged', { format }));
    });
    return { full, thumb: await encodeWithin(() => sharp(full), THUMB) };
  });
}
