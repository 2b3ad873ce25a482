import { readFileSync } from 'node:fs';

const FACES = [400, 600].map((weight) => {
  const file = import.meta.resolve(`@fontsource/roboto/files/roboto-latin-${weight}-normal.woff2`);
  return { weight, base64: readFileSync(new URL(file), 'base64') };
});

/** Gives the app Android's font, so that where its lines break does not depend on this machine. */
export const lendPhoneFont = (context) =>
  context.addInitScript((faces) => {
    if (location.pathname !== '/') return;
    for (const { weight, base64 } of faces) {
      const bytes = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
      document.fonts.add(new FontFace('Roboto', bytes, { weight }));
    }
  }, FACES);
