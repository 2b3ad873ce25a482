// Hermes has Intl's dates and numbers, but not its plural rules.
import 'intl-pluralrules';

/** A phone's screen reader has no setting for a whole app. */
export function declareLanguage() {}
