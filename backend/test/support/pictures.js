// Harmless test pictures and silent voice clips, made on the spot.
import assert from 'node:assert/strict';
import sharp from 'sharp';
import { withQrCode } from '../../demo/qrCode.js';

export { voiceClip } from './clips.js';

const SIZE = { width: 480, height: 600 };

/** One flat colour. It has no fingerprint, so it never counts as a picture that staff removed. */
export const plainPicture = ({ colour = '#6c8ce7', format = 'jpeg', ...size } = {}) =>
  sharp({ create: { ...SIZE, ...size, channels: 4, background: colour } })
    .toFormat(format)
    .toBuffer();

/** Blue and green blocks, the same for one seed and unlike those of any other seed. */
export function distinctPicture(seed = 1, { format = 'jpeg', ...size } = {}) {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  const below = (limit) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  };
  const block = () =>
    `<rect x="${below(100) - 10}" y="${below(100) - 10}" width="${8 + below(25)}" height="${8 + below(25)}"
      fill="hsl(${130 + below(110)},60%,${15 + below(70)}%)"/>`;
  const { width, height } = { ...SIZE, ...size };
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="0 0 100 100" preserveAspectRatio="none"><rect width="100" height="100" fill="#cde"/>
    ${Array.from({ length: 60 }, block).join('')}</svg>`;
  return sharp(Buffer.from(svg)).toFormat(format).toBuffer();
}

/** Written into the EXIF, XMP and trailing bytes of `gpsPicture`, for tests to search for. */
export const METADATA_MARK = 'Private Person';

/** A picture as a phone's camera leaves it: a position, an owner, and lying on its side. */
export async function gpsPicture(seed = 1, { format = 'jpeg' } = {}) {
  const tagged = await sharp(await distinctPicture(seed))
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Artist: METADATA_MARK },
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '45/1 31/1 1234/100',
        GPSLongitudeRef: 'W',
        GPSLongitude: '122/1 40/1 5678/100',
      },
    })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${METADATA_MARK}</x:xmpmeta>`)
    .toFormat(format, { effort: 1 })
    .toBuffer();
  return Buffer.concat([tagged, Buffer.from(METADATA_MARK)]);
}

/** A drawn face, shaded enough for the face detector to find. */
export function facePicture() {
  const eye = (x) => `<ellipse cx="${x}" cy="258" rx="34" ry="20" fill="#b07f62"/>
    <ellipse cx="${x}" cy="260" rx="22" ry="10" fill="#eee"/><circle cx="${x}" cy="260" r="10" fill="#321"/>
    <path d="M${x - 30} 232q30-16 60 0" fill="none" stroke="#432" stroke-width="8"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="600">
    <radialGradient id="skin"><stop offset=".5" stop-color="#dbab8a"/><stop offset="1" stop-color="#b07f62"/></radialGradient>
    <rect width="480" height="600" fill="#9ab"/><ellipse cx="240" cy="640" rx="230" ry="170" fill="#235"/>
    <rect x="190" y="400" width="100" height="100" rx="30" fill="#b07f62"/>
    <ellipse cx="240" cy="225" rx="130" ry="130" fill="#321"/>
    <ellipse cx="240" cy="290" rx="115" ry="150" fill="url(#skin)"/>${eye(190)}${eye(290)}
    <path d="M228 275l-10 52q22 14 44 0l-10-52" fill="none" stroke="#a67355" stroke-width="6"/>
    <path d="M198 368q42-12 84 0q-42 30-84 0" fill="#a5524d"/></svg>`;
  return sharp(Buffer.from(svg)).blur(2).jpeg().toBuffer();
}

/** A distinct picture with a QR code on it, which the real checker holds for staff. */
export const qrPicture = async (seed = 1) => withQrCode(await distinctPicture(seed));

/** A small JPEG whose header claims a square of `side` pixels. */
async function hugePicture(side = 14_200, { progressive = false } = {}) {
  const jpeg = await sharp(await plainPicture())
    .jpeg({ progressive })
    .toBuffer();
  const frameHeader = jpeg.indexOf(Buffer.of(0xff, progressive ? 0xc2 : 0xc0));
  for (const at of [5, 7]) jpeg.writeUInt16BE(side, frameHeader + at);
  return jpeg;
}

