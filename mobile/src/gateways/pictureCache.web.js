// A page cannot empty the browser's cache, which keeps a picture only as long as its link lasts.
export const pictureCache = { clear: async () => {}, trim: async () => {} };
