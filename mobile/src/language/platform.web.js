/** Screen readers choose their voice by it, and browsers offer no translation of what is right. */
export function declareLanguage(language) {
  document.documentElement.lang = language;
}
