import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { pictureCache } from './pictureCache';

/** Hands a downloaded ZIP to the share sheet, where it can be saved or sent. */
export async function saveZip(name, response) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(await response.arrayBuffer()));
  await shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
}

// Where the picker, the manipulator and the recorder leave their copies.
const MEDIA_FOLDERS = /^(ImagePicker|ImageManipulator|Audio|ExpoAudio)$/;

/** Removes the pictures, recordings and export that a member's session left on the phone. */
export async function wipeFiles() {
  await pictureCache.clear();
  for (const entry of Paths.cache.list()) {
    if (MEDIA_FOLDERS.test(entry.name) || /\.(json|zip)$/.test(entry.name)) entry.delete();
  }
}
