import { createInstance } from 'i18next';
import { usualLocale } from './index.js';

/** Resolves to i18next's `t` for one language. `locale` shapes its numbers, dates and lists. */
export function createTranslator(language, catalogue, locale = usualLocale(language)) {
  return createInstance().init({
    lng: locale,
    resources: { [locale]: { translation: catalogue } },
    // A test holds every catalogue complete, so none needs English loaded beside it.
    fallbackLng: false,
    nsSeparator: false,
    initAsync: false,
    // React and the site's templates escape for themselves, and mail is plain text.
    interpolation: { escapeValue: false },
    saveMissing: true,
    missingInterpolationHandler: (text, [slot]) =>
      console.error(`No value for ${slot} in: ${text}`),
    missingKeyHandler: (_, __, key) => console.error(`No ${language} text for ${key}`),
  });
}
