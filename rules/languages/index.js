/**
 * The languages, by tag. `name` is what each calls itself, and `locale` shapes dates and numbers
 * for a reader whose own locale is unknown. A catalogue is fetched only when it is loaded.
 */
const CATALOGUES = {
  en: { name: 'English', locale: 'en-US', load: () => import('./en.json') },
  'pt-BR': { name: 'Português (Brasil)', locale: 'pt-BR', load: () => import('./pt-BR.json') },
  es: { name: 'Español', locale: 'es-419', load: () => import('./es.json') },
};

export const LANGUAGES = Object.keys(CATALOGUES);
export const DEFAULT_LANGUAGE = 'en';

export const languageName = (language) => CATALOGUES[language].name;
export const usualLocale = (language) => CATALOGUES[language].locale;

/** For the app. Node uses ./onDisk.js. */
export const loadCatalogue = async (language) => (await CATALOGUES[language].load()).default;

const primary = (tag) => tag.toLowerCase().split('-')[0];

/** Our language for a tag such as `pt-PT` or `es-MX`, if we have one. */
export const languageOfTag = (tag) =>
  LANGUAGES.find((language) => language.toLowerCase() === tag.toLowerCase()) ??
  LANGUAGES.find((language) => primary(language) === primary(tag));

/** The first of a reader's tags that we can serve, or English. */
export const bestLanguage = (tags) => tags.map(languageOfTag).find(Boolean) ?? DEFAULT_LANGUAGE;
