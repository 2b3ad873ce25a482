/** For Node, which can read any file by its name. The app's bundler needs each one spelled out. */
export const readCatalogue = async (language) =>
  (await import(`./${language}.json`, { with: { type: 'json' } })).default;
