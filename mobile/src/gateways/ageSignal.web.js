/** A browser has no store to ask. */
export const storeSaysMinor = async () => false;
