// Harmless test pictures and silent voice clips, made on the spot.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import sharp from 'sharp';

export { voiceClip } from './clips.js';

const SIZE = { width: 480, height: 600 };

/** One flat colour. It has no fingerprint, so it never counts as a picture that staff removed. */
export const plainPicture = ({ colour = '#6c8ce7', format = 'jpeg', ...size } = {}) =>
  sharp({ create: { ...SIZE, ...size, channels: 3, background: colour } })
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
    .toFormat(format)
    .toBuffer();
  return Buffer.concat([tagged, Buffer.from(METADATA_MARK)]);
}

let qrCode;

async function drawQrCode() {
  const { prepareZXingModule, writeBarcode } = await import('zxing-wasm/writer');
  const wasm = createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm');
  prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasm) } });
  const { svg } = await writeBarcode('https://example.org/pay', { format: 'QRCode' });
  return sharp(Buffer.from(svg)).resize(180, 180, { kernel: 'nearest' }).png().toBuffer();
}

/** A distinct picture with a QR code on it, which the real checker holds for staff. */
export async function qrPicture(seed = 1) {
  const input = await (qrCode ??= drawQrCode());
  return sharp(await distinctPicture(seed))
    .composite([{ input, gravity: 'southeast' }])
    .jpeg()
    .toBuffer();
}
