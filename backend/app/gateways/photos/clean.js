import { LIMITS } from '@left-leaning-dating/rules';
import pLimit from 'p-limit';
import { AppError } from '../../errors.js';
import { pictureFormat } from './format.js';
import { loadSharp } from './sharp.js';

// libvips also reads SVG, TIFF and more. Those never reach it.
const ACCEPTED = ['JPEG', 'PNG', 'WebP', 'AVIF'];

// A picture over its byte budget is scaled down once more, but never below `leastSide`.
const FULL = { side: LIMITS.photoSide, leastSide: 1000, quality: 78, budget: 195_000 };
const THUMB = { side: 420, leastSide: 280, quality: 72, budget: 24_000 };

// One at a time bounds the memory of big uploads, and is still several times faster than the checker.
const inTurn = pLimit(1);

function checkFormat(bytes) {
  if (bytes.length === 0) throw new AppError('invalid', 'That file is empty. Choose a photo.');
  const format = pictureFormat(bytes);
  if (ACCEPTED.includes(format)) return format;
  const problem = format ? `${format} files are not supported.` : 'That file is not a picture.';
  throw new AppError('unsupported_media', `${problem} Choose a JPEG, PNG, WebP or AVIF photo.`);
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

async function encodeUpload(sharp, bytes) {
  // The header alone gives the size, so a huge picture is refused before it takes any memory.
  const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (width * height > LIMITS.photoPixels) {
    const most = LIMITS.photoPixels / 1e6;
    throw new AppError('too_large', `That photo is over ${most} megapixels. Choose a smaller one.`);
  }
  // Some cameras write files that draw warnings, so only real damage fails.
  const options = { autoOrient: true, failOn: 'error', limitInputPixels: LIMITS.photoPixels };
  return encodeWithin(() => sharp(bytes, options).flatten({ background: 'white' }), FULL);
}

/** A fresh upright JPEG in sRGB and its thumbnail, with none of the upload's metadata. */
export async function cleanPhoto(bytes) {
  const format = checkFormat(bytes);
  const sharp = await loadSharp();
  return inTurn(async () => {
    const full = await encodeUpload(sharp, bytes).catch((error) => {
      if (error instanceof AppError) throw error;
      throw new AppError('invalid', `That ${format} file is damaged or incomplete. Try another.`);
    });
    return { full, thumb: await encodeWithin(() => sharp(full), THUMB) };
  });
}
