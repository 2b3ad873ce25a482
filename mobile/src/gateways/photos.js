import { LIMITS } from '@left-leaning-dating/rules';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

const AS_JPEG = { format: SaveFormat.JPEG, name: 'photo.jpg', type: 'image/jpeg' };
const AS_PNG = { format: SaveFormat.PNG, name: 'photo.png', type: 'image/png' };
const JPEG_QUALITY = 0.88;

const MAY_BE_CLEAR = /^image\/(?:png|webp|gif|avif)$/;

/** Up to `most` pictures, each `{uri, mimeType}`. The system's own picker needs no permission. */
export async function choosePhotos(most) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
    orderedSelection: true,
    // Has iOS hand over a JPEG in place of a HEIC that the manipulator may not be able to draw.
    preferredAssetRepresentationMode: 'compatible',
  });
  return (assets ?? []).map(({ uri, mimeType }) => ({ uri, mimeType }));
}

function pixelsOf({ left, top, across, down }, { width, height }) {
  const [originX, originY] = [Math.floor(left * width), Math.floor(top * height)];
  return {
    originX,
    originY,
    width: Math.min(width - originX, Math.round(across * width)),
    height: Math.min(height - originY, Math.round(down * height)),
  };
}

/**
 * Draws the picture into a fresh file, which leaves its metadata behind. Throws where it cannot: the
 * original is never an answer. `part` is `{left, top, across, down}`, in shares of the picture.
 */
export async function reencodePhoto({ uri, mimeType }, part) {
  const context = ImageManipulator.manipulate(uri);
  // A decoded camera picture holds 50 MB or more of native memory until it is released.
  const held = [context];
  const draw = async () => {
    const drawn = await context.renderAsync();
    held.push(drawn);
    return drawn;
  };
  try {
    // Measured here, upright: the picker's sizes ignore rotation on some Android phones.
    let image = await draw();
    if (part) {
      context.crop(pixelsOf(part, image));
      image = await draw();
    }
    if (Math.max(image.width, image.height) > LIMITS.photoSide) {
      context.resize({ [image.width > image.height ? 'width' : 'height']: LIMITS.photoSide });
      image = await draw();
    }
    // What is clear in a picture turns white in iOS's JPEG, and black elsewhere. A browser can paint
    // white behind it first. Android cannot, so there it stays clear for the server to paint.
    const { width, height } = image;
    if (Platform.OS === 'web') {
      context.extent({ width, height, backgroundColor: 'white' });
      image = await draw();
    }
    const { format, ...file } =
      Platform.OS === 'android' && MAY_BE_CLEAR.test(mimeType) ? AS_PNG : AS_JPEG;
    const saved = await image.saveAsync({ format, compress: JPEG_QUALITY });
    return { ...file, uri: saved.uri, width, height };
  } finally {
    for (const object of held) object.release();
  }
}
