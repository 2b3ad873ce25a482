// Reads values as people type and paste them.

export const textLength = (text) => [...text.trim()].length;

/** Pasting brings invisible marks, and a phone's keyboard curls an apostrophe. */
export const readEmail = (typed) =>
  typed
    .replace(/\p{DI}/gu, '')
    .replace(/[‘’ʼ]/g, "'")
    .trim()
    .toLowerCase()
    .normalize();

export const readCode = (typed) => typed.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}]/gu, '');
