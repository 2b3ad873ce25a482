import { loadModels } from './models.js';

let loading;

/** One task of the checker's pool. Without pixels it only loads the models. */
export default async function inspectPixels(pixels) {
  loading ??= loadModels().catch((error) => {
    loading = undefined;
    throw error;
  });
  const runModels = await loading;
  return pixels && runModels(pixels);
}