/** Files that must be refused as photos, each with the error that it should get. */
export async function badPictures() {
  const firstHalf = async (format) => {
    const whole = await distinctPicture(1, { format });
    return whole.subarray(0, whole.length / 2);
  };
  const unsupported = 'unsupported_media';
  return [
    [Buffer.alloc(0), 'invalid', /empty/],
    [await firstHalf('jpeg'), 'invalid', /JPEG file is damaged/],
    [await firstHalf('png'), 'invalid', /PNG file is damaged/],
    [await firstHalf('webp'), 'invalid', /WebP file is damaged/],
    [Buffer.from('Just some words'), unsupported, /not a picture/],
    [
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      unsupported,
      /^SVG/,
    ],
    [Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), unsupported, /^HEIC/],
    [await plainPicture({ format: 'gif' }), unsupported, /^GIF/],
    [await hugePicture(), 'too_large', /200 megapixels/],
    [await hugePicture(8000, { progressive: true }), 'too_large', /51 megapixels.*plain JPEG/],
    [await plainPicture({ width: 1, height: 1 }), 'invalid', /too small/],
  ].map(([bytes, code, message]) => ({ bytes, code, message }));
}

/** Fails if a JPEG has any segment but its tables and pixels, or anything after its end. */
export function assertBareJpeg(jpeg) {
  const [START, FRAME, HUFFMAN, QUANTISATION, SCAN] = [0xffd8, 0xffc0, 0xffc4, 0xffdb, 0xffda];
  assert.equal(jpeg.readUInt16BE(0), START);
  let at = 2;
  for (; jpeg.readUInt16BE(at) !== SCAN; at += 2 + jpeg.readUInt16BE(at + 2)) {
    const marker = jpeg.readUInt16BE(at);
    assert.ok([FRAME, HUFFMAN, QUANTISATION].includes(marker), `segment ${marker.toString(16)}`);
  }
  assert.equal(jpeg.indexOf(Buffer.of(0xff, 0xd9), at), jpeg.length - 2);
}

/** How unlike two pictures look: the mean difference of their pixels, from 0 to 255. */
export async function differenceOf(...pictures) {
  const [a, b] = await Promise.all(
    pictures.map((picture) => sharp(picture).resize(32, 32, { fit: 'fill' }).raw().toBuffer()),
  );
  return a.reduce((sum, value, at) => sum + Math.abs(value - b[at]), 0) / a.length;
}

/** A picture of the usual size as someone might try it again, by the name of the change. */
export async function alteredCopies(picture) {
  const changes = {
    mirrored: (copy) => copy.flop().jpeg(),
    resized: (copy) => copy.resize(200).png(),
    recompressed: (copy) => copy.jpeg({ quality: 25 }),
    brightened: (copy) => copy.modulate({ brightness: 1.1 }).jpeg(),
    'cropped and mirrored': (copy) =>
      copy.extract({ left: 28, top: 35, width: 424, height: 530 }).flop().webp(),
  };
  return Promise.all(
    Object.entries(changes).map(async ([name, change]) => [
      name,
      await change(sharp(picture)).toBuffer(),
    ]),
  );
}

/** The same, cut to another shape or from its sides. */
export function croppedCopies(picture) {
  const kept = {
    square: [0, 60, 480, 480],
    'square at the top': [0, 0, 480, 480],
    'a tenth off the left': [48, 0, 432, 600],
    'a twentieth off the foot': [0, 0, 480, 570],
    'some off every side': [10, 45, 440, 540],
  };
  return Promise.all(
    Object.entries(kept).map(async ([name, [left, top, width, height]], at) => {
      const cropped = await sharp(picture).extract({ left, top, width, height }).toBuffer();
      return [
        name,
        await sharp(cropped)
          .flop(at % 2 === 1)
          .toBuffer(),
      ];
    }),
  );
}
