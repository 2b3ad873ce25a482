import { loadSharp } from './sharp.js';
import { SIDE } from './spectrum.js';

const CLASSIFIER_SIDE = 224;
const FACES_SIDE = 512;

/** A stored photo, decoded at the size and in the channels that each check takes. */
export async function pixelsOf(jpeg) {
  const sharp = await loadSharp();
  const read = async (prepare) => {
    const { data, info } = await prepare(sharp(jpeg)).raw().toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
  };
  const square = (side, fit) => (picture) => picture.resize(side, side, { fit });
  return {
    classifier: await read(square(CLASSIFIER_SIDE, 'fill')),
    // Padded, not stretched: a stretched face reads as another age.
    faces: await read(square(FACES_SIDE, 'contain')),
    // The code reader needs every pixel, and decodes them itself into memory that it reuses.
    jpeg,
  };
}

/** What a fingerprint is made from: the picture stretched to a grey square, and its width over its height. */
export async function smallGreyOf(jpeg) {
  const picture = (await loadSharp())(jpeg);
  const { width, height } = await picture.metadata();
  const grey = await picture.resize(SIDE, SIDE, { fit: 'fill' }).greyscale().raw().toBuffer();
  return { grey: Float64Array.from(grey), shape: width / height };
}
