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

// Bounds the memory of big uploads, and leaves half of Node's four I/O threads to files and DNS.
const inTurn = pLimit(2);

function checkFormat(bytes) {
  if (bytes.length === 0) throw new AppError('invalid', 'That file is empty. Choose a photo.');
  const format = pictureFormat(bytes);
  if (ACCEPTED.includes(format)) return format;
  const problem = format ? `${format} files are not supported.` : 'That file is not a picture.';
  throw new AppError('unsupported_media', `${problem} Choose a JPEG, PNG, WebP or AVIF photo.`);
}

async function decode(sharp, bytes) {
  // The header alone gives the size, so a huge picture is refused before it takes any memory.
  const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (width * height > LIMITS.photoPixels) {
    const most = LIMITS.photoPixels / 1e6;
    throw new AppError('too_large', `That photo is over ${most} megapixels. Choose a smaller one.`);
  }
  // Some cameras write files that draw warnings, so only real damage fails.
  return sharp(bytes, { failOn: 'error', limitInputPixels: LIMITS.photoPixels })
    .autoOrient()
    .resize(FULL.side, FULL.side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
}

async function encode(sharp, { data, info }, { side, leastSide, quality, budget }) {
  const { width, height, channels } = info;
  const encodeAt = (longSide) =>
    sharp(data, { raw: { width, height, channels } })
      .resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality, quantisationTable: 3 })
      .toBuffer();

  const firstSide = Math.min(side, Math.max(width, height));
  const jpeg = await encodeAt(firstSide);
  if (jpeg.length <= budget || firstSide <= leastSide) return jpeg;
  // Bytes fall a little more slowly than area does.
  return encodeAt(Math.max(leastSide, Math.floor(firstSide * (budget / jpeg.length) ** 0.62)));
}

/** A fresh upright JPEG and its thumbnail. Both are made from bare pixels, so no metadata is left. */
export async function cleanPhoto(bytes) {
  const format = checkFormat(bytes);
  const sharp = await loadSharp();
  return inTurn(async () => {
    const pixels = await decode(sharp, bytes).catch((error) => {
      if (error instanceof AppError) throw error;
      throw new AppError('invalid', `That ${format} file is damaged or incomplete. Try another.`);
    });
    const [full, thumb] = await Promise.all([FULL, THUMB].map((to) => encode(sharp, pixels, to)));
    return { full, thumb };
  });
}
