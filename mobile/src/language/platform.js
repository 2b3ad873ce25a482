// Hermes has Intl's dates and numbers, but neither its plural rules nor its lists.
import 'intl-pluralrules';
// The entry that first checks for a need would call Intl.Locale, which Hermes lacks too.
import '@formatjs/intl-listformat/polyfill-force';
import '@formatjs/intl-listformat/locale-data/en';
import '@formatjs/intl-listformat/locale-data/es';
import '@formatjs/intl-listformat/locale-data/pt';

/** A phone's screen reader has no setting for a whole app. */
export function declareLanguage() {}
