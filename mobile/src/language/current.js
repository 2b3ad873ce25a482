// The one language in use: the one picked on this device, or else the device's own.
import {
  bestLanguage,
  DEFAULT_LANGUAGE,
  languageOfTag,
  LANGUAGES,
  loadCatalogue,
  usualLocale,
} from '@left-leaning-dating/rules';
import { createTranslator } from '@left-leaning-dating/rules/translator';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { deviceSetting, watched } from '../deviceSettings';
import { declareLanguage } from './platform';

// A browser tells its region, but not its system of measures.
const SYSTEM_BY_REGION = { US: 'us', LR: 'us', MM: 'us', GB: 'uk' };

const RETRY_MS = 2000;

const choice = deviceSetting('language', LANGUAGES);
const current = watched(null);
let latestWish = 0;

export const deviceLanguage = () => bestLanguage(getLocales().map((it) => it.languageTag));

function readerFor(language) {
  const locales = getLocales();
  const own = locales.find((it) => languageOfTag(it.languageTag) === language && it.regionCode);
  return {
    locale: own ? `${own.languageCode}-${own.regionCode}` : usualLocale(language),
    measures: locales[0].measurementSystem ?? SYSTEM_BY_REGION[locales[0].regionCode] ?? 'metric',
    hours24: getCalendars()[0].uses24hourClock,
  };
}

async function apply(picked) {
  const wish = ++latestWish;
  const language = picked ?? deviceLanguage();
  const reader = readerFor(language);
  const translate = await createTranslator(language, await loadCatalogue(language), reader.locale);
  if (wish !== latestWish) return;
  declareLanguage(language);
  current.set({ language, picked, translate, ...reader });
}

/** Loads the language picked earlier, or else the device's. Nothing can be worded before it. */
export const startLanguage = async () => apply(await choice.load());

/**
 * Starts the language, and reads the device again whenever the app returns to the front, since its
 * language, measures or clock may have been changed. Returns the function that stops it.
 */
export function keepLanguage() {
  let retry;
  function start() {
    clearTimeout(retry);
    // In a browser the catalogue is a download.
    startLanguage().catch(() => (retry = setTimeout(start, RETRY_MS)));
  }
  start();
  const listener = AppState.addEventListener('change', (state) => state === 'active' && start());
  return () => {
    clearTimeout(retry);
    listener.remove();
  };
}

/** `null` follows the device again. In a browser it fails if the catalogue cannot be fetched. */
export async function pickLanguage(language) {
  await apply(language);
  await choice.set(language);
}

/** `{language, picked, locale, measures, hours24}`, or null until the first one has loaded. */
export const reader = current.get;
export const useReader = current.useValue;

/** Resolves once the first language has loaded. */
export const languageLoaded = () =>
  new Promise((resolve) => (reader() ? resolve() : current.subscribe(resolve)));

export const currentLanguage = () => reader()?.language ?? DEFAULT_LANGUAGE;

/** Calls `listener` when one language gives way to another. Returns the function that stops it. */
export function onLanguageChange(listener) {
  let last = reader()?.language;
  return current.subscribe(() => {
    const before = last;
    last = reader().language;
    if (before && before !== last) listener();
  });
}

export const t = (key, values) => reader().translate(key, values);
