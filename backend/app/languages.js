import { DEFAULT_LANGUAGE, LANGUAGES, bestLanguage } from '@left-leaning-dating/rules';
import { readCatalogue } from '@left-leaning-dating/rules/catalogues';
import { createTranslator } from '@left-leaning-dating/rules/translator';

const load = async (language) => [
  language,
  await createTranslator(language, await readCatalogue(language)),
];

// A server has readers of every language, and an error must be worded without waiting.
const TRANSLATORS = new Map(await Promise.all(LANGUAGES.map(load)));

/** `t` for a language. Without one, as for a profile that never named its own, it is English. */
export const translatorFor = (language) =>
  TRANSLATORS.get(language) ?? TRANSLATORS.get(DEFAULT_LANGUAGE);

/** The best language for the value of an Accept-Language header. */
export function acceptedLanguage(header) {
  const wishes = (typeof header === 'string' ? header : '').split(',', 20).map((wish) => {
    const [tag, weight = 1] = wish.split(/;\s*q=/i);
    return { tag: tag.trim(), weight: Number(weight) };
  });
  const accepted = wishes.filter(({ weight }) => weight > 0).sort((a, b) => b.weight - a.weight);
  return bestLanguage(accepted.map(({ tag }) => tag));
}

export const languageOf = (request) => acceptedLanguage(request.headers['accept-language']);
