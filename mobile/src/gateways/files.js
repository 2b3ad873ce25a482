import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

/** Hands a JSON file to the share sheet, where it can be saved or sent. */
export async function saveJson(name, data) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(JSON.stringify(data, null, 2));
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

// Where the picker, the manipulator and the recorder leave their copies.
const MEDIA_FOLDERS = /^(ImagePicker|ImageManipulator|Audio|ExpoAudio)$/;

/** Removes the pictures, recordings and export that a member's session left on the phone. */
export async function wipeFiles() {
  await Image.clearDiskCache();
  for (const entry of Paths.cache.list()) {
    if (MEDIA_FOLDERS.test(entry.name) || entry.name.endsWith('.json')) entry.delete();
  }
}
