import { LIMITS } from '@left-leaning-dating/rules';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const JPEG_QUALITY = 0.88;

/** The addresses of up to `most` pictures. The system's own picker needs no permission. */
export async function choosePhotos(most) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
    orderedSelection: true,
    // Has iOS hand over a JPEG in place of a HEIC that the manipulator may not be able to draw.
    preferredAssetRepresentationMode: 'compatible',
  });
  return (assets ?? []).map((asset) => asset.uri);
}

/**
 * Draws the picture into a fresh JPEG, which leaves its metadata behind. Throws where it cannot:
 * the original is never an answer.
 */
export async function reencodePhoto(uri) {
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
    if (Math.max(image.width, image.height) > LIMITS.photoSide) {
      context.resize({ [image.width > image.height ? 'width' : 'height']: LIMITS.photoSide });
      image = await draw();
    }
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri: saved.uri, name: 'photo.jpg', type: 'image/jpeg' };
  } finally {
    for (const object of held) object.release();
  }
}
