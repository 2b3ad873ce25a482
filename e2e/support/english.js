// Finds English that reaches a reader of another language.
import { APP_NAME } from '@left-leaning-dating/rules';
import { readCatalogue } from '@left-leaning-dating/rules/catalogues';

const textsIn = (section) =>
  Object.values(section).flatMap((value) => (typeof value === 'string' ? value : textsIn(value)));

const NOT_WORDS = new RegExp(`${APP_NAME}|\\{\\{.*?\\}\\}|<.*?>|\\S+@\\S+|https?:\\S+`, 'g');
const wordsIn = (text) =>
  text
    .replace(NOT_WORDS, ' ')
    .toLowerCase()
    .match(/\p{L}{2,}/gu) ?? [];
const vocabulary = async (language) => textsIn(await readCatalogue(language)).flatMap(wordsIn);

/** Gives a filter for texts that hold a word of the English catalogue, and not of this language's. */
export async function englishAmong(language) {
  const english = new Set(await vocabulary('en'));
  for (const word of await vocabulary(language)) english.delete(word);
  return (texts) => [...texts].filter((text) => wordsIn(text).some((word) => english.has(word)));
}

/** Adds to `seen` every text and label that the page ever holds, however briefly. */
export async function recordTexts(page, seen) {
  await page.exposeFunction('noteTexts', (texts) => texts.forEach((text) => seen.add(text)));
  await page.addInitScript(() => {
    const LABELS = ['aria-label', 'aria-valuetext', 'placeholder', 'title', 'alt'];
    const known = new Set();
    new MutationObserver(() => {
      const fresh = [...document.querySelectorAll('body :not(script, noscript, style)')]
        .flatMap((node) => [
          ...[...node.childNodes].map((child) => child.nodeType === Node.TEXT_NODE && child.data),
          ...LABELS.map((name) => node.getAttribute(name)),
        ])
        .filter((text) => text && !known.has(text) && known.add(text));
      if (fresh.length) window.noteTexts(fresh);
    }).observe(document, {
      subtree: true,
      childList: true,
      characterData: true,
      attributeFilter: LABELS,
    });
  });
}
